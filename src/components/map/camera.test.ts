import fc from 'fast-check';

import { createLinePath, createLoopPath } from '../../../dev/simulation/paths';
import { createRoute } from '../../../dev/testing/mapFixtures';
import type { RoutePoint } from '../../domain/model';
import {
  getFitCamera,
  getFollowZoom,
  getLineBounds,
  getMetersPerScreenPoint,
  getRegion,
  type Viewport,
} from './camera';
import { getWorldSize, toCoordinate, toWorldPoint, unwrapX } from './projection';
import { getScale } from './scale';
import { getWorldLines } from './WorldLine';

const VIEWPORT: Viewport = { width: 390, height: 500, insets: { top: 120, bottom: 40 } };
const coordinates = fc.record({
  lat: fc.double({ min: -80, max: 80, noNaN: true }),
  lon: fc.double({ min: -180, max: 179.9, noNaN: true }),
});

function fitRoute(route: RoutePoint[]) {
  const camera = getFitCamera(getLineBounds(getWorldLines(route))!, VIEWPORT);
  const worldSize = getWorldSize(camera.zoom);
  const points = route.map(toWorldPoint);
  const xs = points.map(({ x }) => 195 + (unwrapX(x, camera.x) - camera.x) * worldSize);
  const ys = points.map(({ y }) => 290 + (y - camera.y) * worldSize);
  const [left, right] = [Math.min(...xs), Math.max(...xs)];
  const [top, bottom] = [Math.min(...ys), Math.max(...ys)];
  return { camera, left, right, top, bottom };
}

test('unprojects a projected coordinate to itself', () => {
  fc.assert(
    fc.property(coordinates, (coordinate) => {
      const { lat, lon } = toCoordinate(toWorldPoint(coordinate));
      expect(lat).toBeCloseTo(coordinate.lat, 7);
      expect(lon).toBeCloseTo(coordinate.lon, 7);
    }),
  );
});

test('fits a route between the insets anywhere on earth', () => {
  fc.assert(
    fc.property(coordinates, fc.integer({ min: 600, max: 200_000 }), (origin, lengthM) => {
      const { top, bottom } = fitRoute(createRoute(createLoopPath(lengthM), origin));
      expect(top).toBeCloseTo(120 + 36, 0);
      expect(bottom).toBeCloseTo(460 - 36, 0);
    }),
  );
});

test('draws a circle at 70° north across the antimeridian as wide as high', () => {
  const route = createRoute(createLoopPath(5000), { lat: 70, lon: 180 });
  const { left, right, top, bottom } = fitRoute(route);
  expect((right - left) / (bottom - top)).toBeCloseTo(1, 2);
});

test('fits two routes that start on opposite sides of the antimeridian', () => {
  const lines = [179.99, -179.99].flatMap((lon) =>
    getWorldLines(createRoute(createLinePath(100), { lat: 0, lon })),
  );
  const { minX, maxX } = getLineBounds(lines)!;
  expect((maxX - minX) * 360).toBeCloseTo(0.021, 3);
});

test('shows the surroundings of a route with a single point', () => {
  const { camera } = fitRoute(createRoute([{ x: 0, y: 0 }]));
  expect(getMetersPerScreenPoint(camera) * VIEWPORT.width).toBeGreaterThan(150);
});

test.each([0, 47, 70])('follows with about 1 km across at latitude %d', (lat) => {
  const point = toWorldPoint({ lat, lon: 8 });
  const camera = { ...point, zoom: getFollowZoom(point, VIEWPORT) };
  expect(Math.abs(getMetersPerScreenPoint(camera) * VIEWPORT.width - 1000)).toBeLessThan(100);
});

test('changes the region a few times per followed kilometer', () => {
  const route = createRoute(Array.from({ length: 1000 }, (_, x) => ({ x, y: 0 })));
  const regions = route.map(toWorldPoint).map((point) => {
    const camera = { ...point, zoom: getFollowZoom(point, VIEWPORT) };
    return JSON.stringify(getRegion(camera, VIEWPORT));
  });
  expect(new Set(regions).size).toBeLessThanOrEqual(5);
});

test.each([
  [2.6, 'metric', '200 m', 200],
  [12, 'metric', '1 km', 1000],
  [2.6, 'imperial', '500 ft', 152.4],
  [40, 'imperial', '2 mi', 3218.688],
] as const)('labels the scale of %d m per point in %s as %s', (size, units, label, lengthM) => {
  expect(getScale(size, units)).toEqual({ label, lengthM: expect.closeTo(lengthM) });
});
