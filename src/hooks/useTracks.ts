import {
  keepPreviousData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { Coordinate, RoutePoint, Track, TrackSummary } from '../domain/model';
import { STATIC_QUERY } from './createQueryClient';
import { useServices } from './useServices';

/** Pages grow from the first size to the second, because a write refetches them one by one. */
const MIN_PAGE_TRACK_COUNT = 10;
const MAX_PAGE_TRACK_COUNT = 160;

/** Pages through the tracks by their last date, or by the distance from `origin` to their start. */
export function useTrackList(
  origin: Coordinate | null = null,
): UseInfiniteQueryResult<TrackSummary[]> {
  const { tracks } = useServices();
  return useInfiniteQuery({
    queryKey: ['tracks', origin],
    queryFn: ({ pageParam }) => tracks.listTracks(pageParam, origin),
    initialPageParam: { offset: 0, limit: MIN_PAGE_TRACK_COUNT },
    getNextPageParam: (lastPage, _pages, { offset, limit }) =>
      lastPage.length < limit
        ? null
        : { offset: offset + limit, limit: Math.min(2 * limit, MAX_PAGE_TRACK_COUNT) },
    select: ({ pages }) => pages.flat(),
    placeholderData: keepPreviousData,
  });
}

/** The data is null when `trackId` is null or the track was deleted. */
export function useTrack(trackId: string | null): UseQueryResult<TrackSummary | null> {
  const { tracks } = useServices();
  return useQuery({
    queryKey: ['track', trackId],
    queryFn: () => (trackId === null ? null : tracks.getTrack(trackId)),
  });
}

export function useTrackRoute(track: Track): UseQueryResult<RoutePoint[]> {
  const { tracks } = useServices();
  return useQuery({
    // A route changes only when its session is trimmed, which changes `distanceM`.
    queryKey: ['route', track.id, track.distanceM],
    queryFn: () => tracks.getRoute(track.id),
    ...STATIC_QUERY,
  });
}

export function useRenameTrack(trackId: string): UseMutationResult<void, Error, string> {
  const { tracks } = useServices();
  return useMutation({ mutationFn: (name) => tracks.renameTrack(trackId, name) });
}

export function useDeleteTrack(trackId: string): UseMutationResult<void, Error, void> {
  const { tracks } = useServices();
  return useMutation({ mutationFn: () => tracks.deleteTrack(trackId) });
}
