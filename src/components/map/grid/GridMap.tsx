import { type ReactElement, useLayoutEffect, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';

import { useTheme } from '../../../theme/useTheme';
import { getFocus } from '../camera';
import { MapMarkers } from '../MapMarkers';
import type { MapRendererProps } from '../MapRenderer';
import { movePoint } from '../useAnimatedPoint';
import { type AnimatedCamera, AnimatedCameraContext } from './animatedCamera';
import { GRID_ANCHORS } from './gridAnchors';
import { GridLayers } from './GridLayers';
import { useGridGesture } from './useGridGesture';

function useGridCamera(props: MapRendererProps): AnimatedCamera {
  const { camera: target, isUserControlled } = props;
  const x = useSharedValue(target.x);
  const y = useSharedValue(target.y);
  const zoom = useSharedValue(target.zoom);
  const isFollowing = props.content.camera === 'follow';

  useLayoutEffect(() => {
    if (isUserControlled) return;
    zoom.set(target.zoom);
    if (isFollowing) return movePoint({ x, y }, { x: target.x, y: target.y });
    x.set(target.x);
    y.set(target.y);
  }, [x, y, zoom, target.x, target.y, target.zoom, isUserControlled, isFollowing]);

  const { x: focusX, y: focusY } = getFocus(props.viewport);
  return useMemo(
    () => ({ x, y, zoom, focus: { x: focusX, y: focusY } }),
    [x, y, zoom, focusX, focusY],
  );
}

/** The map that needs no network: the app's own content on a plain grid. */
export function GridMap(props: MapRendererProps): ReactElement {
  const { content, scene, onUserMove } = props;
  const { colors } = useTheme();
  const camera = useGridCamera(props);
  const gesture = useGridGesture(camera, onUserMove, content.onLongPress);
  // A new region is mounted together with its transform. An update would apply them a frame apart.
  const regionKey = Object.values(scene.region).join();
  return (
    <GestureDetector gesture={gesture}>
      <View
        testID="grid-map"
        collapsable={false}
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.gridBackground }]}
      >
        <AnimatedCameraContext value={camera}>
          <GridLayers key={regionKey} content={content} scene={scene} />
          <MapMarkers content={content} scene={scene} anchors={GRID_ANCHORS} />
        </AnimatedCameraContext>
      </View>
    </GestureDetector>
  );
}
