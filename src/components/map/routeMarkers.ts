import { getDistanceM, normalizeBearing, RADIANS_PER_DEGREE } from '../../domain/geodesy';
import { findInterval, interpolateNumber } from '../../domain/interpolation';
import type { Units } from '../../domain/model';
import { UNIT_SETS } from '../../domain/units';
import {
  getMetersPerScreenPoint,
  projectIntoRegion,
  type Region,
  type ScreenPoint,
} from './camera';
import { getMetersPerWorldUnit, toCoordinate, type WorldPoint } from './projection';
import { floorToRoundNumber } from './scale';
import type { WorldLine } from './WorldLine';

/** Shorter legs would add GPS jitter to the distance. */
const MIN_LEG_M = 15;
const MAX_LOOP_GAP_M = 50;
const MAX_MARKER_COUNT_PER_KIND = 20;

// In screen points.
export const MIN_MARKER_GAP = 28;
const MAX_DISTANCE_INTERVAL = 140;
const ARROW_INTERVAL = 130;
const MIN_ARROW_GAP = 64;
const ARROW_TANGENT_LENGTH = 6;
const PIN_HEAD_OFFSET = 22;

export type RouteMarker = { key: string; point: WorldPoint } & (
  | { kind: 'start' | 'finish' | 'loop' }
  | { kind: 'distance'; label: string }
  | { kind: 'arrow'; bearingDeg: number }
);

export interface MeasuredPoint extends WorldPoint {
  distanceM: number;
}

/** Samples a route with its cumulative distance. The gap between two segments has no length. */
export function measureRoute(lines: readonly WorldLine[]): MeasuredPoint[] {
  const samples: MeasuredPoint[] = [];
  lines.forEach(({ points, segmentIndex }, lineIndex) => {
    if (segmentIndex !== lines[lineIndex - 1]?.segmentIndex) {
      samples.push({ ...points[0], distanceM: samples.at(-1)?.distanceM ?? 0 });
    }
    let last = samples[samples.length - 1];
    let metersPerUnit = getMetersPerWorldUnit(last.y);
    points.forEach(({ x, y }, index) => {
      const legM = Math.hypot(x - last.x, y - last.y) * metersPerUnit;
      if (legM < MIN_LEG_M && index < points.length - 1) return;
      last = { x, y, distanceM: last.distanceM + legM };
      metersPerUnit = getMetersPerWorldUnit(y);
      samples.push(last);
    });
  });
  return samples;
}

function getPointAtDistance(route: readonly MeasuredPoint[], distanceM: number): MeasuredPoint {
  const { from, to, fraction } = findInterval(route, (point) => point.distanceM, distanceM);
  return {
    x: interpolateNumber(from.x, to.x, fraction),
    y: interpolateNumber(from.y, to.y, fraction),
    distanceM,
  };
}

/** Returns the points at `firstM` and every `intervalM` after it that lie in `region`. */
function sampleRegion(
  route: readonly MeasuredPoint[],
  region: Region,
  firstM: number,
  intervalM: number,
): MeasuredPoint[] {
  const samples: MeasuredPoint[] = [];
  const intervalLength = intervalM / getMetersPerScreenPoint(region);
  for (let distanceM = firstM; distanceM < route[route.length - 1].distanceM;) {
    const point = getPointAtDistance(route, distanceM);
    const { x, y } = projectIntoRegion(point, region);
    const gap = Math.max(-x, x - region.width, -y, y - region.height);
    if (gap <= 0) samples.push(point);
    // The route cannot enter the region before it has covered `gap`, so most of it is skipped.
    distanceM += intervalM * Math.max(1, Math.floor(gap / intervalLength / 2));
  }
  return samples;
}

function getGap(from: ScreenPoint, to: ScreenPoint): number {
  return Math.hypot(to.x - from.x, to.y - from.y);
}

/** Keeps the candidates that collide with nothing, and appends their positions to `occupied`. */
function selectFreePoints(
  candidates: readonly MeasuredPoint[],
  region: Region,
  occupied: ScreenPoint[],
  minSiblingGap: number,
): MeasuredPoint[] {
  const firstSiblingIndex = occupied.length;
  return candidates.filter((candidate) => {
    if (occupied.length - firstSiblingIndex === MAX_MARKER_COUNT_PER_KIND) return false;
    const position = projectIntoRegion(candidate, region);
    const isFree = occupied.every(
      (other, index) =>
        getGap(other, position) >= (index < firstSiblingIndex ? MIN_MARKER_GAP : minSiblingGap),
    );
    if (isFree) occupied.push(position);
    return isFree;
  });
}

function getEndMarkers(start: WorldPoint, finish: WorldPoint, region: Region): RouteMarker[] {
  const isLoop =
    getDistanceM(toCoordinate(start), toCoordinate(finish)) <= MAX_LOOP_GAP_M ||
    getGap(projectIntoRegion(start, region), projectIntoRegion(finish, region)) < MIN_MARKER_GAP;
  if (isLoop) return [{ key: 'loop', kind: 'loop', point: start }];
  return [
    { key: 'start', kind: 'start', point: start },
    { key: 'finish', kind: 'finish', point: finish },
  ];
}

function createArrow(
  route: readonly MeasuredPoint[],
  point: MeasuredPoint,
  tangentM: number,
): RouteMarker {
  const from = getPointAtDistance(route, point.distanceM - tangentM);
  const to = getPointAtDistance(route, point.distanceM + tangentM);
  const bearingDeg = normalizeBearing(
    Math.atan2(to.x - from.x, from.y - to.y) / RADIANS_PER_DEGREE,
  );
  return { key: `arrow-${point.distanceM.toFixed(1)}`, kind: 'arrow', point, bearingDeg };
}

/**
 * Lays out the markers of `route` so that none collides with another or with one of `pins`. Ends
 * take priority over distances, and distances over arrows. The first `coveredFraction` of the route
 * gets no arrows.
 */
export function layOutRouteMarkers(
  route: readonly MeasuredPoint[],
  pins: readonly WorldPoint[],
  region: Region,
  units: Units,
  coveredFraction = 0,
): RouteMarker[] {
  if (route.length === 0) return [];
  const metersPerPoint = getMetersPerScreenPoint(region);
  const ends = getEndMarkers(route[0], route[route.length - 1], region);
  const occupied = [
    ...ends.map(({ point }) => projectIntoRegion(point, region)),
    ...pins
      .map((pin) => projectIntoRegion(pin, region))
      .map(({ x, y }) => ({ x, y: y - PIN_HEAD_OFFSET })),
  ];

  const unitM = UNIT_SETS[units].distance.sizeSi;
  const distanceIntervalM =
    unitM * Math.max(1, floorToRoundNumber((MAX_DISTANCE_INTERVAL * metersPerPoint) / unitM));
  const distanceCandidates = sampleRegion(route, region, distanceIntervalM, distanceIntervalM);
  const distances = selectFreePoints(distanceCandidates, region, occupied, MIN_MARKER_GAP).map(
    (point): RouteMarker => {
      const label = String(Math.round(point.distanceM / unitM));
      return { key: `distance-${label}`, kind: 'distance', point, label };
    },
  );

  // A whole number of arrows lies between two distance markers.
  const arrowIntervalM =
    distanceIntervalM /
    Math.max(1, Math.round(distanceIntervalM / metersPerPoint / ARROW_INTERVAL));
  const coveredM = coveredFraction * route[route.length - 1].distanceM;
  const arrowCandidates = sampleRegion(route, region, arrowIntervalM / 2, arrowIntervalM).filter(
    ({ distanceM }) => distanceM > coveredM,
  );
  const arrows = selectFreePoints(arrowCandidates, region, occupied, MIN_ARROW_GAP).map((point) =>
    createArrow(route, point, ARROW_TANGENT_LENGTH * metersPerPoint),
  );
  return [...arrows, ...distances, ...ends];
}
