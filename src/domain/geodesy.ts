import { clamp } from './interpolation';
import type { Coordinate } from './model';

const EARTH_RADIUS_M = 6_371_008.8;
export const RADIANS_PER_DEGREE = Math.PI / 180;
export const METERS_PER_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE;

export function isValidCoordinate({ lat, lon }: Coordinate): boolean {
  return Math.abs(lat) <= 90 && Math.abs(lon) <= 180;
}

/** Wraps an angle or a longitude difference into [-180, 180). */
export function wrapDegrees(degrees: number): number {
  return degrees - 360 * Math.floor((degrees + 180) / 360);
}

/** Wraps a bearing into [0, 360). */
export function normalizeBearing(degrees: number): number {
  return wrapDegrees(degrees - 180) + 180;
}

/** Returns the haversine distance. */
export function getDistanceM(from: Coordinate, to: Coordinate): number {
  const sinHalfLat = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2);
  const sinHalfLon = Math.sin(((to.lon - from.lon) * RADIANS_PER_DEGREE) / 2);
  const cosLats = Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
  const haversine = sinHalfLat * sinHalfLat + cosLats * sinHalfLon * sinHalfLon;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(Math.min(1, haversine)));
}

/** Returns the initial great-circle bearing in degrees clockwise from true north. */
export function getBearingDeg(from: Coordinate, to: Coordinate): number {
  const fromLat = from.lat * RADIANS_PER_DEGREE;
  const toLat = to.lat * RADIANS_PER_DEGREE;
  const deltaLon = (to.lon - from.lon) * RADIANS_PER_DEGREE;
  const east = Math.sin(deltaLon) * Math.cos(toLat);
  const north =
    Math.cos(fromLat) * Math.sin(toLat) - Math.sin(fromLat) * Math.cos(toLat) * Math.cos(deltaLon);
  return normalizeBearing(Math.atan2(east, north) / RADIANS_PER_DEGREE);
}

/** Interpolates linearly in degrees, the short way across the antimeridian. */
export function interpolateCoordinate(
  from: Coordinate,
  to: Coordinate,
  fraction: number,
): Coordinate {
  return {
    lat: from.lat + (to.lat - from.lat) * fraction,
    lon: wrapDegrees(from.lon + wrapDegrees(to.lon - from.lon) * fraction),
  };
}

/** Meters east (`x`) and north (`y`) of an origin. */
export interface PlanePoint {
  x: number;
  y: number;
}

export interface LocalPlane {
  project(coordinate: Coordinate): PlanePoint;
  unproject(point: PlanePoint): Coordinate;
}

/** Returns an equirectangular projection that is true to scale at the latitude of `origin`. */
export function createLocalPlane(origin: Coordinate): LocalPlane {
  const metersPerLonDegree = METERS_PER_DEGREE * Math.cos(origin.lat * RADIANS_PER_DEGREE);
  return {
    project: ({ lat, lon }) => ({
      x: wrapDegrees(lon - origin.lon) * metersPerLonDegree,
      y: (lat - origin.lat) * METERS_PER_DEGREE,
    }),
    unproject: ({ x, y }) => ({
      lat: origin.lat + y / METERS_PER_DEGREE,
      lon: wrapDegrees(origin.lon + x / metersPerLonDegree),
    }),
  };
}

export interface LegProjection {
  /** Position of the nearest point along the leg, from 0 to 1. It is 1 on a leg of no length. */
  fraction: number;
  distanceM: number;
}

/** Finds the point of the straight leg from `from` to `to` that is nearest to `point`. */
export function projectOntoLeg(point: Coordinate, from: Coordinate, to: Coordinate): LegProjection {
  const metersPerLonDegree = METERS_PER_DEGREE * Math.cos(point.lat * RADIANS_PER_DEGREE);
  const pointX = wrapDegrees(point.lon - from.lon) * metersPerLonDegree;
  const pointY = (point.lat - from.lat) * METERS_PER_DEGREE;
  const legX = wrapDegrees(to.lon - from.lon) * metersPerLonDegree;
  const legY = (to.lat - from.lat) * METERS_PER_DEGREE;
  const squaredLength = legX * legX + legY * legY;
  const fraction =
    squaredLength > 0 ? clamp((pointX * legX + pointY * legY) / squaredLength, 0, 1) : 1;
  const offsetX = pointX - legX * fraction;
  const offsetY = pointY - legY * fraction;
  return { fraction, distanceM: Math.sqrt(offsetX * offsetX + offsetY * offsetY) };
}
