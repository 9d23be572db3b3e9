import type { RoutePoint } from './model';
import { simplifyPolyline } from './polyline';

const MAX_TAIL_POINT_COUNT = 200;
const CHUNK_TOLERANCE_M = 1;

/**
 * The line recorded so far, split so that a map redraws only `tail` after a fix. Each chunk is a
 * connected polyline that never changes, and `chunks` keeps its identity until a chunk is added.
 */
export interface Trail {
  chunks: readonly (readonly RoutePoint[])[];
  tail: readonly RoutePoint[];
}

export const EMPTY_TRAIL: Trail = { chunks: [], tail: [] };

export function extendTrail({ chunks, tail }: Trail, point: RoutePoint): Trail {
  const lastPoint = tail.at(-1);
  const isNewSegment = lastPoint !== undefined && lastPoint.segmentIndex !== point.segmentIndex;
  if (!isNewSegment && tail.length < MAX_TAIL_POINT_COUNT)
    return { chunks, tail: [...tail, point] };
  return {
    chunks: [...chunks, simplifyPolyline(tail, CHUNK_TOLERANCE_M)],
    tail: isNewSegment ? [point] : [...tail.slice(-1), point],
  };
}
