import { createLocalPlane } from '../../src/domain/geodesy';
import type { Coordinate, RoutePoint, Waypoint } from '../../src/domain/model';
import type { Path } from '../simulation/paths';
import { SIMULATION_ORIGIN } from '../simulation/simulateFixes';

export function createRoute(
  path: Path,
  origin = SIMULATION_ORIGIN,
  segmentIndex = 0,
): RoutePoint[] {
  const plane = createLocalPlane(origin);
  return path.map((point) => ({ ...plane.unproject(point), ele: null, segmentIndex }));
}

/** Returns the coordinate `eastM` east of the simulation origin. */
export function getEastCoordinate(eastM: number): Coordinate {
  return createLocalPlane(SIMULATION_ORIGIN).unproject({ x: eastM, y: 0 });
}

export function createWaypoint(overrides: Partial<Waypoint> = {}): Waypoint {
  return {
    ...SIMULATION_ORIGIN,
    id: 'spring',
    name: 'Spring',
    category: 'water',
    note: '',
    ele: null,
    trackId: null,
    sessionId: null,
    createdAt: 0,
    ...overrides,
  };
}
