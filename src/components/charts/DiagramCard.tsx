import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { createStore, type StoreApi, useStore } from 'zustand';

import type { Scale } from '../../domain/charts/scales';
import { getSeriesRange, interpolateSeries, type Series } from '../../domain/charts/series';
import { NO_VALUE } from '../../domain/format';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { ChartCursor } from './ChartCursor';
import type { ChartFrame } from './chartFrame';
import { ChartLegend, type LegendEntry } from './ChartLegend';
import { ChartNotice, type ChartNoticeProps } from './ChartNotice';
import type { ChartLine } from './ChartPlot';
import { ChartTouchArea } from './ChartTouchArea';
import { LineChart } from './LineChart';

/** The position of a cursor that several diagrams share. Null until one of them is touched. */
export type CursorStore = StoreApi<number | null>;

export function createCursorStore(): CursorStore {
  return createStore<number | null>(() => null);
}

/** A legend entry whose `value` gives way to the value of `series` under the cursor. */
interface DiagramEntry extends LegendEntry {
  series: Series;
}

export interface Diagram {
  title: string;
  /** Names the values of the entries while there is no cursor, such as "Average". */
  caption: string;
  xScale: Scale;
  yScale: Scale;
  lines: readonly ChartLine[];
  entries: readonly DiagramEntry[];
  /** Explains how to read the chart. */
  footnote?: string;
  /** Shown in place of the chart when no line has a point. */
  emptyNotice: ChartNoticeProps;
  /** Convert between the position of the shared cursor and this diagram's x axis. */
  toX(position: number): number;
  toPosition(x: number): number;
}

interface DiagramProps {
  diagram: Diagram;
  cursor: CursorStore;
}

function describeDiagram({ title, entries, xScale, yScale }: Diagram): string {
  const descriptions = entries.map(({ label, series }) => {
    if (series.length === 0) return `${label}: no data.`;
    const { min, max } = getSeriesRange([series], 'y');
    const length = xScale.formatValue(getSeriesRange([series], 'x').max);
    const [low, high] = [min, max].map(yScale.formatValue);
    const extent = low === high ? `steady at ${low}` : `between ${low} and ${high}`;
    return `${label}: ${extent} over ${length}.`;
  });
  return [`${title} diagram.`, ...descriptions].join(' ');
}

function useCursorX({ diagram, cursor }: DiagramProps): number | null {
  const position = useStore(cursor);
  return position === null ? null : diagram.toX(position);
}

function DiagramCaption(props: DiagramProps): ReactElement {
  const { caption, xScale } = props.diagram;
  const x = useCursorX(props);
  return (
    <AppText variant="label" color="muted" align="right" style={styles.caption}>
      {x === null ? caption : `at ${xScale.formatValue(x)}`}
    </AppText>
  );
}

function DiagramLegend(props: DiagramProps): ReactElement {
  const { entries, yScale } = props.diagram;
  const x = useCursorX(props);
  if (x === null) return <ChartLegend entries={entries} />;
  const cursorEntries = entries.map((entry) => {
    const y = interpolateSeries(entry.series, x);
    return { ...entry, value: y === null ? NO_VALUE : yScale.formatValue(y) };
  });
  return <ChartLegend entries={cursorEntries} />;
}

function DiagramCursor(props: DiagramProps & { frame: ChartFrame }): ReactElement | null {
  const { frame, diagram } = props;
  const x = useCursorX(props);
  if (x === null || x < frame.xAxis.min || x > frame.xAxis.max) return null;
  return <ChartCursor frame={frame} lines={diagram.lines} x={x} />;
}

/** A chart with a cursor. Only the caption, the legend and the rule render when that moves. */
export function DiagramCard({ diagram, cursor }: DiagramProps): ReactElement {
  const { title, lines, xScale, yScale, footnote } = diagram;
  if (lines.every((line) => line.series.length === 0)) {
    return (
      <Card title={title}>
        <ChartNotice {...diagram.emptyNotice} />
      </Card>
    );
  }

  function renderOverlay(frame: ChartFrame): ReactElement {
    const moveCursor = (left: number): void => cursor.setState(diagram.toPosition(frame.toX(left)));
    return (
      <>
        <DiagramCursor diagram={diagram} cursor={cursor} frame={frame} />
        <ChartTouchArea name={title} onTap={moveCursor} onDrag={moveCursor} />
      </>
    );
  }

  return (
    <Card title={title} accessory={<DiagramCaption diagram={diagram} cursor={cursor} />}>
      <LineChart
        summary={describeDiagram(diagram)}
        lines={lines}
        xScale={xScale}
        yScale={yScale}
        legend={<DiagramLegend diagram={diagram} cursor={cursor} />}
        renderOverlay={renderOverlay}
      />
      {footnote !== undefined && (
        <AppText variant="label" color="muted">
          {footnote}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  // The width keeps the title row from wrapping differently as the text changes.
  caption: { flexGrow: 1, minWidth: 100, fontVariant: ['tabular-nums'] },
});
