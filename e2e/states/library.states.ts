import { defineState } from '../support/defineState';
import type { PreviewDriver } from '../support/PreviewDriver';

async function openTrack(preview: PreviewDriver, name: string): Promise<void> {
  await preview.press(new RegExp(`^${name},`));
  await preview.getControl('Race this track').waitFor();
}

async function chooseTrackAction(preview: PreviewDriver, label: string): Promise<void> {
  await preview.open();
  await openTrack(preview, 'Lake loop');
  await preview.press('More actions');
  await preview.press(label);
}

async function openProgress(preview: PreviewDriver): Promise<void> {
  await preview.press('Progress', 'tab');
  await preview.getText('Personal records').waitFor();
}

/** Opens a library with an 80-character name, sessions of over 10 hours and imperial units. */
function openExtremeLibrary(preview: PreviewDriver): Promise<void> {
  return preview.open({
    library: 'empty',
    seed: async ({ services, tools }) => {
      const name =
        'Grand traverse of the northern limestone ridges, by the old salt road and passes';
      const [firstPoints, bestPoints, latestPoints] = [5.5, 6, 5.8].map((speedMps, index) =>
        tools
          .toTrackPoints(
            tools.simulateFixes({
              path: tools.createLoopPath(240_000),
              speedMps,
              startMs: Date.UTC(2027, 0, 5 + index, 6),
              getEleM: (distanceM) => 1200 + 500 * Math.sin(distanceM / 4000),
            }),
          )
          .filter((_, pointIndex) => pointIndex % 10 === 0),
      );
      const overrides = { activityType: 'cycle' } as const;
      const { trackId } = await tools.seedTrack(services, name, firstPoints, overrides);
      await tools.seedSession(services, trackId, bestPoints, overrides);
      await tools.seedSession(services, trackId, latestPoints, overrides);
      await services.settings.updateSettings({ units: 'imperial' });
    },
  });
}

defineState('tracks-empty', async (preview) => {
  await preview.open({ library: 'empty' });
  await preview.getText('No tracks yet').waitFor();
});

defineState('tracks-list', async (preview) => {
  await preview.open();
  await preview.getText('Lake loop').waitFor();
});

defineState('tracks-long-values', async (preview) => {
  await openExtremeLibrary(preview);
  await preview.getText('Your tracks').waitFor();
});

defineState('track-detail', async (preview) => {
  await preview.open();
  await openTrack(preview, 'Lake loop');
});

defineState('track-sessions', async (preview) => {
  await preview.open();
  await openTrack(preview, 'Lake loop');
  await preview.getControl(/^Session, Today/).evaluate((row) => row.scrollIntoView());
});

defineState('track-waypoints', async (preview) => {
  await preview.open();
  await openTrack(preview, 'High pass');
  await preview.getText('Touch and hold the map').scrollIntoViewIfNeeded();
});

defineState('track-no-sessions', async (preview) => {
  await preview.open();
  await openTrack(preview, 'High pass');
  await preview.getText('Highest point').waitFor();
});

defineState('track-map-unavailable', async (preview) => {
  await preview.open({ controls: { isMapFailing: true } });
  await openTrack(preview, 'Lake loop');
  await preview.getText('Map unavailable').waitFor();
});

defineState('track-long-values', async (preview) => {
  await openExtremeLibrary(preview);
  await openTrack(preview, 'Grand traverse .*');
});

defineState('track-rename', async (preview) => {
  await chooseTrackAction(preview, 'Rename');
  await preview.getControl('Save name').waitFor();
});

defineState('track-delete-confirm', async (preview) => {
  await chooseTrackAction(preview, 'Delete');
  await preview.getText('Delete this track?').waitFor();
});

defineState('waypoint-edit', async (preview) => {
  await preview.open();
  await openTrack(preview, 'High pass');
  await preview.press(/^Pass hut, Shelter/);
  await preview.getText('Edit waypoint').waitFor();
});

defineState('progress-empty', async (preview) => {
  await preview.open({ library: 'empty' });
  await preview.press('Progress', 'tab');
  await preview.getText('No progress yet').waitFor();
});

defineState('progress-overview', async (preview) => {
  await preview.open();
  await openProgress(preview);
  await preview.press('Run', 'radio');
});

defineState('progress-months', async (preview) => {
  await preview.open();
  await openProgress(preview);
  await preview.press('Months', 'radio');
  await preview.press(/^Moving/, 'radio');
  await preview.press(/^November 2026/, 'radio');
});

defineState('progress-long-values', async (preview) => {
  await openExtremeLibrary(preview);
  await openProgress(preview);
  await preview.press('Years', 'radio');
  await preview.press(/^Ascent/, 'radio');
});
