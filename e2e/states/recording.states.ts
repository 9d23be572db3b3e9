import { defineState } from '../support/defineState';
import { openSetup, recordFreely } from '../support/recording';

defineState('setup-free', async (preview) => {
  await openSetup(preview);
  await preview.getText('Looking for GPS').waitFor();
  await preview.advance(2);
});

defineState('setup-first-run', async (preview) => {
  await openSetup(preview, { library: 'empty', controls: { isBatteryOptimized: true } });
  await preview.getText('Avoid gaps in your route').waitFor();
});

defineState('setup-permission-denied', async (preview) => {
  await openSetup(preview, { controls: { permission: 'denied' } });
  await preview.getControl('Open Settings').waitFor();
});

defineState('setup-approximate-location', async (preview) => {
  await openSetup(preview, { controls: { permission: 'approximate' } });
  await preview.getControl('Open Settings').waitFor();
});

defineState('setup-location-off', async (preview) => {
  await openSetup(preview, { controls: { isLocationOff: true } });
  await preview.getControl('Turn on').waitFor();
});

defineState('live-waiting-for-gps', (preview) =>
  recordFreely(preview, 5, { controls: { gps: 'noLocation' } }),
);

defineState('live-recording', (preview) => recordFreely(preview, 500));

defineState('live-ten-hours', async (preview) => {
  await recordFreely(preview, 36_200, { controls: { isRepeating: true } });
  await preview.setControls({ isStopped: true });
  await preview.advance(90);
});

defineState('live-paused', async (preview) => {
  await recordFreely(preview, 500);
  await preview.press('Pause');
  await preview.setControls({ isStopped: true });
  await preview.advance(40);
});

defineState('live-auto-paused', async (preview) => {
  await recordFreely(preview, 500);
  await preview.setControls({ isStopped: true });
  await preview.advance(20);
});

defineState('live-map-unavailable', async (preview) => {
  await recordFreely(preview, 500, { controls: { isMapFailing: true } });
  await preview.getText('Map unavailable').waitFor();
});

defineState('live-write-error', async (preview) => {
  await recordFreely(preview, 500);
  await preview.setControls({ isDatabaseWriteFailing: true });
  await preview.advance(10);
});

defineState('live-recovered', async (preview) => {
  await recordFreely(preview, 500);
  await preview.relaunch();
  await preview.getControl('Continue').waitFor();
});

defineState('live-minimized', async (preview) => {
  await recordFreely(preview, 500);
  await preview.press('Minimize');
});

defineState('waypoint-add', async (preview) => {
  await recordFreely(preview, 500);
  await preview.press('Add waypoint');
  await preview.press('Water', 'radio');
  await preview.page.getByLabel('Name').fill('Spring');
});

defineState('backtrack-live', async (preview) => {
  await recordFreely(preview, 700);
  await preview.press('Back to start');
  await preview.setControls({ isTurnedBack: true });
  await preview.advance(100);
});

defineState('save-new-track', async (preview) => {
  await recordFreely(preview, 900);
  await preview.press('Stop');
  await preview.page.getByLabel('Track name').click();
  await preview.page.getByLabel('Track name').fill('North shore');
});

defineState('save-validation-error', async (preview) => {
  await recordFreely(preview, 900);
  await preview.press('Stop');
  await preview.press('Save');
});

defineState('save-discard-confirm', async (preview) => {
  await recordFreely(preview, 900);
  await preview.press('Stop');
  await preview.press('Discard');
});

defineState('save-route-match', async (preview) => {
  await recordFreely(preview, 1700);
  await preview.press('Stop');
  await preview.getControl(/^Add as a session/, 'radio').waitFor();
});
