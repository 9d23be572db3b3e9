import type { LiveSnapshot } from './LiveSession';

export interface LiveTimes {
  elapsedS: number;
  movingS: number;
}

/** Extends the times of the last point to `nowT`, so that the clock ticks between fixes. */
export function getLiveTimes(
  { stats, timeRange, isAutoPaused, isResuming }: LiveSnapshot & { isResuming: boolean },
  isPaused: boolean,
  nowT: number,
): LiveTimes {
  const sinceLastPointS = timeRange ? Math.max(0, Math.floor((nowT - timeRange.toT) / 1000)) : 0;
  return {
    elapsedS: stats.elapsedTimeS + sinceLastPointS,
    movingS: stats.movingTimeS + (isPaused || isResuming || isAutoPaused ? 0 : sinceLastPointS),
  };
}
