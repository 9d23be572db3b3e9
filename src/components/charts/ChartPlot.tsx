import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Line, Path } from 'react-native-svg';

import {
  downsamplePolyline,
  type Polyline,
  type Series,
  type SeriesPoint,
} from '../../domain/charts/series';
import type { ColorName } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import type { ChartFrame } from './chartFrame';

/** Room around the plot for strokes and dots on its edge. */
const BLEED = 10;
const DOT_RING_WIDTH = 1.5;
const FILL_OPACITY = 0.14;

export const LINE_WIDTH = 2.25;
export const DASH_PATTERN = [4, 5];

export interface ChartLine {
  series: Series;
  color: ColorName;
  /** Default: `solid`. */
  stroke?: 'solid' | 'dashed' | 'none';
  /** Tints the area between the line and the bottom of the plot, or the zero line. */
  fillTo?: 'bottom' | 'zero';
  /** Marks every point with a dot of this diameter. */
  dotSize?: number;
}

function formatPoint(frame: ChartFrame, { x, y }: SeriesPoint): string {
  return `${frame.toLeft(x).toFixed(1)} ${frame.toTop(y).toFixed(1)}`;
}

function createLinePath(frame: ChartFrame, points: Polyline): string {
  return `M${points.map((point) => formatPoint(frame, point)).join('L')}`;
}

function createAreaPath(frame: ChartFrame, points: Polyline, baselineY: number): string {
  const corners = [points[points.length - 1], points[0]].map(({ x }) => ({ x, y: baselineY }));
  return `${createLinePath(frame, [...points, ...corners])}Z`;
}

/** With round caps, each of these short strokes draws one dot. */
function createDotPath(frame: ChartFrame, series: Series): string {
  return series
    .flat()
    .map((point) => `M${formatPoint(frame, point)}h0.01`)
    .join('');
}

function PlotLine({ frame, line }: { frame: ChartFrame; line: ChartLine }): ReactElement {
  const { colors } = useTheme();
  const { series, stroke = 'solid', fillTo, dotSize } = line;
  const color = colors[line.color];
  const xPerPoint = (frame.xAxis.max - frame.xAxis.min) / frame.width;
  const polylines = series.map((points) => downsamplePolyline(points, xPerPoint));
  const baselineY = fillTo === 'zero' ? 0 : frame.yAxis.min;
  return (
    <G fill="none" strokeLinecap="round" strokeLinejoin="round">
      {fillTo && (
        <Path
          d={polylines.map((points) => createAreaPath(frame, points, baselineY)).join('')}
          fill={color}
          fillOpacity={FILL_OPACITY}
        />
      )}
      {stroke !== 'none' && (
        <Path
          testID={`${stroke}-line`}
          d={polylines.map((points) => createLinePath(frame, points)).join('')}
          stroke={color}
          strokeWidth={LINE_WIDTH}
          strokeDasharray={stroke === 'dashed' ? DASH_PATTERN : undefined}
        />
      )}
      {dotSize !== undefined && (
        <>
          <Path
            d={createDotPath(frame, series)}
            stroke={colors.card}
            strokeWidth={dotSize + 2 * DOT_RING_WIDTH}
          />
          <Path d={createDotPath(frame, series)} stroke={color} strokeWidth={dotSize} />
        </>
      )}
    </G>
  );
}

interface ChartPlotProps {
  frame: ChartFrame;
  lines: readonly ChartLine[];
}

/** The grid and the lines. It renders again only when they or the size change. */
export const ChartPlot = memo(function ChartPlot({ frame, lines }: ChartPlotProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.canvas}>
      <Svg width={frame.width + 2 * BLEED} height={frame.height + 2 * BLEED}>
        <G transform={`translate(${BLEED} ${BLEED})`}>
          {frame.yAxis.ticks.map(({ value }) => (
            <Line
              key={value}
              x1={0}
              x2={frame.width}
              y1={frame.toTop(value)}
              y2={frame.toTop(value)}
              stroke={colors.divider}
            />
          ))}
          {lines.map(
            (line, index) =>
              line.series.length > 0 && <PlotLine key={index} frame={frame} line={line} />,
          )}
        </G>
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  canvas: { position: 'absolute', left: -BLEED, top: -BLEED },
});
