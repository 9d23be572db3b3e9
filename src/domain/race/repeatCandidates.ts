import { getDistanceM } from '../geodesy';
import type { Coordinate } from '../model';

/** A repeat is about as long as its track, with some room for a warm-up and a cool-down. */
export const MIN_REPEAT_LENGTH_RATIO = 0.85;
export const MAX_REPEAT_LENGTH_RATIO = 1.5;

/** Two recordings of one route differ in length by less than this fraction. */
const LENGTH_TOLERANCE = 0.05;

const MAX_PROBE_COUNT = 200;
const MIN_PASSED_FRACTION = 0.8;
const NEAR_DISTANCE_M = 60;

/** Orders `tracks` by how much their length differs from `distanceM`. Similar ones keep their order. */
export function sortByLengthDifference<Item extends { distanceM: number }>(
  tracks: readonly Item[],
  distanceM: number,
): Item[] {
  const getRank = (track: Item): number =>
    Math.floor(Math.abs(track.distanceM - distanceM) / (LENGTH_TOLERANCE * Math.max(1, distanceM)));
  return [...tracks].sort((a, b) => getRank(a) - getRank(b));
}

/** A cheap test of where a session went, for ruling out tracks before route matching. */
export class ProximityProbe {
  readonly probes: Coordinate[];
  /** A point that the session passed lies within this distance of a probe. */
  readonly radiusM: number;

  constructor(path: readonly Coordinate[]) {
    const stride = Math.ceil(path.length / MAX_PROBE_COUNT);
    const probes = path.filter((_, index) => index % stride === 0 || index === path.length - 1);
    const legsM = probes.slice(1).map((probe, index) => getDistanceM(probes[index], probe));
    this.probes = probes;
    this.radiusM = NEAR_DISTANCE_M + Math.max(0, ...legsM) / 2;
  }

  hasPassed(coordinate: Coordinate): boolean {
    return this.findProbeIndex(coordinate, 0) >= 0;
  }

  /** True when the session passed most points of `outline`, in their order. */
  hasPassedInOrder(outline: readonly Coordinate[]): boolean {
    let probeIndex = 0;
    let passedCount = 0;
    for (const coordinate of outline) {
      const nextIndex = this.findProbeIndex(coordinate, probeIndex);
      if (nextIndex < 0) continue;
      probeIndex = nextIndex;
      passedCount++;
    }
    return passedCount >= MIN_PASSED_FRACTION * outline.length;
  }

  private findProbeIndex(coordinate: Coordinate, minIndex: number): number {
    return this.probes.findIndex(
      (probe, index) => index >= minIndex && getDistanceM(probe, coordinate) <= this.radiusM,
    );
  }
}
