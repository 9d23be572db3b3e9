import type { ReactElement } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import type { MarkerAnchorProps, MarkerAnchors } from '../MapRenderer';
import type { WorldPoint } from '../projection';
import { useAnimatedPoint } from '../useAnimatedPoint';
import { type AnimatedCamera, projectToScreen, useAnimatedCamera } from './animatedCamera';

/** Large enough for every marker. */
const BOX_SIZE = 56;

function getTranslation(point: WorldPoint, camera: AnimatedCamera): Pick<ViewStyle, 'transform'> {
  'worklet';
  const { x, y } = projectToScreen(point, camera);
  return { transform: [{ translateX: x }, { translateY: y }] };
}

function FixedAnchor({ point, alignment = 'center', children }: MarkerAnchorProps): ReactElement {
  const camera = useAnimatedCamera();
  const { x, y } = point;
  const translation = useAnimatedStyle(() => getTranslation({ x, y }, camera));
  return (
    <Animated.View style={[styles.box, styles[alignment], translation]}>{children}</Animated.View>
  );
}

function MovingAnchor({ point, alignment = 'center', children }: MarkerAnchorProps): ReactElement {
  const camera = useAnimatedCamera();
  const { x, y } = useAnimatedPoint(point);
  const translation = useAnimatedStyle(() => getTranslation({ x: x.get(), y: y.get() }, camera));
  return (
    <Animated.View style={[styles.box, styles[alignment], translation]}>{children}</Animated.View>
  );
}

export const GRID_ANCHORS: MarkerAnchors = { Fixed: FixedAnchor, Moving: MovingAnchor };

const styles = StyleSheet.create({
  box: {
    position: 'absolute',
    left: -BOX_SIZE / 2,
    width: BOX_SIZE,
    height: BOX_SIZE,
    alignItems: 'center',
  },
  center: { top: -BOX_SIZE / 2, justifyContent: 'center', pointerEvents: 'none' },
  bottom: { top: -BOX_SIZE, justifyContent: 'flex-end', pointerEvents: 'box-none' },
});
