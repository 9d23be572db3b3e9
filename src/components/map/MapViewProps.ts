import type { ComponentType } from 'react';

import type { Coordinate, MapStyle, RoutePoint, Units, Waypoint } from '../../domain/model';
import type { Trail } from '../../domain/trail';

/** The parts of the map, in points, that headers and panels cover. */
export interface MapInsets {
  top: number;
  bottom: number;
}

interface AthleteMarker extends Coordinate {
  /** Direction of travel, or null when it is unknown. */
  courseDeg: number | null;
}

/** Arrays keep their identity while their content is unchanged, so that a map can memoize them. */
export interface MapContent {
  /** Drawn with start, finish, distance and direction markers. */
  route?: readonly RoutePoint[];
  /** `own` draws the route in the primary color, `target` in the ghost color. Default: `own`. */
  routeRole?: 'own' | 'target';
  /** The part of `route` behind the athlete, from 0 to 1. A change lays out the markers again. */
  coveredFraction?: number;
  /** Drawn dashed below the route: a compared session, or the whole of a session being trimmed. */
  backgroundRoute?: readonly RoutePoint[];
  trail?: Trail;
  waypoints?: readonly Waypoint[];
  athlete?: AthleteMarker | null;
  /** Updated about once a second. The map animates between the positions. */
  ghost?: Coordinate | null;
  /** The position under a chart's cursor. */
  cursor?: Coordinate | null;
  /** `fit` shows the whole of both routes. `follow` keeps the athlete centered. */
  camera: 'fit' | 'follow';
  insets?: MapInsets;
  onLongPress?: (coordinate: Coordinate) => void;
  onWaypointPress?: (waypoint: Waypoint) => void;
}

export interface MapViewProps extends MapContent {
  mapStyle: MapStyle;
  units: Units;
}

/** A map that fills its parent. */
export type MapViewComponent = ComponentType<MapViewProps>;
