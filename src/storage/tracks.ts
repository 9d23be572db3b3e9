import { RADIANS_PER_DEGREE } from '../domain/geodesy';
import type { ActivityType, Coordinate, Track, TrackSummary } from '../domain/model';
import { insertRow, type Row, updateRow } from './rows';
import type { SqlConnection, SqlValue } from './SqlConnection';

type TrackSummaryRow = Omit<Row<TrackSummary>, 'outline'> & { outline: string };

export type TrackGeometry = Pick<Track, 'distanceM' | 'ascentM' | 'outline'>;

export interface Page {
  offset: number;
  limit: number;
}

const SUMMARY_QUERY = `
  SELECT t.id, t.name, t.activityType, t.createdAt, t.source, t.distanceM, t.ascentM, t.outline,
    t.bestSessionId, t.routeSessionId, t.lastActivityAt, best.movingTimeS AS bestTimeS,
    (SELECT COUNT(*) FROM sessions WHERE trackId = t.id) AS sessionCount,
    (SELECT utcOffsetMin FROM sessions WHERE trackId = t.id ORDER BY startedAt DESC LIMIT 1)
      AS lastUtcOffsetMin,
    best.startedAt IS t.lastActivityAt
      AND EXISTS (SELECT 1 FROM sessions WHERE trackId = t.id AND isEligibleForBest AND id <> best.id)
      AS hasNewBest
  FROM tracks t LEFT JOIN sessions best ON best.id = t.bestSessionId`;

async function querySummaries(
  sql: SqlConnection,
  clauses: string,
  parameters: SqlValue[],
): Promise<TrackSummary[]> {
  const rows = await sql.query<TrackSummaryRow>(`${SUMMARY_QUERY} ${clauses}`, parameters);
  return rows.map((row) => ({
    ...row,
    outline: JSON.parse(row.outline) as Coordinate[],
    hasNewBest: row.hasNewBest === 1,
  }));
}

export async function selectTrack(sql: SqlConnection, id: string): Promise<TrackSummary | null> {
  const [track] = await querySummaries(sql, 'WHERE t.id = ?', [id]);
  return track ?? null;
}

export function selectTracksByLastActivity(
  sql: SqlConnection,
  page: Page,
): Promise<TrackSummary[]> {
  const clauses = 'ORDER BY t.lastActivityAt DESC, t.id DESC LIMIT ? OFFSET ?';
  return querySummaries(sql, clauses, [page.limit, page.offset]);
}

export function selectTracksByStartProximity(
  sql: SqlConnection,
  origin: Coordinate,
  page: Page,
): Promise<TrackSummary[]> {
  const latDelta = '(startLat - ?1)';
  const lonDelta = '(?3 * MIN(ABS(startLon - ?2), 360 - ABS(startLon - ?2)))';
  const order = `ORDER BY ${latDelta} * ${latDelta} + ${lonDelta} * ${lonDelta}`;
  // The inner query sorts on the start alone, so that only one page of summaries is computed.
  return querySummaries(
    sql,
    `WHERE t.id IN (SELECT id FROM tracks ${order}, id LIMIT ?4 OFFSET ?5) ${order}, t.id`,
    [origin.lat, origin.lon, Math.cos(origin.lat * RADIANS_PER_DEGREE), page.limit, page.offset],
  );
}

export interface TrackSearch {
  activityType: ActivityType;
  minStartLat: number;
  maxStartLat: number;
  minDistanceM: number;
  maxDistanceM: number;
}

/** Returns the id, start and length of each track that matches `search`, in order of insertion. */
export function selectTrackStarts(
  sql: SqlConnection,
  search: TrackSearch,
): Promise<(Coordinate & Pick<Track, 'id' | 'distanceM'>)[]> {
  const { activityType, minStartLat, maxStartLat, minDistanceM, maxDistanceM } = search;
  return sql.query(
    `SELECT id, distanceM, startLat AS lat, startLon AS lon FROM tracks
     WHERE activityType = ? AND startLat BETWEEN ? AND ? AND distanceM BETWEEN ? AND ?
     ORDER BY rowid`,
    [activityType, minStartLat, maxStartLat, minDistanceM, maxDistanceM],
  );
}

function toGeometryColumns(geometry: TrackGeometry): Record<string, SqlValue> {
  return {
    distanceM: geometry.distanceM,
    ascentM: geometry.ascentM,
    outline: JSON.stringify(geometry.outline),
    startLat: geometry.outline[0].lat,
    startLon: geometry.outline[0].lon,
  };
}

export function insertTrack(sql: SqlConnection, track: Track): Promise<void> {
  return insertRow(sql, 'tracks', {
    id: track.id,
    name: track.name,
    activityType: track.activityType,
    createdAt: track.createdAt,
    source: track.source,
    lastActivityAt: track.createdAt,
    bestSessionId: track.bestSessionId,
    routeSessionId: track.routeSessionId,
    ...toGeometryColumns(track),
  });
}

export function updateTrackName(sql: SqlConnection, id: string, name: string): Promise<void> {
  return updateRow(sql, 'tracks', id, { name });
}

export function updateTrackGeometry(
  sql: SqlConnection,
  id: string,
  geometry: TrackGeometry,
): Promise<void> {
  return updateRow(sql, 'tracks', id, toGeometryColumns(geometry));
}

/** Recomputes the best session and the last date. On equal times the earlier session is best. */
export function refreshTrackSummary(sql: SqlConnection, id: string): Promise<void> {
  return sql.run(
    `UPDATE tracks SET
       bestSessionId = (SELECT id FROM sessions WHERE trackId = tracks.id AND isEligibleForBest
         ORDER BY movingTimeS, startedAt, id LIMIT 1),
       lastActivityAt =
         COALESCE((SELECT MAX(startedAt) FROM sessions WHERE trackId = tracks.id), createdAt)
     WHERE id = ?`,
    [id],
  );
}

export function deleteTrack(sql: SqlConnection, id: string): Promise<void> {
  return sql.run('DELETE FROM tracks WHERE id = ?', [id]);
}
