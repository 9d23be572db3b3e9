import { fitXAxis, fitYAxis, type XAxis, type YAxis } from '../../domain/charts/axes';
import type { Scale } from '../../domain/charts/scales';
import { getSeriesRange, type Series } from '../../domain/charts/series';
import { clamp, interpolateNumber } from '../../domain/interpolation';

interface PlotSize {
  width: number;
  height: number;
}

/** Converts between data values and points from the top left corner of the plot. */
export interface ChartFrame extends PlotSize {
  xAxis: XAxis;
  yAxis: YAxis;
  toLeft(x: number): number;
  toTop(y: number): number;
  /** The result is clamped to the axis. */
  toX(left: number): number;
}

export function createChartFrame(
  seriesList: readonly Series[],
  xScale: Scale,
  yScale: Scale,
  { width, height }: PlotSize,
): ChartFrame {
  const xAxis = fitXAxis(xScale, getSeriesRange(seriesList, 'x'), width);
  const yAxis = fitYAxis(yScale, getSeriesRange(seriesList, 'y'));
  return {
    width,
    height,
    xAxis,
    yAxis,
    toLeft: (x) => ((x - xAxis.min) / (xAxis.max - xAxis.min)) * width,
    toTop: (y) => ((yAxis.max - y) / (yAxis.max - yAxis.min)) * height,
    toX: (left) => interpolateNumber(xAxis.min, xAxis.max, clamp(left / width, 0, 1)),
  };
}
