import { formatDistance, formatHours, formatLength, type Measure } from '../format';
import type { Units } from '../model';
import { type Unit, UNIT_SETS } from '../units';
import { addPeriods, type PeriodRange } from './periods';

export const METRICS = ['distanceM', 'movingTimeS', 'ascentM'] as const;
export type Metric = (typeof METRICS)[number];

export interface Totals extends Record<Metric, number> {
  sessionCount: number;
}

export interface PeriodTotals extends Totals {
  /** In wall-clock milliseconds, like `PeriodRange.start`. */
  start: number;
}

const ZERO_TOTALS: Totals = { distanceM: 0, movingTimeS: 0, ascentM: 0, sessionCount: 0 };
const HOUR: Unit = { symbol: 'h', sizeSi: 3600 };

interface MetricDisplay {
  label: string;
  format(value: number, units: Units): Measure;
  getUnit(units: Units): Unit;
}

export const METRIC_DISPLAYS: Record<Metric, MetricDisplay> = {
  distanceM: {
    label: 'Distance',
    format: formatDistance,
    getUnit: (units) => UNIT_SETS[units].distance,
  },
  movingTimeS: { label: 'Moving', format: formatHours, getUnit: () => HOUR },
  ascentM: { label: 'Ascent', format: formatLength, getUnit: (units) => UNIT_SETS[units].length },
};

/** Returns every period of `range` in order, with zeros for those that `periods` lacks. */
export function fillPeriods(range: PeriodRange, periods: readonly PeriodTotals[]): PeriodTotals[] {
  return Array.from({ length: range.periodCount }, (_, index) => {
    const start = addPeriods(range.start, range.unit, index);
    return periods.find((period) => period.start === start) ?? { ...ZERO_TOTALS, start };
  });
}

export function sumMetric(periods: readonly Totals[], metric: Metric): number {
  return periods.reduce((sum, period) => sum + period[metric], 0);
}
