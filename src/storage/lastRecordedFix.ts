import type { Fix } from '../domain/model';
import type { SqlConnection } from './SqlConnection';

/**
 * Returns the last point of the latest recorded session. Imported points, whose `accuracyM` is
 * null, are excluded because the file can describe another person's activity.
 */
export async function selectLastRecordedFix(sql: SqlConnection): Promise<Fix | null> {
  const [fix] = await sql.query<Fix>(
    `SELECT t, lat, lon, ele, accuracyM, speedMps
     FROM sessions CROSS JOIN track_points
     WHERE sessionId = sessions.id
       AND seq = (SELECT MAX(seq) FROM track_points WHERE sessionId = sessions.id)
       AND accuracyM IS NOT NULL
     ORDER BY startedAt DESC LIMIT 1`,
  );
  return fix ?? null;
}
