import { joinMeasure } from '../format';
import type { Scale, Tick } from './scales';
import type { Range } from './series';
import { computeEnclosingTicks, computeInnerTicks } from './ticks';

const MAX_Y_INTERVAL_COUNT = 4;
const MIN_X_TICK_SPACING = 40;
const MIN_X_INTERVAL_COUNT = 2;
/** The width of a character of a label at its largest text size, in points. */
const CHARACTER_WIDTH = 8.5;
const MIN_LABEL_GAP = 4;
/** A label can extend this far beyond the right edge of the plot. */
const MAX_LABEL_OVERHANG = 12;

export interface YAxis extends Range {
  /** Evenly spaced from `min` to `max`. */
  ticks: Tick[];
  unit: string;
}

/** A label's box, in points from the left edge of the plot. */
export interface XLabel {
  text: string;
  left: number;
  width: number;
}

export interface XAxis extends Range {
  /** The last one carries the unit. */
  labels: XLabel[];
}

function widenRange({ min, max }: Range, { minSpan, isSigned }: Scale): Range {
  if (max - min >= minSpan) return { min, max };
  const centeredMin = (min + max - minSpan) / 2;
  const widenedMin = isSigned ? centeredMin : Math.max(0, centeredMin);
  return { min: widenedMin, max: widenedMin + minSpan };
}

/** Returns an axis that encloses `dataRange` and starts and ends on a round tick. */
export function fitYAxis(scale: Scale, dataRange: Range): YAxis {
  const { ticks, unit } = scale.graduate(widenRange(dataRange, scale), ({ min, max }, roundStep) =>
    computeEnclosingTicks(min, max, MAX_Y_INTERVAL_COUNT, roundStep),
  );
  return { min: ticks[0].value, max: ticks[ticks.length - 1].value, ticks, unit };
}

function layOutLabels(scale: Scale, range: Range, width: number, intervalCount: number): XLabel[] {
  const { ticks, unit } = scale.graduate(range, ({ min, max }, roundStep) =>
    computeInnerTicks(min, max, intervalCount, roundStep),
  );
  return ticks.map(({ value, label }, index) => {
    const text = index === ticks.length - 1 ? joinMeasure({ value: label, unit }) : label;
    const labelWidth = text.length * CHARACTER_WIDTH;
    const center = ((value - range.min) / (range.max - range.min)) * width;
    const left = Math.min(center - labelWidth / 2, width + MAX_LABEL_OVERHANG - labelWidth);
    return { text, left, width: labelWidth };
  });
}

function hasCollision(labels: readonly XLabel[]): boolean {
  return labels
    .slice(1)
    .some(({ left }, index) => left < labels[index].left + labels[index].width + MIN_LABEL_GAP);
}

/** Returns an axis over `dataRange` with as many round ticks as fit into `width` points. */
export function fitXAxis(scale: Scale, dataRange: Range, width: number): XAxis {
  const range = widenRange(dataRange, scale);
  let intervalCount = Math.max(MIN_X_INTERVAL_COUNT, width / MIN_X_TICK_SPACING);
  let labels = layOutLabels(scale, range, width, intervalCount);
  while (hasCollision(labels) && intervalCount > MIN_X_INTERVAL_COUNT) {
    intervalCount -= 0.5;
    labels = layOutLabels(scale, range, width, intervalCount);
  }
  return { ...range, labels };
}
