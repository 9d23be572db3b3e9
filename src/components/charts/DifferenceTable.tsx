import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { StatDifference } from '../../domain/charts/statDifferences';
import { type ColorName, SPACING } from '../../theme/tokens';
import { AppText, type AppTextProps } from '../AppText';

interface DifferenceTableProps {
  rows: readonly StatDifference[];
  valueHeading: string;
  referenceHeading: string;
  /** Colors a difference by whether it is faster or slower. */
  showsTrend?: boolean;
}

function getTrendColor(trend: number): ColorName {
  if (trend === 0) return 'muted';
  return trend > 0 ? 'success' : 'primary';
}

function Cell(textProps: AppTextProps): ReactElement {
  return <AppText align="right" maxFontSizeMultiplier={1.15} style={styles.cell} {...textProps} />;
}

/** Statistics beside those of a reference, with the difference. */
export function DifferenceTable({
  rows,
  valueHeading,
  referenceHeading,
  showsTrend = false,
}: DifferenceTableProps): ReactElement {
  return (
    <View style={styles.table}>
      <View aria-hidden style={styles.row}>
        <View style={styles.label} />
        {[valueHeading, referenceHeading, 'Change'].map((heading, index) => (
          <Cell key={index} variant="caption" color="muted">
            {heading}
          </Cell>
        ))}
      </View>
      {rows.map(({ key, label, value, referenceValue, difference, trend }) => (
        <View
          key={key}
          accessible
          aria-label={`${label}: ${valueHeading} ${value}, ${referenceHeading} ${referenceValue}, change ${difference}`}
          style={styles.row}
        >
          <AppText variant="label" color="muted" maxFontSizeMultiplier={1.3} style={styles.label}>
            {label}
          </AppText>
          <Cell variant="bodyStrong">{value}</Cell>
          <Cell color="muted">{referenceValue}</Cell>
          <Cell variant="bodyStrong" color={showsTrend ? getTrendColor(trend) : 'muted'}>
            {difference}
          </Cell>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  table: { gap: SPACING.sm },
  row: { flexDirection: 'row', alignItems: 'center' },
  label: { flex: 1 },
  cell: { minWidth: '24%', paddingLeft: SPACING.xs, fontVariant: ['tabular-nums'] },
});
