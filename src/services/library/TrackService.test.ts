import { createMemoryApp, type MemoryApp } from '../../../dev/fakes/createMemoryApp';
import { seedRoute } from '../../../dev/simulation/seedLibrary';
import {
  createLinePoints,
  seedLineSession,
  seedLineTrack,
} from '../../../dev/testing/seedLineTrack';
import { UserFacingError } from '../../domain/errors';

const START_MS = Date.UTC(2027, 0, 1);
const DAY_MS = 24 * 3_600_000;
const TRACK_TABLES = [
  'tracks',
  'route_points',
  'sessions',
  'track_points',
  'session_efforts',
  'waypoints',
];

let app: MemoryApp;
let trackId: string;

beforeEach(async () => {
  app = await createMemoryApp();
  ({ trackId } = await seedLineTrack(app.services, 'Canal', { startMs: START_MS, speedMps: 4 }));
});

async function listNames(offset = 0, limit = 10) {
  return (await app.services.tracks.listTracks({ offset, limit })).map(({ name }) => name);
}

async function countRows() {
  const counts = TRACK_TABLES.map((table) => `(SELECT COUNT(*) FROM ${table}) AS ${table}`);
  const [row] = await app.sql.query<Record<string, number>>(`SELECT ${counts.join(', ')}`);
  return row;
}

function addWaypoint(ownerTrackId: string) {
  return app.services.waypoints.addWaypoint(
    { trackId: ownerTrackId },
    { lat: 47, lon: 11, ele: null },
    { name: 'Spring', category: 'water', note: '' },
  );
}

describe('listTracks', () => {
  it('sorts by the date of the latest session', async () => {
    await seedLineTrack(app.services, 'Park', { startMs: START_MS + DAY_MS });
    await seedLineTrack(app.services, 'Hill', { startMs: START_MS + 2 * DAY_MS });
    await seedLineSession(app.services, trackId, { startMs: START_MS + 3 * DAY_MS });

    expect(await listNames()).toEqual(['Canal', 'Hill', 'Park']);
  });

  it('pages through tracks of the same date without repeating one', async () => {
    await seedLineTrack(app.services, 'Park', { startMs: START_MS });
    await seedLineTrack(app.services, 'Hill', { startMs: START_MS });

    const names = [...(await listNames(0, 2)), ...(await listNames(2, 2))];

    expect(names.sort()).toEqual(['Canal', 'Hill', 'Park']);
  });

  it('sorts by the distance from an origin to the start', async () => {
    const route = createLinePoints();
    await seedRoute(app.services, 'Far', route.slice(40));
    await seedRoute(app.services, 'Near', route.slice(20));

    const tracks = await app.services.tracks.listTracks({ offset: 0, limit: 10 }, route[18]);

    expect(tracks.map(({ name }) => name)).toEqual(['Near', 'Canal', 'Far']);
  });
});

describe('getTrack', () => {
  it('returns null for an unknown id', async () => {
    expect(await app.services.tracks.getTrack('unknown')).toBeNull();
  });

  it('takes the best time from eligible sessions only', async () => {
    const startMs = START_MS + DAY_MS;
    await seedLineSession(app.services, trackId, {
      startMs,
      speedMps: 6,
      isEligibleForBest: false,
    });

    expect(await app.services.tracks.getTrack(trackId)).toMatchObject({
      sessionCount: 2,
      bestTimeS: 300,
    });
  });

  it('reports no new best for a first time', async () => {
    expect(await app.services.tracks.getTrack(trackId)).toMatchObject({ hasNewBest: false });
  });

  it.each([
    ['faster', 5, true],
    ['slower', 3, false],
  ])('sets hasNewBest after a %s latest session', async (_, speedMps, hasNewBest) => {
    await seedLineSession(app.services, trackId, { startMs: START_MS + DAY_MS, speedMps });

    expect(await app.services.tracks.getTrack(trackId)).toMatchObject({ hasNewBest });
  });
});

describe('renameTrack', () => {
  it('trims the name', async () => {
    await app.services.tracks.renameTrack(trackId, '  Towpath ');

    expect(await listNames()).toEqual(['Towpath']);
  });

  it('accepts 80 characters outside the Basic Multilingual Plane', async () => {
    const name = '\u{1F332}'.repeat(80);

    await app.services.tracks.renameTrack(trackId, name);

    expect(await listNames()).toEqual([name]);
  });

  it.each([
    ['a blank name', '  '],
    ['81 characters', 'a'.repeat(81)],
  ])('rejects %s', async (_, name) => {
    await expect(app.services.tracks.renameTrack(trackId, name)).rejects.toThrow(UserFacingError);
  });
});

describe('deleteTrack', () => {
  it('leaves no row of the track', async () => {
    await seedLineSession(app.services, trackId, { startMs: START_MS + DAY_MS });
    await addWaypoint(trackId);
    expect(Object.values(await countRows())).not.toContain(0);

    await app.services.tracks.deleteTrack(trackId);

    expect(Object.values(await countRows())).toEqual(TRACK_TABLES.map(() => 0));
  });

  it('keeps the rows of other tracks', async () => {
    await addWaypoint(trackId);
    const expectedCounts = await countRows();
    const other = await seedLineTrack(app.services, 'Park');
    await addWaypoint(other.trackId);

    await app.services.tracks.deleteTrack(other.trackId);

    expect(await countRows()).toEqual(expectedCounts);
  });
});
