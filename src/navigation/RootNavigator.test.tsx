import { act, screen } from '@testing-library/react-native';

import { createInputFile } from '../../dev/fakes/createFakeFiles';
import {
  createMemoryApp,
  MEMORY_APP_START_MS,
  type MemoryApp,
} from '../../dev/fakes/createMemoryApp';
import { createGpxText } from '../../dev/fixtures/createGpxText';
import { createLinePath } from '../../dev/simulation/paths';
import { simulateFixes } from '../../dev/simulation/simulateFixes';
import { startFreeRecording, startRace, stopAndSave } from '../../dev/testing/recordingSteps';
import { pressControl, renderApp, replayFixes, typeText } from '../../dev/testing/renderApp';
import { createLinePoints, seedLineTrack } from '../../dev/testing/seedLineTrack';

const FIXES = simulateFixes({
  path: createLinePath(200),
  speedMps: 4,
  startMs: MEMORY_APP_START_MS,
});

let app: MemoryApp;
beforeEach(async () => {
  app = await createMemoryApp();
  await seedLineTrack(app.services, 'Loop');
  await renderApp(app);
});

async function openGpxFile() {
  const text = createGpxText(createLinePoints({ distanceM: 500 }), { name: 'Shared run' });
  await act(async () => app.adapters.files.openFile(createInputFile('run.gpx', text)));
  await screen.findByText('1 file imported');
}

describe('a race that was started on Track detail', () => {
  beforeEach(async () => {
    await startRace('Loop');
    await replayFixes(app, FIXES);
    await pressControl('Minimize');
  });

  it('offers no second race while it is minimized', () => {
    expect(screen.queryByRole('button', { name: 'Race this track' })).toBeNull();
  });

  it('can be reopened from there', async () => {
    await pressControl('Return to your activity');

    expect(screen.getByRole('button', { name: 'Stop' })).toBeOnTheScreen();
  });
});

describe('a file that is opened during a recording', () => {
  beforeEach(async () => {
    await startFreeRecording();
    await replayFixes(app, FIXES);
  });

  it('is not covered by the Save sheet', async () => {
    await pressControl('Stop');
    await screen.findByLabelText('Track name');

    await openGpxFile();

    expect(screen.queryByLabelText('Track name', { includeHiddenElements: true })).toBeNull();
  });

  it('leads back to the Save sheet with the typed name', async () => {
    await pressControl('Stop');
    await typeText('Track name', 'North shore');
    await openGpxFile();

    await pressControl('Done');

    expect(await screen.findByDisplayValue('North shore')).toBeOnTheScreen();
  });

  it('leaves no empty live screen behind after Save', async () => {
    await openGpxFile();
    await pressControl(/^Shared run/);
    await pressControl('Return to your activity');
    await stopAndSave('North shore');

    await pressControl('Back');

    expect(screen.getByRole('tab', { name: 'Tracks' })).toBeOnTheScreen();
  });
});
