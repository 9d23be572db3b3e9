import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '../../components/Icon';
import type { TrimEdge } from '../../domain/charts/trimSelection';
import { formatDuration } from '../../domain/format';
import { SIZE } from '../../theme/tokens';
import { createStyleHook } from '../../theme/useTheme';

export const EDGE_LABELS: Record<TrimEdge, string> = { start: 'Start', end: 'End' };

const GRIP_WIDTH = 16;
const GRIP_RADIUS = 8;
const ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface TrimHandleProps {
  edge: TrimEdge;
  elapsedS: number;
  left: number;
  /** `direction` is 1 for later and -1 for earlier. */
  onStep: (edge: TrimEdge, direction: number) => void;
}

/** The mark of one edge, which screen readers adjust. The chart's touch area handles dragging. */
export function TrimHandle({ edge, elapsedS, left, onStep }: TrimHandleProps): ReactElement {
  const styles = useStyles();
  return (
    <View
      accessible
      role="slider"
      aria-label={EDGE_LABELS[edge]}
      aria-valuetext={formatDuration(elapsedS)}
      accessibilityActions={ACTIONS}
      onAccessibilityAction={({ nativeEvent }) =>
        onStep(edge, nativeEvent.actionName === 'increment' ? 1 : -1)
      }
      style={[styles.handle, { left }]}
    >
      <View style={styles.rule} />
      <View style={[styles.grip, styles[edge]]}>
        <Icon name={edge === 'start' ? 'chevron-right' : 'chevron-left'} size={16} color="card" />
      </View>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  handle: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: SIZE.touchTarget,
    marginLeft: -SIZE.touchTarget / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  rule: { position: 'absolute', top: 0, bottom: 0, width: 2, backgroundColor: colors.text },
  grip: {
    width: GRIP_WIDTH,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.text,
  },
  // Each grip lies on the kept side, clear of the axis labels.
  start: {
    marginLeft: GRIP_WIDTH,
    borderTopRightRadius: GRIP_RADIUS,
    borderBottomRightRadius: GRIP_RADIUS,
  },
  end: {
    marginRight: GRIP_WIDTH,
    borderTopLeftRadius: GRIP_RADIUS,
    borderBottomLeftRadius: GRIP_RADIUS,
  },
}));
