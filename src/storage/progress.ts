// Aggregates over finished sessions. Each query is bounded by an index, not by the library's size.

import { type EffortKind, TIMED_EFFORT_KINDS } from '../domain/efforts';
import { ACTIVITY_TYPES, type ActivityType } from '../domain/model';
import { addPeriods, type PeriodRange, type PeriodUnit } from '../domain/progress/periods';
import type { PersonalRecord } from '../domain/progress/records';
import type { PeriodTotals } from '../domain/progress/totals';
import type { SqlConnection } from './SqlConnection';

// The fragments below refer to a row of `sessions` with the alias `s`.

/** Of sessions with the same start and end, such as a reimported export, the first saved counts. */
const IS_COUNTED = `s.state = 'finished' AND NOT EXISTS (
  SELECT 1 FROM sessions earlier
  WHERE earlier.startedAt = s.startedAt AND earlier.endedAt = s.endedAt
    AND earlier.rowid < s.rowid AND earlier.state = 'finished')`;

/** Parameter 1 is an activity type, or null for all types. */
const MATCHES_TYPE = '(?1 IS NULL OR s.activityType = ?1)';

const WALL_CLOCK_START = '(s.startedAt + s.utcOffsetMin * 60000)';

/** No index covers `WALL_CLOCK_START`, so `startedAt` is also bounded, with this margin. */
const MAX_UTC_OFFSET_MS = 24 * 60 * 60 * 1000;

const PERIOD_START_MODIFIERS: Record<PeriodUnit, string> = {
  day: "'start of day'",
  week: "'start of day', '-6 days', 'weekday 1'",
  month: "'start of month'",
  year: "'start of year'",
};

/** Returns the periods of `range` that have a session, in no particular order. */
export function selectPeriodTotals(
  sql: SqlConnection,
  { unit, start, periodCount }: PeriodRange,
  activityType: ActivityType | null,
): Promise<PeriodTotals[]> {
  return sql.query(
    `SELECT
       1000 * unixepoch(${WALL_CLOCK_START} / 1000, 'unixepoch', ${PERIOD_START_MODIFIERS[unit]})
         AS start,
       SUM(s.distanceM) AS distanceM, SUM(s.movingTimeS) AS movingTimeS,
       SUM(s.ascentM) AS ascentM, COUNT(*) AS sessionCount
     FROM sessions s
     WHERE s.startedAt BETWEEN ?2 - ${MAX_UTC_OFFSET_MS} AND ?3 + ${MAX_UTC_OFFSET_MS}
       AND ${WALL_CLOCK_START} >= ?2 AND ${WALL_CLOCK_START} < ?3
       AND ${MATCHES_TYPE} AND ${IS_COUNTED}
     GROUP BY start`,
    [activityType, start, addPeriods(start, unit, periodCount)],
  );
}

export async function hasSessionBefore(
  sql: SqlConnection,
  wallClockMs: number,
  activityType: ActivityType | null,
): Promise<boolean> {
  const rows = await sql.query(
    `SELECT 1 FROM sessions s
     WHERE s.startedAt < ?2 + ${MAX_UTC_OFFSET_MS} AND ${WALL_CLOCK_START} < ?2
       AND ${MATCHES_TYPE} AND ${IS_COUNTED}
     LIMIT 1`,
    [activityType, wallClockMs],
  );
  return rows.length > 0;
}

/** Returns the activity types that have a session, in the order of `ACTIVITY_TYPES`. */
export async function selectActivityTypes(sql: SqlConnection): Promise<ActivityType[]> {
  const rows = await sql.query<{ value: ActivityType }>(
    `SELECT types.value FROM json_each(?) types
     WHERE EXISTS (SELECT 1 FROM sessions s WHERE s.activityType = types.value AND ${IS_COUNTED})
     ORDER BY types.key`,
    [JSON.stringify(ACTIVITY_TYPES)],
  );
  return rows.map(({ value }) => value);
}

/** Returns the first effort in `valueOrder` for each activity type and each of `kinds`. */
function selectBestEfforts(
  sql: SqlConnection,
  kinds: readonly EffortKind[],
  valueOrder: 'ASC' | 'DESC',
): Promise<PersonalRecord[]> {
  // CROSS JOIN fixes the join order, so that the subquery runs once for each type and kind.
  return sql.query(
    `SELECT best.activityType, best.kind, best.value, best.sessionId,
       sessions.startedAt, sessions.utcOffsetMin, tracks.name AS trackName
     FROM json_each(?) types CROSS JOIN json_each(?) kinds
     CROSS JOIN session_efforts best ON best.kind = kinds.value AND best.sessionId = (
       SELECT e.sessionId FROM session_efforts e CROSS JOIN sessions s ON s.id = e.sessionId
       WHERE e.activityType = types.value AND e.kind = kinds.value AND ${IS_COUNTED}
       ORDER BY e.value ${valueOrder}, s.startedAt LIMIT 1)
     JOIN sessions ON sessions.id = best.sessionId
     JOIN tracks ON tracks.id = sessions.trackId
     ORDER BY kinds.key`,
    [JSON.stringify(ACTIVITY_TYPES), JSON.stringify(kinds)],
  );
}

/** Returns the records of all activity types. On equal values the earlier session holds one. */
export async function selectRecords(sql: SqlConnection): Promise<PersonalRecord[]> {
  return [
    ...(await selectBestEfforts(sql, TIMED_EFFORT_KINDS, 'ASC')),
    ...(await selectBestEfforts(sql, ['longest', 'mostAscent'], 'DESC')),
  ];
}
