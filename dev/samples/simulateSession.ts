import { clamp, interpolateField } from '../../src/domain/interpolation';
import type { TrackPoint } from '../../src/domain/model';
import { measurePath } from '../simulation/paths';
import { createCorrelatedNoise, createRandom } from '../simulation/random';
import { simulateFixes, toTrackPoints } from '../simulation/simulateFixes';
import type { SampleRoute } from './routes';
import { getTerrainEleM } from './terrain';

const GRADE_SPAN_M = 40;
const POSITION_NOISE_M = 2;
const ELEVATION_NOISE_M = 1;
const SPEED_NOISE_FRACTION = 0.04;

export interface SessionOptions {
  startMs: number;
  /** Multiplies the route's usual speed. */
  speedFactor?: number;
  /** The fraction of the route after which the session ends. */
  routeFraction?: number;
  /** The duration of one stop halfway. */
  stopS?: number;
  sampleIntervalS?: number;
  seed?: number;
}

/** Returns the points of one session on `route`, slower uphill and with GPS noise. */
export function simulateSession(
  route: SampleRoute,
  {
    startMs,
    speedFactor = 1,
    routeFraction = 1,
    stopS = 0,
    sampleIntervalS = 4,
    seed = 1,
  }: SessionOptions,
): TrackPoint[] {
  const fullPath = measurePath(route.path);
  const lengthM = fullPath[fullPath.length - 1].distanceM * routeFraction;
  const path = fullPath
    .filter(({ distanceM }) => distanceM <= lengthM)
    .map((point) => ({ ...point, eleM: getTerrainEleM(point) }));
  const getEleM = (distanceM: number): number =>
    interpolateField(path, 'distanceM', 'eleM', distanceM);

  const random = createRandom(-seed);
  const getSpeedNoise = createCorrelatedNoise(random, SPEED_NOISE_FRACTION);
  const getEleNoiseM = createCorrelatedNoise(random, ELEVATION_NOISE_M);
  const gradeSensitivity = route.activityType === 'cycle' ? 6 : 2;
  let remainingStopS = stopS;

  function getSpeedMps(_elapsedS: number, distanceM: number): number {
    if (distanceM >= lengthM / 2 && remainingStopS-- > 0) return 0;
    const grade = (getEleM(distanceM + GRADE_SPAN_M) - getEleM(distanceM)) / GRADE_SPAN_M;
    const gradeFactor = clamp(1 - gradeSensitivity * grade, 0.6, 1.2);
    return route.speedMps * speedFactor * gradeFactor * (1 + getSpeedNoise());
  }

  const fixes = simulateFixes({
    path,
    startMs,
    seed,
    noiseM: POSITION_NOISE_M,
    speedMps: getSpeedMps,
    getEleM: (distanceM) => (route.hasElevation ? getEleM(distanceM) + getEleNoiseM() : null),
  });
  return toTrackPoints(
    fixes.filter((_, index) => index % sampleIntervalS === 0 || index === fixes.length - 1),
  );
}
