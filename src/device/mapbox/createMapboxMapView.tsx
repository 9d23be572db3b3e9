import { setAccessToken, setTelemetryEnabled } from '@rnmapbox/maps';
import { type ReactElement, useEffect, useState } from 'react';

import type { TileMapProps } from '../../components/map/MapRenderer';
import type { MapViewComponent, MapViewProps } from '../../components/map/MapViewProps';
import { MapWithFallback } from '../../components/map/MapWithFallback';
import type { MapStyle } from '../../domain/model';
import { useTheme } from '../../theme/useTheme';
import { MapboxTileMap } from './MapboxTileMap';

const LOGO_HEIGHT = 26;

const STYLE_URLS: Record<MapStyle, { light: string; dark: string }> = {
  standard: {
    light: 'mapbox://styles/mapbox/streets-v12',
    dark: 'mapbox://styles/mapbox/dark-v11',
  },
  // No dark style has contour lines and paths.
  terrain: {
    light: 'mapbox://styles/mapbox/outdoors-v12',
    dark: 'mapbox://styles/mapbox/outdoors-v12',
  },
};

/** The order matters: on Android, `setTelemetryEnabled` creates a map, which needs the token. */
async function configureMapbox(accessToken: string): Promise<void> {
  await setAccessToken(accessToken);
  setTelemetryEnabled(false);
}

/** Without `accessToken`, the map shows the grid and never calls Mapbox. */
export function createMapboxMapView(accessToken: string | undefined): MapViewComponent {
  // Started by the first map, so that a launch without a screen does not start Mapbox.
  let configuration: Promise<void> | undefined;

  function ConfiguredTileMap(props: TileMapProps): ReactElement | null {
    const [isConfigured, setIsConfigured] = useState(false);
    const { onStyleError } = props;
    useEffect(() => {
      configuration ??= configureMapbox(accessToken ?? '');
      configuration.then(() => setIsConfigured(true), onStyleError);
    }, [onStyleError]);
    return isConfigured ? <MapboxTileMap {...props} /> : null;
  }

  return function MapboxMapView(content: MapViewProps): ReactElement {
    const { isDark } = useTheme();
    const styleKey = STYLE_URLS[content.mapStyle][isDark ? 'dark' : 'light'];
    const tileSource = { TileMap: ConfiguredTileMap, styleKey, logoHeight: LOGO_HEIGHT };
    return <MapWithFallback content={content} tileSource={accessToken ? tileSource : null} />;
  };
}
