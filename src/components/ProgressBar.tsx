import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RADIUS, SPACING } from '../theme/tokens';
import { createStyleHook } from '../theme/useTheme';
import { AppText } from './AppText';

interface ProgressBarProps {
  /** Says what is being done. */
  label: string;
  /** A whole number from 0 to 100. */
  percent: number;
}

export function ProgressBar({ label, percent }: ProgressBarProps): ReactElement {
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.container}
    >
      <View style={styles.labels}>
        <AppText variant="label" color="muted" numberOfLines={1} style={styles.label}>
          {label}
        </AppText>
        <AppText variant="labelStrong" style={styles.percent}>
          {percent}%
        </AppText>
      </View>
      <View style={styles.track}>
        <View style={[styles.fill, { width: `${percent}%` }]} />
      </View>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  container: { gap: SPACING.sm },
  labels: { flexDirection: 'row', gap: SPACING.md },
  label: { flex: 1 },
  percent: { fontVariant: ['tabular-nums'] },
  track: { height: 8, borderRadius: RADIUS.full, backgroundColor: colors.inset },
  fill: { height: '100%', borderRadius: RADIUS.full, backgroundColor: colors.primary },
}));
