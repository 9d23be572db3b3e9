import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line } from 'react-native-svg';

import { SPACING } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { AppText } from '../AppText';
import { type ChartLine, DASH_PATTERN, LINE_WIDTH } from './ChartPlot';

const SWATCH_WIDTH = 16;
const SWATCH_HEIGHT = 8;

type LineAppearance = Pick<ChartLine, 'color' | 'stroke'>;

/** An entry without a `color` has no swatch. */
export interface LegendEntry extends Partial<LineAppearance> {
  label: string;
  value?: string;
}

/** A sample of a line, or a dot for a series without a stroke. */
export function LineSwatch({ color, stroke }: LineAppearance): ReactElement {
  const { colors } = useTheme();
  const radius = SWATCH_HEIGHT / 2;
  if (stroke === 'none') {
    return (
      <Svg width={SWATCH_HEIGHT} height={SWATCH_HEIGHT} style={styles.fixed}>
        <Circle cx={radius} cy={radius} r={radius} fill={colors[color]} />
      </Svg>
    );
  }
  return (
    <Svg width={SWATCH_WIDTH} height={SWATCH_HEIGHT} style={styles.fixed}>
      <Line
        x1={1.5}
        x2={SWATCH_WIDTH - 1.5}
        y1={radius}
        y2={radius}
        stroke={colors[color]}
        strokeWidth={LINE_WIDTH}
        strokeLinecap="round"
        strokeDasharray={stroke === 'dashed' ? DASH_PATTERN : undefined}
      />
    </Svg>
  );
}

/**
 * No text wraps, so that the plot does not move while a cursor changes the values. Several entries
 * show their values below their labels, because one line is too short for them in large text.
 */
export function ChartLegend({ entries }: { entries: readonly LegendEntry[] }): ReactElement {
  return (
    <View style={styles.legend}>
      {entries.map(({ label, value, color, stroke }, index) => (
        <View key={index} style={entries.length > 1 ? styles.column : styles.row}>
          <View style={styles.row}>
            {color && <LineSwatch color={color} stroke={stroke} />}
            <AppText
              variant="label"
              color="muted"
              numberOfLines={1}
              maxFontSizeMultiplier={1.3}
              style={styles.label}
            >
              {label}
            </AppText>
          </View>
          {value !== undefined && (
            <AppText
              variant="labelStrong"
              color={color}
              maxFontSizeMultiplier={1.3}
              style={styles.value}
            >
              {value}
            </AppText>
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flex: 1, flexDirection: 'row', justifyContent: 'flex-end', gap: SPACING.lg },
  row: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  column: { minWidth: 72, alignItems: 'flex-end' },
  label: { flexShrink: 1 },
  fixed: { flexShrink: 0 },
  value: { flexShrink: 0, fontVariant: ['tabular-nums'] },
});
