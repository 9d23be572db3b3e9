import { screen } from '@testing-library/react-native';

import { createMemoryApp } from '../../../dev/fakes/createMemoryApp';
import { createLinePath } from '../../../dev/simulation/paths';
import { seedTrack } from '../../../dev/simulation/seedLibrary';
import { simulateFixes, toTrackPoints } from '../../../dev/simulation/simulateFixes';
import { openSetup, startFreeRecording } from '../../../dev/testing/recordingSteps';
import { pressControl, renderApp, replayFixes } from '../../../dev/testing/renderApp';

let app;
beforeEach(async () => {
  app = await createMemoryApp();
});

async function discardRecording() {
  await pressControl('Stop');
  await pressControl('Discard');
  await pressControl('Discard activity');
}

describe('location access', () => {
  it('explains a denied permission, links to Settings and creates no session', async () => {
    Object.assign(app.adapters.location, {
      permission: 'undetermined',
      permissionAnswer: 'denied',
    });
    await renderApp(app);

    await openSetup();
    await pressControl('Open Settings');

    expect(screen.getByText('Allow location to record')).toBeOnTheScreen();
    expect(app.adapters.system.openedTargets).toEqual(['settings:app']);
    expect(await app.sql.query('SELECT id FROM sessions')).toEqual([]);
  });

  it('offers Start once the permission is granted in Settings', async () => {
    app.adapters.location.permission = 'denied';
    await renderApp(app);
    await openSetup();
    await screen.findByText('Allow location to record');

    app.adapters.location.permission = 'granted';

    expect(await screen.findByRole('button', { name: 'Start', disabled: false })).toBeOnTheScreen();
  });

  it('asks for precise location when only the approximate one is allowed', async () => {
    app.adapters.location.permission = 'approximate';
    await renderApp(app);

    await openSetup();

    expect(await screen.findByText('Turn on precise location')).toBeOnTheScreen();
  });

  it('shows a banner and disables Start while location is off', async () => {
    app.adapters.location.hasServices = false;
    await renderApp(app);

    await openSetup();

    expect(await screen.findByText('Location is turned off')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Start' })).toBeDisabled();
  });
});

it('remembers the last activity type', async () => {
  await renderApp(app);
  await startFreeRecording('Hike');
  await discardRecording();

  await openSetup();

  expect(await screen.findByRole('radio', { name: 'Hike', checked: true })).toBeOnTheScreen();
});

it('explains battery optimization only until the first start', async () => {
  app.adapters.system.hasBatteryOptimization = true;
  await renderApp(app);
  await openSetup();
  await screen.findByText('Avoid gaps in your route');
  await pressControl('Start');
  await discardRecording();

  await openSetup();
  await screen.findByText('Looking for GPS');

  expect(screen.queryByText('Avoid gaps in your route')).toBeNull();
});

describe('the track picker', () => {
  const simulateAt = (lat) =>
    simulateFixes({ path: createLinePath(1000), speedMps: 4, origin: { lat, lon: 11 } });

  beforeEach(async () => {
    await seedTrack(app.services, 'Near', toTrackPoints(simulateAt(47.001)), {
      activityType: 'ski',
    });
    await seedTrack(app.services, 'Far', toTrackPoints(simulateAt(47.1)));
    await renderApp(app);
    await openSetup();
    await screen.findByText('Looking for GPS');
    await replayFixes(app, simulateAt(47).slice(0, 1));
    await pressControl('Race a track', 'radio');
  });

  it('lists the nearest start first', async () => {
    const rows = await screen.findAllByRole('radio', { name: /Starts/ });
    expect(rows[0]).toHaveAccessibleName(/^Near.*best 4:10\sStarts 111 m away/);
  });

  it('gives the race the activity type of the track', async () => {
    await pressControl(/^Near/, 'radio');
    await pressControl('Start race');
    await screen.findByRole('button', { name: 'Start anyway' });
    expect(app.services.recorder.store.getState().recording.plan.activityType).toBe('ski');
  });
});
