import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconBadge } from '../../components/IconBadge';
import { RADIUS, SPACING } from '../../theme/tokens';
import { createStyleHook } from '../../theme/useTheme';

const EARLIER_BAR_HEIGHTS = [30, 52, 42, 72, 64];
const BAR_WIDTH = 24;

/** Rising bars, with a trophy above the last. */
export function ProgressIllustration(): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.frame}>
      {EARLIER_BAR_HEIGHTS.map((height) => (
        <View key={height} style={[styles.bar, styles.earlierBar, { height }]} />
      ))}
      <View style={styles.lastColumn}>
        <IconBadge icon="trophy" tone="gold" />
        <View style={[styles.bar, styles.lastBar]} />
      </View>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  frame: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: 10,
    paddingHorizontal: 28,
    paddingVertical: SPACING.xl,
    borderRadius: RADIUS.sheet,
    backgroundColor: colors.inset,
  },
  bar: { width: BAR_WIDTH, borderRadius: SPACING.sm, backgroundColor: colors.primary },
  earlierBar: { opacity: 0.45 },
  lastColumn: { width: BAR_WIDTH, alignItems: 'center', gap: SPACING.sm },
  lastBar: { height: 104 },
}));
