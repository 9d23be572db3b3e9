import { toWallClock, type ZonedTime } from '../dates';
import { formatLength, joinMeasure } from '../format';
import type { Coordinate, Fix, Units } from '../model';
import { type AlertLocation, formatFixAge } from './location';

const FAILURE_TEXTS: Record<AlertLocation['status'], string | null> = {
  current: null,
  locating: 'My phone has no GPS position yet.',
  noSignal: 'My phone has no GPS signal.',
  permissionDenied: 'The app is not allowed to use my location.',
  servicesOff: 'Location is turned off on my phone.',
};

export interface AlertContent {
  template: string;
  location: Pick<AlertLocation, 'status' | 'fix'>;
  placeName: string;
  time: ZonedTime;
  units: Units;
}

function formatDegrees(degrees: number): string {
  // The round trip turns "-0.00000" into "0.00000".
  return Number(degrees.toFixed(5)).toFixed(5);
}

export function formatCoordinates({ lat, lon }: Coordinate): string {
  return `${formatDegrees(lat)}, ${formatDegrees(lon)}`;
}

/** Formats "47.42113, 10.98530 (+/-5 m)". */
function formatPosition(fix: Fix, units: Units): string {
  if (fix.accuracyM === null) return formatCoordinates(fix);
  return `${formatCoordinates(fix)} (+/-${joinMeasure(formatLength(fix.accuracyM, units))})`;
}

function formatMapLink({ lat, lon }: Coordinate): string {
  return `https://maps.google.com/?q=${formatDegrees(lat)},${formatDegrees(lon)}`;
}

/** Formats "10 Jan 2027 09:00 UTC+01:00". */
function formatTimestamp(time: ZonedTime): string {
  const sign = time.utcOffsetMin < 0 ? '-' : '+';
  const offset = toWallClock({ t: 0, utcOffsetMin: Math.abs(time.utcOffsetMin) }).format('HH:mm');
  return `${toWallClock(time).format('D MMM YYYY HH:mm')} UTC${sign}${offset}`;
}

/**
 * Undoes the smart punctuation of phone keyboards. One character outside GSM-7 cuts an SMS segment
 * from 153 to 67 characters, and each extra segment can be lost on a weak signal.
 */
function simplifyPunctuation(text: string): string {
  return text
    .replace(/[‘’‚]/g, "'")
    .replace(/[“”„]/g, '"')
    .replace(/[–—]/g, '-')
    .replace(/…/g, '...')
    .replace(/\u00A0/g, ' ');
}

function getLocationLines({ location: { status, fix }, time, units }: AlertContent): string[] {
  if (fix === null) return ['My location is not available.'];
  const heading =
    status === 'current' ? 'My position:' : `Last known position, ${formatFixAge(fix, time.t)}:`;
  return [heading, formatPosition(fix, units), formatMapLink(fix)];
}

/** Builds the SMS text. Everything except `template` and `placeName` is GSM-7. */
export function buildAlertMessage(content: AlertContent): string {
  const placeName = content.placeName.trim();
  const lines = [
    content.template.trim(),
    ...getLocationLines(content),
    FAILURE_TEXTS[content.location.status],
    placeName && `Place: ${placeName}`,
    `Time: ${formatTimestamp(content.time)}`,
  ];
  return simplifyPunctuation(lines.filter(Boolean).join('\n'));
}

/** Builds an alert around an example position, to show what the contact will receive. */
export function buildPreviewMessage(template: string, time: ZonedTime, units: Units): string {
  const fix = { lat: 46.12345, lon: 8.12345, ele: null, t: time.t, accuracyM: 5, speedMps: null };
  const location = { status: 'current', fix } as const;
  return buildAlertMessage({ template, location, placeName: '', time, units });
}

/** Builds the text of a test, which has no position and says twice that it is not an alert. */
export function buildTestMessage(template: string): string {
  const lines = [
    'TEST, no help needed. You are my emergency contact in Retrace. A real alert has my position and says:',
    `"${template.trim()}"`,
    'This is only a TEST.',
  ];
  return simplifyPunctuation(lines.join('\n'));
}
