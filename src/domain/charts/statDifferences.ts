import { formatDuration, formatNumber, formatPace, formatSigned, NO_VALUE } from '../format';
import type { SessionStats, Units } from '../model';
import { type Unit, UNIT_SETS } from '../units';

export type StatKey = keyof SessionStats | 'pace';

export interface StatDifference {
  key: StatKey;
  label: string;
  value: string;
  referenceValue: string;
  /** `value` minus `referenceValue` as they are shown, so that the row adds up. */
  difference: string;
  /** 1 when `value` is the faster one, -1 when it is the slower one, else 0. */
  trend: number;
}

interface StatDefinition {
  label: string;
  /** Returns the value in display units, rounded as it is shown. */
  getValue: (stats: SessionStats) => number | null;
  formatValue: (value: number) => string;
  /** The sign of a difference that means "faster", or 0 for a statistic that is not a speed. */
  fasterSign: number;
}

function defineStats(units: Units): Record<StatKey, StatDefinition> {
  const { distance, length, speed } = UNIT_SETS[units];
  const defineTime = (name: string, key: 'movingTimeS' | 'elapsedTimeS'): StatDefinition => ({
    label: name,
    getValue: (stats) => stats[key],
    formatValue: formatDuration,
    fasterSign: -1,
  });
  const defineNumber = (
    name: string,
    key: keyof SessionStats,
    unit: Unit,
    decimalCount = 0,
  ): StatDefinition => ({
    label: `${name} ${unit.symbol}`,
    getValue: (stats) =>
      stats[key] === null ? null : Number((stats[key] / unit.sizeSi).toFixed(decimalCount)),
    formatValue: (value) => formatNumber(value, decimalCount),
    fasterSign: unit === speed ? 1 : 0,
  });
  const defineClimb = (name: string, key: 'ascentM' | 'descentM'): StatDefinition => {
    const definition = defineNumber(name, key, length);
    return {
      ...definition,
      getValue: (stats) => (stats.maxEleM === null ? null : definition.getValue(stats)),
    };
  };

  return {
    movingTimeS: defineTime('Moving time', 'movingTimeS'),
    elapsedTimeS: defineTime('Elapsed time', 'elapsedTimeS'),
    distanceM: defineNumber('Distance', 'distanceM', distance, 2),
    pace: {
      label: `Pace /${distance.symbol}`,
      getValue: ({ avgSpeedMps }) =>
        formatPace(avgSpeedMps, units).value === NO_VALUE
          ? null
          : Math.round(distance.sizeSi / avgSpeedMps),
      formatValue: formatDuration,
      fasterSign: -1,
    },
    avgSpeedMps: defineNumber('Avg', 'avgSpeedMps', speed, 1),
    maxSpeedMps: defineNumber('Max', 'maxSpeedMps', speed, 1),
    ascentM: defineClimb('Ascent', 'ascentM'),
    descentM: defineClimb('Descent', 'descentM'),
    minEleM: defineNumber('Lowest', 'minEleM', length),
    maxEleM: defineNumber('Highest', 'maxEleM', length),
    calories: { ...defineNumber('', 'calories', { symbol: '', sizeSi: 1 }), label: 'Calories' },
  };
}

/** Returns one table row for each of `keys`. */
export function computeStatDifferences(
  stats: SessionStats,
  reference: SessionStats,
  keys: readonly StatKey[],
  units: Units,
): StatDifference[] {
  const definitions = defineStats(units);
  return keys.map((key) => {
    const { label, getValue, formatValue, fasterSign } = definitions[key];
    const value = getValue(stats);
    const referenceValue = getValue(reference);
    const difference = value === null || referenceValue === null ? null : value - referenceValue;
    return {
      key,
      label,
      value: value === null ? NO_VALUE : formatValue(value),
      referenceValue: referenceValue === null ? NO_VALUE : formatValue(referenceValue),
      difference: difference === null ? NO_VALUE : formatSigned(difference, formatValue),
      trend: Math.sign(difference ?? 0) * fasterSign,
    };
  });
}
