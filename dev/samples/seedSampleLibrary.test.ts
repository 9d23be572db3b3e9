import { type TrackSummary, WAYPOINT_CATEGORIES } from '../../src/domain/model';
import { createMemoryApp, MEMORY_APP_START_MS, type MemoryApp } from '../fakes/createMemoryApp';
import { seedSampleLibrary } from './seedSampleLibrary';

let app: MemoryApp;
let tracks: TrackSummary[];

beforeAll(async () => {
  app = await createMemoryApp();
  await seedSampleLibrary(app.services);
  tracks = await app.services.tracks.listTracks({ offset: 0, limit: 10 });
});

test('the latest session is a new best on Lake loop', () => {
  expect(tracks[0]).toMatchObject({ name: 'Lake loop', sessionCount: 9, hasNewBest: true });
});

test('no session ends in the future', async () => {
  const futureSessions = await app.sql.query('SELECT id FROM sessions WHERE endedAt > ?', [
    MEMORY_APP_START_MS,
  ]);
  expect(futureSessions).toEqual([]);
});

test('every waypoint category occurs', async () => {
  const waypoints = await app.services.waypoints.listWaypoints({ trackId: tracks[0].id });
  expect(new Set(waypoints.map(({ category }) => category))).toEqual(new Set(WAYPOINT_CATEGORIES));
});
