import type { Session, TrackPoint } from '../../src/domain/model';
import type { Services } from '../../src/services/createServices';
import { createLinePath } from '../simulation/paths';
import { seedSession, seedTrack } from '../simulation/seedLibrary';
import { simulateFixes, toTrackPoints } from '../simulation/simulateFixes';

/** Points this far apart are not smoothed, so a session measures exactly `distanceM`. */
const SAMPLE_INTERVAL_S = 5;

/** A session along a straight line at a constant speed. By default, 1.2 km in 5 minutes. */
export interface LineSession extends Partial<
  Pick<Session, 'activityType' | 'utcOffsetMin' | 'isEligibleForBest'>
> {
  startMs?: number;
  distanceM?: number;
  speedMps?: number;
  /** The rise from the start, which is at 600 m, to the end. */
  climbM?: number;
}

export function createLinePoints({
  startMs,
  distanceM = 1200,
  speedMps = 4,
  climbM = 0,
}: LineSession = {}): TrackPoint[] {
  const getEleM = (coveredM: number) => 600 + (climbM * coveredM) / distanceM;
  const fixes = simulateFixes({ path: createLinePath(distanceM), speedMps, startMs, getEleM });
  return toTrackPoints(
    fixes.filter((_, index) => index % SAMPLE_INTERVAL_S === 0 || index === fixes.length - 1),
  );
}

function getOverrides({
  activityType = 'run',
  utcOffsetMin = 0,
  isEligibleForBest = true,
}: LineSession) {
  return { activityType, utcOffsetMin, isEligibleForBest };
}

export function seedLineTrack(services: Services, name: string, session: LineSession = {}) {
  return seedTrack(services, name, createLinePoints(session), getOverrides(session));
}

export function seedLineSession(services: Services, trackId: string, session: LineSession) {
  return seedSession(services, trackId, createLinePoints(session), getOverrides(session));
}
