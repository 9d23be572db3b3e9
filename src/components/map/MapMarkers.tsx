import { memo, type ReactElement } from 'react';

import type { ColorName } from '../../theme/tokens';
import { LINE_STYLES } from './lineStyles';
import type { MapRendererProps, MarkerAnchors } from './MapRenderer';
import { ArrowSymbol, AthleteSymbol, Disc, DistanceSymbol, WaypointPin } from './MarkerSymbols';
import { toWorldPoint } from './projection';
import type { RouteMarker } from './routeMarkers';

function renderRouteSymbol(marker: RouteMarker, color: ColorName): ReactElement {
  switch (marker.kind) {
    case 'start':
      return <Disc label="Route start" color="success" size={24} icon="play" />;
    case 'finish':
      return <Disc label="Route finish" color="text" size={26} icon="flag-checkered" />;
    case 'loop':
      return <Disc label="Route start and finish" color="text" size={26} icon="flag-checkered" />;
    case 'distance':
      return <DistanceSymbol label={marker.label} />;
    case 'arrow':
      return <ArrowSymbol bearingDeg={marker.bearingDeg} color={color} />;
  }
}

interface RouteMarkersProps {
  markers: readonly RouteMarker[];
  color: ColorName;
  Anchor: MarkerAnchors['Fixed'];
}

const RouteMarkers = memo(function RouteMarkers({
  markers,
  color,
  Anchor,
}: RouteMarkersProps): ReactElement[] {
  return markers.map((marker) => (
    <Anchor key={marker.key} point={marker.point}>
      {renderRouteSymbol(marker, color)}
    </Anchor>
  ));
});

interface MapMarkersProps extends Pick<MapRendererProps, 'content' | 'scene'> {
  anchors: MarkerAnchors;
}

/** Every marker of a map, from the lowest to the topmost. */
export function MapMarkers({ content, scene, anchors }: MapMarkersProps): ReactElement {
  const { athlete, ghost, cursor, routeRole = 'own', onWaypointPress } = content;
  const { Fixed, Moving } = anchors;
  const { color } = LINE_STYLES[routeRole];
  return (
    <>
      <RouteMarkers markers={scene.routeMarkers} color={color} Anchor={Fixed} />
      {scene.pins.map(({ waypoint, point }) => (
        <Fixed key={waypoint.id} point={point} alignment="bottom">
          <WaypointPin waypoint={waypoint} onPress={onWaypointPress} />
        </Fixed>
      ))}
      {cursor && (
        <Fixed point={toWorldPoint(cursor)}>
          <Disc label="Selected position" color={color} size={20} />
        </Fixed>
      )}
      {ghost && (
        <Moving point={toWorldPoint(ghost)}>
          <Disc label="Ghost" color="ghost" size={30} icon="ghost" />
        </Moving>
      )}
      {athlete && (
        <Moving point={toWorldPoint(athlete)}>
          <AthleteSymbol courseDeg={athlete.courseDeg} />
        </Moving>
      )}
    </>
  );
}
