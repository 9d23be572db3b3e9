import type { Session, TrackPoint } from '../../domain/model';
import type { Profile } from '../../domain/recording/ProfileSample';
import type { Database } from '../../storage/Database';
import { selectRoutePoints, selectTrackPoints } from '../../storage/points';
import {
  deleteSession,
  selectSession,
  selectTrackSessions,
  updateSession,
} from '../../storage/sessions';
import { refreshTrackSummary } from '../../storage/tracks';
import { analyzeAttempt, analyzePoints, type AttemptAnalysis } from './analysis';
import { type TimeRange, trimSession } from './trimming';

export class SessionService {
  constructor(private readonly database: Database) {}

  getSession(id: string): Promise<Session | null> {
    return this.database.read((sql) => selectSession(sql, id));
  }

  /** Returns the sessions of a track, latest first. */
  listSessions(trackId: string): Promise<Session[]> {
    return this.database.read((sql) => selectTrackSessions(sql, trackId));
  }

  getPoints(id: string): Promise<TrackPoint[]> {
    return this.database.read((sql) => selectTrackPoints(sql, id));
  }

  async getProfile(session: Session): Promise<Profile> {
    return (await analyzePoints(await this.getPoints(session.id), session)).profile;
  }

  /** Matches `profile` against the route of the track `trackId`. */
  async getAttempt(trackId: string, profile: Profile): Promise<AttemptAnalysis> {
    const route = await this.database.read((sql) => selectRoutePoints(sql, trackId));
    return analyzeAttempt(route, profile);
  }

  updateNote(id: string, note: string): Promise<void> {
    return this.database.write((sql) => updateSession(sql, id, { note: note.trim() }));
  }

  trimSession(session: Session, range: TimeRange): Promise<void> {
    return trimSession(this.database, session, range);
  }

  /** The track keeps its route and waypoints, and its best time is recomputed. */
  deleteSession({ id, trackId }: Session): Promise<void> {
    return this.database.write(async (sql) => {
      await deleteSession(sql, id);
      if (trackId !== null) await refreshTrackSummary(sql, trackId);
    });
  }
}
