import { clamp } from '../interpolation';
import { roundDurationStep } from './ticks';

const MIN_STEP_S = 5;
const MAX_STEP_COUNT = 1000;
export const MIN_KEPT_S = 10;

export type TrimEdge = 'start' | 'end';

/** The part of a session to keep, in whole seconds of elapsed time. */
export type TrimSelection = Record<TrimEdge, number>;

/** Returns how far one press moves an edge. */
export function getTrimStepS(durationS: number): number {
  return roundDurationStep(Math.max(MIN_STEP_S, durationS / MAX_STEP_COUNT));
}

/** Moves an edge toward `elapsedS`, within the session and at least 10 s from the other edge. */
export function moveTrimEdge(
  { start, end }: TrimSelection,
  edge: TrimEdge,
  elapsedS: number,
  durationS: number,
): TrimSelection {
  const targetS = Math.round(elapsedS);
  return edge === 'start'
    ? { start: clamp(targetS, 0, end - MIN_KEPT_S), end }
    : { start, end: clamp(targetS, start + MIN_KEPT_S, durationS) };
}

export function findNearestEdge({ start, end }: TrimSelection, elapsedS: number): TrimEdge {
  return elapsedS < (start + end) / 2 ? 'start' : 'end';
}
