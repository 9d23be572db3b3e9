import { MutationCache, QueryClient } from '@tanstack/react-query';

/** The options of a query with a large result that cannot change under its key. */
export const STATIC_QUERY = { staleTime: 'static', structuralSharing: false } as const;

/**
 * Queries read the local database, so they never wait for a network and go stale only after a
 * mutation.
 */
export function createQueryClient(): QueryClient {
  const queryClient: QueryClient = new QueryClient({
    mutationCache: new MutationCache({ onSettled: () => void queryClient.invalidateQueries() }),
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, staleTime: Infinity, gcTime: 0 },
      // A pending mutation without an observer is polled at this interval, so 0 would spin.
      mutations: { networkMode: 'always', gcTime: 200 },
    },
  });
  return queryClient;
}
