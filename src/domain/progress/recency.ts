const RECENT_DURATION_MS = 6 * 24 * 60 * 60 * 1000;

/** Returns whether `t` is in the day that starts at `today`, or in the six days before it. */
export function isRecent(t: number, today: number): boolean {
  return t >= today - RECENT_DURATION_MS;
}
