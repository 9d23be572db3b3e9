import { getDistanceM } from '../geodesy';
import type { Coordinate } from '../model';

/** A repeat is about as long as its track, with some room for a warm-up and a cool-down. */
export const MIN_REPEAT_LENGTH_RATIO = 0.85;
export const MAX_REPEAT_LENGTH_RATIO = 1.5;

const MAX_PROBE_COUNT = 200;
const MIN_NEAR_FRACTION = 0.8;
const NEAR_DISTANCE_M = 100;

/** A cheap test of which places a session passed, for ruling out tracks before route matching. */
export class ProximityProbe {
  readonly probes: Coordinate[];
  /** The session passed within 100 m of no point that is farther than this from every probe. */
  readonly radiusM: number;

  constructor(path: readonly Coordinate[]) {
    const stride = Math.ceil(path.length / MAX_PROBE_COUNT);
    const probes = path.filter((_, index) => index % stride === 0 || index === path.length - 1);
    const legsM = probes.slice(1).map((probe, index) => getDistanceM(probes[index], probe));
    this.probes = probes;
    this.radiusM = NEAR_DISTANCE_M + Math.max(0, ...legsM);
  }

  isNear(coordinate: Coordinate): boolean {
    return this.probes.some((probe) => getDistanceM(probe, coordinate) <= this.radiusM);
  }

  isNearOutline(outline: readonly Coordinate[]): boolean {
    const nearCount = outline.filter((point) => this.isNear(point)).length;
    return nearCount >= MIN_NEAR_FRACTION * outline.length;
  }
}
