// Reads the text of GPX elements and attributes, in the spellings that real files use.

const TIME_PATTERN =
  /^(\d{4})[-/.]?(\d\d?)[-/.]?(\d\d?)(?:T| +)(\d\d?):?(\d\d)(?::?(\d\d)(?:[.,](\d+))?)? *(?:Z|UTC|GMT)?(?:([+-])(\d\d?):?(\d\d)?)?Z?$/i;
const MAX_UTC_OFFSET_MIN = 18 * 60;
const MIN_PLAUSIBLE_T = Date.UTC(1990, 0);
const MAX_PLAUSIBLE_T = Date.UTC(2100, 0);

/** Returns NaN unless `text` is a decimal number, written with a point or a comma. */
export function parseDecimal(text: string): number {
  const decimal = text.replace(',', '.');
  const value = Number(decimal);
  // `Number` alone reads "" as 0 and "0x10" as 16, which `parseFloat` does not.
  return value === parseFloat(decimal) ? value : NaN;
}

function getOffsetMin(match: RegExpExecArray): number | null {
  if (match[8] === undefined) return null;
  const magnitudeMin = Number(match[9]) * 60 + Number(match[10] ?? 0);
  return match[8] === '-' ? 0 - magnitudeMin : magnitudeMin;
}

/**
 * Returns the epoch milliseconds of a year-first date and time, or null. A time without a zone is
 * UTC. `Date.parse` would take it as local time, and its other formats differ between engines.
 */
export function parseTime(text: string): number | null {
  const match = TIME_PATTERN.exec(text);
  if (match === null) return null;
  const monthIndex = Number(match[2]) - 1;
  const date = new Date(Date.UTC(Number(match[1]), monthIndex, Number(match[3])));
  const hours = Number(match[4]);
  const minutes = Number(match[5]);
  const seconds = Number(match[6] ?? 0);
  const offsetMin = getOffsetMin(match) ?? 0;
  const isInRange = hours <= 24 && minutes < 60 && seconds <= 60;
  if (!isInRange || date.getUTCMonth() !== monthIndex || Math.abs(offsetMin) > MAX_UTC_OFFSET_MIN) {
    return null;
  }
  const milliseconds = match[7] ? Math.round(Number(`0.${match[7]}`) * 1000) : 0;
  return date.getTime() + ((hours * 60 + minutes - offsetMin) * 60 + seconds) * 1000 + milliseconds;
}

/** Returns the local offset that a time states. An offset of zero is another spelling of UTC. */
export function parseUtcOffsetMin(text: string): number | null {
  const match = TIME_PATTERN.exec(text);
  return (match && getOffsetMin(match)) || null;
}

/** False for the dates that a device with an unset clock writes, such as 1901 and 1970. */
export function isPlausibleTime(t: number | null): t is number {
  return t !== null && t >= MIN_PLAUSIBLE_T && t < MAX_PLAUSIBLE_T;
}

/** Puts `text` on one line and shortens it to `maxLength` code points. */
export function toName(text: string, maxLength: number): string {
  const line = text.trim().replace(/\s+/g, (space) => (/[\n\r\t]/.test(space) ? ' ' : space));
  return [...line.slice(0, 2 * maxLength)].slice(0, maxLength).join('').trim();
}
