import { defineState } from '../support/defineState';
import type { PreviewDriver } from '../support/PreviewDriver';
import { openRaceSetup, openSetup, raceLakeLoop } from '../support/recording';

const FAST_MPS = 3.38;
const SLOW_MPS = 3.1;

defineState('setup-race', async (preview) => {
  await openRaceSetup(preview, 'Lake loop');
  await preview.getText('Looking for GPS').waitFor();
  await preview.advance(2);
});

defineState('setup-race-empty', async (preview) => {
  await openSetup(preview, { library: 'empty' });
  await preview.press('Race a track', 'radio');
  await preview.advance(2);
});

defineState('setup-navigate', async (preview) => {
  await preview.open();
  await preview.press(/^Lake loop/);
  await preview.press('Navigate');
  await preview.press('In reverse', 'radio');
  await preview.advance(2);
});

defineState('race-approach', async (preview) => {
  await openRaceSetup(preview, 'Lake loop');
  await preview.press('Start race');
  await preview.getControl('Start anyway').waitFor();
  await preview.moveAthlete({ distanceM: 0, offsetM: 320 });
  await preview.advance(15);
});

defineState('race-ahead', (preview) => raceLakeLoop(preview, FAST_MPS, 800));

defineState('race-behind', (preview) => raceLakeLoop(preview, SLOW_MPS, 800));

defineState('race-first-time', async (preview) => {
  await preview.open();
  await preview.page.mouse.wheel(0, 600);
  await preview.press(/^High pass/);
  await preview.press('Race this track');
  await preview.press('Start race');
  await preview.getControl('Start anyway').waitFor();
  await preview.advance(900);
});

defineState('race-off-route', async (preview) => {
  await raceLakeLoop(preview, FAST_MPS, 700);
  await preview.setControls({ isOffRoute: true });
  await preview.advance(45);
});

defineState('race-calibration', async (preview) => {
  await raceLakeLoop(preview, FAST_MPS, 400);
  await preview.setControls({ compass: 'uncalibrated' });
  await preview.advance(6);
});

defineState('race-finished', (preview) => raceLakeLoop(preview, FAST_MPS, 1560));

defineState('navigate-live', async (preview) => {
  await preview.open();
  await preview.press(/^Ridge trail/);
  await preview.press('Navigate');
  await preview.press('Start navigation');
  await preview.getControl('Stop').waitFor();
  await preview.advance(2400);
});

defineState('save-new-best', async (preview) => {
  await raceLakeLoop(preview, FAST_MPS, 1560);
  await preview.press('Stop');
  await preview.getControl('Save').waitFor();
});

defineState('save-finish-line', async (preview) => {
  await raceLakeLoop(preview, FAST_MPS, 1450);
  await preview.setControls({ isRepeating: true });
  await preview.advance(220);
  await preview.press('Stop');
  await preview.getControl('Save').waitFor();
});

defineState('save-not-eligible', async (preview) => {
  await raceLakeLoop(preview, FAST_MPS, 1270);
  await preview.press('Stop');
  await preview.getControl('Save').waitFor();
});

defineState('race-minimized', async (preview) => {
  await raceLakeLoop(preview, FAST_MPS, 400);
  await preview.press('Minimize');
});

/** Gives Lake loop a name of 80 characters and opens its race up to the approach. */
async function startLongNamedRace(preview: PreviewDriver) {
  await openRaceSetup(preview, 'Around', {
    controls: { speedMps: FAST_MPS },
    seed: async ({ services: { tracks } }) => {
      const [lakeLoop] = await tracks.listTracks({ offset: 0, limit: 1 });
      const name =
        'Around the lake by the old boathouse, over the footbridge and back along the dam';
      await tracks.renameTrack(lakeLoop.id, name);
    },
  });
  await preview.press('Start race');
  await preview.getControl('Start anyway').waitFor();
}

defineState('race-approach-long-name', async (preview) => {
  await startLongNamedRace(preview);
  await preview.moveAthlete({ distanceM: 0, offsetM: 320 });
  await preview.advance(15);
});

for (const [name, durationS] of [
  ['save-new-best-long-name', 1560],
  ['save-not-eligible-long-name', 1270],
] as const) {
  defineState(name, async (preview) => {
    await startLongNamedRace(preview);
    await preview.advance(durationS);
    await preview.press('Stop');
    await preview.getControl('Save').waitFor();
  });
}
