import type { RoutePoint, TrackSummary } from '../../domain/model';
import type { Ghost } from '../../domain/race/ghost';
import { SampledRoute } from '../../domain/race/SampledRoute';
import type { Course } from '../../domain/recording/LiveSession';
import type { RecordingPlan } from '../../domain/recording/RecordingPlan';
import { matchProfile } from '../library/analysis';
import type { SessionService } from '../library/SessionService';
import type { TrackService } from '../library/TrackService';

/** The track that a recording races or navigates. */
export interface Target extends Course {
  track: TrackSummary;
  /** In the direction of travel. */
  routePoints: readonly RoutePoint[];
}

async function loadGhost(
  sessions: SessionService,
  track: TrackSummary,
  route: SampledRoute,
): Promise<Ghost | null> {
  const best = track.bestSessionId === null ? null : await sessions.getSession(track.bestSessionId);
  if (best === null) return null;
  const { timeline } = await matchProfile(route, await sessions.getProfile(best));
  return { timeline, movingTimeS: best.movingTimeS, avgSpeedMps: best.avgSpeedMps };
}

/** Returns null for a free recording, and when the track has been deleted. */
export async function loadTarget(
  { tracks, sessions }: { tracks: TrackService; sessions: SessionService },
  plan: RecordingPlan,
): Promise<Target | null> {
  const track = plan.trackId === null ? null : await tracks.getTrack(plan.trackId);
  if (track === null) return null;
  const routePoints = await tracks.getRoute(track.id);
  if (plan.isReversed) routePoints.reverse();
  const route = new SampledRoute(routePoints);
  const isRace = plan.mode === 'race';
  const ghost = isRace ? await loadGhost(sessions, track, route) : null;
  return { track, routePoints, route, isRace, ghost };
}
