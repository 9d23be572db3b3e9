import { createLocalPlane } from '../../src/domain/geodesy';
import type { ActivityType, RoutePoint } from '../../src/domain/model';
import { type Path, repeatPath } from '../simulation/paths';
import { SIMULATION_ORIGIN } from '../simulation/simulateFixes';
import { createWindingPath, getTerrainEleM, type Shape } from './terrain';

export interface SampleRoute {
  activityType: ActivityType;
  path: Path;
  hasElevation: boolean;
  /** The speed on level ground. */
  speedMps: number;
}

// prettier-ignore
export const SHAPES = {
  lake: [[0, 0], [-14, 12], [-17, 31], [-6, 44], [-9, 60], [8, 71], [27, 64], [38, 50], [58, 53], [76, 41], [72, 22], [55, 14], [44, -2], [22, -7], [0, 0]],
  ridge: [[0, 0], [-12, 9], [-9, 22], [-27, 27], [-19, 39], [-38, 43], [-33, 55], [-52, 60], [-50, 74], [-63, 84]],
  valley: [[0, 0], [21, 5], [40, -4], [63, 2], [82, -14], [77, -36], [88, -55], [66, -68], [47, -55], [30, -72], [7, -66], [11, -43], [-8, -27], [0, 0]],
  park: [[0, 0], [-24, -4], [-47, 3], [-58, -16], [-44, -34], [-25, -29], [-8, -41], [9, -24], [0, 0]],
  canal: [[0, 0], [-18, -3], [-33, -15], [-52, -13], [-70, -27], [-66, -41], [-46, -36], [-29, -40], [-12, -24], [4, -16], [0, 0]],
  pass: [[0, 0], [13, 8], [11, 23], [27, 29], [22, 43], [39, 47], [36, 62], [53, 70], [70, 63], [78, 47], [95, 44], [104, 29]],
} satisfies Record<string, Shape>;

function appendReturn(path: Path): Path {
  return [...path, ...[...path].reverse()];
}

export const SAMPLE_ROUTES = {
  'Lake loop': {
    activityType: 'run',
    path: createWindingPath(SHAPES.lake, { x: 0, y: 0 }, 5200, 1),
    hasElevation: true,
    speedMps: 3.3,
  },
  'Ridge trail': {
    activityType: 'hike',
    path: appendReturn(createWindingPath(SHAPES.ridge, { x: -1100, y: 900 }, 4300, 2)),
    hasElevation: true,
    speedMps: 1.35,
  },
  'Valley ride': {
    activityType: 'cycle',
    path: createWindingPath(SHAPES.valley, { x: 500, y: -700 }, 24_600, 3),
    hasElevation: true,
    speedMps: 7,
  },
  'Park laps': {
    activityType: 'run',
    path: repeatPath(createWindingPath(SHAPES.park, { x: -600, y: -350 }, 1100, 4), 3),
    hasElevation: true,
    speedMps: 3.6,
  },
  'Canal walk': {
    activityType: 'walk',
    path: createWindingPath(SHAPES.canal, { x: -1300, y: -900 }, 3100, 5),
    hasElevation: false,
    speedMps: 1.45,
  },
  'High pass': {
    activityType: 'hike',
    path: createWindingPath(SHAPES.pass, { x: 1500, y: 1700 }, 11_800, 6),
    hasElevation: true,
    speedMps: 1.3,
  },
} satisfies Record<string, SampleRoute>;

export type SampleRouteName = keyof typeof SAMPLE_ROUTES;
export const SAMPLE_ROUTE_NAMES = Object.keys(SAMPLE_ROUTES) as SampleRouteName[];

export function getRoutePoints({ path, hasElevation }: SampleRoute): RoutePoint[] {
  const plane = createLocalPlane(SIMULATION_ORIGIN);
  return path.map((point) => ({
    ...plane.unproject(point),
    ele: hasElevation ? getTerrainEleM(point) : null,
    segmentIndex: 0,
  }));
}
