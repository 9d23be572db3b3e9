import { interpolateField } from '../interpolation';
import { FINISH_RADIUS_M } from '../race/RouteAttempt';
import type { RouteTimeline } from '../race/RouteTimeline';
import { type Polyline, sampleFunction } from './series';

const MIN_SHARED_LENGTH_M = 100;
/** Positions along the route are uncertain by several meters, so shorter steps show only noise. */
const MIN_STEP_M = 50;
const MAX_STEP_COUNT = 200;

/**
 * Returns the moving time by which `own` leads `other` at each distance along the route, or null
 * when they share too little of it. If either joined late, the lead counts from that position.
 */
export function computeTimeGain(own: RouteTimeline, other: RouteTimeline): Polyline | null {
  const joinM = Math.max(own[0].progressM, other[0].progressM);
  const startM = joinM > FINISH_RADIUS_M ? joinM : 0;
  const endM = Math.min(own[own.length - 1].progressM, other[other.length - 1].progressM);
  if (endM - startM < MIN_SHARED_LENGTH_M) return null;

  const getLeadS = (progressM: number): number =>
    interpolateField(other, 'progressM', 'movingTimeS', progressM) -
    interpolateField(own, 'progressM', 'movingTimeS', progressM);
  const startLeadS = getLeadS(startM);
  const stepCount = Math.min(MAX_STEP_COUNT, Math.floor((endM - startM) / MIN_STEP_M));
  return sampleFunction({ min: startM, max: endM }, stepCount, (x) => getLeadS(x) - startLeadS);
}
