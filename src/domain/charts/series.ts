import { interpolateField } from '../interpolation';

/** A point of a diagram, in SI units. */
export interface SeriesPoint {
  x: number;
  y: number;
}

/** Connected points in ascending order of `x`. Not empty. */
export type Polyline = readonly SeriesPoint[];

/** One measurement over `x`. It has no value between its polylines. */
export type Series = readonly Polyline[];

export interface Range {
  min: number;
  max: number;
}

/** Returns the extent of one coordinate. `seriesList` holds at least one point. */
export function getSeriesRange(seriesList: readonly Series[], key: keyof SeriesPoint): Range {
  const range = { min: Infinity, max: -Infinity };
  for (const point of seriesList.flat(2)) {
    range.min = Math.min(range.min, point[key]);
    range.max = Math.max(range.max, point[key]);
  }
  return range;
}

/** Returns the value at `x`, or null where the series has none. */
export function interpolateSeries(series: Series, x: number): number | null {
  const polyline = series.find((points) => points[0].x <= x && x <= points[points.length - 1].x);
  return polyline ? interpolateField(polyline, 'x', 'y', x) : null;
}

/** Evaluates `getY` at `stepCount + 1` evenly spaced positions, from `min` to exactly `max`. */
export function sampleFunction(
  { min, max }: Range,
  stepCount: number,
  getY: (x: number) => number,
): Polyline {
  return Array.from({ length: stepCount + 1 }, (_, index) => {
    const x = index === stepCount ? max : min + ((max - min) * index) / stepCount;
    return { x, y: getY(x) };
  });
}

/** Keeps both ends, and the lowest and the highest point of each `bucketWidth` of `x`. */
export function downsamplePolyline(points: Polyline, bucketWidth: number): Polyline {
  const keptIndexes = new Set([0]);
  for (let start = 0, end = 0; start < points.length; start = end) {
    let lowest = start;
    let highest = start;
    for (; end < points.length && points[end].x - points[start].x <= bucketWidth; end++) {
      if (points[end].y < points[lowest].y) lowest = end;
      if (points[end].y > points[highest].y) highest = end;
    }
    keptIndexes.add(Math.min(lowest, highest)).add(Math.max(lowest, highest));
  }
  return [...keptIndexes.add(points.length - 1)].map((index) => points[index]);
}

/** Cuts a polyline where it crosses `y = 0`. Zero counts as positive. */
export function splitBySign(points: Polyline): { positive: Series; negative: Series } {
  const parts = [{ isNegative: points[0].y < 0, points: [points[0]] }];
  for (let index = 1; index < points.length; index++) {
    const from = points[index - 1];
    const to = points[index];
    const part = parts[parts.length - 1];
    if (to.y < 0 === part.isNegative) {
      part.points.push(to);
    } else {
      const crossing = { x: from.x + ((to.x - from.x) * from.y) / (from.y - to.y), y: 0 };
      part.points.push(crossing);
      parts.push({ isNegative: !part.isNegative, points: [crossing, to] });
    }
  }
  return {
    positive: parts.filter((part) => !part.isNegative).map((part) => part.points),
    negative: parts.filter((part) => part.isNegative).map((part) => part.points),
  };
}
