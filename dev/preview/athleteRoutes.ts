import type { Position, TrackSummary } from '../../src/domain/model';
import type { InputFile } from '../../src/services/adapters';
import { parseGpxFile } from '../../src/services/transfer/parseGpxFile';
import { getRoutePoints, SAMPLE_ROUTES, type SampleRouteName } from '../samples/routes';

const DEFAULT_SPEED_MPS = 3;
/** At this multiple of the best session's speed, the athlete narrowly wins a race. */
const RACE_SPEED_FACTOR = 1.03;

export interface AthleteRoute {
  name: string;
  /** Not empty. */
  points: Position[];
  /** The usual speed. */
  speedMps: number;
  /** For a replay, the ascending time of each point since the first one. */
  offsetsMs?: number[];
}

/** Drops all other fields, because a route is stored as JSON. */
function toPosition({ lat, lon, ele }: Position): Position {
  return { lat, lon, ele };
}

export function createSampleRoute(name: SampleRouteName): AthleteRoute {
  const route = SAMPLE_ROUTES[name];
  return { name, points: getRoutePoints(route).map(toPosition), speedMps: route.speedMps };
}

export function createTrackRoute(track: TrackSummary, points: readonly Position[]): AthleteRoute {
  const speedMps = track.bestTimeS
    ? (RACE_SPEED_FACTOR * track.distanceM) / track.bestTimeS
    : DEFAULT_SPEED_MPS;
  return { name: track.name, points: points.map(toPosition), speedMps };
}

/** Returns the first track of `file`, as a replay if its points have ascending times. */
export async function loadGpxRoute(file: InputFile): Promise<AthleteRoute> {
  const [{ name, points }] = (await parseGpxFile(file)).tracks;
  const route = { name, points: points.map(toPosition), speedMps: DEFAULT_SPEED_MPS };
  const offsetsMs = points.map(({ t }) => (t ?? NaN) - (points[0].t ?? NaN));
  const isAscending = offsetsMs.every((offsetMs, index) => offsetMs >= (offsetsMs[index - 1] ?? 0));
  return isAscending && offsetsMs[offsetsMs.length - 1] > 0 ? { ...route, offsetsMs } : route;
}
