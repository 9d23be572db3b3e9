import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { Position, Waypoint, WaypointDetails } from '../domain/model';
import type { WaypointOwner } from '../services/library/WaypointService';
import { useServices } from './useServices';

/** An existing waypoint to edit, or the owner and the position of a new one. */
export type WaypointTarget = { waypoint: Waypoint } | { owner: WaypointOwner; position: Position };

export function useWaypoints(owner: WaypointOwner): UseQueryResult<Waypoint[]> {
  const { waypoints } = useServices();
  return useQuery({
    queryKey: ['waypoints', owner],
    queryFn: () => waypoints.listWaypoints(owner),
  });
}

export function useSaveWaypoint(
  target: WaypointTarget,
): UseMutationResult<void, Error, WaypointDetails> {
  const { waypoints } = useServices();
  return useMutation({
    meta: { affectedQueries: ['waypoints'] },
    mutationFn: (details) =>
      'waypoint' in target
        ? waypoints.updateWaypoint(target.waypoint.id, details)
        : waypoints.addWaypoint(target.owner, target.position, details),
  });
}

export function useDeleteWaypoint(): UseMutationResult<void, Error, string> {
  const { waypoints } = useServices();
  return useMutation({
    meta: { affectedQueries: ['waypoints'] },
    mutationFn: (id) => waypoints.deleteWaypoint(id),
  });
}
