import type { TrackPoint, TrackSummary } from '../../domain/model';
import { createRaceResult, type RaceResult } from '../../domain/race/raceStatus';
import { createSessionDraft, type SessionDraft, type SessionInfo } from '../library/drafts';
import type { RepeatService } from '../library/RepeatService';
import type { SessionService } from '../library/SessionService';
import type { TrackService } from '../library/TrackService';
import { createTrimmedDraft } from '../library/trimming';

const MIN_OFFERED_OVERRUN_M = 100;
/** A fix this soon after the finish is the one that crossed the line. */
const FINISH_ROUNDING_MS = 500;

/** One way to save the recording on an existing track. */
export interface TrackOption {
  track: TrackSummary;
  draft: SessionDraft;
  result: RaceResult;
}

export interface SavePreview {
  /** The whole recording, which can become a new track. */
  draft: SessionDraft;
  /** The whole recording on the raced or navigated track, or on a track that it repeats. */
  onTrack: TrackOption | null;
  /** True when `onTrack` was recognized and not chosen by the athlete. */
  isRecognized: boolean;
  /** The recording up to the finish of `onTrack`, when ending there matters. */
  atFinish: TrackOption | null;
}

export interface PreviewDependencies {
  tracks: TrackService;
  sessions: SessionService;
  repeats: RepeatService;
}

async function createTrackOption(
  sessions: SessionService,
  track: TrackSummary,
  draft: SessionDraft,
): Promise<TrackOption> {
  const { result } = await sessions.getAttempt(track.id, draft.profile);
  return {
    track,
    draft,
    result: createRaceResult(result, draft.session.movingTimeS, track.bestTimeS),
  };
}

/** Ending at the finish is offered after more than 100 m beyond it, or when it wins the best time. */
async function createFinishOption(
  sessions: SessionService,
  { track, draft, result }: TrackOption,
): Promise<TrackOption | null> {
  const { finish } = result.attempt;
  if (finish === null) return null;
  const isFarBeyond = draft.session.distanceM - finish.distanceM > MIN_OFFERED_OVERRUN_M;
  const couldWin = !result.isNewBest && finish.movingTimeS < (track.bestTimeS ?? 0);
  if (!isFarBeyond && !couldWin) return null;

  // The first point at the finish is kept, so that sparse points still reach the end of the route.
  const lastPoint = draft.points.find(({ t }) => t >= finish.t - FINISH_ROUNDING_MS);
  const range = { fromT: draft.session.startedAt, toT: lastPoint?.t ?? draft.session.endedAt };
  const trimmed = await createTrimmedDraft(draft.session, draft.points, range);
  const option = await createTrackOption(sessions, track, trimmed);
  return isFarBeyond || option.result.isNewBest ? option : null;
}

/** Returns null when `points` are too few to save. */
export async function createSavePreview(
  { tracks, sessions, repeats }: PreviewDependencies,
  info: SessionInfo,
  points: readonly TrackPoint[],
  targetTrackId: string | null,
): Promise<SavePreview | null> {
  if (points.length < 2) return null;
  const draft = await createSessionDraft(info, points);
  const target = targetTrackId === null ? null : await tracks.getTrack(targetTrackId);
  const track = target ?? (await repeats.findCoveredTrack(draft.profile, info.activityType));
  const onTrack = track && (await createTrackOption(sessions, track, draft));
  return {
    draft,
    onTrack,
    isRecognized: track !== null && target === null,
    atFinish: onTrack && (await createFinishOption(sessions, onTrack)),
  };
}
