import type { Profile } from '../recording/ProfileSample';
import { findMovingTimeS } from './profileSeries';
import { interpolateSeries, type Polyline, type Series } from './series';

/** A shorter remainder is too short for a pace, so it joins the last full split. */
const MIN_PARTIAL_SPLIT_M = 20;

export interface Split {
  /** Counts from 1. */
  number: number;
  distanceM: number;
  /** Whole seconds. */
  movingTimeS: number;
  /** The totals of the session at the end of the split. */
  endDistanceM: number;
  endMovingTimeS: number;
  isPartial: boolean;
}

/** Returns splits that sum to the session's distance and moving time, or none without distance. */
export function computeSplits(profile: Profile, splitLengthM: number): Split[] {
  const totals = profile[profile.length - 1];
  if (totals.distanceM === 0) return [];
  const count = Math.max(1, Math.ceil((totals.distanceM - MIN_PARTIAL_SPLIT_M) / splitLengthM));

  const splits: Split[] = [];
  for (let number = 1; number <= count; number++) {
    const isLast = number === count;
    const endDistanceM = isLast ? totals.distanceM : number * splitLengthM;
    // Rounding the totals, and not each split, keeps rounding errors from adding up.
    const endMovingTimeS = Math.round(
      isLast ? totals.movingTimeS : findMovingTimeS(profile, endDistanceM),
    );
    const previous = splits.at(-1);
    splits.push({
      number,
      distanceM: endDistanceM - (previous?.endDistanceM ?? 0),
      movingTimeS: endMovingTimeS - (previous?.endMovingTimeS ?? 0),
      endDistanceM,
      endMovingTimeS,
      isPartial: endDistanceM < number * splitLengthM,
    });
  }
  return splits;
}

export function getSplitSpeedMps({ distanceM, movingTimeS }: Split): number {
  return movingTimeS > 0 ? distanceM / movingTimeS : 0;
}

/** Returns the net change of `elevation` over a split, or null when an end has no elevation. */
export function getSplitClimbM(split: Split, elevation: Series): number | null {
  const startEleM = interpolateSeries(elevation, split.endDistanceM - split.distanceM);
  const endEleM = interpolateSeries(elevation, split.endDistanceM);
  return startEleM === null || endEleM === null ? null : endEleM - startEleM;
}

/** Returns the first of the fastest full splits, or null when fewer than two are full. */
export function findFastestSplit(splits: readonly Split[]): Split | null {
  const fullSplits = splits.filter((split) => !split.isPartial);
  if (fullSplits.length < 2) return null;
  return fullSplits.reduce((fastest, split) =>
    getSplitSpeedMps(split) > getSplitSpeedMps(fastest) ? split : fastest,
  );
}

/** Returns the cumulative moving time at the start and at the end of each split. */
export function computeTimeDevelopment(splits: readonly Split[]): Polyline {
  return [{ x: 0, y: 0 }, ...splits.map((s) => ({ x: s.endDistanceM, y: s.endMovingTimeS }))];
}
