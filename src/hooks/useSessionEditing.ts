import {
  keepPreviousData,
  skipToken,
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { Session, Track, TrackPoint } from '../domain/model';
import type { Profile } from '../domain/recording/ProfileSample';
import { createTrimmedDraft, type TimeRange } from '../services/library/trimming';
import { STATIC_QUERY } from './createQueryClient';
import { getPointsKey } from './useDiagramData';
import { useServices } from './useServices';

/** A session as it will be stored after a trim. */
interface TrimPreview {
  session: Session;
  profile: Profile;
}

export function useDeleteSession(): UseMutationResult<void, Error, Session> {
  const { sessions } = useServices();
  return useMutation({ mutationFn: (session) => sessions.deleteSession(session) });
}

export function useTrimSession(session: Session): UseMutationResult<void, Error, TimeRange> {
  const { sessions } = useServices();
  return useMutation({ mutationFn: (range) => sessions.trimSession(session, range) });
}

export function useSessionPoints(session: Session): UseQueryResult<TrackPoint[]> {
  const { sessions } = useServices();
  return useQuery({
    ...STATIC_QUERY,
    queryKey: ['points', ...getPointsKey(session)],
    queryFn: () => sessions.getPoints(session.id),
  });
}

/** Stays pending while `range` is null. The previous preview is the placeholder of the next. */
export function useTrimPreview(
  track: Track,
  session: Session,
  points: readonly TrackPoint[],
  range: TimeRange | null,
): UseQueryResult<TrimPreview> {
  const { sessions } = useServices();

  async function computePreview(keptRange: TimeRange): Promise<TrimPreview> {
    const { session: trimmed, profile } = await createTrimmedDraft(session, points, keptRange);
    if (track.routeSessionId === session.id) return { session: trimmed, profile };
    const { isEligibleForBest } = (await sessions.getAttempt(track.id, profile)).result;
    return { session: { ...trimmed, isEligibleForBest }, profile };
  }

  return useQuery({
    ...STATIC_QUERY,
    queryKey: ['trimPreview', ...getPointsKey(session), range],
    queryFn: range ? () => computePreview(range) : skipToken,
    placeholderData: keepPreviousData,
  });
}
