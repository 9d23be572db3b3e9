const DECIMAL_MULTIPLIERS = [1, 2, 5, 10];
const SECONDS_PER_HOUR = 3600;
const CLOCK_STEPS_S = [1, 2, 5, 10, 15, 30, 60, 120, 300, 600, 900, 1800, SECONDS_PER_HOUR];
/** Keeps a value that is a multiple of the step, but for rounding error, on its tick. */
const TOLERANCE = 1e-9;

/** Returns the smallest round step that is at least `minStep`. */
export type StepRounder = (minStep: number) => number;

/** Rounds up to 1, 2 or 5 times a power of ten. */
export function roundNumberStep(minStep: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const multiplier = DECIMAL_MULTIPLIERS.find((m) => m * magnitude >= minStep * (1 - TOLERANCE));
  return (multiplier ?? 10) * magnitude;
}

/** Rounds up to a step in seconds that reads well on a clock: 15 s, 10 min, 2 h. */
export function roundDurationStep(minStepS: number): number {
  return (
    CLOCK_STEPS_S.find((stepS) => stepS >= minStepS) ??
    roundNumberStep(minStepS / SECONDS_PER_HOUR) * SECONDS_PER_HOUR
  );
}

function listMultiples(step: number, firstIndex: number, lastIndex: number): number[] {
  return Array.from({ length: lastIndex - firstIndex + 1 }, (_, offset) =>
    Number(((firstIndex + offset) * step).toPrecision(12)),
  );
}

/**
 * Returns round ticks whose first is at most `min` and whose last is at least `max`, with at most
 * `maxIntervalCount` intervals (2 or more) between them. An empty range is widened upward by 1.
 */
export function computeEnclosingTicks(
  min: number,
  max: number,
  maxIntervalCount: number,
  roundStep: StepRounder = roundNumberStep,
): number[] {
  const upperBound = max > min ? max : min + 1;
  // A range that straddles zero needs two intervals whatever the step.
  const intervalLimit = Math.max(2, maxIntervalCount);
  let step = roundStep((upperBound - min) / intervalLimit);
  for (;;) {
    const firstIndex = Math.floor(min / step + TOLERANCE);
    const lastIndex = Math.max(firstIndex + 1, Math.ceil(upperBound / step - TOLERANCE));
    if (lastIndex - firstIndex <= intervalLimit) return listMultiples(step, firstIndex, lastIndex);
    step = roundStep(step * 1.01);
  }
}

/** Returns the round ticks from `min` to a larger `max`, at most `maxIntervalCount` intervals. */
export function computeInnerTicks(
  min: number,
  max: number,
  maxIntervalCount: number,
  roundStep: StepRounder = roundNumberStep,
): number[] {
  const step = roundStep((max - min) / maxIntervalCount);
  return listMultiples(step, Math.ceil(min / step - TOLERANCE), Math.floor(max / step + TOLERANCE));
}

/** Returns the number of decimals that shows every tick exactly. */
export function countTickDecimals(ticks: readonly number[]): number {
  if (ticks.length < 2) return 0;
  return Math.max(0, Math.ceil(-Math.log10(ticks[1] - ticks[0]) - TOLERANCE));
}
