import { getDistanceM } from '../geodesy';
import type { ProfileSample } from './ProfileSample';

const WINDOW_MS = 10_000;
const PAUSE_SPEED_MPS = 0.5;
/** Displacement this fast overrules a reported speed of zero, which Android uses for "unknown". */
const CERTAIN_MOVEMENT_MPS = 1;
/** A reported speed says nothing about a longer interval. */
const MAX_REPORTED_INTERVAL_MS = 300_000;

const STEADY_DISTANCE_M = 15;
const STEADY_WINDOW_MS = 75_000;
const STEADY_SPEED_MPS = STEADY_DISTANCE_M / (STEADY_WINDOW_MS / 1000);
/** Faster samples end the search for steady progress, so that arriving at a stop is not progress. */
const MAX_SLOW_SPEED_MPS = 0.7;
/** A longer leg was travelled, however long the gap that it spans. */
const MAX_DRIFT_M = 50;

interface Entry {
  sample: ProfileSample;
  reportedSpeedMps: number | null;
  /** The time since the preceding entry, and the part of it that counts as moving. */
  intervalMs: number;
  movingMs: number;
}

/**
 * Decides when the athlete stands still, and writes `speedMps` and `movingTimeS` into the samples.
 * A new sample can revise the moving time of the samples of the last 75 s, and of no older ones.
 */
export class MotionClassifier {
  isStationary = false;
  maxSpeedMps = 0;
  private entries: Entry[] = [];

  constructor(private readonly isAutoPauseEnabled: boolean) {}

  addSample(sample: ProfileSample, reportedSpeedMps: number | null): void {
    const previous = this.entries.at(-1)?.sample;
    if (previous?.segmentIndex !== sample.segmentIndex) {
      sample.movingTimeS = previous?.movingTimeS ?? 0;
      sample.speedMps = reportedSpeedMps ?? 0;
      this.entries = [{ sample, reportedSpeedMps, intervalMs: 0, movingMs: 0 }];
      this.isStationary = false;
      return;
    }

    while (this.entries.length > 1 && sample.t - this.entries[0].sample.t > STEADY_WINDOW_MS) {
      this.entries.shift();
    }
    const intervalMs = sample.t - previous.t;
    this.entries.push({ sample, reportedSpeedMps, intervalMs, movingMs: intervalMs });

    const windowStart = this.findWindowStart();
    const isWindowFull = sample.t - this.entries[windowStart].sample.t >= WINDOW_MS;
    sample.speedMps = this.getWindowSpeedMps(windowStart);
    if (isWindowFull) this.maxSpeedMps = Math.max(this.maxSpeedMps, sample.speedMps);

    this.isStationary = sample.speedMps < PAUSE_SPEED_MPS && (isWindowFull || this.isStationary);
    this.updateMovingTimes(this.isStationary ? this.classifySlowWindow(windowStart) : windowStart);
  }

  /** The window reaches back 10 s, and across a gap only when that is the newest interval. */
  private findWindowStart(): number {
    const { entries } = this;
    const earliestT = entries[entries.length - 1].sample.t - WINDOW_MS;
    let index = entries.length - 2;
    while (index > 0 && entries[index].sample.t > earliestT && !entries[index].sample.isAfterGap) {
      index--;
    }
    return index;
  }

  /** Returns the time-weighted mean of the reported speeds, or else the displacement speed. */
  private getWindowSpeedMps(windowStart: number): number {
    const { entries } = this;
    const first = entries[windowStart].sample;
    const last = entries[entries.length - 1].sample;
    if (last.t === first.t) return first.speedMps;
    const displacementMps = getDistanceM(first, last) / ((last.t - first.t) / 1000);

    let weightedSum = 0;
    let reportedMs = 0;
    for (let index = windowStart + 1; index < entries.length; index++) {
      const { reportedSpeedMps, intervalMs } = entries[index];
      if (reportedSpeedMps === null || intervalMs > MAX_REPORTED_INTERVAL_MS) continue;
      weightedSum += reportedSpeedMps * intervalMs;
      reportedMs += intervalMs;
    }
    if (reportedMs === 0) return displacementMps;
    const reportedMps = weightedSum / reportedMs;
    const isContradicted = reportedMps < PAUSE_SPEED_MPS && displacementMps >= CERTAIN_MOVEMENT_MPS;
    return isContradicted ? displacementMps : reportedMps;
  }

  /** Back-dates the pause, unless there is progress. Returns the last entry index left unchanged. */
  private classifySlowWindow(windowStart: number): number {
    const { entries } = this;
    for (let index = windowStart + 1; index < entries.length; index++) entries[index].movingMs = 0;

    const progressStart = this.findSteadyProgressStart();
    if (progressStart !== null) {
      for (const entry of entries.slice(progressStart + 1)) entry.movingMs = entry.intervalMs;
      this.isStationary = false;
      return Math.min(progressStart, windowStart);
    }

    const [previous, newest] = entries.slice(-2);
    const legM = getDistanceM(previous.sample, newest.sample);
    if (legM > MAX_DRIFT_M) {
      newest.movingMs = Math.min(newest.intervalMs, (legM / PAUSE_SPEED_MPS) * 1000);
      this.isStationary = false;
    }
    return windowStart;
  }

  /** Returns the index of the latest slow entry that the athlete has steadily moved 15 m from. */
  private findSteadyProgressStart(): number | null {
    const newest = this.entries[this.entries.length - 1].sample;
    for (let index = this.entries.length - 2; index >= 0; index--) {
      const { sample } = this.entries[index];
      const minDistanceM = (STEADY_SPEED_MPS * (newest.t - sample.t)) / 1000;
      if (getDistanceM(sample, newest) >= Math.max(STEADY_DISTANCE_M, minDistanceM)) return index;
      if (sample.speedMps > MAX_SLOW_SPEED_MPS) break;
    }
    return null;
  }

  private updateMovingTimes(lastUnchangedIndex: number): void {
    const { entries } = this;
    for (let index = lastUnchangedIndex + 1; index < entries.length; index++) {
      const { sample, intervalMs, movingMs } = entries[index];
      const countedMs = this.isAutoPauseEnabled ? movingMs : intervalMs;
      sample.movingTimeS = entries[index - 1].sample.movingTimeS + countedMs / 1000;
    }
  }
}
