import { createLocalPlane } from './geodesy';
import type { RoutePoint } from './model';
import { findRouteElevation } from './routeElevation';

const { unproject } = createLocalPlane({ lat: 47, lon: 11 });

function createPoint(x: number, ele: number | null, segmentIndex = 0): RoutePoint {
  return { ...unproject({ x, y: 0 }), ele, segmentIndex };
}

const SLOPE = [createPoint(0, 600), createPoint(400, 640), createPoint(800, 700)];

describe('findRouteElevation', () => {
  it('interpolates along the nearest leg', () => {
    expect(findRouteElevation(SLOPE, unproject({ x: 420, y: 30 }))).toBeCloseTo(643, 1);
  });

  it('returns null more than 50 m from the route', () => {
    expect(findRouteElevation(SLOPE, unproject({ x: 100, y: 55 }))).toBeNull();
  });

  it('returns null between two segments', () => {
    const route = [createPoint(0, 600, 0), createPoint(400, 640, 1)];

    expect(findRouteElevation(route, unproject({ x: 200, y: 0 }))).toBeNull();
  });

  it('returns null on a route without elevation', () => {
    const route = [createPoint(0, null), createPoint(400, null)];

    expect(findRouteElevation(route, route[0])).toBeNull();
  });
});
