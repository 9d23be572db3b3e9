import type { NativeTouchEvent } from 'react-native';

const MAX_INTERVAL_MS = 400;
/** In screen points. */
const MAX_DISTANCE = 24;

type Tap = Pick<NativeTouchEvent, 'pageX' | 'pageY' | 'timestamp'>;

// Shared by all controls, because the first tap can replace the control under the finger.
let previousTap: Tap | null = null;

/** Records a tap, and tells whether it is the second of a double tap. */
export function detectDoubleTap({ pageX, pageY, timestamp }: Tap): boolean {
  const isDoubleTap =
    previousTap !== null &&
    timestamp - previousTap.timestamp <= MAX_INTERVAL_MS &&
    Math.hypot(pageX - previousTap.pageX, pageY - previousTap.pageY) <= MAX_DISTANCE;
  previousTap = { pageX, pageY, timestamp };
  return isDoubleTap;
}
