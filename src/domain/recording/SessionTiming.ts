import type { Fix, TrackPoint } from '../model';

const MIN_CLOCK_CHANGE_MS = 60_000;
const CLOCK_AGREEMENT_MS = 30_000;
const MAX_BRIDGED_INTERRUPTION_MS = 3_600_000;

/** A manual pause, in session time. `toT` is null until the athlete resumes. */
export interface Pause {
  fromT: number;
  toT: number | null;
}

export interface TimingState {
  startT: number;
  /** Session time minus system time. It grows when the system clock is set back. */
  clockOffsetMs: number;
  pauses: readonly Pause[];
}

/**
 * Maps fixes to session time and to segments. Pauses are compared with the timestamp of a fix and
 * not with its arrival, because the system can deliver a fix minutes late.
 */
export class SessionTiming {
  private latestT: number;

  constructor(
    public state: TimingState,
    lastPointT = state.startT,
  ) {
    const lastPause = state.pauses.at(-1);
    this.latestT = Math.max(lastPointT, lastPause?.toT ?? lastPause?.fromT ?? state.startT);
  }

  get isPaused(): boolean {
    return this.state.pauses.at(-1)?.toT === null;
  }

  toSessionTime(nowMs: number): number {
    return Math.max(nowMs + this.state.clockOffsetMs, this.latestT);
  }

  pause(nowMs: number): void {
    if (this.isPaused) return;
    this.latestT = this.toSessionTime(nowMs);
    this.state = {
      ...this.state,
      pauses: [...this.state.pauses, { fromT: this.latestT, toT: null }],
    };
  }

  resume(nowMs: number): void {
    if (!this.isPaused) return;
    this.latestT = this.toSessionTime(nowMs);
    const pauses = this.state.pauses.map(({ fromT, toT }) => ({ fromT, toT: toT ?? this.latestT }));
    this.state = { ...this.state, pauses };
  }

  /** After a relaunch, turns over an hour without recording into a pause instead of a GPS gap. */
  excludeLongInterruption(nowMs: number): void {
    const fromT = this.latestT;
    const toT = this.toSessionTime(nowMs);
    if (this.isPaused || toT - fromT <= MAX_BRIDGED_INTERRUPTION_MS) return;
    this.latestT = toT;
    this.state = { ...this.state, pauses: [...this.state.pauses, { fromT, toT }] };
  }

  /** Returns the fixes that were taken while recording, in session time. `fixes` is sorted. */
  toPoints(fixes: readonly Fix[], nowMs: number): TrackPoint[] {
    this.detectClockChange(fixes, nowMs);
    const { startT, clockOffsetMs, pauses } = this.state;
    const points: TrackPoint[] = [];
    for (const fix of fixes) {
      const predatesClockChange = clockOffsetMs > 0 && fix.t - nowMs > CLOCK_AGREEMENT_MS;
      const t = Math.round(fix.t + clockOffsetMs);
      if (predatesClockChange || t < startT) continue;
      this.latestT = Math.max(this.latestT, t);
      const segmentIndex = pauses.findLastIndex(({ fromT }) => fromT < t) + 1;
      const segmentStartT = segmentIndex === 0 ? startT : pauses[segmentIndex - 1].toT;
      if (segmentStartT !== null && t >= segmentStartT) points.push({ ...fix, t, segmentIndex });
    }
    return points;
  }

  /** A late batch is also older than the last point, but it disagrees with the system clock. */
  private detectClockChange(fixes: readonly Fix[], nowMs: number): void {
    const firstAfterChange = fixes.find(
      ({ t }) =>
        this.latestT - (t + this.state.clockOffsetMs) > MIN_CLOCK_CHANGE_MS &&
        Math.abs(t - nowMs) <= CLOCK_AGREEMENT_MS,
    );
    if (firstAfterChange === undefined) return;
    this.state = { ...this.state, clockOffsetMs: this.latestT + 1000 - firstAfterChange.t };
  }
}
