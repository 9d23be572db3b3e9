import type { RoutePoint, TrackPoint } from '../domain/model';
import { insertRows } from './rows';
import type { SqlConnection } from './SqlConnection';

/** Bounds the time that one query result blocks the JavaScript thread. */
const PAGE_ROW_COUNT = 2000;

const TRACK_POINT_COLUMNS = ['t', 'lat', 'lon', 'ele', 'accuracyM', 'speedMps', 'segmentIndex'];
const ROUTE_POINT_COLUMNS = ['lat', 'lon', 'ele', 'segmentIndex'];

/** `statement` selects the rows of one owner, whose `seq` values run from 0 without holes. */
async function queryPages<Point>(
  sql: SqlConnection,
  statement: string,
  ownerId: string,
): Promise<Point[]> {
  const points: Point[] = [];
  let page: Point[];
  do {
    page = await sql.query<Point>(`${statement} AND seq >= ? ORDER BY seq LIMIT ?`, [
      ownerId,
      points.length,
      PAGE_ROW_COUNT,
    ]);
    points.push(...page);
  } while (page.length === PAGE_ROW_COUNT);
  return points;
}

export function selectTrackPoints(sql: SqlConnection, sessionId: string): Promise<TrackPoint[]> {
  const columns = TRACK_POINT_COLUMNS.join(', ');
  return queryPages(sql, `SELECT ${columns} FROM track_points WHERE sessionId = ?`, sessionId);
}

export async function countTrackPoints(sql: SqlConnection, sessionId: string): Promise<number> {
  // MAX reads one index entry, where COUNT would scan the session.
  const [{ lastSeq }] = await sql.query<{ lastSeq: number | null }>(
    'SELECT MAX(seq) AS lastSeq FROM track_points WHERE sessionId = ?',
    [sessionId],
  );
  return (lastSeq ?? -1) + 1;
}

export function selectRoutePoints(sql: SqlConnection, trackId: string): Promise<RoutePoint[]> {
  const columns = ROUTE_POINT_COLUMNS.join(', ');
  return queryPages(sql, `SELECT ${columns} FROM route_points WHERE trackId = ?`, trackId);
}

/** Appends `points` to a session that already has `firstSeq` points. */
export function insertTrackPoints(
  sql: SqlConnection,
  sessionId: string,
  points: readonly TrackPoint[],
  firstSeq = 0,
): Promise<void> {
  const columns = ['sessionId', 'seq', ...TRACK_POINT_COLUMNS];
  return insertRows(sql, 'track_points', columns, points, (point, index) => [
    sessionId,
    firstSeq + index,
    point.t,
    point.lat,
    point.lon,
    point.ele,
    point.accuracyM,
    point.speedMps,
    point.segmentIndex,
  ]);
}

/** Appends `points` to a route that already has `firstSeq` points. */
export function insertRoutePoints(
  sql: SqlConnection,
  trackId: string,
  points: readonly RoutePoint[],
  firstSeq = 0,
): Promise<void> {
  const columns = ['trackId', 'seq', ...ROUTE_POINT_COLUMNS];
  return insertRows(sql, 'route_points', columns, points, (point, index) => [
    trackId,
    firstSeq + index,
    point.lat,
    point.lon,
    point.ele,
    point.segmentIndex,
  ]);
}

/** Deletes the points of a session from `firstSeq` on. */
export function deleteTrackPoints(
  sql: SqlConnection,
  sessionId: string,
  firstSeq = 0,
): Promise<void> {
  return sql.run('DELETE FROM track_points WHERE sessionId = ? AND seq >= ?', [
    sessionId,
    firstSeq,
  ]);
}

export function deleteRoutePoints(sql: SqlConnection, trackId: string): Promise<void> {
  return sql.run('DELETE FROM route_points WHERE trackId = ?', [trackId]);
}
