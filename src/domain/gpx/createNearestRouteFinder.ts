import { projectOntoLeg } from '../geodesy';
import type { Coordinate } from '../model';

// Routes are thinned so that a file with very many points and waypoints stays quick.
const MAX_LEGS_PER_SEARCH = 10_000;
const MAX_TOTAL_LEG_COUNT = 2_000_000;

/** Returns a function that gives the index of the route that passes nearest to a coordinate. */
export function createNearestRouteFinder(
  routes: readonly (readonly Coordinate[])[],
  searchCount: number,
): (coordinate: Coordinate) => number {
  if (routes.length === 1) return () => 0;
  const pointCount = routes.reduce((sum, route) => sum + route.length, 0);
  const stride = Math.ceil(
    pointCount / Math.min(MAX_LEGS_PER_SEARCH, MAX_TOTAL_LEG_COUNT / searchCount),
  );
  return (coordinate) => {
    let nearest = { routeIndex: 0, distanceM: Infinity };
    routes.forEach((route, routeIndex) => {
      for (let index = 0; index < route.length; index += stride) {
        const end = route[Math.min(index + stride, route.length - 1)];
        const { distanceM } = projectOntoLeg(coordinate, route[index], end);
        if (distanceM < nearest.distanceM) nearest = { routeIndex, distanceM };
      }
    });
    return nearest.routeIndex;
  };
}
