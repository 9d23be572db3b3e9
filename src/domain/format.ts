import type { Fix, Units } from './model';
import { UNIT_SETS } from './units';

/** A formatted number and its unit, kept apart because figures show the unit in smaller type. */
export interface Measure {
  value: string;
  unit: string;
}

export const NO_VALUE = '–';
const MINUS_SIGN = '−';
const MAX_PACE_S = 100 * 60;

export function joinMeasure({ value, unit }: Measure): string {
  return unit.startsWith('/') ? `${value}${unit}` : `${value} ${unit}`.trim();
}

/** Replaces the spaces of `text` so that a line does not break inside it. */
export function keepTogether(text: string): string {
  return text.replaceAll(' ', '\u00A0');
}

export function formatNumber(value: number, decimalCount = 0): string {
  const digits = Math.abs(value).toFixed(decimalCount);
  return value < 0 && Number(digits) > 0 ? MINUS_SIGN + digits : digits;
}

/** Prefixes the formatted magnitude of `value` with its sign, unless it rounds to zero. */
export function formatSigned(value: number, formatMagnitude: (value: number) => string): string {
  const magnitude = formatMagnitude(Math.abs(value));
  if (magnitude === formatMagnitude(0)) return magnitude;
  return (value < 0 ? MINUS_SIGN : '+') + magnitude;
}

export function formatDistance(distanceM: number, units: Units): Measure {
  const { symbol, sizeSi } = UNIT_SETS[units].distance;
  const distance = distanceM / sizeSi;
  const decimalCount = distance < 100 ? 2 : distance < 1000 ? 1 : 0;
  return { value: formatNumber(distance, decimalCount), unit: symbol };
}

/** Formats an elevation, an ascent or an accuracy in meters or feet. */
export function formatLength(lengthM: number | null, units: Units): Measure {
  const { symbol, sizeSi } = UNIT_SETS[units].length;
  if (lengthM === null) return { value: NO_VALUE, unit: '' };
  return { value: formatNumber(lengthM / sizeSi), unit: symbol };
}

/** Formats how far away something is: "40 m" or "1.2 km". */
export function formatProximity(distanceM: number, units: Units): string {
  const { length, distance } = UNIT_SETS[units];
  if (distanceM / length.sizeSi < 999.5) return joinMeasure(formatLength(distanceM, units));
  const value = distanceM / distance.sizeSi;
  return `${formatNumber(value, value < 100 ? 1 : 0)} ${distance.symbol}`;
}

/** Returns " ±4 m" to append to a GPS status, or nothing when the accuracy is unknown. */
export function formatAccuracy({ accuracyM }: Fix, units: Units): string {
  return accuracyM === null ? '' : ` ±${joinMeasure(formatLength(accuracyM, units))}`;
}

export function formatSpeed(speedMps: number, units: Units): Measure {
  const { symbol, sizeSi } = UNIT_SETS[units].speed;
  return { value: formatNumber(speedMps / sizeSi, 1), unit: symbol };
}

export function formatPace(speedMps: number, units: Units): Measure {
  const { symbol, sizeSi } = UNIT_SETS[units].distance;
  const paceS = sizeSi / speedMps;
  return { value: paceS < MAX_PACE_S ? formatMinutes(paceS) : NO_VALUE, unit: `/${symbol}` };
}

function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

function formatMinutes(durationS: number): string {
  const totalS = Math.round(durationS);
  return `${Math.floor(totalS / 60)}:${padTwoDigits(totalS % 60)}`;
}

/** Formats "4:05" or "1:04:05". */
export function formatDuration(durationS: number): string {
  const totalS = Math.round(durationS);
  if (totalS < 3600) return formatMinutes(totalS);
  return `${Math.floor(totalS / 3600)}:${formatMinutes(totalS % 3600).padStart(5, '0')}`;
}

/** Formats a total as hours and minutes: "4:52 h". */
export function formatHours(durationS: number): Measure {
  return { value: formatMinutes(durationS / 60), unit: 'h' };
}

/** Formats a time difference: "18 s" below a minute, else "3:11". */
export function formatMargin(durationS: number): string {
  const totalS = Math.round(durationS);
  return totalS < 60 ? `${totalS} s` : formatDuration(totalS);
}

/** Formats "1 session" or "3 sessions" for a noun with a regular plural. */
export function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}
