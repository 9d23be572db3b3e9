import { MutationCache, QueryClient } from '@tanstack/react-query';

/** The options of a query with a large result that cannot change under its key. */
export const STATIC_QUERY = { staleTime: 'static', structuralSharing: false } as const;

type MutationMeta = {
  /** The first key elements of the queries that the mutation can change. Default: all queries. */
  affectedQueries?: readonly string[];
};

declare module '@tanstack/react-query' {
  interface Register {
    mutationMeta: MutationMeta;
  }
}

/** The options of a mutation that changes the result of no query. */
export const NO_INVALIDATION: { meta: MutationMeta } = { meta: { affectedQueries: [] } };

/**
 * Queries read the local database, so they never wait for a network and go stale only after a
 * mutation.
 */
export function createQueryClient(): QueryClient {
  const queryClient: QueryClient = new QueryClient({
    mutationCache: new MutationCache({
      onSettled(_data, _error, _variables, _onMutateResult, { meta }) {
        void queryClient.invalidateQueries({
          predicate: ({ queryKey }) => meta?.affectedQueries?.includes(String(queryKey[0])) ?? true,
        });
      },
    }),
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, staleTime: Infinity, gcTime: 0 },
      // A pending mutation without an observer is polled at this interval, so 0 would spin.
      mutations: { networkMode: 'always', gcTime: 200 },
    },
  });
  return queryClient;
}
