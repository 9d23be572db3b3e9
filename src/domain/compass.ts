import { normalizeBearing, wrapDegrees } from './geodesy';

const CALIBRATION_DELAY_MS = 3000;
/** The heading stream can end without notice, and the GPS course then takes over. */
const MAX_HEADING_AGE_MS = 30_000;
const TURN_HYSTERESIS_DEG = 8;

const CARDINAL_DIRECTIONS = ['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW'];

/** Sectors of the angle between the heading and the bearing, which is positive to the right. */
const TURNS = [
  { label: 'Straight on', centerDeg: 0, halfWidthDeg: 20 },
  { label: 'Bear right', centerDeg: 45, halfWidthDeg: 25 },
  { label: 'Bear left', centerDeg: -45, halfWidthDeg: 25 },
  { label: 'Turn right', centerDeg: 105, halfWidthDeg: 35 },
  { label: 'Turn left', centerDeg: -105, halfWidthDeg: 35 },
  { label: 'Turn around', centerDeg: 180, halfWidthDeg: 40 },
] as const;

type Turn = (typeof TURNS)[number];

export interface CompassInput {
  bearingDeg: number;
  courseDeg: number | null;
  heading: { headingDeg: number; isCalibrated: boolean; t: number } | null;
}

export interface CompassState {
  /** Not wrapped, so that an animation between two values turns the short way. */
  arrowDeg: number;
  /** Null while the direction that the athlete faces is unknown. */
  turn: Turn | null;
  uncalibratedSinceT: number | null;
  needsCalibration: boolean;
}

export const INITIAL_COMPASS_STATE: CompassState = {
  arrowDeg: 0,
  turn: null,
  uncalibratedSinceT: null,
  needsCalibration: false,
};

/** Formats "62° NE". */
export function formatBearing(bearingDeg: number): string {
  const roundedDeg = normalizeBearing(Math.round(bearingDeg));
  return `${roundedDeg}° ${CARDINAL_DIRECTIONS[Math.round(roundedDeg / 45) % 8]}`;
}

function selectTurn(previous: Turn | null, angleDeg: number): Turn | null {
  const getExcessDeg = (turn: Turn): number =>
    Math.abs(wrapDegrees(angleDeg - turn.centerDeg)) - turn.halfWidthDeg;
  if (previous && getExcessDeg(previous) <= TURN_HYSTERESIS_DEG) return previous;
  return TURNS.find((turn) => getExcessDeg(turn) <= 0) ?? null;
}

export function updateCompass(
  state: CompassState,
  input: CompassInput,
  nowMs: number,
): CompassState {
  const heading =
    input.heading && nowMs - input.heading.t <= MAX_HEADING_AGE_MS ? input.heading : null;
  const facingDeg = heading?.headingDeg ?? input.courseDeg;
  const angleDeg = input.bearingDeg - (facingDeg ?? 0);
  const uncalibratedSinceT =
    heading && !heading.isCalibrated ? (state.uncalibratedSinceT ?? nowMs) : null;
  return {
    arrowDeg: state.arrowDeg + wrapDegrees(angleDeg - state.arrowDeg),
    turn: facingDeg === null ? null : selectTurn(state.turn, angleDeg),
    uncalibratedSinceT,
    needsCalibration: nowMs - (uncalibratedSinceT ?? nowMs) >= CALIBRATION_DELAY_MS,
  };
}
