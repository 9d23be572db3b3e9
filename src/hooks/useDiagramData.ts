import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { ElevationSeriesBuilder } from '../domain/charts/ElevationSeriesBuilder';
import { computeDistanceByTime, computeSpeedByDistance } from '../domain/charts/profileSeries';
import type { Series } from '../domain/charts/series';
import type { RoutePoint, Session, Track } from '../domain/model';
import { Odometer } from '../domain/recording/Odometer';
import type { Profile } from '../domain/recording/ProfileSample';
import type { AttemptAnalysis } from '../services/library/analysis';
import { TimeSlicer } from '../services/TimeSlicer';
import { useServices } from './useServices';

/** For large results that cannot change under their key. */
export const STATIC_QUERY = { staleTime: 'static', structuralSharing: false } as const;

/** The profile of a session and the series that do not depend on the display units. */
export interface DiagramData {
  profile: Profile;
  elevation: Series;
  speed: Series;
  distanceByTime: Series;
}

/** The points of a session change only when it is trimmed, which moves its start or its end. */
export function getPointsKey(session: Session | null): unknown[] {
  return [session?.id, session?.startedAt, session?.endedAt];
}

async function computeDiagramData(session: Session, profile: Profile): Promise<DiagramData> {
  const slicer = new TimeSlicer();
  const builder = new ElevationSeriesBuilder();
  await slicer.forEach(profile, (sample) => builder.addPoint(sample, sample.distanceM));
  const speed = computeSpeedByDistance(profile, session.maxSpeedMps);
  await slicer.yieldIfDue();
  const distanceByTime = computeDistanceByTime(profile);
  return { profile, elevation: builder.finishSeries(), speed, distanceByTime };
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
    async queryFn() {
      const odometer = new Odometer();
      const builder = new ElevationSeriesBuilder();
      await new TimeSlicer().forEach(route, (point) => {
        if (odometer.addPoint(point)) builder.addPoint(point, odometer.distanceM);
      });
      return builder.finishSeries();
    },
  });
}
