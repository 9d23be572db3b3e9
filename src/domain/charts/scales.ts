import {
  formatDistance,
  formatDuration,
  formatLength,
  formatMargin,
  formatNumber,
  formatSigned,
  formatSpeed,
  joinMeasure,
} from '../format';
import type { Units } from '../model';
import { type Unit, UNIT_SETS } from '../units';
import type { Range } from './series';
import { countTickDecimals, roundDurationStep, type StepRounder } from './ticks';

/** An axis that ends before this distance is labelled in meters or feet. */
const MAX_SHORT_DISTANCE_M = 300;

const SECOND: Unit = { symbol: 's', sizeSi: 1 };
const TIME_UNITS: Unit[] = [{ symbol: 'h', sizeSi: 3600 }, { symbol: 'min', sizeSi: 60 }, SECOND];

export interface Tick {
  /** In SI units. */
  value: number;
  label: string;
}

export interface Graduation {
  ticks: Tick[];
  unit: string;
}

/** Returns round numbers for a range. The axis decides how many, and whether they enclose it. */
export type TickGenerator = (range: Range, roundStep?: StepRounder) => number[];

/** How a quantity is graduated on an axis and shown as a single value. */
export interface Scale {
  /** A narrower range is widened, so that noise does not fill the diagram. */
  minSpan: number;
  isSigned: boolean;
  graduate(range: Range, generateTicks: TickGenerator): Graduation;
  formatValue(value: number): string;
}

function graduateInUnit(unit: Unit, { min, max }: Range, generateTicks: TickGenerator): Graduation {
  const values = generateTicks({ min: min / unit.sizeSi, max: max / unit.sizeSi });
  const decimalCount = countTickDecimals(values);
  const ticks = values.map((value) => ({
    value: value * unit.sizeSi,
    label: formatNumber(value, value === 0 ? 0 : decimalCount),
  }));
  return { ticks, unit: unit.symbol };
}

export function createDistanceScale(units: Units): Scale {
  const { distance, length } = UNIT_SETS[units];
  return {
    minSpan: 5,
    isSigned: false,
    graduate: (range, generateTicks) =>
      graduateInUnit(range.max < MAX_SHORT_DISTANCE_M ? length : distance, range, generateTicks),
    formatValue: (distanceM) => joinMeasure(formatDistance(distanceM, units)),
  };
}

export function createElevationScale(units: Units): Scale {
  return {
    minSpan: 20,
    isSigned: true,
    graduate: (range, generateTicks) =>
      graduateInUnit(UNIT_SETS[units].length, range, generateTicks),
    formatValue: (eleM) => joinMeasure(formatLength(eleM, units)),
  };
}

export function createSpeedScale(units: Units): Scale {
  return {
    minSpan: 0.8,
    isSigned: false,
    graduate: (range, generateTicks) =>
      graduateInUnit(UNIT_SETS[units].speed, range, generateTicks),
    formatValue: (speedMps) => joinMeasure(formatSpeed(speedMps, units)),
  };
}

/** Labels the ticks in the largest of hours, minutes and seconds that keeps them whole. */
function graduateDuration(
  range: Range,
  generateTicks: TickGenerator,
  formatLabel: (count: number) => string,
): Graduation {
  const values = generateTicks(range, roundDurationStep);
  const unit =
    TIME_UNITS.find(({ sizeSi }) => values.every((value) => value % sizeSi === 0)) ?? SECOND;
  const ticks = values.map((value) => ({ value, label: formatLabel(value / unit.sizeSi) }));
  return { ticks, unit: unit.symbol };
}

/** A time since the start. */
export const DURATION_SCALE: Scale = {
  minSpan: 2,
  isSigned: false,
  graduate: (range, generateTicks) => graduateDuration(range, generateTicks, formatNumber),
  formatValue: formatDuration,
};

/** A time that is positive when the athlete is ahead. */
export const LEAD_SCALE: Scale = {
  minSpan: 10,
  isSigned: true,
  graduate: (range, generateTicks) =>
    graduateDuration(range, generateTicks, (count) => formatSigned(count, formatNumber)),
  formatValue(leadS) {
    if (Math.abs(leadS) < 0.5) return 'Level';
    return `${formatMargin(Math.abs(leadS))} ${leadS > 0 ? 'ahead' : 'behind'}`;
  },
};

/** A finishing time, labelled like a stopwatch. */
export const RESULT_SCALE: Scale = {
  minSpan: 20,
  isSigned: false,
  graduate(range, generateTicks) {
    const values = generateTicks(range, roundDurationStep);
    return {
      ticks: values.map((value) => ({ value, label: formatDuration(value) })),
      unit: values[values.length - 1] < 3600 ? 'min:s' : 'h:min:s',
    };
  },
  formatValue: formatDuration,
};
