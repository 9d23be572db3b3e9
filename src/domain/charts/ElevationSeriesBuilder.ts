import type { RoutePoint } from '../model';
import type { Series, SeriesPoint } from './series';

/** The length that the statistics also average elevation over. */
const BIN_LENGTH_M = 25;
/** The line breaks where elevation is missing for longer than this. */
const MAX_BRIDGED_LENGTH_M = 200;

/** Builds elevation over distance, averaged over bins, from the points of a route or a session. */
export class ElevationSeriesBuilder {
  private readonly polylines: SeriesPoint[][] = [];
  private bin: SeriesPoint[] = [];
  private lastKnown: (SeriesPoint & { segmentIndex: number }) | null = null;
  private isElevationMissing = false;

  /** `distanceM` is not less than that of the preceding point. */
  addPoint({ ele, segmentIndex }: RoutePoint, distanceM: number): void {
    if (ele === null) {
      this.isElevationMissing = true;
      return;
    }
    const point = { x: distanceM, y: ele };
    const isConnected =
      this.lastKnown?.segmentIndex === segmentIndex &&
      !(this.isElevationMissing && distanceM - this.lastKnown.x > MAX_BRIDGED_LENGTH_M);
    if (isConnected) {
      if (this.bin.length > 0 && distanceM - this.bin[0].x >= BIN_LENGTH_M) this.closeBin();
      this.bin.push(point);
    } else {
      this.closePolyline();
      this.polylines.push([point]);
    }
    this.lastKnown = { x: distanceM, y: ele, segmentIndex };
    this.isElevationMissing = false;
  }

  /** Ends the series. It is empty when no stretch of any length has elevation. */
  finishSeries(): Series {
    this.closePolyline();
    return this.polylines.filter((points) => points[points.length - 1].x > points[0].x);
  }

  /** Appends the mean of the bin, at `x` or else at its mean distance. */
  private closeBin(x?: number): void {
    const { bin } = this;
    const getMean = (key: keyof SeriesPoint): number =>
      bin.reduce((sum, point) => sum + point[key], 0) / bin.length;
    this.polylines[this.polylines.length - 1].push({ x: x ?? getMean('x'), y: getMean('y') });
    this.bin = [];
  }

  private closePolyline(): void {
    if (this.bin.length > 0) this.closeBin(this.bin[this.bin.length - 1].x);
  }
}
