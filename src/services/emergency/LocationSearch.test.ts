import { createMemoryApp, type MemoryApp } from '../../../dev/fakes/createMemoryApp';
import { createLinePath } from '../../../dev/simulation/paths';
import { seedTrack } from '../../../dev/simulation/seedLibrary';
import { simulateFixes, toTrackPoints } from '../../../dev/simulation/simulateFixes';
import {
  blockDatabase,
  createFix,
  createPendingPromise,
  flushPromises,
} from '../../../dev/testing/emergencyFixtures';
import type { Fix } from '../../domain/model';
import { LocationSearch } from './LocationSearch';

let app: MemoryApp;
beforeEach(async () => {
  app = await createMemoryApp();
});

async function startSearch(recorderFix: Fix | null = null) {
  const { adapters, services } = app;
  const search = new LocationSearch({
    adapters,
    database: services.database,
    getRecorderFix: () => recorderFix,
  });
  search.start();
  await flushPromises();
  return search;
}

async function advanceClock(durationS: number) {
  app.adapters.clock.advance(durationS * 1000);
  await flushPromises();
}

/** Saves a 100 s session that started `ageS` ago, and returns the time of its last point. */
async function seedSession(ageS: number, overrides: Partial<Fix> = {}) {
  const startMs = createFix(ageS).t;
  const fixes = simulateFixes({ path: createLinePath(300), speedMps: 3, startMs });
  const points = toTrackPoints(fixes.map((fix) => ({ ...fix, ...overrides })));
  await seedTrack(app.services, 'Line', points);
  return points[points.length - 1].t;
}

describe('current fix', () => {
  it("is the recorder's fix from the last 10 s", async () => {
    const search = await startSearch(createFix(10));

    expect(search.store.getState()).toMatchObject({ status: 'current', fix: createFix(10) });
  });

  it("is not the recorder's fix from 11 s ago", async () => {
    const search = await startSearch(createFix(11));

    expect(search.store.getState()).toMatchObject({ status: 'locating', fix: createFix(11) });
  });

  it('is still accepted after the timeout', async () => {
    const search = await startSearch();
    await advanceClock(20);

    await app.adapters.location.emitFixes([createFix(-20)]);

    expect(search.store.getState().status).toBe('current');
  });

  it('becomes the last known fix after a minute without a newer one', async () => {
    const search = await startSearch(createFix());

    await advanceClock(60);

    expect(search.store.getState()).toMatchObject({ status: 'noSignal', fix: createFix() });
  });

  it("is accepted when GPS time is ahead of the phone's clock", async () => {
    const search = await startSearch();

    await app.adapters.location.emitFixes([createFix(-300)]);

    expect(search.store.getState().status).toBe('current');
  });

  it('is found while the database is busy', async () => {
    blockDatabase(app);
    const search = await startSearch();

    await app.adapters.location.emitFixes([createFix()]);

    expect(search.store.getState().status).toBe('current');
  });
});

describe('last known fix', () => {
  it("is the last recorded point when that is newer than the system's", async () => {
    await seedSession(7200);
    const expectedT = await seedSession(600);
    app.adapters.location.lastKnownFix = createFix(3600);

    expect((await startSearch()).store.getState().fix?.t).toBe(expectedT);
  });

  it("is the system's when that is newer than the last recorded point", async () => {
    await seedSession(7200);
    app.adapters.location.lastKnownFix = createFix(3600);

    expect((await startSearch()).store.getState().fix).toEqual(createFix(3600));
  });

  it('is never an imported point', async () => {
    await seedSession(600, { accuracyM: null });

    expect((await startSearch()).store.getState().fix).toBeNull();
  });

  it('is never a stored fix from the future', async () => {
    app.adapters.location.lastKnownFix = createFix(-3600);

    expect((await startSearch()).store.getState().fix).toBeNull();
  });

  it('is the last recorded point when the permission is denied', async () => {
    const t = await seedSession(600);
    app.adapters.location.permission = 'denied';

    expect((await startSearch()).store.getState()).toMatchObject({
      status: 'permissionDenied',
      fix: { t },
    });
  });
});

describe('timeout', () => {
  it('has not passed after 14 s', async () => {
    const search = await startSearch();

    await advanceClock(14);

    expect(search.store.getState()).toMatchObject({ status: 'locating', remainingS: 1 });
  });

  it('ends the search after 15 s when no system call answers', async () => {
    const { location } = app.adapters;
    jest.spyOn(location, 'getPermission').mockImplementation(createPendingPromise);
    jest.spyOn(location, 'getLastKnownFix').mockImplementation(createPendingPromise);
    const search = await startSearch();

    await advanceClock(15);

    expect(search.store.getState().status).toBe('noSignal');
  });
});

describe('access', () => {
  it('asks for an undetermined permission and then searches', async () => {
    app.adapters.location.permission = 'undetermined';

    const search = await startSearch();

    expect(app.adapters.location.permission).toBe('granted');
    expect(search.store.getState().status).toBe('locating');
  });

  it('searches for a full 15 s after location is turned on', async () => {
    app.adapters.location.hasServices = false;
    const search = await startSearch();
    await advanceClock(30);

    app.adapters.location.hasServices = true;
    await advanceClock(1);

    expect(search.store.getState()).toMatchObject({ status: 'locating', remainingS: 15 });
  });
});

describe('stop', () => {
  it('ends the position watch', async () => {
    const stopWatching = jest.fn();
    jest.spyOn(app.adapters.location, 'watchPosition').mockReturnValue(stopWatching);

    (await startSearch()).stop();

    expect(stopWatching).toHaveBeenCalledTimes(1);
  });

  it('leaves no timer running', async () => {
    (await startSearch()).stop();
    const schedule = jest.spyOn(app.adapters.clock, 'schedule');

    await advanceClock(5);

    expect(schedule).not.toHaveBeenCalled();
  });
});
