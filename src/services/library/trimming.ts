import { UserFacingError } from '../../domain/errors';
import type { Session, TrackPoint } from '../../domain/model';
import type { Database } from '../../storage/Database';
import {
  deleteRoutePoints,
  deleteTrackPoints,
  insertRoutePoints,
  insertTrackPoints,
  selectRoutePoints,
  selectTrackPoints,
} from '../../storage/points';
import { selectTrackSessions, updateSession } from '../../storage/sessions';
import { selectTrack, updateTrackGeometry } from '../../storage/tracks';
import { analyzeAttempt, analyzePoints } from './analysis';
import {
  createSessionDraft,
  getSessionGeometry,
  type SessionDraft,
  type SessionInfo,
  updateDerivedRows,
} from './drafts';

/** The part of a session to keep. Both ends are inclusive. */
export interface TimeRange {
  fromT: number;
  toT: number;
}

/** Returns the session that remains of `points` within `range`. Nothing is written. */
export async function createTrimmedDraft(
  info: SessionInfo,
  points: readonly TrackPoint[],
  { fromT, toT }: TimeRange,
): Promise<SessionDraft> {
  const keptPoints = points.filter(({ t }) => t >= fromT && t <= toT);
  if (keptPoints.length < 2) throw new UserFacingError('Keep a longer part of the session.');
  return createSessionDraft(info, keptPoints);
}

/** Returns the best-time eligibility of each session of a track, given the trimmed `draft`. */
async function getEligibilityById(
  database: Database,
  trackId: string,
  draft: SessionDraft,
  definesRoute: boolean,
): Promise<Map<string, boolean>> {
  if (!definesRoute) {
    const route = await database.read((sql) => selectRoutePoints(sql, trackId));
    const { result } = await analyzeAttempt(route, draft.profile);
    return new Map([[draft.session.id, result.isEligibleForBest]]);
  }
  const eligibilityById = new Map<string, boolean>();
  for (const other of await database.read((sql) => selectTrackSessions(sql, trackId))) {
    if (other.id === draft.session.id) continue;
    const points = await database.read((sql) => selectTrackPoints(sql, other.id));
    const { profile } = await analyzePoints(points, other);
    const { result } = await analyzeAttempt(draft.profile, profile);
    eligibilityById.set(other.id, result.isEligibleForBest);
  }
  return eligibilityById;
}

/**
 * Cuts a saved session to `range` and recomputes its statistics, records and the best time. If the
 * session defined its track's route, the route and every session's eligibility are recomputed too.
 */
export async function trimSession(
  database: Database,
  session: Session,
  range: TimeRange,
): Promise<void> {
  const { id, trackId } = session;
  if (trackId === null) throw new Error(`Session ${id} is not saved and cannot be trimmed.`);
  const points = await database.read((sql) => selectTrackPoints(sql, id));
  const track = await database.read((sql) => selectTrack(sql, trackId));
  const definesRoute = track?.routeSessionId === id;
  const draft = await createTrimmedDraft(session, points, range);
  const eligibilityById = await getEligibilityById(database, trackId, draft, definesRoute);

  await database.write(async (sql) => {
    await deleteTrackPoints(sql, id);
    await insertTrackPoints(sql, id, draft.points);
    await updateSession(sql, id, draft.session);
    if (definesRoute) {
      await deleteRoutePoints(sql, trackId);
      await insertRoutePoints(sql, trackId, draft.profile);
      await updateTrackGeometry(sql, trackId, getSessionGeometry(draft));
    }
    for (const [sessionId, isEligibleForBest] of eligibilityById) {
      await updateSession(sql, sessionId, { isEligibleForBest });
    }
    await updateDerivedRows(sql, draft);
  });
}
