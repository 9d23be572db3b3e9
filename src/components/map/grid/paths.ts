import type { Units } from '../../../domain/model';
import {
  getMetersPerScreenPoint,
  projectIntoRegion,
  type Region,
  type ScreenPoint,
} from '../camera';
import { getCenter, getWorldSize, toCoordinate, toWorldPoint } from '../projection';
import { getScale } from '../scale';
import type { WorldLine } from '../WorldLine';

/** A rectangle within a region, in screen points. */
interface Box {
  left: number;
  top: number;
  width: number;
  height: number;
}

/** Tests the rectangle that has `from` and `to` as opposite corners. */
function overlapsRegion(from: ScreenPoint, to: ScreenPoint, { width, height }: Region): boolean {
  return (
    Math.max(from.x, to.x) >= 0 &&
    Math.min(from.x, to.x) <= width &&
    Math.max(from.y, to.y) >= 0 &&
    Math.min(from.y, to.y) <= height
  );
}

/** Projects relative to the line's center, so that a line is never split at a wrap-around. */
function createLineProjection(
  line: WorldLine,
  region: Region,
): (x: number, y: number) => ScreenPoint {
  const worldSize = getWorldSize(region.zoom);
  const center = getCenter(line.bounds);
  const origin = projectIntoRegion(center, region);
  return (x, y) => ({
    x: origin.x + (x - center.x) * worldSize,
    y: origin.y + (y - center.y) * worldSize,
  });
}

function formatPoint({ x, y }: ScreenPoint): string {
  return `${x.toFixed(1)} ${y.toFixed(1)}`;
}

/** Returns SVG path data for the legs of `lines` that can be seen in `region`. */
export function createSvgPath(lines: readonly WorldLine[], region: Region): string {
  const commands: string[] = [];
  for (const line of lines) {
    const project = createLineProjection(line, region);
    const { minX, minY, maxX, maxY } = line.bounds;
    if (!overlapsRegion(project(minX, minY), project(maxX, maxY), region)) continue;

    const points = line.getSimplifiedPoints(region.zoom).map(({ x, y }) => project(x, y));
    let isConnected = false;
    for (let index = 1; index < points.length; index++) {
      const isVisible = overlapsRegion(points[index - 1], points[index], region);
      if (isVisible && !isConnected) commands.push(`M${formatPoint(points[index - 1])}`);
      if (isVisible) commands.push(`L${formatPoint(points[index])}`);
      isConnected = isVisible;
    }
  }
  return commands.join('');
}

/** Returns the part of `region` that holds `line` with `padding`, or null when there is none. */
export function getLineBox(line: WorldLine, region: Region, padding: number): Box | null {
  const project = createLineProjection(line, region);
  const topLeft = project(line.bounds.minX, line.bounds.minY);
  const bottomRight = project(line.bounds.maxX, line.bounds.maxY);
  if (!overlapsRegion(topLeft, bottomRight, region)) return null;
  const left = Math.floor(Math.max(topLeft.x - padding, 0));
  const top = Math.floor(Math.max(topLeft.y - padding, 0));
  return {
    left,
    top,
    width: Math.ceil(Math.min(bottomRight.x + padding, region.width)) - left,
    height: Math.ceil(Math.min(bottomRight.y + padding, region.height)) - top,
  };
}

/** Returns SVG path data for square cells that are fixed to the ground. */
export function createGridPath(region: Region, units: Units): string {
  // The cell size depends on the latitude. Rounding it keeps the lines of adjacent regions aligned.
  const { y } = toWorldPoint({ lat: Math.round(toCoordinate(region).lat), lon: 0 });
  const metersPerPoint = getMetersPerScreenPoint({ ...region, y });
  const cellSize = getScale(metersPerPoint, units).lengthM / metersPerPoint;

  function getOffsets(center: number, size: number): string[] {
    const start = center * getWorldSize(region.zoom) - size / 2;
    const first = Math.ceil(start / cellSize) * cellSize - start;
    const length = Math.ceil(size / cellSize);
    return Array.from({ length }, (_, index) => (first + index * cellSize).toFixed(1));
  }

  return [
    ...getOffsets(region.x, region.width).map((offset) => `M${offset} 0V${region.height}`),
    ...getOffsets(region.y, region.height).map((offset) => `M0 ${offset}H${region.width}`),
  ].join('');
}
