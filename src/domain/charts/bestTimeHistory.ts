import { getStartTime, toWallClock } from '../dates';
import type { Session } from '../model';
import type { Polyline, SeriesPoint } from './series';

/** A session at its wall-clock start (`x`) and its moving time (`y`). */
export interface SessionPoint extends SeriesPoint {
  session: Session;
}

export interface BestTimeHistory {
  /** The qualifying sessions, earliest first. */
  points: readonly SessionPoint[];
  best: SessionPoint;
  /** A step line of the best time so far, up to the latest qualifying session. */
  runningBest: Polyline;
}

/** Returns null when no session qualifies for the best time. */
export function computeBestTimeHistory(sessions: readonly Session[]): BestTimeHistory | null {
  const points = sessions
    .filter((session) => session.isEligibleForBest)
    .map((session) => ({
      x: toWallClock(getStartTime(session)).valueOf(),
      y: session.movingTimeS,
      session,
    }))
    .sort((a, b) => a.x - b.x);
  if (points.length === 0) return null;

  let best = points[0];
  const runningBest: SeriesPoint[] = [];
  for (const point of points) {
    runningBest.push({ x: point.x, y: best.y });
    if (point.y < best.y) {
      best = point;
      runningBest.push({ x: point.x, y: point.y });
    }
  }
  return { points, best, runningBest };
}
