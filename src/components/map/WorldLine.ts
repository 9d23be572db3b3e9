import simplify from 'simplify-js';

import type { RoutePoint } from '../../domain/model';
import {
  getBounds,
  getWorldSize,
  toWorldPoint,
  unwrapX,
  type WorldBounds,
  type WorldPoint,
} from './projection';

const MAX_LINE_POINT_COUNT = 512;
/** In screen points. */
const SIMPLIFY_TOLERANCE = 0.3;

/** A short, connected part of a route or trail: the unit of culling and of simplification. */
export class WorldLine {
  readonly bounds: WorldBounds;
  private readonly pointsByZoomLevel = new Map<number, WorldPoint[]>();

  constructor(
    readonly points: WorldPoint[],
    readonly segmentIndex: number,
  ) {
    this.bounds = getBounds(points);
  }

  /** Returns only the points that make a visible difference at `zoom`. */
  getSimplifiedPoints(zoom: number): WorldPoint[] {
    const zoomLevel = Math.ceil(zoom);
    let points = this.pointsByZoomLevel.get(zoomLevel);
    if (points === undefined) {
      points = simplify(this.points, SIMPLIFY_TOLERANCE / getWorldSize(zoomLevel));
      this.pointsByZoomLevel.set(zoomLevel, points);
    }
    return points;
  }
}

function splitIntoLines(route: readonly RoutePoint[]): WorldLine[] {
  const lines: WorldLine[] = [];
  let points: WorldPoint[] = [];
  let previousX = 0.5;
  route.forEach((routePoint, index) => {
    const point = toWorldPoint(routePoint);
    point.x = previousX = unwrapX(point.x, previousX);
    points.push(point);
    const isSegmentEnd = route[index + 1]?.segmentIndex !== routePoint.segmentIndex;
    if (isSegmentEnd || points.length === MAX_LINE_POINT_COUNT) {
      lines.push(new WorldLine(points, routePoint.segmentIndex));
      points = isSegmentEnd ? [] : [point];
    }
  });
  return lines;
}

const linesByRoute = new WeakMap<readonly RoutePoint[], WorldLine[]>();

/**
 * Projects `route` once per array identity. The lines are continuous across the antimeridian, and
 * consecutive lines of one segment share a point.
 */
export function getWorldLines(route: readonly RoutePoint[]): WorldLine[] {
  let lines = linesByRoute.get(route);
  if (lines === undefined) {
    lines = splitIntoLines(route);
    linesByRoute.set(route, lines);
  }
  return lines;
}
