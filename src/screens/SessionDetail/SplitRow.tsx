import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText, type AppTextProps } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { SPACING } from '../../theme/tokens';
import { createStyleHook } from '../../theme/useTheme';

const BAR_RADIUS = 6;

interface SplitColumns {
  name: string;
  rate: string;
  climb: string;
}

interface SplitRowProps extends SplitColumns {
  accessibleName: string;
  /** The length of the bar, from 0 to 1. */
  fraction: number;
  isFastest: boolean;
  /** Describes a split that is shorter than the others. */
  partialLabel?: string;
}

function Cell({ style, ...textProps }: AppTextProps): ReactElement {
  return (
    <AppText
      variant="label"
      color="muted"
      maxFontSizeMultiplier={1.3}
      style={[useStyles().digits, style]}
      {...textProps}
    />
  );
}

export function SplitHeader({ name, rate, climb }: SplitColumns): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.row, styles.header]}>
      <Cell variant="caption" style={styles.name}>
        {name}
      </Cell>
      <Cell variant="caption" style={styles.fill}>
        {rate}
      </Cell>
      <Cell variant="caption" align="right">
        {climb}
      </Cell>
    </View>
  );
}

export function SplitRow({
  name,
  rate,
  climb,
  accessibleName,
  fraction,
  isFastest,
  partialLabel,
}: SplitRowProps): ReactElement {
  const styles = useStyles();
  const barStyle = [
    styles.bar,
    isFastest && styles.fastestBar,
    !!partialLabel && styles.partialBar,
  ];
  return (
    <View accessible aria-label={accessibleName} style={styles.row}>
      <Cell style={styles.name}>{name}</Cell>
      <Cell variant="bodyStrong" color="text" style={styles.rate}>
        {rate}
      </Cell>
      <View style={styles.track}>
        <View style={[barStyle, { width: `${fraction * 100}%` }]} />
        {isFastest && <Icon name="lightning-bolt" size={14} color="onTone" />}
        {isFastest && (
          <Cell variant="labelStrong" color="onTone">
            Fastest
          </Cell>
        )}
        {partialLabel && <Cell style={styles.fill}>{partialLabel}</Cell>}
      </View>
      {climb !== '' && (
        <Cell align="right" style={styles.climb}>
          {climb}
        </Cell>
      )}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  header: { marginBottom: -SPACING.xs },
  digits: { fontVariant: ['tabular-nums'] },
  fill: { flex: 1 },
  name: { minWidth: '14%' },
  rate: { minWidth: '18%' },
  climb: { minWidth: '15%' },
  track: {
    flex: 1,
    minHeight: 24,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingLeft: SPACING.sm,
  },
  bar: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    borderRadius: BAR_RADIUS,
    backgroundColor: colors.primary,
    opacity: 0.35,
  },
  fastestBar: { opacity: 1 },
  partialBar: { backgroundColor: colors.inset, opacity: 1 },
}));
