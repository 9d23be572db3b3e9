import { useMemo } from 'react';
import { type ComposedGesture, Gesture } from 'react-native-gesture-handler';
import { clamp, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Coordinate } from '../../../domain/model';
import { type Camera, MAX_ZOOM, MIN_ZOOM, type ScreenPoint } from '../camera';
import { getWorldSize, toCoordinate } from '../projection';
import { type AnimatedCamera, projectToScreen, projectToWorld } from './animatedCamera';

/** A gesture reports its camera after this much movement, before the drawn region runs out. */
const REPORT_DISTANCE = 32;
const REPORT_ZOOM_CHANGE = 0.25;

function panBy(camera: AnimatedCamera, changeX: number, changeY: number): void {
  'worklet';
  const worldSize = getWorldSize(camera.zoom.get());
  camera.x.set(camera.x.get() - changeX / worldSize);
  camera.y.set(clamp(camera.y.get() - changeY / worldSize, 0, 1));
}

function zoomAround(camera: AnimatedCamera, pivot: ScreenPoint, zoomChange: number): void {
  'worklet';
  const pivotPoint = projectToWorld(pivot, camera);
  camera.zoom.set(clamp(camera.zoom.get() + zoomChange, MIN_ZOOM, MAX_ZOOM));
  const shifted = projectToScreen(pivotPoint, camera);
  panBy(camera, pivot.x - shifted.x, pivot.y - shifted.y);
}

/** Pan, pinch, double tap to zoom in, and long press. */
export function useGridGesture(
  camera: AnimatedCamera,
  onUserMove: (camera: Camera) => void,
  onLongPress?: (coordinate: Coordinate) => void,
): ComposedGesture {
  const reportedCamera = useSharedValue<Camera>({ x: 0, y: 0, zoom: 0 });

  return useMemo(() => {
    function reportCamera(): void {
      'worklet';
      const current = { x: camera.x.get(), y: camera.y.get(), zoom: camera.zoom.get() };
      reportedCamera.set(current);
      scheduleOnRN(onUserMove, current);
    }

    function reportCameraIfDue(): void {
      'worklet';
      const reported = reportedCamera.get();
      const { x, y } = projectToScreen(reported, camera);
      const distance = Math.hypot(x - camera.focus.x, y - camera.focus.y);
      const zoomChange = Math.abs(camera.zoom.get() - reported.zoom);
      if (distance >= REPORT_DISTANCE || zoomChange >= REPORT_ZOOM_CHANGE) reportCamera();
    }

    const pan = Gesture.Pan()
      .withTestId('map-pan')
      .averageTouches(true)
      .onStart(reportCamera)
      .onChange(({ changeX, changeY }) => {
        panBy(camera, changeX, changeY);
        reportCameraIfDue();
      })
      .onEnd(reportCamera);
    const pinch = Gesture.Pinch()
      .withTestId('map-pinch')
      .onStart(reportCamera)
      .onChange(({ focalX, focalY, scaleChange }) => {
        zoomAround(camera, { x: focalX, y: focalY }, Math.log2(scaleChange));
        reportCameraIfDue();
      })
      .onEnd(reportCamera);
    const doubleTap = Gesture.Tap()
      .withTestId('map-double-tap')
      .numberOfTaps(2)
      .maxDistance(REPORT_DISTANCE)
      .onStart(({ x, y }) => {
        zoomAround(camera, { x, y }, 1);
        reportCamera();
      });
    const longPress = Gesture.LongPress()
      .withTestId('map-long-press')
      .enabled(onLongPress !== undefined)
      .runOnJS(true)
      .onStart(({ x, y }) => onLongPress?.(toCoordinate(projectToWorld({ x, y }, camera))));
    return Gesture.Race(Gesture.Simultaneous(pan, pinch), doubleTap, longPress);
  }, [camera, reportedCamera, onUserMove, onLongPress]);
}
