import { render, screen } from '@testing-library/react-native';

import { createMemoryApp, relaunchApp } from '../dev/fakes/createMemoryApp';
import { getSessionView } from '../dev/simulation/driveRecorder';
import { createLinePath } from '../dev/simulation/paths';
import { simulateFixes } from '../dev/simulation/simulateFixes';
import { startFreeRecording } from '../dev/testing/recordingSteps';
import { pressControl, renderApp, replayFixes } from '../dev/testing/renderApp';
import { App } from './App';

describe('startup', () => {
  it('shows the error screen when the database does not open', async () => {
    const app = await createMemoryApp();
    app.adapters.databaseFaults.isOpenFailing = true;

    await renderApp(relaunchApp(app));

    expect(screen.getByText('Your tracks did not open')).toBeOnTheScreen();
  });

  it('opens the tabs when a retry succeeds', async () => {
    const app = await createMemoryApp();
    app.adapters.databaseFaults.isOpenFailing = true;
    await renderApp(relaunchApp(app));

    app.adapters.databaseFaults.isOpenFailing = false;
    await pressControl('Try again');

    expect(await screen.findByRole('tab', { name: 'Tracks' })).toBeOnTheScreen();
  });

  it('asks for an update when the database is newer than the app', async () => {
    const app = await createMemoryApp();
    await app.sql.execute('PRAGMA user_version = 99');

    await renderApp(relaunchApp(app));

    expect(screen.getByText(/saved by a newer version of Retrace/)).toBeOnTheScreen();
  });
});

describe('a render error', () => {
  function FailingMapView({ trail }) {
    if (trail?.tail.length > 3) throw new Error('Injected render failure.');
    return null;
  }

  afterEach(() => jest.restoreAllMocks());

  it('shows the recovery screen while the recording continues', async () => {
    jest.spyOn(console, 'error').mockImplementation(() => {});
    const app = await createMemoryApp();
    const startMs = app.adapters.clock.now();
    const fixes = simulateFixes({ path: createLinePath(300), speedMps: 3, startMs });
    render(<App services={app.services} MapView={FailingMapView} />);
    await startFreeRecording();

    await replayFixes(app, fixes.slice(0, 50));
    expect(screen.getByText('Your activity is still being recorded.')).toBeOnTheScreen();
    await replayFixes(app, fixes.slice(50));

    expect(getSessionView(app).pointCount).toBe(fixes.length);
  });
});
