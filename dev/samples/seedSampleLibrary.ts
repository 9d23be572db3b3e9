import dayjs from 'dayjs';

import { getUtcOffsetMin } from '../../src/domain/dates';
import { DEFAULT_TEMPLATE } from '../../src/domain/emergency/contact';
import type { TrackPoint } from '../../src/domain/model';
import type { Services } from '../../src/services/createServices';
import { seedRoute, seedSession, seedTrack } from '../simulation/seedLibrary';
import { getRoutePoints, SAMPLE_ROUTES, type SampleRoute } from './routes';
import { SAMPLE_TRACKS, type SampleSession, type SampleTrack } from './sampleTracks';
import { simulateSession } from './simulateSession';

const HOUR_MS = 3_600_000;
/** The number lies in a range that the UK reserves for fiction. */
const SAMPLE_CONTACT = { name: 'Home', phone: '+44 7700 900123', template: DEFAULT_TEMPLATE };
const IMPORT_AGE_MS = 18 * 24 * HOUR_MS;

function simulateSamplePoints(
  route: SampleRoute,
  session: SampleSession,
  nowMs: number,
): TrackPoint[] {
  const dayStartMs = dayjs(nowMs).subtract(session.ageDays, 'day').startOf('day').valueOf();
  // Today's session is over by now, also when the preview starts early in the morning.
  const startMs = Math.min(dayStartMs + Math.round(session.startHour * HOUR_MS), nowMs - HOUR_MS);
  return simulateSession(route, { ...session, startMs, seed: session.ageDays + 1 });
}

/** Adds the track with its sessions and returns its id. */
async function seedSampleTrack(
  services: Services,
  { name, sessions }: SampleTrack,
): Promise<string> {
  const route = SAMPLE_ROUTES[name];
  const { adapters } = services;
  const nowMs = adapters.clock.now();
  let trackId: string | null = null;
  for (const session of sessions) {
    const points = simulateSamplePoints(route, session, nowMs);
    const overrides = {
      activityType: route.activityType,
      utcOffsetMin: getUtcOffsetMin(points[0].t),
      isRace: session.isRace ?? false,
      isEligibleForBest: session.routeFraction === undefined,
      note: session.note ?? '',
    };
    if (trackId === null) ({ trackId } = await seedTrack(services, name, points, overrides));
    else await seedSession(services, trackId, points, overrides);
  }
  if (trackId !== null) return trackId;

  const clock = { ...adapters.clock, now: () => nowMs - IMPORT_AGE_MS };
  const pastServices = { ...services, adapters: { ...adapters, clock } };
  return seedRoute(pastServices, name, getRoutePoints(route), route.activityType);
}

/** Adds six tracks with three months of sessions that end today, and an emergency contact. */
export async function seedSampleLibrary(services: Services): Promise<void> {
  await services.emergencyContact.saveContact(SAMPLE_CONTACT);
  for (const track of SAMPLE_TRACKS) {
    const trackId = await seedSampleTrack(services, track);
    const routePoints = getRoutePoints(SAMPLE_ROUTES[track.name]);
    for (const { routeFraction, ...details } of track.waypoints) {
      const position = routePoints[Math.floor(routeFraction * routePoints.length)];
      await services.waypoints.addWaypoint({ trackId }, position, details);
    }
  }
}
