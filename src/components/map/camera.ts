import { clamp } from '../../domain/interpolation';
import type { MapInsets } from './MapViewProps';
import {
  getBounds,
  getCenter,
  getMetersPerWorldUnit,
  getWorldSize,
  getZoom,
  unwrapX,
  type WorldBounds,
  type WorldPoint,
} from './projection';
import type { WorldLine } from './WorldLine';

export const MIN_ZOOM = 1;
export const MAX_ZOOM = 18;

const MIN_FIT_SPAN_M = 150;
/** Room for the markers on the edge of a fitted route, in screen points. */
const FIT_PADDING = 36;
/** On a small map, the route keeps this fraction of the size and the padding shrinks. */
const MIN_FIT_FRACTION = 0.6;
const MIN_FIT_SIZE = 48;
const FOLLOW_SPAN_M = 1000;
const FOLLOW_ZOOM_STEP = 0.25;
/** How far a region extends beyond each edge of the viewport, in screen points. */
const REGION_MARGIN = 128;
const REPORT_DISTANCE = 32;
const REPORT_ZOOM_CHANGE = 0.25;

/** Puts a world point at the viewport's focus. North is always up. */
export interface Camera extends WorldPoint {
  zoom: number;
}

export interface Viewport {
  width: number;
  height: number;
  insets: MapInsets;
}

/** In screen points. */
export interface ScreenPoint {
  x: number;
  y: number;
}

/** The part of the world that is drawn: its center, its zoom and its size in screen points. */
export interface Region extends Camera {
  width: number;
  height: number;
}

/** Returns the center of the area that the insets leave uncovered. */
export function getFocus({ width, height, insets }: Viewport): ScreenPoint {
  return { x: width / 2, y: (insets.top + height - insets.bottom) / 2 };
}

/** Returns null when there are no lines. */
export function getLineBounds(lines: readonly WorldLine[]): WorldBounds | null {
  if (lines.length === 0) return null;
  let previousX = lines[0].bounds.minX;
  const corners = lines.flatMap(({ bounds: { minX, minY, maxX, maxY } }) => {
    previousX = unwrapX(minX, previousX);
    return [
      { x: previousX, y: minY },
      { x: previousX + maxX - minX, y: maxY },
    ];
  });
  return getBounds(corners);
}

export function getFitCamera(bounds: WorldBounds, { width, height, insets }: Viewport): Camera {
  const center = getCenter(bounds);
  const minSpan = MIN_FIT_SPAN_M / getMetersPerWorldUnit(center.y);
  const getFittingWorldSize = (size: number, span: number): number =>
    Math.max(size - 2 * FIT_PADDING, size * MIN_FIT_FRACTION, MIN_FIT_SIZE) /
    Math.max(span, minSpan);
  const worldSize = Math.min(
    getFittingWorldSize(width, bounds.maxX - bounds.minX),
    getFittingWorldSize(height - insets.top - insets.bottom, bounds.maxY - bounds.minY),
  );
  return { ...center, zoom: clamp(getZoom(worldSize), MIN_ZOOM, MAX_ZOOM) };
}

/** The zoom is rounded, so that it does not change with the latitude of every fix. */
export function getFollowZoom(point: WorldPoint, { width }: Viewport): number {
  const zoom = getZoom((width * getMetersPerWorldUnit(point.y)) / FOLLOW_SPAN_M);
  return clamp(Math.round(zoom / FOLLOW_ZOOM_STEP) * FOLLOW_ZOOM_STEP, MIN_ZOOM, MAX_ZOOM);
}

/** The center snaps to a lattice, so that a small camera movement yields an equal region. */
export function getRegion(camera: Camera, viewport: Viewport): Region {
  const worldSize = getWorldSize(camera.zoom);
  const step = REGION_MARGIN / worldSize;
  const centerY = camera.y + (viewport.height / 2 - getFocus(viewport).y) / worldSize;
  return {
    x: Math.round(camera.x / step) * step,
    y: Math.round(centerY / step) * step,
    zoom: camera.zoom,
    width: viewport.width + 2 * REGION_MARGIN,
    height: viewport.height + 2 * REGION_MARGIN,
  };
}

/** Returns the position of `point` from the top left corner of `region`. */
export function projectIntoRegion(point: WorldPoint, region: Region): ScreenPoint {
  const worldSize = getWorldSize(region.zoom);
  return {
    x: (unwrapX(point.x, region.x) - region.x) * worldSize + region.width / 2,
    y: (point.y - region.y) * worldSize + region.height / 2,
  };
}

export function getMetersPerScreenPoint({ y, zoom }: Camera): number {
  return getMetersPerWorldUnit(y) / getWorldSize(zoom);
}

/** Tells whether a gesture has moved far enough to update the region before its margin runs out. */
export function isReportDue(reported: Camera, current: Camera): boolean {
  'worklet';
  const distance = Math.hypot(unwrapX(current.x, reported.x) - reported.x, current.y - reported.y);
  return (
    distance * getWorldSize(current.zoom) >= REPORT_DISTANCE ||
    Math.abs(current.zoom - reported.zoom) >= REPORT_ZOOM_CHANGE
  );
}
