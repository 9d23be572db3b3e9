import { isValidCoordinate } from '../geodesy';
import { MAX_WAYPOINT_NAME_LENGTH } from '../validation';
import type { GpxPoint, GpxWaypoint } from './GpxDocument';
import { type PointRun, RUN_TAG } from './splitGpx';
import { parseDecimal, parseTime, parseUtcOffsetMin, toName } from './values';
import { parseWaypointCategory } from './vocabulary';
import { findElements, findText, parsePointXml, parseXml, type XmlNode } from './xml';

// Devices write values such as -32768 and 1e25 for an unknown elevation.
const MIN_ELEVATION_M = -12_000;
const MAX_ELEVATION_M = 50_000;

/** What one run holds: `points` for `trkpt` and `rtept`, `waypoints` for `wpt`. */
export interface RunContent {
  points: GpxPoint[];
  waypoints: GpxWaypoint[];
  invalidPointCount: number;
  invalidElevationCount: number;
  utcOffsetMin: number | null;
  unreadableTime: string | null;
}

function readWaypoint({ lat, lon, ele, t }: GpxPoint, children: XmlNode[]): GpxWaypoint {
  return {
    lat,
    lon,
    ele,
    t,
    name: toName(findText(children, 'name'), MAX_WAYPOINT_NAME_LENGTH) || 'Waypoint',
    category: parseWaypointCategory(findText(children, 'type'), findText(children, 'sym')),
    note: findText(children, 'desc') || findText(children, 'cmt'),
  };
}

export function readPoints({ tagName, excerpt }: PointRun): RunContent {
  const isWaypoint = tagName === 'wpt';
  const [nodes] = findElements(isWaypoint ? parseXml(excerpt) : parsePointXml(excerpt), RUN_TAG);
  const content: RunContent = {
    points: [],
    waypoints: [],
    invalidPointCount: 0,
    invalidElevationCount: 0,
    utcOffsetMin: null,
    unreadableTime: null,
  };
  for (const node of nodes) {
    const children = node[tagName];
    if (children === undefined) continue;
    const attributes = node[':@'] ?? {};
    const lat = parseDecimal(attributes.lat ?? '');
    const lon = parseDecimal(attributes.lon ?? '');
    const point: GpxPoint = { lat, lon, ele: null, t: null, segmentIndex: 0 };
    if (!isValidCoordinate(point)) {
      content.invalidPointCount++;
      continue;
    }

    const elevationText = attributes.ele?.trim() || findText(children, 'ele');
    if (elevationText !== '') {
      const ele = parseDecimal(elevationText);
      if (ele >= MIN_ELEVATION_M && ele <= MAX_ELEVATION_M) point.ele = ele;
      else content.invalidElevationCount++;
    }
    const timeText = attributes.time?.trim() || findText(children, 'time');
    if (timeText !== '') {
      point.t = parseTime(timeText);
      if (point.t === null) content.unreadableTime ??= timeText;
      else if (content.points.length === 0) content.utcOffsetMin = parseUtcOffsetMin(timeText);
    }

    if (isWaypoint) content.waypoints.push(readWaypoint(point, children));
    else content.points.push(point);
  }
  return content;
}
