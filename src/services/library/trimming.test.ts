import { createMemoryApp } from '../../../dev/fakes/createMemoryApp';
import { createLinePath } from '../../../dev/simulation/paths';
import { seedSession, seedTrack } from '../../../dev/simulation/seedLibrary';
import { simulateFixes, toTrackPoints } from '../../../dev/simulation/simulateFixes';

const RUN_DURATION_S = 600;
const WITH_DRIVE = toTrackPoints(
  simulateFixes({
    path: createLinePath(10_000),
    speedMps: (second) => (second <= RUN_DURATION_S ? 3 : 14),
    durationS: RUN_DURATION_S + 120,
    noiseM: 2,
    getEleM: (distanceM) => distanceM / 20,
  }),
);
const RUN = WITH_DRIVE.slice(0, RUN_DURATION_S + 1);
const RUN_RANGE = { fromT: RUN[0].t, toT: RUN.at(-1).t };

const selectAllRows = (app) =>
  Promise.all(
    ['tracks', 'route_points', 'sessions', 'track_points', 'session_efforts'].map((table) =>
      app.sql.query(`SELECT * FROM ${table}`),
    ),
  );

let app;
beforeEach(async () => {
  app = await createMemoryApp();
});

it('restores the figures, route and records of a run that ended in a drive', async () => {
  const original = await createMemoryApp();
  await seedTrack(original.services, 'Run', RUN);
  const { session } = await seedTrack(app.services, 'Run', WITH_DRIVE);

  await app.services.sessions.trimSession(session, RUN_RANGE);

  expect(await selectAllRows(app)).toEqual(await selectAllRows(original));
});

it('recomputes the eligibility of other sessions when the route changes', async () => {
  const { trackId, session } = await seedTrack(app.services, 'Run', WITH_DRIVE);
  const fasterRun = toTrackPoints(simulateFixes({ path: createLinePath(1800), speedMps: 4 }));
  const repeat = await seedSession(app.services, trackId, fasterRun, { isEligibleForBest: false });

  await app.services.sessions.trimSession(session, RUN_RANGE);

  expect((await app.services.tracks.getTrack(trackId)).bestSessionId).toBe(repeat.id);
});

it('disqualifies a session that no longer covers the route', async () => {
  const { trackId, session: first } = await seedTrack(app.services, 'Run', RUN);
  const repeat = await seedSession(app.services, trackId, RUN);

  await app.services.sessions.trimSession(repeat, { ...RUN_RANGE, fromT: RUN[200].t });

  expect((await app.services.tracks.getTrack(trackId)).bestSessionId).toBe(first.id);
});

it('changes nothing when the write fails', async () => {
  const { session } = await seedTrack(app.services, 'Run', WITH_DRIVE);
  const rowsBefore = await selectAllRows(app);
  app.adapters.databaseFaults.remainingWriteCount = 3;

  await expect(app.services.sessions.trimSession(session, RUN_RANGE)).rejects.toThrow(
    'disk is full',
  );

  expect(await selectAllRows(app)).toEqual(rowsBefore);
});
