// Each series reads a bounded number of positions by binary search, whatever the profile's size.

import { interpolateCoordinate } from '../geodesy';
import { clamp, findInterval, interpolateField } from '../interpolation';
import type { Coordinate } from '../model';
import type { Profile } from '../recording/ProfileSample';
import { sampleFunction, type Series } from './series';

const DISTANCE_STEP_COUNT = 400;
const MAX_SPEED_STEP_COUNT = 1500;
const STEPS_PER_WINDOW = 2;
/** A speed window is this fraction of the session, within the limits below. */
const WINDOW_FRACTION = 1 / 30;
const MIN_WINDOW_M = 50;
const MAX_WINDOW_M = 400;
const MIN_WINDOW_S = 10;
const MAX_WINDOW_S = 20;

export function getElapsedTimeS(profile: Profile): number {
  return (profile[profile.length - 1].t - profile[0].t) / 1000;
}

export function findDistanceM(profile: Profile, elapsedS: number): number {
  return interpolateField(profile, 't', 'distanceM', profile[0].t + elapsedS * 1000);
}

/** Returns the elapsed time at which the session first reached `distanceM`. */
export function findElapsedS(profile: Profile, distanceM: number): number {
  return (interpolateField(profile, 'distanceM', 't', distanceM) - profile[0].t) / 1000;
}

export function findMovingTimeS(profile: Profile, distanceM: number): number {
  return interpolateField(profile, 'distanceM', 'movingTimeS', distanceM);
}

/** During a manual pause, the position is the one where the pause began. */
export function findCoordinate(profile: Profile, elapsedS: number): Coordinate {
  const t = profile[0].t + elapsedS * 1000;
  const { from, to, fraction } = findInterval(profile, (sample) => sample.t, t);
  const isPaused = from.segmentIndex !== to.segmentIndex && fraction < 1;
  return interpolateCoordinate(from, to, isPaused ? 0 : fraction);
}

/** Samples `getMean` from 0 to `length`, over a window that keeps its full size at the ends. */
function sampleWindows(
  length: number,
  preferredWindowLength: number,
  getMean: (from: number, to: number) => number,
): Series {
  if (length === 0) return [];
  // A window is at least one step long, so that no peak falls between two of them.
  const windowLength = clamp(preferredWindowLength, length / MAX_SPEED_STEP_COUNT, length);
  const stepCount = Math.ceil((length / windowLength) * STEPS_PER_WINDOW);
  return [
    sampleFunction({ min: 0, max: length }, Math.min(stepCount, MAX_SPEED_STEP_COUNT), (x) => {
      const from = clamp(x - windowLength / 2, 0, length - windowLength);
      return getMean(from, from + windowLength);
    }),
  ];
}

/** Returns the moving speed over distance, limited to the session's `maxSpeedMps`. */
export function computeSpeedByDistance(profile: Profile, maxSpeedMps: number): Series {
  const { distanceM } = profile[profile.length - 1];
  const windowM = clamp(distanceM * WINDOW_FRACTION, MIN_WINDOW_M, MAX_WINDOW_M);
  return sampleWindows(distanceM, windowM, (fromM, toM) => {
    const movingTimeS = findMovingTimeS(profile, toM) - findMovingTimeS(profile, fromM);
    return Math.min(maxSpeedMps, (toM - fromM) / movingTimeS);
  });
}

/** Returns the speed over elapsed time, which is zero during a pause. */
export function computeSpeedByTime(profile: Profile): Series {
  const elapsedS = getElapsedTimeS(profile);
  const windowS = clamp(elapsedS * WINDOW_FRACTION, MIN_WINDOW_S, MAX_WINDOW_S);
  return sampleWindows(
    elapsedS,
    windowS,
    (fromS, toS) => (findDistanceM(profile, toS) - findDistanceM(profile, fromS)) / (toS - fromS),
  );
}

/** Returns the distance over elapsed time, which is level during a pause. */
export function computeDistanceByTime(profile: Profile): Series {
  const range = { min: 0, max: getElapsedTimeS(profile) };
  return [sampleFunction(range, DISTANCE_STEP_COUNT, (x) => findDistanceM(profile, x))];
}
