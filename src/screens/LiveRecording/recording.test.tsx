import { act, screen } from '@testing-library/react-native';

import {
  createMemoryApp,
  MEMORY_APP_START_MS,
  relaunchApp,
} from '../../../dev/fakes/createMemoryApp';
import { recordFixes } from '../../../dev/simulation/driveRecorder';
import { createLinePath, createLoopPath } from '../../../dev/simulation/paths';
import { seedTrack } from '../../../dev/simulation/seedLibrary';
import { simulateFixes, toTrackPoints } from '../../../dev/simulation/simulateFixes';
import { startFreeRecording, stopAndSave } from '../../../dev/testing/recordingSteps';
import { pressControl, renderApp, replayFixes, typeText } from '../../../dev/testing/renderApp';

const simulateRun = (options) =>
  simulateFixes({
    path: createLinePath(10_000),
    speedMps: 3,
    startMs: MEMORY_APP_START_MS,
    ...options,
  });
const RUN = simulateRun({ durationS: 120 });

let app;
beforeEach(async () => {
  app = await createMemoryApp();
});

async function recordRun(fixes = RUN, activityLabel = 'Run') {
  await renderApp(app);
  await startFreeRecording(activityLabel);
  await replayFixes(app, fixes);
}

describe('saving', () => {
  it('lists a 1 km walk with its distance and its moving time as the best time', async () => {
    await recordRun(simulateRun({ path: createLoopPath(1000), speedMps: 1.25 }), 'Walk');

    await stopAndSave('Loop');
    expect(screen.getByLabelText('Moving time 13:20')).toBeOnTheScreen();
    await pressControl('Back');

    expect(
      await screen.findByRole('button', { name: /^Loop.*(0\.99|1\.00) km.*13:20/ }),
    ).toBeOnTheScreen();
  });

  it('shows 343 kcal for a 30-minute run at 70 kg', async () => {
    await recordRun(simulateRun({ durationS: 1800 }));
    expect(screen.getByLabelText('kcal 343')).toBeOnTheScreen();

    await stopAndSave('Long run');

    expect(screen.getByLabelText('Calories 343 kcal')).toBeOnTheScreen();
  });

  it('requires a name', async () => {
    await recordRun();
    await pressControl('Stop');
    await pressControl('Save');
    expect(screen.getByText('Enter a name.')).toBeOnTheScreen();
  });

  it('keeps the typed name after Keep going', async () => {
    await recordRun();
    await pressControl('Stop');
    await typeText('Track name', 'Canal');
    await pressControl('Keep going');
    await pressControl('Stop');
    expect(await screen.findByLabelText('Track name')).toHaveDisplayValue('Canal');
  });

  it('names a full disk and saves on a later try', async () => {
    await recordRun();
    await pressControl('Stop');
    await typeText('Track name', 'Canal');
    app.adapters.databaseFaults.remainingWriteCount = 1;
    await pressControl('Save');
    expect(await screen.findByText(/storage is full/)).toBeOnTheScreen();

    app.adapters.databaseFaults.remainingWriteCount = Infinity;
    await pressControl('Save');

    expect(await screen.findByLabelText('Moving time 2:00')).toBeOnTheScreen();
  });

  it('deletes the session after a confirmed Discard', async () => {
    await recordRun();
    await pressControl('Stop');
    await pressControl('Discard');
    await pressControl('Discard activity');
    await screen.findByText('No tracks yet');
    expect(await app.sql.query('SELECT id FROM sessions')).toEqual([]);
  });
});

describe('a repeat of an existing track', () => {
  beforeEach(async () => {
    await seedTrack(
      app.services,
      'Canal',
      toTrackPoints(simulateRun({ durationS: 120, startMs: 0 })),
    );
    await recordRun();
    await pressControl('Stop');
    await screen.findByText('This looks like Canal. Add it as a session?');
  });

  it('is a new track by default', () => {
    expect(screen.getByRole('radio', { name: 'Save as a new track' })).toBeChecked();
  });

  it('joins the track after a tap', async () => {
    await pressControl(/^Add as a session/, 'radio');
    await pressControl('Save');
    await screen.findByLabelText(/^Calories/);
    expect(await app.services.tracks.listTracks({ offset: 0, limit: 5 })).toMatchObject([
      { sessionCount: 2 },
    ]);
  });
});

describe('the live panel', () => {
  it('waits for GPS before the first fix', async () => {
    await recordRun([]);
    expect(screen.getByText('Waiting for GPS')).toBeOnTheScreen();
  });

  it('switches from speed to pace on a tap', async () => {
    await recordRun();
    await pressControl(/^Speed 10\.8 km\/h/);
    expect(screen.getByRole('button', { name: /^Pace 5:33\/km/ })).toBeOnTheScreen();
  });

  it('shows weak GPS and keeps the time running without fixes', async () => {
    await recordRun();
    await act(async () => app.adapters.clock.advance(20_000));
    expect(screen.getByText('Weak GPS')).toBeOnTheScreen();
    expect(screen.getByLabelText('Time 2:20')).toBeOnTheScreen();
  });

  it('stops the moving time and not the elapsed time during a pause', async () => {
    await recordRun();
    await pressControl('Pause');
    await act(async () => app.adapters.clock.advance(30_000));
    expect(screen.getByLabelText('Moving · 2:30 elapsed 2:00')).toBeOnTheScreen();
  });

  it('shows a failed write until a retry succeeds', async () => {
    await recordRun(RUN.slice(0, 60));
    app.adapters.databaseFaults.remainingWriteCount = 0;
    await replayFixes(app, RUN.slice(60));
    expect(screen.getByText(/storage is full/)).toBeOnTheScreen();

    app.adapters.databaseFaults.remainingWriteCount = Infinity;
    await pressControl('Retry');

    expect(screen.queryByText(/storage is full/)).toBeNull();
  });

  it('keeps the screen awake until the recording ends', async () => {
    await recordRun();
    expect(app.adapters.system.isKeptAwake).toBe(true);
    await stopAndSave('Canal');
    expect(app.adapters.system.isKeptAwake).toBe(false);
  });
});

it('keeps recording while the screen is minimized', async () => {
  await recordRun(RUN.slice(0, 60));
  await pressControl('Minimize');
  await replayFixes(app, RUN.slice(60));
  await pressControl('Return to your activity');
  expect(await screen.findByLabelText('Time 2:00')).toBeOnTheScreen();
});

it('shows a waypoint on the live map and on the saved track', async () => {
  await recordRun(RUN.slice(0, 60));
  await pressControl('Add waypoint');
  await replayFixes(app, RUN.slice(60));
  await typeText('Name', 'Spring');
  await pressControl('Water', 'radio');
  await pressControl('Save waypoint');
  expect(await screen.findByLabelText('Spring, water waypoint')).toBeOnTheScreen();

  await stopAndSave('Canal');
  await pressControl('Back');
  await pressControl(/^Canal/);

  expect(await screen.findByLabelText('Spring, water waypoint')).toBeOnTheScreen();
  expect(await app.sql.query('SELECT lon FROM waypoints')).toEqual([{ lon: RUN[59].lon }]);
});

describe('after a crash', () => {
  beforeEach(async () => {
    await recordFixes(app, RUN.slice(0, 62));
    app = relaunchApp(app);
    await renderApp(app);
  });

  it('continues the session', async () => {
    await pressControl('Continue');
    await replayFixes(app, RUN.slice(90));
    expect(screen.getByLabelText('Time 2:00')).toBeOnTheScreen();
  });

  it('saves the session', async () => {
    await pressControl('Finish and save');
    await typeText('Track name', 'Canal');
    await pressControl('Save');
    await screen.findByLabelText(/^Calories/);
    expect(screen.getByLabelText('Moving time 1:01')).toBeOnTheScreen();
  });
});
