import type { BackupEntry, SavedSession } from '../../domain/backup/format';
import type { BackupTrack } from '../../domain/backup/records';
import type { RoutePoint, TrackPoint, Waypoint } from '../../domain/model';
import { selectContactDetails, upsertContactDetails } from '../../storage/emergencyContact';
import { selectRoutePoints } from '../../storage/points';
import { upsertSettings } from '../../storage/settings';
import type { SqlConnection } from '../../storage/SqlConnection';
import { selectTrack } from '../../storage/tracks';
import { hasRow, updateRouteSession } from '../../storage/transfer';
import { insertWaypoints } from '../../storage/waypoints';
import { analyzeAttempt } from '../library/analysis';
import { createSessionDraft, insertSessionDraft, insertTrackDraft } from '../library/drafts';
import type { TimeSlicer } from '../TimeSlicer';

export interface RestoreResult {
  addedCounts: Record<'track' | 'session' | 'waypoint', number>;
  /** Tracks, sessions and waypoints that the library already had. */
  keptCount: number;
  areSettingsApplied: boolean;
  /** True when the contact's name and message were restored, and its phone number is needed. */
  isContactApplied: boolean;
}

/** Adds the entries of a backup whose ids the library lacks, inside the caller's transaction. */
export class LibraryMerger {
  readonly result: RestoreResult = {
    addedCounts: { track: 0, session: 0, waypoint: 0 },
    keptCount: 0,
    areSettingsApplied: false,
    isContactApplied: false,
  };

  /** The session that defines the current track's route, when this restore added that track. */
  private routeSessionId: string | null = null;
  /** True when the library's route of the current track was trimmed after the backup. */
  private hasRouteChanged = false;

  constructor(
    private readonly sql: SqlConnection,
    private readonly slicer: TimeSlicer,
    private readonly isLibraryEmpty: boolean,
  ) {}

  async addEntry(entry: BackupEntry): Promise<void> {
    switch (entry.type) {
      case 'settings':
        return this.applySettings(entry);
      case 'track':
        return this.countEntry(entry.type, await this.addTrack(entry.track, entry.route));
      case 'session':
        return this.countEntry(entry.type, await this.addSession(entry.session, entry.points));
      case 'waypoint':
        return this.countEntry(entry.type, await this.addWaypoint(entry.waypoint));
    }
  }

  private countEntry(type: keyof RestoreResult['addedCounts'], isAdded: boolean): void {
    if (isAdded) this.result.addedCounts[type]++;
    else this.result.keptCount++;
  }

  private async applySettings({
    settings,
    contact,
  }: BackupEntry & { type: 'settings' }): Promise<void> {
    if (!this.isLibraryEmpty) return;
    if (settings) {
      await upsertSettings(this.sql, settings);
      this.result.areSettingsApplied = true;
    }
    if (contact && (await selectContactDetails(this.sql)) === null) {
      await upsertContactDetails(this.sql, contact);
      this.result.isContactApplied = true;
    }
  }

  private async addTrack(track: BackupTrack, route: RoutePoint[]): Promise<boolean> {
    const existing = await selectTrack(this.sql, track.id);
    this.routeSessionId = existing ? null : track.routeSessionId;
    this.hasRouteChanged = existing !== null && existing.distanceM !== track.distanceM;
    if (existing) return false;
    // The route's session is linked once it is added, since it may live in another track by now.
    const references = { bestSessionId: null, routeSessionId: null };
    await insertTrackDraft(this.sql, { track: { ...track, ...references }, route });
    return true;
  }

  private async addSession(session: SavedSession, points: TrackPoint[]): Promise<boolean> {
    if (await hasRow(this.sql, 'sessions', session.id)) return false;
    const draft = await createSessionDraft(session, points, this.slicer);
    let { isEligibleForBest } = session;
    if (this.hasRouteChanged) {
      const route = await selectRoutePoints(this.sql, session.trackId);
      ({ isEligibleForBest } = (await analyzeAttempt(route, draft.profile, this.slicer)).result);
    }
    await insertSessionDraft(this.sql, { ...draft, session: { ...session, isEligibleForBest } });
    if (session.id === this.routeSessionId) {
      await updateRouteSession(this.sql, session.trackId, session.id);
    }
    return true;
  }

  private async addWaypoint(waypoint: Waypoint): Promise<boolean> {
    if (await hasRow(this.sql, 'waypoints', waypoint.id)) return false;
    const { sessionId } = waypoint;
    const hasSession = sessionId !== null && (await hasRow(this.sql, 'sessions', sessionId));
    await insertWaypoints(this.sql, [{ ...waypoint, sessionId: hasSession ? sessionId : null }]);
    return true;
  }
}
