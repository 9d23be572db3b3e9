import { screen } from '@testing-library/react-native';

import { MEMORY_APP_START_MS, type MemoryApp } from '../../../dev/fakes/createMemoryApp';
import { createLinePath } from '../../../dev/simulation/paths';
import { simulateFixes } from '../../../dev/simulation/simulateFixes';
import { createAppWithContact } from '../../../dev/testing/emergencyFixtures';
import { pressControl, renderApp, replayFixes } from '../../../dev/testing/renderApp';

const FIXES = simulateFixes({
  path: createLinePath(120),
  speedMps: 3,
  startMs: MEMORY_APP_START_MS,
});

describe('SOS during a recording', () => {
  let app: MemoryApp;
  beforeEach(async () => {
    app = await createAppWithContact();
    await renderApp(app);
    await pressControl('Start activity');
    await pressControl('Start');
    await screen.findByRole('button', { name: 'Stop' });
    await replayFixes(app, FIXES.slice(0, 21));
  });

  it("uses the recording's fix without waiting", async () => {
    const { lat, lon } = FIXES[20];
    app.adapters.location.lastKnownFix = null;
    // The stored points are excluded, which leaves the recorder as the only source.
    await app.sql.run('UPDATE track_points SET accuracyM = NULL');

    await pressControl('SOS');
    await pressControl('Open SMS');

    expect(app.adapters.sms.composedMessages[0].message).toContain(
      `My position:\n${lat.toFixed(5)}, ${lon.toFixed(5)}`,
    );
  });

  it('records every fix during and after the alert', async () => {
    await pressControl('SOS');
    await pressControl('Open SMS');
    await replayFixes(app, FIXES.slice(21, 31));
    await pressControl('Close');
    await replayFixes(app, FIXES.slice(31));

    expect(app.services.recorder.store.getState().recording?.session).toMatchObject({
      isPaused: false,
      pointCount: FIXES.length,
    });
  });
});
