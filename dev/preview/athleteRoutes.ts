import type { Position } from '../../src/domain/model';
import type { Services } from '../../src/services/createServices';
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

export function createSampleRoute(name: SampleRouteName): AthleteRoute {
  const route = SAMPLE_ROUTES[name];
  return { name, points: getRoutePoints(route), speedMps: route.speedMps };
}

export async function loadTrackRoute({ tracks }: Services, trackId: string): Promise<AthleteRoute> {
  const track = await tracks.getTrack(trackId);
  if (!track) throw new Error(`No track has the id ${trackId}.`);
  const route = await tracks.getRoute(trackId);
  return {
    name: track.name,
    points: route.map(({ lat, lon, ele }) => ({ lat, lon, ele })),
    speedMps: track.bestTimeS
      ? (RACE_SPEED_FACTOR * track.distanceM) / track.bestTimeS
      : DEFAULT_SPEED_MPS,
  };
}
