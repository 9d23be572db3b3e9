import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { Easing, type SharedValue, useSharedValue, withTiming } from 'react-native-reanimated';
import { createStore, useStore } from 'zustand';

import { type CompassInput, INITIAL_COMPASS_STATE, updateCompass } from '../domain/compass';
import { useServices } from './useServices';

/** Each reading retargets this animation, which smooths the sensor's noise on the UI thread. */
const ARROW_ANIMATION = { duration: 400, easing: Easing.out(Easing.quad) };

export interface Compass {
  arrowDeg: SharedValue<number>;
  turnLabel: string | null;
  needsCalibration: boolean;
}

/**
 * Points at `bearingDeg`, and reads the magnetometer only while that is not null. A reading moves
 * `arrowDeg`, and renders the caller only when a text changes.
 */
export function useCompass(bearingDeg: number | null, courseDeg: number | null): Compass {
  const { location, clock } = useServices().adapters;
  const [store] = useState(() => createStore(() => INITIAL_COMPASS_STATE));
  const headingRef = useRef<CompassInput['heading']>(null);
  const arrowDeg = useSharedValue(0);

  const updateArrow = useEffectEvent(() => {
    if (bearingDeg === null) return;
    const input = { bearingDeg, courseDeg, heading: headingRef.current };
    store.setState(updateCompass(store.getState(), input, clock.now()));
    arrowDeg.set(withTiming(store.getState().arrowDeg, ARROW_ANIMATION));
  });
  useEffect(() => updateArrow(), [bearingDeg, courseDeg]);
  const isActive = bearingDeg !== null;
  useEffect(() => {
    if (!isActive) return;
    return location.watchHeading((reading) => {
      headingRef.current = { ...reading, t: clock.now() };
      updateArrow();
    });
  }, [isActive, location, clock]);

  return {
    arrowDeg,
    turnLabel: useStore(store, ({ turn }) => turn?.label ?? null),
    needsCalibration: useStore(store, ({ needsCalibration }) => isActive && needsCalibration),
  };
}
