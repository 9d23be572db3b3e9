import { useLayoutEffect } from 'react';
import { Easing, type SharedValue, useSharedValue, withTiming } from 'react-native-reanimated';

import { getMetersPerWorldUnit, unwrapX, type WorldPoint } from './projection';

/** Positions arrive once a second, so that consecutive animations join into steady motion. */
export const MOVE_DURATION_MS = 1000;
const MAX_ANIMATED_DISTANCE_M = 150;

export interface AnimatedPoint {
  x: SharedValue<number>;
  y: SharedValue<number>;
}

/** Animates `point` to a nearby `target`, and jumps to a distant one. */
export function movePoint(point: AnimatedPoint, target: WorldPoint): void {
  const x = unwrapX(target.x, point.x.get());
  const distanceM =
    Math.hypot(x - point.x.get(), target.y - point.y.get()) * getMetersPerWorldUnit(target.y);
  const isAnimated = distanceM > 0 && distanceM <= MAX_ANIMATED_DISTANCE_M;
  const timing = { duration: MOVE_DURATION_MS, easing: Easing.linear };
  point.x.set(isAnimated ? withTiming(x, timing) : x);
  point.y.set(isAnimated ? withTiming(target.y, timing) : target.y);
}

/** Returns shared values that follow `target` on the UI thread. */
export function useAnimatedPoint(target: WorldPoint): AnimatedPoint {
  const x = useSharedValue(target.x);
  const y = useSharedValue(target.y);
  useLayoutEffect(
    () => movePoint({ x, y }, { x: target.x, y: target.y }),
    [x, y, target.x, target.y],
  );
  return { x, y };
}
