import { type ComponentType, type ReactElement, useState } from 'react';
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme/tokens';
import { createStyleHook } from '../../theme/useTheme';
import { GridMap } from './grid/GridMap';
import { NoPositionNote, RecenterButton, ScaleBar, UnavailableNote } from './MapControls';
import type { MapRendererProps, TileMapProps } from './MapRenderer';
import type { MapInsets, MapViewProps } from './MapViewProps';
import { useMapCamera } from './useMapCamera';
import { useMapScene } from './useMapScene';
import { useStyleStatus } from './useStyleStatus';

const SIZE_BEFORE_LAYOUT = { width: 390, height: 390 };
const NO_INSETS: MapInsets = { top: 0, bottom: 0 };

export interface TileSource {
  TileMap: ComponentType<TileMapProps>;
  /** Identifies the style. `TileMap` is remounted when it changes. */
  styleKey: string;
  /** The height that the provider's logo takes in the bottom left corner. */
  logoHeight: number;
}

interface MapWithFallbackProps {
  content: MapViewProps;
  /** Null when no tile map can be shown. */
  tileSource: TileSource | null;
}

/** Shows the grid until the tile map has loaded its style. The camera and controls serve both. */
export function MapWithFallback({ content, tileSource }: MapWithFallbackProps): ReactElement {
  const styles = useStyles();
  const [size, setSize] = useState(SIZE_BEFORE_LAYOUT);
  const viewport = { ...size, insets: content.insets ?? NO_INSETS };
  const { camera, isUserControlled, hasContent, setUserCamera, recenterCamera } = useMapCamera(
    content,
    viewport,
  );
  const scene = useMapScene(content, camera, viewport);
  const { status, ...styleHandlers } = useStyleStatus(tileSource?.styleKey ?? null);
  const isStyleLoaded = status === 'loaded';
  const isFollowing = content.camera === 'follow';
  const rendererProps: MapRendererProps = {
    content,
    scene,
    viewport,
    camera,
    isUserControlled,
    onUserMove: setUserCamera,
  };

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A screen that another one covers can report a size of zero.
    if (layout.width > 0) setSize({ width: layout.width, height: layout.height });
  }

  return (
    <View testID="map" style={styles.map} onLayout={handleLayout}>
      {tileSource && (
        <View style={StyleSheet.absoluteFill} aria-hidden={!isStyleLoaded}>
          <tileSource.TileMap
            key={tileSource.styleKey}
            styleKey={tileSource.styleKey}
            isStyleLoaded={isStyleLoaded}
            {...rendererProps}
            {...styleHandlers}
          />
        </View>
      )}
      {!isStyleLoaded && <GridMap {...rendererProps} />}
      {!hasContent && isFollowing && <NoPositionNote insets={viewport.insets} />}
      <View style={[styles.controls, { bottom: viewport.insets.bottom + SPACING.md }]}>
        <View style={[styles.legend, isStyleLoaded && { marginBottom: tileSource?.logoHeight }]}>
          {status === 'unavailable' && <UnavailableNote />}
          {hasContent && <ScaleBar camera={camera} units={content.units} />}
        </View>
        {(isUserControlled || (isFollowing && hasContent)) && (
          <RecenterButton isCentered={!isUserControlled} onPress={recenterCamera} />
        )}
      </View>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  map: { flex: 1, overflow: 'hidden', backgroundColor: colors.gridBackground },
  controls: {
    position: 'absolute',
    left: SPACING.md,
    right: SPACING.lg,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  legend: { alignItems: 'flex-start', gap: 6, pointerEvents: 'none' },
}));
