import { toCoordinate, type WorldPoint } from '../../components/map/projection';
import type { WorldLine } from '../../components/map/WorldLine';

/** Lines keep the detail of this zoom, which is about 0.3 m. */
const LINE_DETAIL_ZOOM = 17;
/** Six decimals are about 0.1 m. More digits only lengthen the JSON that crosses the bridge. */
const PRECISION = 1e6;

/** Returns `[longitude, latitude]`. */
export function toPosition(point: WorldPoint): [number, number] {
  const { lat, lon } = toCoordinate(point);
  return [lon, lat];
}

/** The longitude continues past ±180°, or Mapbox would draw the leg around the world. */
function toLinePosition(point: WorldPoint): number[] {
  const position = [(point.x - 0.5) * 360, toCoordinate(point).lat];
  return position.map((degrees) => Math.round(degrees * PRECISION) / PRECISION);
}

/** Leaves out lines of one point, which are invalid GeoJSON and fail on Android. */
export function toFeatureCollection(
  lines: readonly WorldLine[],
): GeoJSON.FeatureCollection<GeoJSON.LineString> {
  const features = lines
    .map((line) => line.getSimplifiedPoints(LINE_DETAIL_ZOOM))
    .filter((points) => points.length >= 2)
    .map((points): GeoJSON.Feature<GeoJSON.LineString> => ({
      type: 'Feature',
      properties: {},
      geometry: { type: 'LineString', coordinates: points.map(toLinePosition) },
    }));
  return { type: 'FeatureCollection', features };
}
