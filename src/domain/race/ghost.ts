import { interpolateCoordinate } from '../geodesy';
import { findInterval, interpolateField } from '../interpolation';
import type { Coordinate } from '../model';
import type { RouteTimeline } from './RouteTimeline';

/** Until then the athlete's own average speed is too noisy to convert meters to seconds. */
const OWN_SPEED_DELAY_S = 30;
const MIN_CONVERSION_SPEED_MPS = 0.2;
const EXACT_DELTA_DISTANCE_M = 50;

/** The best session of a track, as an opponent. */
export interface Ghost {
  timeline: RouteTimeline;
  movingTimeS: number;
  avgSpeedMps: number;
}

export interface AthleteProgress {
  progressM: number;
  remainingM: number;
  elapsedS: number;
  movingTimeS: number;
  avgSpeedMps: number;
}

export interface GhostComparison {
  /** Positive when the athlete is ahead. */
  timeDeltaS: number;
  /** The moving time at the finish if the athlete matches the best session from here on. */
  projectedTimeS: number;
  ghostProgressM: number;
  hasGhostFinished: boolean;
}

export function getGhostPosition({ timeline }: Ghost, elapsedS: number): Coordinate {
  const { from, to, fraction } = findInterval(timeline, (sample) => sample.elapsedS, elapsedS);
  return interpolateCoordinate(from, to, fraction);
}

function getTimeDeltaS(ghost: Ghost, athlete: AthleteProgress, ghostProgressM: number): number {
  const { timeline } = ghost;
  if (athlete.remainingM <= EXACT_DELTA_DISTANCE_M) {
    return (
      interpolateField(timeline, 'progressM', 'elapsedS', athlete.progressM) - athlete.elapsedS
    );
  }
  const speedMps =
    athlete.movingTimeS < OWN_SPEED_DELAY_S ? ghost.avgSpeedMps : athlete.avgSpeedMps;
  const leadS = (athlete.progressM - ghostProgressM) / Math.max(speedMps, MIN_CONVERSION_SPEED_MPS);
  const sinceGhostFinishS = Math.max(0, athlete.elapsedS - timeline[timeline.length - 1].elapsedS);
  return leadS - sinceGhostFinishS;
}

export function compareWithGhost(ghost: Ghost, athlete: AthleteProgress): GhostComparison {
  const { timeline } = ghost;
  const ghostProgressM = interpolateField(timeline, 'elapsedS', 'progressM', athlete.elapsedS);
  const ghostMovingTimeS = interpolateField(
    timeline,
    'progressM',
    'movingTimeS',
    athlete.progressM,
  );
  return {
    timeDeltaS: getTimeDeltaS(ghost, athlete, ghostProgressM),
    projectedTimeS: ghost.movingTimeS + athlete.movingTimeS - ghostMovingTimeS,
    ghostProgressM,
    hasGhostFinished: athlete.elapsedS >= timeline[timeline.length - 1].elapsedS,
  };
}
