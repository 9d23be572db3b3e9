import { type MapState, MapView } from '@rnmapbox/maps';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { type Camera, isReportDue } from '../../components/map/camera';
import { LINE_STYLES } from '../../components/map/lineStyles';
import { MapMarkers } from '../../components/map/MapMarkers';
import type { TileMapProps } from '../../components/map/MapRenderer';
import { toWorldPoint } from '../../components/map/projection';
import { wrapDegrees } from '../../domain/geodesy';
import type { Coordinate } from '../../domain/model';
import { SPACING } from '../../theme/tokens';
import { MAPBOX_ANCHORS } from './mapboxAnchors';
import { MapboxCamera } from './MapboxCamera';
import { MapboxLine } from './MapboxLine';

const LOGO_WIDTH = 88;

function toMapCoordinate([lon, lat]: GeoJSON.Position): Coordinate {
  return { lat, lon: wrapDegrees(lon) };
}

function toCamera({ properties: { center, zoom } }: MapState): Camera {
  return { ...toWorldPoint(toMapCoordinate(center)), zoom };
}

/** Requires that the access token is set. */
export function MapboxTileMap(props: TileMapProps): ReactElement {
  const { content, scene, camera, isUserControlled, isStyleLoaded, onUserMove } = props;
  const ornamentBottom = props.viewport.insets.bottom + SPACING.sm;

  function handleCameraChange(state: MapState): void {
    const current = toCamera(state);
    const isDue = isUserControlled ? isReportDue(camera, current) : state.gestures.isGestureActive;
    if (isDue) onUserMove(current);
  }

  return (
    <MapView
      style={StyleSheet.absoluteFill}
      styleURL={props.styleKey}
      projection="mercator"
      rotateEnabled={false}
      pitchEnabled={false}
      scaleBarEnabled={false}
      logoPosition={{ left: SPACING.md, bottom: ornamentBottom }}
      attributionPosition={{ left: SPACING.md + LOGO_WIDTH, bottom: ornamentBottom }}
      // On Android, a surface view ignores rounded corners, and a scroll view would take the drags.
      surfaceView={false}
      requestDisallowInterceptTouchEvent
      onDidFinishLoadingStyle={props.onStyleLoad}
      onMapLoadingError={props.onStyleError}
      onCameraChanged={handleCameraChange}
      onMapIdle={(state) => isUserControlled && isStyleLoaded && onUserMove(toCamera(state))}
      onLongPress={({ geometry }) => content.onLongPress?.(toMapCoordinate(geometry.coordinates))}
    >
      <MapboxCamera {...props} />
      {isStyleLoaded && (
        <>
          <MapboxLine
            id="retrace-background"
            lines={scene.backgroundLines}
            lineStyle={LINE_STYLES.background}
          />
          <MapboxLine
            id="retrace-route"
            lines={scene.routeLines}
            lineStyle={LINE_STYLES[content.routeRole ?? 'own']}
          />
          <MapboxLine id="retrace-trail" lines={scene.trailLines} lineStyle={LINE_STYLES.own} />
          <MapboxLine id="retrace-tail" lines={scene.tailLines} lineStyle={LINE_STYLES.own} />
          <MapMarkers content={content} scene={scene} anchors={MAPBOX_ANCHORS} />
        </>
      )}
    </MapView>
  );
}
