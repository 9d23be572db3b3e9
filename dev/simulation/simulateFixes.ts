import { createLocalPlane } from '../../src/domain/geodesy';
import { interpolateField } from '../../src/domain/interpolation';
import type { Coordinate, Fix, TrackPoint } from '../../src/domain/model';
import { measurePath, type Path } from './paths';
import { createCorrelatedNoise, createRandom } from './random';

export const SIMULATION_ORIGIN: Coordinate = { lat: 47.42, lon: 10.98 };

export interface SimulationOptions {
  path: Path;
  /** A constant speed, or the speed for each second. */
  speedMps: number | ((elapsedS: number, distanceM: number) => number);
  /** The simulation ends after this time, or else at the end of the path. */
  durationS?: number;
  startMs?: number;
  origin?: Coordinate;
  getEleM?: (distanceM: number) => number | null;
  /** The standard deviation of the position error on each axis. */
  noiseM?: number;
  seed?: number;
}

/** Returns one fix per second of an athlete who follows `path`. */
export function simulateFixes({
  path,
  speedMps,
  durationS,
  startMs = Date.UTC(2027, 0, 3, 8),
  origin = SIMULATION_ORIGIN,
  getEleM = () => 600,
  noiseM = 0,
  seed = 1,
}: SimulationOptions): Fix[] {
  const plane = createLocalPlane(origin);
  const measured = measurePath(path);
  const lengthM = measured[measured.length - 1].distanceM;
  const random = createRandom(seed);
  const getNoiseX = createCorrelatedNoise(random, noiseM);
  const getNoiseY = createCorrelatedNoise(random, noiseM);
  const getSpeedMps = typeof speedMps === 'number' ? () => speedMps : speedMps;

  const fixes: Fix[] = [];
  let distanceM = 0;
  for (let elapsedS = 0; ; elapsedS++) {
    const currentSpeedMps = getSpeedMps(elapsedS, distanceM);
    if (elapsedS > 0) distanceM = Math.min(lengthM, distanceM + currentSpeedMps);
    const { lat, lon } = plane.unproject({
      x: interpolateField(measured, 'distanceM', 'x', distanceM) + getNoiseX(),
      y: interpolateField(measured, 'distanceM', 'y', distanceM) + getNoiseY(),
    });
    const t = startMs + elapsedS * 1000;
    fixes.push({ t, lat, lon, ele: getEleM(distanceM), accuracyM: 5, speedMps: currentSpeedMps });
    if (durationS === undefined ? distanceM >= lengthM : elapsedS >= durationS) return fixes;
  }
}

export function toTrackPoints(fixes: readonly Fix[], segmentIndex = 0): TrackPoint[] {
  return fixes.map((fix) => ({ ...fix, segmentIndex }));
}
