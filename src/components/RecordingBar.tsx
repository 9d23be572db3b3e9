import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { formatDistance, formatDuration, joinMeasure } from '../domain/format';
import { useRecording } from '../hooks/useRecorder';
import { useUnits } from '../hooks/useSettings';
import type { SessionView } from '../services/recorder/RecordingView';
import { RADIUS, SIZE, SPACING } from '../theme/tokens';
import { createStyleHook } from '../theme/useTheme';
import { ACTIVITY_APPEARANCE } from './appearance';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

function getTitle(session: SessionView | null): string {
  if (session === null) return 'On the way to the start';
  if (session.writeError) return 'Not yet stored';
  return session.isPaused || session.isAutoPaused ? 'Paused' : 'Recording';
}

/** Leads back to the live screen. Renders nothing without a recording. */
export function RecordingBar({ style }: { style: StyleProp<ViewStyle> }): ReactElement | null {
  const styles = useStyles();
  const navigation = useNavigation();
  const units = useUnits();
  const recording = useRecording();
  if (recording === null) return null;

  const { session, plan } = recording;
  return (
    <Touchable
      label="Return to your activity"
      onPress={() => navigation.navigate('LiveRecording', undefined, { pop: true })}
      style={[styles.bar, style]}
    >
      <Icon name={ACTIVITY_APPEARANCE[plan.activityType].icon} color="onTone" />
      <View style={styles.text}>
        <AppText variant="bodyStrong" color="onTone">
          {getTitle(session)}
        </AppText>
        {session && (
          <AppText color="onTone">
            {formatDuration(session.stats.movingTimeS)} ·{' '}
            {joinMeasure(formatDistance(session.stats.distanceM, units))}
          </AppText>
        )}
      </View>
      <Icon name="chevron-up" color="onTone" />
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  bar: {
    minHeight: SIZE.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.control,
    backgroundColor: colors.primary,
  },
  text: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
}));
