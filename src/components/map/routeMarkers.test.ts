import fc from 'fast-check';

import {
  createLinePath,
  createLoopPath,
  createOutAndBackPath,
  repeatPath,
} from '../../../dev/simulation/paths';
import { simulateFixes, toTrackPoints } from '../../../dev/simulation/simulateFixes';
import { createRoute, getEastCoordinate } from '../../../dev/testing/mapFixtures';
import type { RoutePoint, Units } from '../../domain/model';
import { getFitCamera, getLineBounds, getRegion, projectIntoRegion, type Region } from './camera';
import { toWorldPoint, type WorldPoint } from './projection';
import { layOutRouteMarkers, measureRoute, MIN_MARKER_GAP, type RouteMarker } from './routeMarkers';
import { getWorldLines } from './WorldLine';

const VIEWPORT = { width: 390, height: 390, insets: { top: 0, bottom: 0 } };

function getFitRegion(route: RoutePoint[]): Region {
  return getRegion(getFitCamera(getLineBounds(getWorldLines(route))!, VIEWPORT), VIEWPORT);
}

function layOut(
  route: RoutePoint[],
  { units = 'metric' as Units, pins = [] as WorldPoint[], region = getFitRegion(route) } = {},
): RouteMarker[] {
  return layOutRouteMarkers(measureRoute(getWorldLines(route)), pins, region, units);
}

function getLabels(markers: RouteMarker[]): string[] {
  return markers.flatMap((marker) => (marker.kind === 'distance' ? marker.label : []));
}

function getEndKinds(markers: RouteMarker[]): string[] {
  return markers.map(({ kind }) => kind).filter((kind) => kind !== 'distance' && kind !== 'arrow');
}

test('marks the start and the finish of a one-way route', () => {
  expect(getEndKinds(layOut(createRoute(createLinePath(3000))))).toEqual(['start', 'finish']);
});

test('marks a loop with one flag', () => {
  expect(getEndKinds(layOut(createRoute(createLoopPath(3000))))).toEqual(['loop']);
});

test('marks a single point with one flag and nothing else', () => {
  expect(layOut(createRoute([{ x: 0, y: 0 }]))).toMatchObject([{ kind: 'loop' }]);
});

test('marks every kilometer of a short route', () => {
  expect(getLabels(layOut(createRoute(createLinePath(3500))))).toEqual(['1', '2', '3']);
});

test('marks miles under imperial units', () => {
  const markers = layOut(createRoute(createLinePath(4000)), { units: 'imperial' });
  expect(getLabels(markers)).toEqual(['1', '2']);
});

test('thins the distance markers of a long route to round numbers', () => {
  expect(getLabels(layOut(createRoute(createLinePath(75_000))))).toEqual(['20', '40', '60']);
});

test('marks only the nearby kilometers of a long route when zoomed in', () => {
  const region = getRegion({ ...toWorldPoint(getEastCoordinate(400_000)), zoom: 14.5 }, VIEWPORT);
  expect(getLabels(layOut(createRoute(createLinePath(900_000)), { region }))).toEqual(['400']);
});

test('leaves out a distance marker that a waypoint pin covers', () => {
  const pins = [toWorldPoint(getEastCoordinate(2000))];
  expect(getLabels(layOut(createRoute(createLinePath(3500)), { pins }))).toEqual(['1', '3']);
});

test('points the arrows in the direction of travel', () => {
  const markers = layOut(createRoute(createLinePath(3000)).reverse());
  const bearings = markers.flatMap((marker) => (marker.kind === 'arrow' ? marker.bearingDeg : []));
  expect(bearings).toEqual([270, 270, 270]);
});

test('draws no arrows on the covered part of the route', () => {
  const route = createRoute(createOutAndBackPath(6000));
  const measuredRoute = measureRoute(getWorldLines(route));
  const markers = layOutRouteMarkers(measuredRoute, [], getFitRegion(route), 'metric', 0.5);
  const bearings = markers.flatMap((marker) => (marker.kind === 'arrow' ? marker.bearingDeg : []));
  expect(bearings.map(Math.round)).toEqual([270, 270, 270]);
});

test('does not measure the gap between two segments', () => {
  const route = [
    ...createRoute(createLinePath(1000)),
    ...createRoute(createLinePath(1000), getEastCoordinate(5000), 1),
  ];
  expect(measureRoute(getWorldLines(route)).at(-1)?.distanceM).toBeCloseTo(2000, 0);
});

test('measures a walk with GPS noise within 3%', () => {
  const fixes = simulateFixes({ path: createLinePath(5000), speedMps: 1.4, noiseM: 4 });
  const { distanceM } = measureRoute(getWorldLines(toTrackPoints(fixes))).at(-1)!;
  expect(Math.abs(distanceM - 5000)).toBeLessThan(150);
});

test('never lets two markers collide, on laps and out-and-back routes too', () => {
  const paths = fc
    .tuple(
      fc.constantFrom(createLoopPath, createOutAndBackPath),
      fc.integer({ min: 200, max: 100_000 }),
      fc.integer({ min: 1, max: 12 }),
    )
    .map(([createPath, lengthM, lapCount]) => repeatPath(createPath(lengthM), lapCount));
  fc.assert(
    fc.property(paths, (path) => {
      const route = createRoute(path);
      const region = getFitRegion(route);
      const positions = layOut(route).map(({ point }) => projectIntoRegion(point, region));
      const gaps = positions.flatMap((from, index) =>
        positions.slice(index + 1).map((to) => Math.hypot(to.x - from.x, to.y - from.y)),
      );
      expect(Math.min(...gaps)).toBeGreaterThanOrEqual(MIN_MARKER_GAP);
    }),
  );
});
