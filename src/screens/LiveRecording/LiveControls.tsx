import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { useRecorderControls } from '../../hooks/useRecorderControls';
import { RADIUS, SIZE, SPACING } from '../../theme/tokens';
import { createStyleHook } from '../../theme/useTheme';

interface LiveControlsProps {
  isPaused: boolean;
  isCompact: boolean;
  /** Null until there is a position to mark. */
  onAddWaypoint: (() => void) | null;
  onStop: () => void;
}

export function LiveControls({
  isPaused,
  isCompact,
  onAddWaypoint,
  onStop,
}: LiveControlsProps): ReactElement {
  const styles = useStyles();
  const { pauseRecording, resumeRecording } = useRecorderControls();
  return (
    <View style={styles.row}>
      <Touchable
        label="Add waypoint"
        disabled={!onAddWaypoint}
        onPress={onAddWaypoint}
        style={styles.waypoint}
      >
        <Icon name="map-marker-plus-outline" size={24} />
      </Touchable>
      <Button
        label={isPaused ? 'Resume' : 'Pause'}
        icon={isPaused ? 'play' : 'pause'}
        variant={isPaused ? 'primary' : 'secondary'}
        isCompact={isCompact}
        ignoresDoubleTap
        onPress={isPaused ? resumeRecording : pauseRecording}
        style={styles.button}
      />
      <Button
        label="Stop"
        icon="stop"
        variant={isPaused ? 'secondary' : 'primary'}
        isCompact={isCompact}
        ignoresDoubleTap
        onPress={onStop}
        style={styles.button}
      />
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  row: { flexDirection: 'row', gap: SPACING.sm },
  waypoint: {
    width: SIZE.button,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
    backgroundColor: colors.inset,
  },
  button: { flex: 1 },
}));
