// A draft holds everything that is computed for a new row, so that the transaction only writes.

import type { Effort } from '../../domain/efforts';
import type { RoutePoint, Session, SessionStats, Track, TrackPoint } from '../../domain/model';
import { createOutline } from '../../domain/polyline';
import { Odometer } from '../../domain/recording/Odometer';
import type { Profile } from '../../domain/recording/ProfileSample';
import { replaceEfforts } from '../../storage/efforts';
import { insertRoutePoints, insertTrackPoints } from '../../storage/points';
import { insertSession } from '../../storage/sessions';
import type { SqlConnection } from '../../storage/SqlConnection';
import { insertTrack, refreshTrackSummary, type TrackGeometry } from '../../storage/tracks';
import { TimeSlicer } from '../TimeSlicer';
import { analyzePoints, findEfforts } from './analysis';

/** The fields of a session that do not follow from its points. */
export type SessionInfo = Omit<Session, keyof SessionStats | 'state' | 'startedAt' | 'endedAt'>;

export type TrackInfo = Pick<Track, 'id' | 'name' | 'activityType' | 'createdAt' | 'source'>;

export interface SessionDraft {
  session: Session;
  points: readonly TrackPoint[];
  profile: Profile;
  efforts: readonly Effort[];
}

export interface TrackDraft {
  track: Track;
  route: readonly RoutePoint[];
}

/** `points` is not empty and is in time order. */
export async function createSessionDraft(
  info: SessionInfo,
  points: readonly TrackPoint[],
  slicer = new TimeSlicer(),
): Promise<SessionDraft> {
  const analysis = await analyzePoints(points, info, slicer);
  const session: Session = {
    ...info,
    ...analysis.stats,
    state: 'finished',
    startedAt: points[0].t,
    endedAt: points[points.length - 1].t,
  };
  return {
    session,
    points,
    profile: analysis.profile,
    efforts: await findEfforts(analysis, slicer),
  };
}

export function getSessionGeometry({ session, profile }: SessionDraft): TrackGeometry {
  return {
    distanceM: session.distanceM,
    ascentM: session.ascentM,
    outline: createOutline(profile),
  };
}

/** Returns a track whose route is the smoothed path of the session in `draft`. */
export function createTrackDraftFromSession(info: TrackInfo, draft: SessionDraft): TrackDraft {
  const references = { bestSessionId: null, routeSessionId: draft.session.id };
  return { track: { ...info, ...references, ...getSessionGeometry(draft) }, route: draft.profile };
}

/** Returns a track without a session. `route` is not empty. */
export async function createTrackDraftFromRoute(
  info: TrackInfo,
  route: readonly RoutePoint[],
  slicer = new TimeSlicer(),
): Promise<TrackDraft> {
  const odometer = new Odometer();
  await slicer.forEach(route, (point) => odometer.addPoint(point));
  const track: Track = {
    ...info,
    bestSessionId: null,
    routeSessionId: null,
    distanceM: odometer.distanceM,
    ascentM: odometer.elevation.ascentM,
    outline: createOutline(route),
  };
  return { track, route };
}

export async function insertTrackDraft(sql: SqlConnection, draft: TrackDraft): Promise<void> {
  await insertTrack(sql, draft.track);
  await insertRoutePoints(sql, draft.track.id, draft.route);
}

/** Inserts a finished session into the track `draft.session.trackId` and updates its best time. */
export async function insertSessionDraft(sql: SqlConnection, draft: SessionDraft): Promise<void> {
  await insertSession(sql, draft.session);
  await insertTrackPoints(sql, draft.session.id, draft.points);
  await updateDerivedRows(sql, draft);
}

/** Updates the records and the track summary after the session of `draft` was written. */
export async function updateDerivedRows(sql: SqlConnection, draft: SessionDraft): Promise<void> {
  await replaceEfforts(sql, draft.session, draft.efforts);
  if (draft.session.trackId !== null) await refreshTrackSummary(sql, draft.session.trackId);
}
