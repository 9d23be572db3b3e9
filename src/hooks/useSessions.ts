import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Session } from '../domain/model';
import { useServices } from './useServices';

/** The data is null once the session is deleted. */
export function useSession(sessionId: string): UseQueryResult<Session | null> {
  const { sessions } = useServices();
  return useQuery({
    queryKey: ['session', sessionId],
    queryFn: () => sessions.getSession(sessionId),
  });
}

/** The sessions of a track, latest first. */
export function useTrackSessions(trackId: string): UseQueryResult<Session[]> {
  const { sessions } = useServices();
  return useQuery({
    queryKey: ['sessions', trackId],
    queryFn: () => sessions.listSessions(trackId),
  });
}
