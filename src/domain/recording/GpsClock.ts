/** A smaller difference between a fix's timestamp and its arrival is delivery latency. */
const MAX_LATENCY_MS = 10_000;
const MAX_JITTER_MS = 2000;
const MIN_STEADY_DURATION_MS = 5000;

/**
 * Estimates the clock that stamps fixes. Android can use satellite time, which differs from a system
 * clock that was set by hand. That difference stays constant, and the delay of a backlog does not.
 */
export class GpsClock {
  /** The time of fixes minus system time. */
  offsetMs = 0;
  private candidate: { offsetMs: number; sinceMs: number } | null = null;

  /** `fixT` is the newest timestamp of a batch that arrived at the system time `nowMs`. */
  addArrival(fixT: number, nowMs: number): void {
    const offsetMs = fixT - nowMs;
    const { candidate } = this;
    if (Math.abs(offsetMs - this.offsetMs) <= MAX_LATENCY_MS) {
      this.candidate = null;
    } else if (candidate === null || Math.abs(offsetMs - candidate.offsetMs) > MAX_JITTER_MS) {
      this.candidate = { offsetMs, sinceMs: nowMs };
    } else if (nowMs - candidate.sinceMs >= MIN_STEADY_DURATION_MS) {
      this.offsetMs = offsetMs;
    }
  }
}
