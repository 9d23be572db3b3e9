import { getUtcOffsetMin } from '../../domain/dates';
import { createNearestRouteFinder } from '../../domain/gpx/createNearestRouteFinder';
import type { GpxTrack, GpxWaypoint } from '../../domain/gpx/GpxDocument';
import { SessionPointBuilder, type TimingFault } from '../../domain/gpx/SessionPointBuilder';
import { isPlausibleTime } from '../../domain/gpx/values';
import type { ActivityType, Session, Track, Waypoint } from '../../domain/model';
import type { Database } from '../../storage/Database';
import { hasSessionWithTimes } from '../../storage/transfer';
import { insertWaypoints } from '../../storage/waypoints';
import type { Adapters, InputFile } from '../adapters';
import {
  createSessionDraft,
  createTrackDraftFromRoute,
  createTrackDraftFromSession,
  insertSessionDraft,
  insertTrackDraft,
  type SessionDraft,
  type SessionInfo,
  type TrackDraft,
  type TrackInfo,
} from '../library/drafts';
import type { SettingsService } from '../SettingsService';
import { TimeSlicer } from '../TimeSlicer';
import { parseGpxFile } from './parseGpxFile';
import { sliceConnection } from './sliceConnection';

/** The shares of an import's time at which parsing and statistics end. The rest is writing. */
const PARSED_FRACTION = 0.65;
const ANALYZED_FRACTION = 0.85;

export interface ImportedTrack {
  track: Track;
  session: Session | null;
  /** Why there is no session. */
  timingFault: TimingFault | null;
  unreadableTime: string | null;
  waypointCount: number;
  /** True when the library already had a session with the same start and end. */
  isDuplicate: boolean;
}

export interface ImportedFile {
  tracks: ImportedTrack[];
  invalidPointCount: number;
  invalidElevationCount: number;
}

export interface ImportOptions {
  /** Called at most once, with the first track whose activity type the file does not state. */
  chooseActivityType(track: GpxTrack): Promise<ActivityType>;
  signal?: AbortSignal;
  onProgress?(fraction: number): void;
}

interface ImportDraft {
  trackDraft: TrackDraft;
  sessionDraft: SessionDraft | null;
  timingFault: TimingFault | null;
  unreadableTime: string | null;
  waypoints: Waypoint[];
}

export class GpxImporter {
  constructor(
    private readonly database: Database,
    private readonly settings: SettingsService,
    private readonly adapters: Pick<Adapters, 'clock' | 'system'>,
  ) {}

  /** Adds every track of `file` in one transaction. An error or a cancellation writes nothing. */
  async importFile(file: InputFile, options: ImportOptions): Promise<ImportedFile> {
    const slicer = new TimeSlicer(options.signal);
    const { tracks, waypoints, invalidPointCount, invalidElevationCount } = await parseGpxFile(
      file,
      { slicer, onProgress: (fraction) => options.onProgress?.(fraction * PARSED_FRACTION) },
    );

    const drafts: ImportDraft[] = [];
    let chosenType: ActivityType | undefined;
    for (const track of tracks) {
      const activityType =
        track.activityType ?? (chosenType ??= await options.chooseActivityType(track));
      drafts.push(await this.createDraft(track, activityType, slicer));
    }
    const routes = tracks.map(({ points }) => points);
    const findNearestRoute = createNearestRouteFinder(routes, waypoints.length);
    for (const waypoint of waypoints) {
      const draft = drafts[findNearestRoute(waypoint)];
      draft.waypoints.push(this.createWaypoint(waypoint, draft.trackDraft.track));
      await slicer.yieldIfDue();
    }
    options.onProgress?.(ANALYZED_FRACTION);

    const importedTracks = await this.insertDrafts(drafts, slicer);
    return { tracks: importedTracks, invalidPointCount, invalidElevationCount };
  }

  private async createDraft(
    { name, note, points, utcOffsetMin, unreadableTime }: GpxTrack,
    activityType: ActivityType,
    slicer: TimeSlicer,
  ): Promise<ImportDraft> {
    const { clock, system } = this.adapters;
    const trackInfo: TrackInfo = {
      id: system.createUuid(),
      name,
      activityType,
      createdAt: clock.now(),
      source: 'imported',
    };
    const builder = new SessionPointBuilder(points);
    await slicer.forEach(points, (_, index) => builder.addPoint(index));
    const timingFault = builder.getFault();
    if (timingFault !== null) {
      const trackDraft = await createTrackDraftFromRoute(trackInfo, points, slicer);
      return { trackDraft, sessionDraft: null, timingFault, unreadableTime, waypoints: [] };
    }

    const { weightKg, autoPause } = this.settings.store.getState();
    const sessionInfo: SessionInfo = {
      id: system.createUuid(),
      trackId: trackInfo.id,
      activityType,
      weightKg,
      isAutoPauseEnabled: autoPause,
      utcOffsetMin: utcOffsetMin ?? getUtcOffsetMin(builder.points[0].t),
      isRace: false,
      isEligibleForBest: true,
      note,
    };
    const sessionDraft = await createSessionDraft(sessionInfo, builder.points, slicer);
    const trackDraft = createTrackDraftFromSession(trackInfo, sessionDraft);
    return { trackDraft, sessionDraft, timingFault, unreadableTime, waypoints: [] };
  }

  private createWaypoint({ t, ...details }: GpxWaypoint, track: Track): Waypoint {
    return {
      ...details,
      id: this.adapters.system.createUuid(),
      trackId: track.id,
      sessionId: null,
      createdAt: isPlausibleTime(t) ? t : track.createdAt,
    };
  }

  private insertDrafts(drafts: ImportDraft[], slicer: TimeSlicer): Promise<ImportedTrack[]> {
    return this.database.write(async (connection) => {
      const sql = sliceConnection(connection, slicer);
      const importedTracks: ImportedTrack[] = [];
      for (const { trackDraft, sessionDraft, waypoints, ...timing } of drafts) {
        const session = sessionDraft?.session ?? null;
        importedTracks.push({
          ...timing,
          track: trackDraft.track,
          session,
          waypointCount: waypoints.length,
          isDuplicate: session !== null && (await hasSessionWithTimes(sql, session)),
        });
        await insertTrackDraft(sql, trackDraft);
        if (sessionDraft) await insertSessionDraft(sql, sessionDraft);
        await insertWaypoints(sql, waypoints);
      }
      return importedTracks;
    });
  }
}
