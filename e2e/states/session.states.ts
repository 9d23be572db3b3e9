import { defineState } from '../support/defineState';
import type { PreviewDriver } from '../support/PreviewDriver';
import {
  chooseAction,
  compareSession,
  dragAcrossChart,
  getChart,
  openSession,
  scrollToCard,
} from '../support/sessionSteps';

/** The index of the Lake loop session that stopped early. */
const UNFINISHED_SESSION_INDEX = 3;

async function openSampleSession(preview: PreviewDriver, trackName = 'Lake loop', index = 0) {
  await preview.open();
  await openSession(preview, trackName, index);
}

/** Opens a 100 km ride of over 10 hours, with a manual pause, a GPS gap and a long name. */
async function openLongSession(preview: PreviewDriver) {
  await preview.open({
    library: 'empty',
    seed: ({ services, tools }) => {
      const fixes = tools.simulateFixes({
        path: tools.createLoopPath(102_000),
        speedMps: (_, distanceM) => 2.9 + 0.9 * Math.sin(distanceM / 2900),
        getEleM: (distanceM) => 1500 + 900 * Math.sin(distanceM / 9000),
        noiseM: 3,
      });
      const points = [
        ...tools.toTrackPoints([...fixes.slice(0, 6000), ...fixes.slice(6300, 20_000)], 0),
        ...tools.toTrackPoints(fixes.slice(20_600), 1),
      ];
      const name =
        'Grand tour of the three valleys by way of the old salt road and both high passes';
      return tools.seedTrack(services, name, points, { activityType: 'cycle' });
    },
  });
  await openSession(preview, 'Grand tour');
}

defineState('session-detail', (preview) => openSampleSession(preview));

defineState('session-diagrams', async (preview) => {
  await openSampleSession(preview);
  await dragAcrossChart(getChart(preview, 'Elevation profile'), 0.2, 0.55);
  await scrollToCard(preview, 'Elevation profile');
});

defineState('session-splits', async (preview) => {
  await openSampleSession(preview);
  await scrollToCard(preview, 'Splits');
});

defineState('session-not-counted', (preview) =>
  openSampleSession(preview, 'Lake loop', UNFINISHED_SESSION_INDEX),
);

defineState('session-no-elevation', async (preview) => {
  await openSampleSession(preview, 'Canal walk');
  await scrollToCard(preview, 'Elevation profile');
});

defineState('session-two-points', async (preview) => {
  await preview.open({
    library: 'empty',
    seed: ({ services, tools }) => {
      const fixes = tools.simulateFixes({ path: tools.createLinePath(90), speedMps: 3 });
      return tools.seedTrack(services, 'Dash', tools.toTrackPoints([fixes[0], fixes[30]]));
    },
  });
  await openSession(preview, 'Dash');
  await scrollToCard(preview, 'Elevation profile');
});

defineState('session-long', openLongSession);

defineState('session-long-imperial', async (preview) => {
  await openLongSession(preview);
  await preview.run(({ services }) => services.settings.updateSettings({ units: 'imperial' }));
  await scrollToCard(preview, 'Elevation profile');
});

defineState('session-compare-picker', async (preview) => {
  await openSampleSession(preview, 'Lake loop', 1);
  await preview.press('Compare');
  await preview.getText('Compare with').waitFor();
});

defineState('session-compare', async (preview) => {
  await openSampleSession(preview);
  await compareSession(preview);
  await scrollToCard(preview, 'Compare');
});

defineState('session-compare-diagrams', async (preview) => {
  await openSampleSession(preview);
  await compareSession(preview);
  await dragAcrossChart(getChart(preview, 'Speed'), 0.2, 0.55);
  await scrollToCard(preview, 'Elevation profile');
});

defineState('session-compare-different-lengths', async (preview) => {
  await openSampleSession(preview, 'Lake loop', UNFINISHED_SESSION_INDEX);
  await compareSession(preview);
  await scrollToCard(preview, 'Speed');
});

defineState('session-delete-confirm', async (preview) => {
  await openSampleSession(preview);
  await chooseAction(preview, 'Delete');
});

async function selectTrim(preview: PreviewDriver, trackName: string, sessionIndex: number) {
  await openSampleSession(preview, trackName, sessionIndex);
  await chooseAction(preview, 'Trim');
  await dragAcrossChart(getChart(preview, 'Speed over'), 1, 0.78);
  await preview.getText(/^Cuts/).waitFor();
}

defineState('session-trim', (preview) => selectTrim(preview, 'Lake loop', 0));

defineState('session-trim-confirm', async (preview) => {
  await selectTrim(preview, 'Ridge trail', 1);
  await preview.press('Trim');
});
