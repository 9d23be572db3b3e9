import simplify from 'simplify-js';

import { createLocalPlane } from './geodesy';
import type { Coordinate, RoutePoint } from './model';

const MAX_OUTLINE_INPUT_COUNT = 1000;
const MAX_OUTLINE_POINT_COUNT = 64;
const MIN_OUTLINE_TOLERANCE_M = 2;

export function splitSegments<Point extends RoutePoint>(points: readonly Point[]): Point[][] {
  const segments: Point[][] = [];
  points.forEach((point, index) => {
    if (index === 0 || point.segmentIndex !== points[index - 1].segmentIndex) segments.push([]);
    segments[segments.length - 1].push(point);
  });
  return segments;
}

/** Returns the subset of `points` that stays within `toleranceM` of the polyline. */
export function simplifyPolyline<Point extends Coordinate>(
  points: readonly Point[],
  toleranceM: number,
): Point[] {
  if (points.length === 0) return [];
  const plane = createLocalPlane(points[0]);
  const projected = points.map((point) => ({ ...plane.project(point), point }));
  // `simplify` returns elements of its input, although its types declare only `x` and `y`.
  return (simplify(projected, toleranceM) as typeof projected).map(({ point }) => point);
}

/** Reduces a route to at most 64 points for thumbnails. The first and last point are kept. */
export function createOutline(route: readonly Coordinate[]): Coordinate[] {
  const stride = Math.ceil(route.length / MAX_OUTLINE_INPUT_COUNT);
  let outline = route.filter((_, index) => index % stride === 0 || index === route.length - 1);
  for (
    let toleranceM = MIN_OUTLINE_TOLERANCE_M;
    outline.length > MAX_OUTLINE_POINT_COUNT;
    toleranceM *= 1.5
  ) {
    outline = simplifyPolyline(outline, toleranceM);
  }
  return outline.map(({ lat, lon }) => ({ lat, lon }));
}
