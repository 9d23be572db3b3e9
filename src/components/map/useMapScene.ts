import { useMemo } from 'react';

import type { RoutePoint, Waypoint } from '../../domain/model';
import { EMPTY_TRAIL } from '../../domain/trail';
import { type Camera, getRegion, type Region, type Viewport } from './camera';
import type { MapViewProps } from './MapViewProps';
import { toWorldPoint, unwrapX, type WorldPoint } from './projection';
import { layOutRouteMarkers, measureRoute, type RouteMarker } from './routeMarkers';
import { getWorldLines, type WorldLine } from './WorldLine';

/** Each pin is a native view, so a file with thousands of waypoints shows the nearest ones. */
export const MAX_PIN_COUNT = 50;
const NO_POINTS: readonly RoutePoint[] = [];

interface Pin {
  waypoint: Waypoint;
  point: WorldPoint;
}

/** What both renderers draw. After a fix, only `tailLines` is new, unless the region changed. */
export interface MapScene {
  region: Region;
  backgroundLines: readonly WorldLine[];
  routeLines: readonly WorldLine[];
  trailLines: readonly WorldLine[];
  tailLines: readonly WorldLine[];
  routeMarkers: readonly RouteMarker[];
  pins: readonly Pin[];
}

function selectPins(waypoints: readonly Waypoint[], center: WorldPoint): Pin[] {
  const getGap = ({ point }: Pin): number =>
    Math.hypot(unwrapX(point.x, center.x) - center.x, point.y - center.y);
  return waypoints
    .map((waypoint) => ({ waypoint, point: toWorldPoint(waypoint) }))
    .sort((first, second) => getGap(first) - getGap(second))
    .slice(0, MAX_PIN_COUNT)
    .sort((first, second) => first.point.y - second.point.y);
}

export function useMapScene(props: MapViewProps, camera: Camera, viewport: Viewport): MapScene {
  const {
    route = NO_POINTS,
    backgroundRoute = NO_POINTS,
    coveredFraction,
    waypoints,
    units,
  } = props;
  const { chunks, tail } = props.trail ?? EMPTY_TRAIL;
  const { x, y, zoom, width, height } = getRegion(camera, viewport);
  const region = useMemo(() => ({ x, y, zoom, width, height }), [x, y, zoom, width, height]);
  const trailLines = useMemo(() => chunks.flatMap(getWorldLines), [chunks]);
  const measuredRoute = useMemo(() => measureRoute(getWorldLines(route)), [route]);
  const pins = useMemo(() => selectPins(waypoints ?? [], region), [waypoints, region]);
  const routeMarkers = useMemo(() => {
    const pinPoints = pins.map(({ point }) => point);
    return layOutRouteMarkers(measuredRoute, pinPoints, region, units, coveredFraction);
  }, [measuredRoute, pins, region, units, coveredFraction]);
  return {
    region,
    backgroundLines: getWorldLines(backgroundRoute),
    routeLines: getWorldLines(route),
    trailLines,
    tailLines: getWorldLines(tail),
    routeMarkers,
    pins,
  };
}
