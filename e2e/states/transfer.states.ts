import { createGpxText, type GpxTextOptions } from '../../dev/fixtures/createGpxText';
import { getRoutePoints, SAMPLE_ROUTES, type SampleRouteName } from '../../dev/samples/routes';
import { simulateSession } from '../../dev/samples/simulateSession';
import { defineState } from '../support/defineState';
import { chooseFiles, downloadFile, type TextFile } from '../support/files';
import type { PreviewDriver } from '../support/PreviewDriver';

const LONG_NAME =
  'The very long way around the lake, over the ridge and back down past the old mill';
const NOT_GPX: TextFile = { name: 'shopping-list.gpx', text: 'milk, eggs, bread' };
const PLANNED_ROUTE: TextFile = {
  name: 'pass.gpx',
  text: createGpxText(getRoutePoints(SAMPLE_ROUTES['High pass']), {
    name: 'Summer plan',
    type: 'hiking',
  }),
};

function createRunFile(
  routeName: SampleRouteName,
  day: number,
  options?: GpxTextOptions,
): TextFile {
  const startMs = Date.UTC(2026, 5, day, 7);
  const points = simulateSession(SAMPLE_ROUTES[routeName], { startMs, seed: day });
  return { name: `activity-2026-06-${day}.gpx`, text: createGpxText(points, options) };
}

async function importFiles(preview: PreviewDriver, files: TextFile[]): Promise<void> {
  await preview.open();
  await chooseFiles(preview, 'Import GPX', files);
}

defineState('import-progress', async (preview) => {
  await preview.open();
  const files = [10, 12, 14, 16].map((day) => createRunFile('Lake loop', day));
  await preview.run(({ adapters, tools }, texts) => {
    const inputFiles = texts.map(({ name, text }) => tools.createInputFile(name, text));
    // The third file never finishes loading, which holds the screen in this state.
    inputFiles[2].readChunks = () => ({
      [Symbol.asyncIterator]: () => ({ next: () => new Promise(() => {}) }),
    });
    adapters.files.pickFiles = async () => inputFiles;
  }, files);
  await preview.press('Import GPX');
  await preview.getText('Importing 3 of 4').waitFor();
});

defineState('import-activity', async (preview) => {
  await importFiles(
    preview,
    [10, 12].map((day) => createRunFile('Lake loop', day, { type: null })),
  );
  await preview.press('Run', 'radio');
});

defineState('import-result', async (preview) => {
  await importFiles(preview, [
    createRunFile('Lake loop', 10),
    PLANNED_ROUTE,
    createRunFile('Lake loop', 12, { name: 'Evening run' }),
  ]);
  await preview.getText('3 files imported').waitFor();
});

defineState('import-merged', async (preview) => {
  await importFiles(preview, [createRunFile('Lake loop', 10, { name: LONG_NAME }), NOT_GPX]);
  await preview.press('Add as session');
  await preview.getText('Added 1 session to Lake loop').waitFor();
});

defineState('import-error', async (preview) => {
  await importFiles(preview, [NOT_GPX]);
  await preview.getText('No track points found').waitFor();
});

defineState('export-picker', async (preview) => {
  await preview.open();
  await preview.press(/^Lake loop/);
  await preview.press('More actions');
  await preview.press('Export GPX');
  await preview.getText('Share GPX file').waitFor();
});

defineState('backup-card', async (preview) => {
  await preview.open({ library: 'empty' });
  await preview.press('Settings', 'tab');
  await preview.getText('About Retrace').scrollIntoViewIfNeeded();
});

defineState('backup-restore-result', async (preview) => {
  await preview.open();
  await preview.press('Settings', 'tab');
  const backup = await downloadFile(preview, 'Create backup');
  await preview.press('Done');
  await preview.run(({ services }) =>
    services.database.write((sql) => sql.run('DELETE FROM tracks')),
  );
  await chooseFiles(preview, 'Restore from backup', [backup]);
  await preview.getText('Backup restored').waitFor({ timeout: 60_000 });
});

defineState('backup-restore-error', async (preview) => {
  await preview.open({ library: 'empty' });
  await preview.press('Settings', 'tab');
  await chooseFiles(preview, 'Restore from backup', [NOT_GPX]);
  await preview.getText('Nothing was restored').waitFor();
});
