import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { joinMeasure, type Measure } from '../domain/format';
import { type ColorName, SPACING } from '../theme/tokens';
import { AppText } from './AppText';

const VALUE_VARIANTS = { large: 'display', medium: 'figure', small: 'section' } as const;

interface FigureProps {
  label: string;
  measure: Measure | string;
  size?: keyof typeof VALUE_VARIANTS;
  color?: ColorName;
  isCentered?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A bold value with its unit over a small label. Its accessible name is "Distance 5.24 km". */
export function Figure({
  label,
  measure,
  size = 'medium',
  color,
  isCentered = false,
  style,
}: FigureProps): ReactElement {
  const { value, unit } = typeof measure === 'string' ? { value: measure, unit: '' } : measure;
  return (
    <View
      accessible
      aria-label={`${label} ${joinMeasure({ value, unit })}`}
      style={[isCentered && styles.centered, style]}
    >
      <View style={styles.valueRow}>
        <AppText variant={VALUE_VARIANTS[size]} color={color} style={styles.value}>
          {value}
        </AppText>
        {unit !== '' && (
          <AppText
            variant={size === 'large' ? 'bodyStrong' : 'labelStrong'}
            color="muted"
            maxFontSizeMultiplier={1.3}
          >
            {unit}
          </AppText>
        )}
      </View>
      <AppText variant="label" color="muted" maxFontSizeMultiplier={1.3}>
        {label}
      </AppText>
    </View>
  );
}

/** Spreads figures over a row, and wraps them when they do not fit. */
export function FigureRow({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center' },
  valueRow: { flexDirection: 'row', alignItems: 'baseline', gap: 3 },
  value: { fontVariant: ['tabular-nums'] },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    rowGap: SPACING.sm,
  },
});
