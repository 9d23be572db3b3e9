import { MarkerView } from '@rnmapbox/maps';
import { type ReactElement, useState } from 'react';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { MarkerAnchorProps, MarkerAnchors } from '../../components/map/MapRenderer';
import { useAnimatedPoint } from '../../components/map/useAnimatedPoint';
import { toPosition } from './geoJson';

const ANCHOR_POINTS = { center: { x: 0.5, y: 0.5 }, bottom: { x: 0.5, y: 1 } };
/** About half a meter in world units. A marker re-renders once per step, not once per frame. */
const MOVE_STEP = 2 ** -26;

interface FixedAnchorProps extends MarkerAnchorProps {
  isOnTop?: boolean;
}

function FixedAnchor(props: FixedAnchorProps): ReactElement {
  const { point, alignment = 'center', isOnTop = false, children } = props;
  return (
    <MarkerView
      coordinate={toPosition(point)}
      anchor={ANCHOR_POINTS[alignment]}
      allowOverlap
      isSelected={isOnTop}
      pointerEvents={alignment === 'bottom' ? 'auto' : 'none'}
    >
      {children}
    </MarkerView>
  );
}

function MovingAnchor(props: MarkerAnchorProps): ReactElement {
  const { x, y } = useAnimatedPoint(props.point);
  const [point, setPoint] = useState(props.point);
  useAnimatedReaction(
    () => ({
      x: Math.round(x.get() / MOVE_STEP) * MOVE_STEP,
      y: Math.round(y.get() / MOVE_STEP) * MOVE_STEP,
    }),
    (current, previous) => {
      if (previous !== null && (current.x !== previous.x || current.y !== previous.y)) {
        scheduleOnRN(setPoint, current);
      }
    },
  );
  return <FixedAnchor {...props} point={point} isOnTop />;
}

export const MAPBOX_ANCHORS: MarkerAnchors = { Fixed: FixedAnchor, Moving: MovingAnchor };
