import { projectOntoLeg } from './geodesy';
import { interpolateNumber } from './interpolation';
import type { Coordinate, RoutePoint } from './model';

const MAX_ROUTE_DISTANCE_M = 50;

/** Returns the elevation where `route` is nearest to `coordinate`, or null beyond 50 m. */
export function findRouteElevation(
  route: readonly RoutePoint[],
  coordinate: Coordinate,
): number | null {
  let nearestDistanceM = MAX_ROUTE_DISTANCE_M;
  let elevationM: number | null = null;
  route.forEach((to, index) => {
    const previous = route[index - 1];
    const from = previous?.segmentIndex === to.segmentIndex ? previous : to;
    if (from.ele === null || to.ele === null) return;
    const { fraction, distanceM } = projectOntoLeg(coordinate, from, to);
    if (distanceM > nearestDistanceM) return;
    nearestDistanceM = distanceM;
    elevationM = interpolateNumber(from.ele, to.ele, fraction);
  });
  return elevationM;
}
