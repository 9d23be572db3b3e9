import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { StyleSheet, type TextProps, View } from 'react-native';

import type { Scale } from '../../domain/charts/scales';
import { FONTS, SPACING } from '../../theme/tokens';
import { AppText } from '../AppText';
import { type ChartFrame, createChartFrame } from './chartFrame';
import { type ChartLine, ChartPlot } from './ChartPlot';

export const DEFAULT_PLOT_HEIGHT = 112;
/** Used until the first layout event. */
export const DEFAULT_PLOT_WIDTH = 280;
const LABEL_HEIGHT = 20;
const MIN_Y_LABEL_WIDTH = 28;
const X_LABEL_BOX_WIDTH = 64;

interface LineChartProps {
  /** The accessible name: what the chart shows, in words. */
  summary: string;
  /** Drawn in order, with at least one point in all. Memoize it and the scales. */
  lines: readonly ChartLine[];
  xScale: Scale;
  yScale: Scale;
  plotHeight?: number;
  /** Shown above the plot, beside the unit of the y axis. */
  legend?: ReactNode;
  /** Renders a layer over the plot, such as a cursor or handles. */
  renderOverlay?: (frame: ChartFrame) => ReactNode;
}

function AxisLabel({ style, ...textProps }: TextProps): ReactElement {
  return (
    <AppText
      variant="caption"
      color="muted"
      maxFontSizeMultiplier={1.3}
      style={[styles.label, style]}
      {...textProps}
    />
  );
}

/** Draws every line diagram of the app. It fills the width of its parent. */
export function LineChart({
  summary,
  lines,
  xScale,
  yScale,
  plotHeight: height = DEFAULT_PLOT_HEIGHT,
  legend,
  renderOverlay,
}: LineChartProps): ReactElement {
  const [width, setWidth] = useState(DEFAULT_PLOT_WIDTH);
  const frame = useMemo(() => {
    const seriesList = lines.map((line) => line.series);
    return createChartFrame(seriesList, xScale, yScale, { width, height });
  }, [lines, xScale, yScale, width, height]);

  return (
    <View style={styles.chart}>
      <View style={styles.header}>
        <AxisLabel aria-hidden style={styles.unit}>
          {frame.yAxis.unit}
        </AxisLabel>
        {legend}
      </View>
      <View style={styles.body}>
        <View aria-hidden style={[styles.yLabels, { height: height + LABEL_HEIGHT }]}>
          {frame.yAxis.ticks.map(({ value, label }) => (
            <View key={value} style={styles.yLabel}>
              <AxisLabel>{label}</AxisLabel>
            </View>
          ))}
        </View>
        <View
          style={[styles.plot, { height }]}
          // A screen that is covered by another one can report a width of zero.
          onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width)}
        >
          <View accessible role="img" aria-label={summary} style={StyleSheet.absoluteFill}>
            <ChartPlot frame={frame} lines={lines} />
            {frame.xAxis.labels.map(({ text, left, width: labelWidth }) => (
              <View
                key={left}
                style={[styles.xLabel, { top: height, left: left + labelWidth / 2 }]}
              >
                <AxisLabel>{text}</AxisLabel>
              </View>
            ))}
          </View>
          {renderOverlay?.(frame)}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: 2, marginTop: -SPACING.xs },
  header: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.sm },
  unit: { minWidth: MIN_Y_LABEL_WIDTH, textAlign: 'right', fontFamily: FONTS.semibold },
  body: { flexDirection: 'row', gap: SPACING.sm, paddingBottom: SPACING.md },
  label: { fontFamily: FONTS.regular },
  yLabels: {
    minWidth: MIN_Y_LABEL_WIDTH,
    flexDirection: 'column-reverse',
    justifyContent: 'space-between',
  },
  yLabel: { height: LABEL_HEIGHT, alignItems: 'flex-end', justifyContent: 'center' },
  plot: { flex: 1, marginTop: LABEL_HEIGHT / 2, marginRight: SPACING.xs },
  xLabel: {
    position: 'absolute',
    width: X_LABEL_BOX_WIDTH,
    marginLeft: -X_LABEL_BOX_WIDTH / 2,
    marginTop: SPACING.sm,
    alignItems: 'center',
    pointerEvents: 'none',
  },
});
