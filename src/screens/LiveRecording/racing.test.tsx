import { act, screen } from '@testing-library/react-native';

import { createMemoryApp, MEMORY_APP_START_MS } from '../../../dev/fakes/createMemoryApp';
import { createLinePath } from '../../../dev/simulation/paths';
import { seedRoute, seedTrack } from '../../../dev/simulation/seedLibrary';
import { simulateFixes, toTrackPoints } from '../../../dev/simulation/simulateFixes';
import { startFreeRecording, startRace } from '../../../dev/testing/recordingSteps';
import { pressControl, renderApp, replayFixes } from '../../../dev/testing/renderApp';

const LINE = createLinePath(1200);
const BEST_POINTS = toTrackPoints(simulateFixes({ path: LINE, speedMps: 3 }));
const simulateRace = (options) =>
  simulateFixes({ path: LINE, speedMps: 4, startMs: MEMORY_APP_START_MS, ...options });

let app;
beforeEach(async () => {
  app = await createMemoryApp();
  await seedTrack(app.services, 'Loop', BEST_POINTS);
  await seedRoute(app.services, 'Plan', BEST_POINTS);
  await renderApp(app);
});

async function raceLoop(options) {
  await startRace('Loop');
  await replayFixes(app, simulateRace(options));
}

async function emitHeading(headingDeg, isCalibrated = true) {
  await act(async () => app.adapters.location.emitHeading({ headingDeg, isCalibrated }));
}

it('shows "New best!" and moves the trophy after a faster race', async () => {
  await raceLoop({});
  await pressControl('Stop');
  expect(await screen.findByRole('heading', { name: 'New best!' })).toBeOnTheScreen();
  expect(screen.getByText('5:00 on Loop, 1:40 faster')).toBeOnTheScreen();

  await pressControl('Save');
  await screen.findByLabelText(/^Calories/);
  await pressControl('Back');

  expect(
    await screen.findByRole('button', { name: /^Session, Today, 5:00.*best time/ }),
  ).toBeOnTheScreen();
});

it('auto-pauses and falls further behind during a 20 s stop', async () => {
  const fixes = simulateRace({ speedMps: (second) => (second > 100 ? 0 : 3), durationS: 120 });
  await startRace('Loop');
  await replayFixes(app, fixes.slice(0, 113));
  expect(screen.getByLabelText(/^−1[12] s behind/)).toBeOnTheScreen();

  await replayFixes(app, fixes.slice(113));

  expect(screen.getByText('Auto-paused')).toBeOnTheScreen();
  expect(screen.getByLabelText(/^−(19|20) s behind/)).toBeOnTheScreen();
});

it('shows the ghost, the lead and the projected time', async () => {
  await raceLoop({ durationS: 100 });
  expect(screen.getByLabelText('Ghost')).toBeOnTheScreen();
  expect(screen.getByLabelText(/^\+25 s ahead/)).toBeOnTheScreen();
  expect(screen.getByText('On pace for 6:07')).toBeOnTheScreen();
});

it('says when the ghost has finished first', async () => {
  await raceLoop({ speedMps: 2, durationS: 420 });
  expect(screen.getByText('Ghost finished in 6:40')).toBeOnTheScreen();
});

it('names the result at the finish', async () => {
  await raceLoop({});
  expect(screen.getByLabelText(/^[45]:\d\d New best!/)).toBeOnTheScreen();
});

it('races without a ghost on a track without a best time', async () => {
  await startRace('Plan');
  await replayFixes(app, simulateRace({ durationS: 20 }));
  expect(screen.getByText('Set your first time')).toBeOnTheScreen();
});

it('guides to a distant start and offers to start anyway', async () => {
  await raceLoop({ path: [{ x: -300, y: 0 }, ...LINE], durationS: 5 });
  expect(screen.getByText('280 m to the start')).toBeOnTheScreen();
  await pressControl('Start anyway');
  expect(screen.getByRole('button', { name: 'Stop' })).toBeOnTheScreen();
});

it('keeps the win of an athlete who jogs on past the finish', async () => {
  await raceLoop({ path: createLinePath(1700) });
  await pressControl('Stop');
  expect(await screen.findByRole('radio', { name: /^End at the finish line, 5:00/ })).toBeChecked();
  expect(screen.getByRole('heading', { name: 'New best!' })).toBeOnTheScreen();
});

it('says why a shortened race does not count', async () => {
  await raceLoop({ path: createLinePath(990) });
  await pressControl('Stop');
  expect(await screen.findByText(/You covered 82% of the route/)).toBeOnTheScreen();
});

describe('the compass', () => {
  it('names the turn from the heading', async () => {
    await raceLoop({ durationS: 20 });
    await emitHeading(45);
    expect(screen.getByText('Bear right')).toBeOnTheScreen();
    expect(screen.getByText(/^90° E · 1\.12 km to go/)).toBeOnTheScreen();
  });

  it('asks for a figure-eight while poorly calibrated', async () => {
    await raceLoop({ durationS: 20 });
    await emitHeading(90, false);
    await act(async () => app.adapters.clock.advance(3000));
    await emitHeading(93, false);
    expect(screen.getByText('Move your phone in a figure-eight.')).toBeOnTheScreen();
  });

  it('shows the distance back when off route', async () => {
    await raceLoop({ path: [...createLinePath(200), { x: 200, y: 104 }] });
    expect(screen.getByText('Off route · 100 m')).toBeOnTheScreen();
  });
});

it('navigates without a ghost', async () => {
  await pressControl(/^Loop/);
  await pressControl('Navigate');
  await pressControl('Start navigation');
  await screen.findByRole('button', { name: 'Stop' });
  await replayFixes(app, simulateRace({ durationS: 20 }));
  expect(screen.getByText(/km to go/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Ghost')).toBeNull();
});

it('guides back to the start of a free recording', async () => {
  await startFreeRecording();
  await replayFixes(app, simulateRace({ durationS: 101 }));
  await pressControl('Back to start');
  expect(screen.getByText('270° W · 0.40 km to start')).toBeOnTheScreen();
});

it('speaks no cue after Mute', async () => {
  const fixes = simulateRace({});
  await startRace('Loop');
  await pressControl('Mute voice cues');
  await replayFixes(app, fixes);
  expect(app.adapters.speech.spokenTexts).toEqual([]);
});
