import {
  createMemoryApp,
  deliverFixes,
  MEMORY_APP_START_MS,
  relaunchApp,
} from '../../../dev/fakes/createMemoryApp';
import {
  FREE_RUN,
  getSessionView,
  recordFixes,
  saveRecording,
} from '../../../dev/simulation/driveRecorder';
import { createLinePath } from '../../../dev/simulation/paths';
import { seedRoute, seedTrack } from '../../../dev/simulation/seedLibrary';
import { simulateFixes, toTrackPoints } from '../../../dev/simulation/simulateFixes';
import { expectInRange } from '../../../dev/testing/matchers';

const LINE = createLinePath(1500);
const BEST_POINTS = toTrackPoints(simulateFixes({ path: LINE, speedMps: 3 }));
const simulateRace = (options) =>
  simulateFixes({ path: LINE, speedMps: 3, startMs: MEMORY_APP_START_MS, ...options });

let app;
let race;
beforeEach(async () => {
  app = await createMemoryApp();
  race = {
    ...FREE_RUN,
    mode: 'race',
    trackId: (await seedTrack(app.services, 'Canal', BEST_POINTS)).trackId,
  };
});

const getTimeDeltaS = () => getSessionView(app).race.comparison.timeDeltaS;

describe('the start', () => {
  async function startFrom(x, durationS) {
    await app.services.recorder.start(race);
    await deliverFixes(app, simulateRace({ path: [{ x, y: 0 }, ...LINE], durationS }));
    return app.services.recorder.store.getState().recording;
  }

  it('is immediate within 50 m', async () => {
    expect((await startFrom(-45, 1)).session).not.toBeNull();
  });

  it('guides the athlete from farther away', async () => {
    expect(await startFrom(-300, 10)).toMatchObject({
      session: null,
      approach: { remainingM: expect.closeTo(270, 0) },
    });
  });

  it('is found inside a late batch', async () => {
    const fixes = simulateRace({ path: [{ x: -300, y: 0 }, ...LINE], durationS: 200 });
    await app.services.recorder.start(race);
    app.adapters.clock.advance(300_000);
    await app.adapters.location.emitFixes(fixes);
    expectInRange(getSessionView(app).stats.elapsedTimeS, 100, 104);
  });

  it('does not count the approach against the athlete', async () => {
    await startFrom(-300, 200);
    expectInRange(getTimeDeltaS(), -5, 0);
  });
});

describe('during the race', () => {
  it('lets the ghost move on during a manual pause', async () => {
    const fixes = simulateRace({ durationS: 130 });
    await recordFixes(app, fixes.slice(0, 101), race);
    await app.services.recorder.pause();
    await deliverFixes(app, fixes.slice(101));
    expectInRange(getTimeDeltaS(), -32, -28);
  });

  it('keeps the loss of a pause between Resume and the next point', async () => {
    await recordFixes(app, simulateRace({ durationS: 100 }), race);
    await app.services.recorder.pause();
    app.adapters.clock.advance(30_000);
    await app.services.recorder.resume();
    expectInRange(getTimeDeltaS(), -32, -28);
  });

  it('has the same status after a relaunch', async () => {
    await recordFixes(app, simulateRace({ speedMps: 3.3, durationS: 200, noiseM: 2 }), race);
    await app.services.recorder.flush();
    const relaunched = relaunchApp(app);
    await relaunched.services.start();
    expect(getSessionView(relaunched).race).toEqual(getSessionView(app).race);
  });

  it('freezes the time difference at the finish', async () => {
    await recordFixes(app, simulateRace({ path: createLinePath(2000), speedMps: 3.75 }), race);
    expectInRange(getTimeDeltaS(), 98, 102);
  });

  it.each([
    [15, true],
    [40, false],
  ])('after a stop %d m before the end, isFinished is %s', async (remainingM, expected) => {
    const getSpeedMps = (_, distanceM) => (distanceM < 1500 - remainingM ? 3 : 0);
    await recordFixes(app, simulateRace({ speedMps: getSpeedMps, durationS: 520 }), race);
    expect(getSessionView(app).guidance.isFinished).toBe(expected);
  });

  it('has no ghost on a track without a best time', async () => {
    const trackId = await seedRoute(app.services, 'Plan', BEST_POINTS);
    await recordFixes(app, simulateRace({ durationS: 20 }), { ...race, trackId });
    expect(getSessionView(app).race.comparison).toBeNull();
  });
});

describe('saving', () => {
  async function previewRace(options) {
    await recordFixes(app, simulateRace(options), race);
    return app.services.recorder.getSavePreview();
  }

  it('keeps the earlier best on an equal time', async () => {
    expect((await previewRace({})).onTrack.result).toMatchObject({ marginS: 0, isNewBest: false });
  });

  it('offers the finish line after more than 100 m beyond it', async () => {
    const { atFinish } = await previewRace({ path: createLinePath(1650), speedMps: 2.5 });
    expectInRange(atFinish.result.movingTimeS, 599, 601);
  });

  it('offers the finish line after a short overrun that would cost the win', async () => {
    const { onTrack, atFinish } = await previewRace({ path: createLinePath(1580), speedMps: 3.05 });
    expect([onTrack.result.isNewBest, atFinish.result.isNewBest]).toEqual([false, true]);
  });

  it('does not offer the finish line after a short overrun that changes nothing', async () => {
    expect((await previewRace({ path: createLinePath(1550), speedMps: 2.5 })).atFinish).toBeNull();
  });

  it('stores only the points up to the finish line', async () => {
    const { atFinish } = await previewRace({ path: createLinePath(2000), speedMps: 3.75 });
    await app.services.recorder.save({ ...atFinish, note: '' });
    expect(await app.services.sessions.getPoints(atFinish.draft.session.id)).toEqual(
      atFinish.draft.points,
    );
  });

  it('becomes a new track when the raced track was deleted', async () => {
    await recordFixes(app, simulateRace({}), race);
    await app.services.tracks.deleteTrack(race.trackId);
    expect(await saveRecording(app)).toMatchObject({ isRace: false, isEligibleForBest: true });
  });
});

describe('navigation', () => {
  it('saves a session that is not a race on the track', async () => {
    await recordFixes(app, simulateRace({}), { ...race, mode: 'navigate' });
    expect(await saveRecording(app)).toMatchObject({ trackId: race.trackId, isRace: false });
  });

  it('follows a track in reverse', async () => {
    const fixes = simulateRace({ path: [...LINE].reverse(), durationS: 100 });
    await recordFixes(app, fixes, { ...race, mode: 'navigate', isReversed: true });
    expect(getSessionView(app).guidance).toMatchObject({
      bearingDeg: expect.closeTo(270, 0),
      remainingM: expect.closeTo(1200, -1),
    });
  });
});

describe('back to start', () => {
  const fixes = simulateRace({ path: [...createLinePath(600), { x: 0, y: 0 }] });

  beforeEach(async () => {
    await recordFixes(app, fixes.slice(0, 201));
    await app.services.recorder.setBacktracking(true);
    await deliverFixes(app, fixes.slice(201, 301));
  });

  it('guides along the trail in reverse while recording continues', () => {
    expect(getSessionView(app)).toMatchObject({
      guidance: { bearingDeg: expect.closeTo(270, 0), remainingM: expect.closeTo(303, -1) },
      stats: { movingTimeS: 300 },
    });
  });

  it('survives a relaunch', async () => {
    await app.services.recorder.flush();
    const relaunched = relaunchApp(app);
    await relaunched.services.start();
    expect(getSessionView(relaunched).guidance).toEqual(getSessionView(app).guidance);
  });

  it('ends at the start', async () => {
    await deliverFixes(app, fixes.slice(301));
    expect(app.adapters.speech.spokenTexts.at(-1)).toBe('You are back at the start.');
  });
});
