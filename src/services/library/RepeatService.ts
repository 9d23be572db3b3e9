import { METERS_PER_DEGREE } from '../../domain/geodesy';
import type { ActivityType, TrackSummary } from '../../domain/model';
import {
  MAX_REPEAT_LENGTH_RATIO,
  MIN_REPEAT_LENGTH_RATIO,
  ProximityProbe,
  sortByLengthDifference,
} from '../../domain/race/repeatCandidates';
import type { Profile } from '../../domain/recording/ProfileSample';
import type { Database } from '../../storage/Database';
import { selectTrackSessions, updateSession } from '../../storage/sessions';
import { deleteTrack, refreshTrackSummary, selectTrackStarts } from '../../storage/tracks';
import { moveTrackWaypoints } from '../../storage/waypoints';
import { TimeSlicer } from '../TimeSlicer';
import type { SessionService } from './SessionService';
import type { TrackService } from './TrackService';

/** Bounds the full route matches for one session. */
const MAX_MATCH_COUNT = 10;

/** Tracks with one session each, all of which cover the route of `target`. */
export interface RepeatGroup {
  target: TrackSummary;
  repeats: TrackSummary[];
}

/** Recognizes sessions that cover an existing track under the best-time rule. */
export class RepeatService {
  constructor(
    private readonly database: Database,
    private readonly tracks: TrackService,
    private readonly sessions: SessionService,
  ) {}

  /**
   * Returns a track of `activityType` that `profile` covers, outside `excludedIds`: the closest in
   * length, and of similar ones the oldest.
   */
  async findCoveredTrack(
    profile: Profile,
    activityType: ActivityType,
    excludedIds: ReadonlySet<string> = new Set(),
  ): Promise<TrackSummary | null> {
    const probe = new ProximityProbe(profile);
    const lats = probe.probes.map(({ lat }) => lat);
    const { distanceM } = profile[profile.length - 1];
    const starts = await this.database.read((sql) =>
      selectTrackStarts(sql, {
        activityType,
        minStartLat: Math.min(...lats) - probe.radiusM / METERS_PER_DEGREE,
        maxStartLat: Math.max(...lats) + probe.radiusM / METERS_PER_DEGREE,
        minDistanceM: distanceM / MAX_REPEAT_LENGTH_RATIO,
        maxDistanceM: distanceM / MIN_REPEAT_LENGTH_RATIO,
      }),
    );

    const slicer = new TimeSlicer();
    let matchCount = 0;
    for (const start of sortByLengthDifference(starts, distanceM)) {
      await slicer.yieldIfDue();
      if (excludedIds.has(start.id) || !probe.hasPassed(start)) continue;
      const track = await this.tracks.getTrack(start.id);
      if (track === null || !probe.hasPassedInOrder(track.outline)) continue;
      const { result } = await this.sessions.getAttempt(track.id, profile);
      if (result.isEligibleForBest) return track;
      if (++matchCount === MAX_MATCH_COUNT) break;
    }
    return null;
  }

  /** Groups newly imported tracks under the existing or earlier imported track that they repeat. */
  async findGroups(newTrackIds: readonly string[]): Promise<RepeatGroup[]> {
    const groupsByTargetId = new Map<string, RepeatGroup>();
    // A new track becomes a possible target only once it is known not to be a repeat itself.
    const excludedIds = new Set(newTrackIds);
    for (const trackId of newTrackIds) {
      const track = await this.tracks.getTrack(trackId);
      const [session] = await this.sessions.listSessions(trackId);
      const profile = session && (await this.sessions.getProfile(session));
      const target =
        profile && (await this.findCoveredTrack(profile, session.activityType, excludedIds));
      if (track && target) {
        const repeats = groupsByTargetId.get(target.id)?.repeats ?? [];
        groupsByTargetId.set(target.id, { target, repeats: [...repeats, track] });
      } else {
        excludedIds.delete(trackId);
      }
    }
    return [...groupsByTargetId.values()];
  }

  /** Moves the sessions and waypoints of the repeats to the target and deletes the empty tracks. */
  mergeGroup({ target, repeats }: RepeatGroup): Promise<void> {
    return this.database.write(async (sql) => {
      for (const repeat of repeats) {
        for (const session of await selectTrackSessions(sql, repeat.id)) {
          await updateSession(sql, session.id, { trackId: target.id });
        }
        await moveTrackWaypoints(sql, repeat.id, target.id);
        await deleteTrack(sql, repeat.id);
      }
      await refreshTrackSummary(sql, target.id);
    });
  }
}
