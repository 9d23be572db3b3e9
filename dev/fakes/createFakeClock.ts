import type { Clock } from '../../src/services/adapters';

export interface FakeClock extends Clock {
  /** Moves the clock forward or back, and runs the callbacks that are due. */
  setNow(nowMs: number): void;
  advance(durationMs: number): void;
}

export function createFakeClock(startMs: number): FakeClock {
  let currentMs = startMs;
  const timers = new Set<{ dueMs: number; callback: () => void }>();

  function setNow(nowMs: number): void {
    currentMs = nowMs;
    for (const timer of [...timers].sort((a, b) => a.dueMs - b.dueMs)) {
      if (timer.dueMs <= nowMs && timers.delete(timer)) timer.callback();
    }
  }

  return {
    now: () => currentMs,
    schedule(callback, delayMs) {
      const timer = { dueMs: currentMs + delayMs, callback };
      timers.add(timer);
      return () => void timers.delete(timer);
    },
    setNow,
    advance: (durationMs) => setNow(currentMs + durationMs),
  };
}
