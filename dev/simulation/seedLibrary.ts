// Writes finished tracks and sessions through the app's own drafts, without a recording.

import type { ActivityType, RoutePoint, Session, TrackPoint } from '../../src/domain/model';
import type { Services } from '../../src/services/createServices';
import {
  createSessionDraft,
  createTrackDraftFromRoute,
  createTrackDraftFromSession,
  insertSessionDraft,
  insertTrackDraft,
  type SessionDraft,
  type SessionInfo,
  type TrackInfo,
} from '../../src/services/library/drafts';

type SessionOverrides = Partial<Omit<SessionInfo, 'id' | 'trackId'>>;

function createTrackInfo(services: Services, name: string, activityType: ActivityType): TrackInfo {
  const { system, clock } = services.adapters;
  return {
    id: system.createUuid(),
    name,
    activityType,
    createdAt: clock.now(),
    source: 'recorded',
  };
}

function createDraft(
  services: Services,
  trackId: string,
  points: readonly TrackPoint[],
  overrides: SessionOverrides,
): Promise<SessionDraft> {
  const info: SessionInfo = {
    id: services.adapters.system.createUuid(),
    trackId,
    activityType: 'run',
    weightKg: 70,
    isAutoPauseEnabled: true,
    utcOffsetMin: 0,
    isRace: false,
    isEligibleForBest: true,
    note: '',
    ...overrides,
  };
  return createSessionDraft(info, points);
}

/** Adds a track and the session that defines it. */
export async function seedTrack(
  services: Services,
  name: string,
  points: readonly TrackPoint[],
  overrides: SessionOverrides = {},
): Promise<{ trackId: string; session: Session }> {
  const info = createTrackInfo(services, name, overrides.activityType ?? 'run');
  const draft = await createDraft(services, info.id, points, overrides);
  await services.database.write(async (sql) => {
    await insertTrackDraft(
      sql,
      createTrackDraftFromSession({ ...info, createdAt: points[0].t }, draft),
    );
    await insertSessionDraft(sql, draft);
  });
  return { trackId: info.id, session: draft.session };
}

/** Adds a session to a track. It is eligible for the best time unless `overrides` says otherwise. */
export async function seedSession(
  services: Services,
  trackId: string,
  points: readonly TrackPoint[],
  overrides: SessionOverrides = {},
): Promise<Session> {
  const draft = await createDraft(services, trackId, points, overrides);
  await services.database.write((sql) => insertSessionDraft(sql, draft));
  return draft.session;
}

/** Adds an imported track that has no session, and returns its id. */
export async function seedRoute(
  services: Services,
  name: string,
  route: readonly RoutePoint[],
  activityType: ActivityType = 'hike',
): Promise<string> {
  const info = createTrackInfo(services, name, activityType);
  const draft = await createTrackDraftFromRoute({ ...info, source: 'imported' }, route);
  await services.database.write((sql) => insertTrackDraft(sql, draft));
  return info.id;
}
