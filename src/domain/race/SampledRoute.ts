import Flatbush from 'flatbush';

import { createLocalPlane, getDistanceM, interpolateCoordinate, type LocalPlane } from '../geodesy';
import { clamp, findInterval } from '../interpolation';
import type { Coordinate, RoutePoint } from '../model';

const TARGET_SPACING_M = 10;
/** Routes over 1,000 km get a wider spacing in place of more samples. */
const MAX_SAMPLE_COUNT = 100_000;

function measureRoute(points: readonly RoutePoint[]): { point: RoutePoint; distanceM: number }[] {
  let distanceM = 0;
  return points.map((point, index) => {
    const previous = points[Math.max(0, index - 1)];
    if (previous.segmentIndex === point.segmentIndex) distanceM += getDistanceM(previous, point);
    return { point, distanceM };
  });
}

/** A route resampled at an even spacing, with a spatial index. Segment breaks have no length. */
export class SampledRoute {
  readonly lengthM: number;
  readonly spacingM: number;
  /** Sample `index` lies `index * spacingM` along the route. There are at least two. */
  readonly samples: Coordinate[];
  readonly start: Coordinate;
  readonly end: Coordinate;

  private readonly plane: LocalPlane;
  private readonly spatialIndex: Flatbush;

  /** `points` is not empty. */
  constructor(points: readonly RoutePoint[]) {
    const measured = measureRoute(points);
    this.lengthM = measured[measured.length - 1].distanceM;
    const legCount = clamp(Math.ceil(this.lengthM / TARGET_SPACING_M), 1, MAX_SAMPLE_COUNT);
    this.spacingM = this.lengthM > 0 ? this.lengthM / legCount : TARGET_SPACING_M;
    this.samples = Array.from({ length: legCount + 1 }, (_, index) => {
      const leg = findInterval(measured, ({ distanceM }) => distanceM, index * this.spacingM);
      return interpolateCoordinate(leg.from.point, leg.to.point, leg.fraction);
    });
    this.start = this.samples[0];
    this.end = this.samples[legCount];

    this.plane = createLocalPlane(this.samples[legCount >> 1]);
    this.spatialIndex = new Flatbush(this.samples.length);
    for (const sample of this.samples) {
      const { x, y } = this.plane.project(sample);
      this.spatialIndex.add(x, y);
    }
    this.spatialIndex.finish();
  }

  /** Returns the index of the sample nearest to `progressM` along the route. */
  getIndexAt(progressM: number): number {
    return clamp(Math.round(progressM / this.spacingM), 0, this.samples.length - 1);
  }

  getCoordinateAt(progressM: number): Coordinate {
    const position = clamp(progressM / this.spacingM, 0, this.samples.length - 1);
    const index = Math.min(Math.floor(position), this.samples.length - 2);
    return interpolateCoordinate(this.samples[index], this.samples[index + 1], position - index);
  }

  /** Returns the indexes of the nearest samples within `radiusM`, nearest first. */
  findNearbyIndexes(position: Coordinate, maxCount: number, radiusM: number): number[] {
    const { x, y } = this.plane.project(position);
    return this.spatialIndex.neighbors(x, y, maxCount, radiusM);
  }

  /** Returns the nearest sample that is at least `minProgressM` along the route. */
  findNearestSample(position: Coordinate, minProgressM = 0): Coordinate {
    const { x, y } = this.plane.project(position);
    const minIndex = this.getIndexAt(minProgressM);
    const [index] = this.spatialIndex.neighbors(x, y, 1, Infinity, (other) => other >= minIndex);
    return this.samples[index];
  }
}
