import { chooseFiles, downloadFile } from './support/files';
import { expect, test } from './support/test';

test('imports a track that it exported', async ({ preview }) => {
  await preview.open();
  await preview.press(/^Lake loop/);
  await preview.press('More actions');
  await preview.press('Export GPX');
  const file = await downloadFile(preview, 'Share GPX file');
  await preview.press('Back');

  await chooseFiles(preview, 'Import GPX', [file]);

  await expect(preview.getText('1 file imported')).toBeVisible();
  await expect(preview.getText(/Progress counts it once/)).toBeVisible();
});

test('restores a deleted track from a backup', async ({ preview }) => {
  await preview.open({
    library: 'empty',
    seed: ({ services, tools }) =>
      tools.seedRoute(services, 'Pass', tools.getRoutePoints(tools.SAMPLE_ROUTES['High pass'])),
  });
  await preview.press('Settings', 'tab');
  const backup = await downloadFile(preview, 'Create backup');
  await preview.press('Done');
  await preview.run(({ services }) =>
    services.database.write((sql) => sql.run('DELETE FROM tracks')),
  );
  await preview.relaunch();
  await preview.press('Settings', 'tab');

  await chooseFiles(preview, 'Restore from backup', [backup]);
  await preview.press('Done');
  await preview.press('Tracks', 'tab');

  await expect(preview.getControl(/^Pass/)).toBeVisible();
});
