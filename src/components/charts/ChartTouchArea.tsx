import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { SPACING } from '../../theme/tokens';

/** The area extends this far beyond the plot, so that its edges are easy to hit. */
export const TOUCH_MARGIN = SPACING.lg;
const DRAG_THRESHOLD = 6;
const SCROLL_THRESHOLD = 10;

/** Positions are in points from the top left corner of the plot. */
interface ChartTouchAreaProps {
  /** Identifies the gestures in tests, as `<name>-tap` and `<name>-drag`. */
  name: string;
  onTap: (left: number, top: number) => void;
  /** `startLeft` is where the finger came down. Omit it to leave every drag to the page. */
  onDrag?: (left: number, startLeft: number) => void;
  onDragEnd?: (left: number, startLeft: number) => void;
}

/** Reports taps and horizontal drags on a plot, and leaves vertical drags to the scroll view. */
export function ChartTouchArea({
  name,
  onTap,
  onDrag,
  onDragEnd,
}: ChartTouchAreaProps): ReactElement {
  const drag = Gesture.Pan()
    .withTestId(`${name}-drag`)
    .runOnJS(true)
    .enabled(onDrag !== undefined)
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .failOffsetY([-SCROLL_THRESHOLD, SCROLL_THRESHOLD])
    .onUpdate(({ x, translationX }) => onDrag?.(x - TOUCH_MARGIN, x - translationX - TOUCH_MARGIN))
    .onEnd(({ x, translationX }) => onDragEnd?.(x - TOUCH_MARGIN, x - translationX - TOUCH_MARGIN));
  const tap = Gesture.Tap()
    .withTestId(`${name}-tap`)
    .runOnJS(true)
    .maxDistance(SCROLL_THRESHOLD)
    .onStart(({ x, y }) => onTap(x - TOUCH_MARGIN, y - TOUCH_MARGIN));
  return (
    <GestureDetector gesture={Gesture.Race(drag, tap)} touchAction="pan-y">
      <View collapsable={false} style={styles.area} />
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  area: {
    position: 'absolute',
    top: -TOUCH_MARGIN,
    right: -TOUCH_MARGIN,
    bottom: -TOUCH_MARGIN,
    left: -TOUCH_MARGIN,
  },
});
