import { createContext, use } from 'react';
import type { SharedValue } from 'react-native-reanimated';

import type { ScreenPoint } from '../camera';
import { getWorldSize, unwrapX, type WorldPoint } from '../projection';
import type { AnimatedPoint } from '../useAnimatedPoint';

/** The grid's camera on the UI thread. */
export interface AnimatedCamera extends AnimatedPoint {
  zoom: SharedValue<number>;
  focus: ScreenPoint;
}

export const AnimatedCameraContext = createContext<AnimatedCamera | null>(null);

export function useAnimatedCamera(): AnimatedCamera {
  const camera = use(AnimatedCameraContext);
  if (camera === null) throw new Error('useAnimatedCamera requires a GridMap ancestor.');
  return camera;
}

export function projectToScreen(point: WorldPoint, camera: AnimatedCamera): ScreenPoint {
  'worklet';
  const worldSize = getWorldSize(camera.zoom.get());
  return {
    x: camera.focus.x + (unwrapX(point.x, camera.x.get()) - camera.x.get()) * worldSize,
    y: camera.focus.y + (point.y - camera.y.get()) * worldSize,
  };
}

export function projectToWorld(point: ScreenPoint, camera: AnimatedCamera): WorldPoint {
  'worklet';
  const worldSize = getWorldSize(camera.zoom.get());
  return {
    x: camera.x.get() + (point.x - camera.focus.x) / worldSize,
    y: camera.y.get() + (point.y - camera.focus.y) / worldSize,
  };
}
