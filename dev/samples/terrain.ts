// The invented landscape that all sample routes share, in meters around `SIMULATION_ORIGIN`.

import type { PlanePoint } from '../../src/domain/geodesy';
import { measurePath, type Path } from '../simulation/paths';
import { createRandom } from '../simulation/random';

const VALLEY_ELE_M = 612;
const HILLS = [
  { x: 1250, y: 900, radiusM: 620, heightM: 58 },
  { x: -250, y: 950, radiusM: 380, heightM: 24 },
  { x: -2900, y: 3300, radiusM: 1500, heightM: 640 },
  { x: 5200, y: -3600, radiusM: 2100, heightM: 210 },
  { x: 600, y: -5600, radiusM: 1400, heightM: 130 },
  { x: 3400, y: 4300, radiusM: 1400, heightM: 480 },
];
const SAMPLES_PER_LEG = 32;
/** The amplitude of the small bends, as a fraction of the distance between two control points. */
const BEND_FRACTION = 0.05;

export function getTerrainEleM({ x, y }: PlanePoint): number {
  const undulationM = 5 * Math.sin(x / 170 + y / 310) + 4 * Math.cos(y / 130 - x / 420);
  return HILLS.reduce((eleM, hill) => {
    const relativeDistance = Math.hypot(x - hill.x, y - hill.y) / hill.radiusM;
    return eleM + hill.heightM * Math.exp(-(relativeDistance ** 2));
  }, VALLEY_ELE_M + undulationM);
}

/** Evaluates the Catmull-Rom spline between `b` and `c` at `t` in [0, 1]. */
function interpolateSpline([a, b, c, d]: number[], t: number): number {
  const cubic = 3 * (b - c) + d - a;
  const quadratic = 2 * a - 5 * b + 4 * c - d;
  return b + 0.5 * t * (c - a + t * (quadratic + t * cubic));
}

/** `x, y` pairs in any unit, with north as positive `y`. */
export type Shape = readonly (readonly [number, number])[];

/** Returns a winding path through `shape` that begins at `start` and is `lengthM` long. */
export function createWindingPath(
  shape: Shape,
  start: PlanePoint,
  lengthM: number,
  seed: number,
): Path {
  const random = createRandom(seed);
  const points = shape.slice(1).flatMap((to, index) => {
    const from = shape[index];
    const controls = [shape[index - 1] ?? from, from, to, shape[index + 2] ?? to];
    const xs = controls.map(([x]) => x);
    const ys = controls.map(([, y]) => y);
    const bendCount = 2 + Math.floor(random() * 3);
    const amplitude = BEND_FRACTION * (2 * random() - 1);
    return Array.from({ length: SAMPLES_PER_LEG }, (_, sampleIndex) => {
      const t = (sampleIndex + 1) / SAMPLES_PER_LEG;
      const bend = amplitude * Math.sin(Math.PI * t) * Math.sin(Math.PI * t * bendCount);
      return {
        x: interpolateSpline(xs, t) - shape[0][0] - bend * (to[1] - from[1]),
        y: interpolateSpline(ys, t) - shape[0][1] + bend * (to[0] - from[0]),
      };
    });
  });
  const measured = measurePath([{ x: 0, y: 0 }, ...points]);
  const scale = lengthM / measured[measured.length - 1].distanceM;
  return measured.map(({ x, y }) => ({ x: start.x + x * scale, y: start.y + y * scale }));
}
