import type { Dayjs } from 'dayjs';

import { toWallClock } from '../dates';
import type { Scale, Tick, TickGenerator } from './scales';
import type { Range } from './series';
import { roundNumberStep } from './ticks';

const HOUR_MS = 3_600_000;
const DAY_MS = 24 * HOUR_MS;
const MIN_DAILY_SPAN_MS = 2 * DAY_MS;
const MIN_MONTHLY_SPAN_MS = 70 * DAY_MS;
const HOUR_STEPS = [0.25, 0.5, 1, 2, 3, 6, 12, ...[1, 2, 4, 7, 14].map((days) => days * 24)];
const LONGEST_HOUR_STEP = 28 * 24;
const MONTH_STEPS = [1, 2, 3, 6];

function toDate(wallClockMs: number): Dayjs {
  return toWallClock({ t: wallClockMs, utcOffsetMin: 0 });
}

function createHourTicks({ min, max }: Range, generateTicks: TickGenerator): Tick[] {
  const shortestStep = max - min >= MIN_DAILY_SPAN_MS ? 24 : 0;
  const roundStep = (minStep: number): number =>
    HOUR_STEPS.find((step) => step >= Math.max(minStep, shortestStep)) ?? LONGEST_HOUR_STEP;
  return generateTicks({ min: min / HOUR_MS, max: max / HOUR_MS }, roundStep).map((hours) => ({
    value: hours * HOUR_MS,
    label: toDate(hours * HOUR_MS).format(hours % 24 === 0 ? 'D MMM' : 'HH:mm'),
  }));
}

function createMonthTicks({ min, max }: Range, generateTicks: TickGenerator): Tick[] {
  const epoch = toDate(0);
  const roundStep = (minStep: number): number =>
    MONTH_STEPS.find((step) => step >= minStep) ?? 12 * Math.ceil(roundNumberStep(minStep / 12));
  const monthRange = {
    min: toDate(min).diff(epoch, 'month', true),
    max: toDate(max).diff(epoch, 'month', true),
  };
  return generateTicks(monthRange, roundStep).map((monthCount) => {
    const date = epoch.add(monthCount, 'month');
    return { value: date.valueOf(), label: date.format(date.month() === 0 ? 'YYYY' : 'MMM') };
  });
}

/** A wall-clock time, as the milliseconds of `toWallClock`. */
export const DATE_SCALE: Scale = {
  minSpan: HOUR_MS,
  isSigned: true,
  graduate(range, generateTicks) {
    const isMonthly = range.max - range.min >= MIN_MONTHLY_SPAN_MS;
    const createTicks = isMonthly ? createMonthTicks : createHourTicks;
    return { ticks: createTicks(range, generateTicks), unit: '' };
  },
  formatValue: (wallClockMs) => toDate(wallClockMs).format('D MMM YYYY'),
};
