import { useMemo } from 'react';
import { type ComposedGesture, Gesture } from 'react-native-gesture-handler';
import { clamp, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Coordinate } from '../../../domain/model';
import { type Camera, isReportDue, MAX_ZOOM, MIN_ZOOM, type ScreenPoint } from '../camera';
import { getWorldSize, toCoordinate } from '../projection';
import { type AnimatedCamera, projectToScreen, projectToWorld } from './animatedCamera';

/** In screen points. */
const MAX_TAP_MOVEMENT = 16;

function readCamera({ x, y, zoom }: AnimatedCamera): Camera {
  'worklet';
  return { x: x.get(), y: y.get(), zoom: zoom.get() };
}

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
      const current = readCamera(camera);
      reportedCamera.set(current);
      scheduleOnRN(onUserMove, current);
    }

    function reportCameraIfDue(): void {
      'worklet';
      if (isReportDue(reportedCamera.get(), readCamera(camera))) reportCamera();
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
      .maxDistance(MAX_TAP_MOVEMENT)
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
