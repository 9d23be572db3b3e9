import Flatbush from 'flatbush';

import { createLocalPlane, getDistanceM, interpolateCoordinate, type LocalPlane } from '../geodesy';
import { clamp } from '../interpolation';
import type { Coordinate, RoutePoint } from '../model';

const TARGET_SPACING_M = 10;
/** Routes over 1,000 km get a wider spacing in place of more samples. */
const MAX_SAMPLE_COUNT = 100_000;

/** Returns the distance along the route of each point. */
function measureRoute(points: readonly RoutePoint[]): number[] {
  let distanceM = 0;
  return points.map((point, index) => {
    const previous = points[Math.max(0, index - 1)];
    if (previous.segmentIndex === point.segmentIndex) distanceM += getDistanceM(previous, point);
    return distanceM;
  });
}

function resampleRoute(
  points: readonly RoutePoint[],
  distancesM: readonly number[],
  spacingM: number,
  sampleCount: number,
): Coordinate[] {
  let toIndex = 0;
  return Array.from({ length: sampleCount }, (_, index) => {
    const distanceM = index * spacingM;
    while (toIndex < points.length - 1 && distancesM[toIndex] < distanceM) toIndex++;
    const fromIndex = Math.max(0, toIndex - 1);
    const legM = distancesM[toIndex] - distancesM[fromIndex];
    const fraction = legM > 0 ? (distanceM - distancesM[fromIndex]) / legM : 1;
    return interpolateCoordinate(points[fromIndex], points[toIndex], fraction);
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
    const distancesM = measureRoute(points);
    this.lengthM = distancesM[distancesM.length - 1];
    const legCount = clamp(Math.ceil(this.lengthM / TARGET_SPACING_M), 1, MAX_SAMPLE_COUNT);
    this.spacingM = this.lengthM > 0 ? this.lengthM / legCount : TARGET_SPACING_M;
    this.samples = resampleRoute(points, distancesM, this.spacingM, legCount + 1);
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
