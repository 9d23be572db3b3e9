import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import type { Session, Track } from '../domain/model';
import { NO_INVALIDATION } from './createQueryClient';
import { useServices } from './useServices';

/** Shares a session of `track` as GPX, or its route when the session is null. */
export function useExportTrack(track: Track): UseMutationResult<void, Error, Session | null> {
  const { gpxExporter } = useServices();
  return useMutation({
    ...NO_INVALIDATION,
    mutationFn: (session) => gpxExporter.exportTrack(track, session),
  });
}
