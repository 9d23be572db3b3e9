import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Series } from '../domain/charts/series';
import type { RoutePoint, Session, Track } from '../domain/model';
import type { Profile } from '../domain/recording/ProfileSample';
import type { AttemptAnalysis } from '../services/library/analysis';
import {
  computeDiagramData,
  computeRouteElevation,
  type DiagramData,
} from '../services/library/diagramData';
import { STATIC_QUERY } from './createQueryClient';
import { useServices } from './useServices';

/** The points of a session change only when it is trimmed, which moves its start or its end. */
export function getPointsKey(session: Session | null): unknown[] {
  return [session?.id, session?.startedAt, session?.endedAt];
}

/** Stays pending while `session` is null. */
export function useDiagramData(session: Session | null): UseQueryResult<DiagramData> {
  const { sessions } = useServices();
  return useQuery({
    ...STATIC_QUERY,
    queryKey: ['diagramData', ...getPointsKey(session)],
    queryFn: session
      ? async () => computeDiagramData(session, await sessions.getProfile(session))
      : skipToken,
  });
}

/** Matches a session against the route of `track`. Stays pending while `profile` is undefined. */
export function useAttempt(
  track: Track,
  session: Session,
  profile: Profile | undefined,
): UseQueryResult<AttemptAnalysis> {
  const { sessions } = useServices();
  return useQuery({
    ...STATIC_QUERY,
    queryKey: ['attempt', track.id, track.distanceM, ...getPointsKey(session)],
    queryFn: profile ? () => sessions.getAttempt(track.id, profile) : skipToken,
  });
}

export function useRouteElevation(route: readonly RoutePoint[]): UseQueryResult<Series> {
  return useQuery({
    ...STATIC_QUERY,
    // Hashing a whole route would block, and only a trim changes one, which moves an end.
    queryKey: ['routeElevation', route.length, route[0], route.at(-1)],
    queryFn: () => computeRouteElevation(route),
  });
}
