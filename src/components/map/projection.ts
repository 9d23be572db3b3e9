// Web Mercator, as Mapbox uses it, so that the grid and the tile map share one camera.

import { METERS_PER_DEGREE, RADIANS_PER_DEGREE, wrapDegrees } from '../../domain/geodesy';
import { clamp } from '../../domain/interpolation';
import type { Coordinate } from '../../domain/model';

const MAX_LATITUDE = 85.05;
const WORLD_SIZE_AT_ZOOM_ZERO = 512;

/** A position in a unit square that covers the world. `x` grows eastward and `y` southward. */
export interface WorldPoint {
  x: number;
  y: number;
}

/** `minX` and `maxX` can lie outside [0, 1] when the bounds cross the antimeridian. */
export interface WorldBounds {
  minX: number;
  minY: number;
  maxX: number;
  maxY: number;
}

export function toWorldPoint({ lat, lon }: Coordinate): WorldPoint {
  const sinLat = Math.sin(clamp(lat, -MAX_LATITUDE, MAX_LATITUDE) * RADIANS_PER_DEGREE);
  return { x: lon / 360 + 0.5, y: 0.5 - Math.atanh(sinLat) / (2 * Math.PI) };
}

export function toCoordinate({ x, y }: WorldPoint): Coordinate {
  const lat = Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) / RADIANS_PER_DEGREE;
  return { lat, lon: wrapDegrees((x - 0.5) * 360) };
}

/** Shifts `x` by whole worlds to the copy that is nearest to `referenceX`. */
export function unwrapX(x: number, referenceX: number): number {
  'worklet';
  return x - Math.round(x - referenceX);
}

/** Returns the width of the world in screen points. */
export function getWorldSize(zoom: number): number {
  'worklet';
  return WORLD_SIZE_AT_ZOOM_ZERO * 2 ** zoom;
}

export function getZoom(worldSize: number): number {
  return Math.log2(worldSize / WORLD_SIZE_AT_ZOOM_ZERO);
}

/** Returns the ground length of one world unit, which is the length of the parallel at `y`. */
export function getMetersPerWorldUnit(y: number): number {
  return (360 * METERS_PER_DEGREE) / Math.cosh((0.5 - y) * 2 * Math.PI);
}

/** `points` is not empty and is unwrapped. */
export function getBounds(points: readonly WorldPoint[]): WorldBounds {
  const bounds = { minX: Infinity, minY: Infinity, maxX: -Infinity, maxY: -Infinity };
  for (const { x, y } of points) {
    if (x < bounds.minX) bounds.minX = x;
    if (x > bounds.maxX) bounds.maxX = x;
    if (y < bounds.minY) bounds.minY = y;
    if (y > bounds.maxY) bounds.maxY = y;
  }
  return bounds;
}

export function getCenter({ minX, minY, maxX, maxY }: WorldBounds): WorldPoint {
  return { x: (minX + maxX) / 2, y: (minY + maxY) / 2 };
}
