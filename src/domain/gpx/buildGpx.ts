import { XMLBuilder } from 'fast-xml-parser';
import slugify from 'slugify';

import { getStartTime, toPhoneTime, toWallClock } from '../dates';
import type { ActivityType, Position, RoutePoint, Session, Track, Waypoint } from '../model';
import { splitSegments } from '../polyline';
import { GPX_SYMBOL_BY_CATEGORY, GPX_TYPE_BY_ACTIVITY } from './vocabulary';

const ITEMS_PER_CHUNK = 100;
const MAX_SLUG_LENGTH = 80;
const PROLOG =
  '<?xml version="1.0" encoding="UTF-8"?>\n' +
  '<gpx version="1.1" creator="Retrace" xmlns="http://www.topografix.com/GPX/1/1">\n';

/** XML 1.0 has no way to write these characters, not even escaped. */
const FORBIDDEN_CHARACTER_PATTERN = /[^\t\n\r\x20-\ud7ff\ue000-\ufffd\u{10000}-\u{10ffff}]/gu;

const builder = new XMLBuilder({
  ignoreAttributes: false,
  format: true,
  indentBy: ' ',
});

export interface GpxExport {
  name: string;
  note: string;
  activityType: ActivityType;
  /** The points of a session, or of a route, which have no `t`. */
  points: readonly (RoutePoint & { t?: number })[];
  waypoints: readonly Waypoint[];
}

/** Returns undefined for an empty text, so that the builder leaves the element out. */
function formatText(text: string): string | undefined {
  return text.replace(FORBIDDEN_CHARACTER_PATTERN, '') || undefined;
}

/** `xsd:decimal` allows no exponent, which `String` uses below 1e-6. */
function formatDecimal(value: number): string {
  const text = String(value);
  return text.includes('e') ? value.toFixed(20) : text;
}

function toPointElement({ lat, lon, ele, t }: Position & { t?: number }): object {
  return {
    '@_lat': formatDecimal(lat),
    // The schema's longitude range includes -180 and excludes 180.
    '@_lon': formatDecimal(lon === 180 ? -180 : lon),
    ele: ele === null ? undefined : formatDecimal(ele),
    time: t === undefined ? undefined : new Date(t).toISOString(),
  };
}

function toWaypointElement(waypoint: Waypoint): object {
  return {
    ...toPointElement({ ...waypoint, t: waypoint.createdAt }),
    name: formatText(waypoint.name),
    desc: formatText(waypoint.note),
    sym: GPX_SYMBOL_BY_CATEGORY[waypoint.category],
    type: waypoint.category,
  };
}

function* buildElements<Item>(
  tagName: string,
  items: readonly Item[],
  toElement: (item: Item) => object,
): Generator<string> {
  for (let start = 0; start < items.length; start += ITEMS_PER_CHUNK) {
    yield builder.build({ [tagName]: items.slice(start, start + ITEMS_PER_CHUNK).map(toElement) });
  }
}

/** Yields a GPX 1.1 document in small chunks. */
export function* buildGpx(content: GpxExport): Generator<string> {
  yield PROLOG;
  yield* buildElements('wpt', content.waypoints, toWaypointElement);
  yield '<trk>\n';
  yield builder.build({
    name: formatText(content.name),
    desc: formatText(content.note),
    type: GPX_TYPE_BY_ACTIVITY[content.activityType],
  });
  for (const segment of splitSegments(content.points)) {
    yield '<trkseg>\n';
    yield* buildElements('trkpt', segment, toPointElement);
    yield '</trkseg>\n';
  }
  yield '</trk>\n</gpx>\n';
}

/** Returns "lake-loop-2027-01-03.gpx", dated by the session or else by the track. */
export function createGpxFileName(
  track: Pick<Track, 'name' | 'createdAt'>,
  session: Session | null,
): string {
  const time = session ? getStartTime(session) : toPhoneTime(track.createdAt);
  // `slugify` would spell angle brackets as words, and join the words around a slash.
  const words = track.name.replace(/[<>/]/g, ' ');
  const slug = slugify(words, { lower: true, strict: true }).slice(0, MAX_SLUG_LENGTH);
  return `${slug || 'track'}-${toWallClock(time).format('YYYY-MM-DD')}.gpx`;
}
