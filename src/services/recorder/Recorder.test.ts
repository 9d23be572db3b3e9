import { createMemoryApp, deliverFixes, relaunchApp } from '../../../dev/fakes/createMemoryApp';
import {
  FREE_RUN,
  getSessionView,
  recordFixes,
  saveRecording,
  startRecording,
} from '../../../dev/simulation/driveRecorder';
import { createLinePath } from '../../../dev/simulation/paths';
import { simulateFixes } from '../../../dev/simulation/simulateFixes';
import { expectInRange } from '../../../dev/testing/matchers';
import { getLiveTimes } from '../../domain/recording/liveTimes';

const FIXES = simulateFixes({ path: createLinePath(5000), speedMps: 3, durationS: 300 });

let app;
let recorder;
beforeEach(async () => {
  app = await createMemoryApp();
  recorder = app.services.recorder;
});

async function countRows(table) {
  const [{ rowCount }] = await app.sql.query(`SELECT COUNT(*) AS rowCount FROM ${table}`);
  return rowCount;
}

async function relaunchWithUi() {
  app = relaunchApp(app);
  recorder = app.services.recorder;
  await app.services.start();
}

describe('start', () => {
  it('creates one session on a double tap', async () => {
    await Promise.all([recorder.start(FREE_RUN), recorder.start(FREE_RUN)]);
    await recorder.flush();
    expect(await countRows('sessions')).toBe(1);
  });

  it('creates no session when location does not start', async () => {
    app.adapters.location.permission = 'denied';
    await expect(recorder.start(FREE_RUN)).rejects.toThrow('Location did not start');
    expect(await countRows('sessions')).toBe(0);
  });

  it('stops location updates that no recording owns', async () => {
    app.adapters.location.isUpdating = true;
    await relaunchWithUi();
    expect(app.adapters.location.isUpdating).toBe(false);
  });
});

describe('recording', () => {
  it('sorts a batch and ignores a repeated one', async () => {
    await startRecording(app, FIXES[0].t);
    app.adapters.clock.setNow(FIXES[20].t);
    await app.adapters.location.emitFixes(FIXES.slice(0, 20).reverse());
    await app.adapters.location.emitFixes(FIXES.slice(0, 20));
    expect(getSessionView(app).pointCount).toBe(20);
  });

  it('excludes a manual pause from time and distance', async () => {
    await recordFixes(app, FIXES.slice(0, 101));
    await recorder.pause();
    await deliverFixes(app, FIXES.slice(101, 200));
    await recorder.resume();
    await deliverFixes(app, FIXES.slice(200));
    expect(getSessionView(app).stats).toMatchObject({ movingTimeS: 200, elapsedTimeS: 300 });
  });

  it('holds the moving time between Resume and the next point', async () => {
    await recordFixes(app, FIXES.slice(0, 101));
    await recorder.pause();
    app.adapters.clock.advance(600_000);
    await recorder.resume();
    expect(getLiveTimes(getSessionView(app), false, app.adapters.clock.now()).movingS).toBe(100);
  });

  it('stores the state paused during an auto-pause', async () => {
    await recordFixes(
      app,
      simulateFixes({ path: createLinePath(100), speedMps: 0, durationS: 20 }),
    );
    expect(await app.sql.query('SELECT state FROM sessions')).toEqual([{ state: 'paused' }]);
  });

  it('applies a changed sampling interval at once', async () => {
    await recordFixes(app, FIXES.slice(0, 11));
    await app.services.settings.updateSettings({ sampleIntervalS: 10 });
    await deliverFixes(app, FIXES.slice(11, 41));
    expect(getSessionView(app).pointCount).toBe(14);
  });

  it('keeps the weight that the session started with', async () => {
    await recordFixes(app, FIXES);
    await app.services.settings.updateSettings({ weightKg: 90 });
    expect((await saveRecording(app)).weightKg).toBe(70);
  });
});

describe.each([3600, 300, -300])('with the system clock %d s from the time of fixes', (skewS) => {
  async function deliverSkewedFixes(fixes) {
    for (const fix of fixes) {
      app.adapters.clock.setNow(fix.t + skewS * 1000);
      await app.adapters.location.emitFixes([fix]);
    }
  }

  beforeEach(async () => {
    await startRecording(app, FIXES[0].t + skewS * 1000);
    await deliverSkewedFixes(FIXES.slice(0, 101));
  });

  it('records after the first seconds', () => {
    expectInRange(getSessionView(app).stats.movingTimeS, 95, 100);
  });

  it('has a current position', () => {
    expect(recorder.getLatestFix()).toEqual({ ...FIXES[100], t: app.adapters.clock.now() });
  });

  it('pauses and resumes at the taps', async () => {
    const { movingTimeS } = getSessionView(app).stats;
    await recorder.pause();
    await deliverSkewedFixes(FIXES.slice(101, 200));
    await recorder.resume();
    await deliverSkewedFixes(FIXES.slice(200));
    expectInRange(getSessionView(app).stats.movingTimeS - movingTimeS, 99, 101);
  });
});

describe('a failed write', () => {
  beforeEach(async () => {
    await recordFixes(app, FIXES.slice(0, 50));
    app.adapters.databaseFaults.remainingWriteCount = 0;
    await deliverFixes(app, FIXES.slice(50, 100));
  });

  it('is published', () => {
    expect(getSessionView(app).writeError).toEqual(new Error('database or disk is full'));
  });

  it('is retried with all the points', async () => {
    app.adapters.databaseFaults.remainingWriteCount = Infinity;
    await deliverFixes(app, FIXES.slice(100, 110));
    expectInRange(await countRows('track_points'), 106, 110);
  });

  it('leaves the recording to be saved later', async () => {
    await expect(saveRecording(app)).rejects.toThrow('disk is full');
    app.adapters.databaseFaults.remainingWriteCount = Infinity;
    await saveRecording(app);
    expect(await countRows('track_points')).toBe(100);
  });
});

describe('after the process is killed', () => {
  it.each([1, 2, 3, 10])(
    'has lost under 5 s of points at an interval of %d s',
    async (sampleIntervalS) => {
      await app.services.settings.updateSettings({ sampleIntervalS });
      await recordFixes(app, FIXES.slice(0, 20));
      for (const fix of FIXES.slice(20, 40)) {
        await deliverFixes(app, [fix]);
        const [{ storedT }] = await app.sql.query('SELECT MAX(t) AS storedT FROM track_points');
        expect(getSessionView(app).timeRange.toT - storedT).toBeLessThan(5000);
      }
    },
  );

  it('records without a user interface', async () => {
    await recordFixes(app, FIXES.slice(0, 50));
    await recorder.flush();
    for (const fix of FIXES.slice(50, 53)) await deliverFixes(relaunchApp(app), [fix]);
    expect(await countRows('track_points')).toBe(53);
  });

  it('stays paused', async () => {
    await recordFixes(app, FIXES.slice(0, 50));
    await recorder.pause();
    await relaunchWithUi();
    expect(getSessionView(app).isPaused).toBe(true);
  });

  it('saves the session without the place where the app was reopened', async () => {
    await recordFixes(app, FIXES.slice(0, 101));
    await recorder.flush();
    const fixesAtHome = FIXES.slice(-3).map((fix) => ({ ...fix, t: fix.t + 86_400_000 }));
    app.adapters.clock.setNow(fixesAtHome[0].t);
    await relaunchWithUi();
    await deliverFixes(app, fixesAtHome);
    expect((await saveRecording(app)).elapsedTimeS).toBe(100);
  });

  it('saves the way that the athlete went on without tapping Continue', async () => {
    await recordFixes(app, FIXES.slice(0, 101));
    await relaunchWithUi();
    await deliverFixes(app, FIXES.slice(101));
    expect((await saveRecording(app)).elapsedTimeS).toBe(300);
  });

  it('bridges a short interruption', async () => {
    await recordFixes(app, FIXES.slice(0, 101));
    app.adapters.clock.setNow(FIXES[200].t);
    await relaunchWithUi();
    await recorder.resume();
    await deliverFixes(app, FIXES.slice(200));
    expect(getSessionView(app).stats.movingTimeS).toBe(300);
  });

  it('counts neither the way home nor the night when continued a day later', async () => {
    await recordFixes(app, FIXES.slice(0, 101));
    await recorder.flush();
    const fixesAtHome = FIXES.slice(200).map((fix) => ({
      ...fix,
      t: fix.t + 86_400_000,
      lat: 47.6,
    }));
    app.adapters.clock.setNow(fixesAtHome[0].t);
    await relaunchWithUi();
    await recorder.resume();
    await deliverFixes(app, fixesAtHome);
    expect(getSessionView(app).stats).toMatchObject({
      movingTimeS: 200,
      distanceM: expect.closeTo(590, -1.4),
    });
  });

  it('saves what a headless process recorded before the app was reopened', async () => {
    await recordFixes(app, FIXES.slice(0, 101));
    app = relaunchApp(app);
    await deliverFixes(app, FIXES.slice(101));
    await app.services.start();
    expect((await saveRecording(app)).elapsedTimeS).toBe(290);
  });
});

describe('ending', () => {
  beforeEach(async () => {
    await recordFixes(app, FIXES);
    const details = { name: 'Spring', category: 'water', note: '' };
    await app.services.waypoints.addWaypoint(
      { sessionId: getSessionView(app).id },
      FIXES[10],
      details,
    );
  });

  it('creates one track on a double tap of Save', async () => {
    const { draft } = await recorder.getSavePreview();
    const request = { draft, name: 'Loop', note: '' };
    await Promise.all([recorder.save(request), recorder.save(request)]);
    expect(await countRows('tracks')).toBe(1);
  });

  it('stops location updates', async () => {
    await saveRecording(app);
    expect(app.adapters.location.isUpdating).toBe(false);
  });

  it('moves the waypoints to the saved track', async () => {
    const { trackId } = await saveRecording(app);
    expect(await app.services.waypoints.listWaypoints({ trackId })).toMatchObject([
      { name: 'Spring' },
    ]);
  });

  it('leaves no row after Discard, even with a write queued behind it', async () => {
    await Promise.all([recorder.discard(), Promise.resolve().then(() => recorder.flush())]);
    const tables = ['sessions', 'track_points', 'waypoints', 'recording_checkpoints'];
    expect(await Promise.all(tables.map(countRows))).toEqual([0, 0, 0, 0]);
  });
});
