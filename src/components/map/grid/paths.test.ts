import { createLinePath, createLoopPath } from '../../../../dev/simulation/paths';
import { simulateFixes, toTrackPoints } from '../../../../dev/simulation/simulateFixes';
import { createRoute, getEastCoordinate } from '../../../../dev/testing/mapFixtures';
import type { Coordinate, RoutePoint } from '../../../domain/model';
import type { Region } from '../camera';
import { toWorldPoint } from '../projection';
import { getWorldLines } from '../WorldLine';
import { createGridPath, createSvgPath, getLineBox } from './paths';

function createRegion(center: Coordinate, zoom = 13): Region {
  return { ...toWorldPoint(center), zoom, width: 600, height: 600 };
}

function getCommands(route: RoutePoint[], region: Region): string[] {
  return createSvgPath(getWorldLines(route), region).match(/[ML][^ML]+/g) ?? [];
}

test('does not connect two segments', () => {
  const route = [
    ...createRoute(createLinePath(200)),
    ...createRoute(createLinePath(200), getEastCoordinate(400), 1),
  ];
  const commands = getCommands(route, createRegion(route[0]));
  expect(commands.map((command) => command[0])).toEqual(['M', 'L', 'M', 'L']);
});

test('draws a leg across the antimeridian the short way', () => {
  const route = [179.99, -179.99].map((lon) => ({ lat: 0, lon, ele: null, segmentIndex: 0 }));
  const commands = getCommands(route, createRegion({ lat: 0, lon: -180 }));
  expect(commands).toEqual(['M183.5 300.0', 'L416.5 300.0']);
});

test('draws nothing for a route outside the region', () => {
  const region = createRegion(getEastCoordinate(50_000));
  expect(getCommands(createRoute(createLoopPath(2000)), region)).toEqual([]);
});

test.each([5, 9, 13, 18])('draws under 1% of a 200,000-point route at zoom %d', (zoom) => {
  const fixes = simulateFixes({ path: createLoopPath(600_000), speedMps: 3, noiseM: 2 });
  const { length } = getCommands(toTrackPoints(fixes), createRegion(fixes[0], zoom));
  expect(length).toBeGreaterThan(1);
  expect(length).toBeLessThan(2000);
});

test('limits the box of a line to the region', () => {
  const route = createRoute(createLinePath(100_000));
  const box = getLineBox(getWorldLines(route)[0], createRegion(route[0]), 10);
  expect(box!.left + box!.width).toBe(600);
});

test('keeps the grid fixed to the ground when the region moves', () => {
  const region = createRegion({ lat: 47.2, lon: 11 });
  const moved = { ...region, x: region.x + 20 / 2 ** 22, y: region.y + 128 / 2 ** 22 };
  const getColumns = (path: string) => path.match(/[\d.]+(?= 0V)/g)!.map(Number);
  const column = getColumns(createGridPath(region, 'metric'))[2];
  expect(getColumns(createGridPath(moved, 'metric'))).toContainEqual(
    expect.closeTo(column - 20, 0),
  );
});
