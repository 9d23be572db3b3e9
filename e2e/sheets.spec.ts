import type { PreviewDriver } from './support/PreviewDriver';
import { recordFreely } from './support/recording';
import { expect, test } from './support/test';

function openTextFile(preview: PreviewDriver) {
  return preview.run(({ adapters, tools }) =>
    adapters.files.openFile(tools.createInputFile('notes.gpx', 'Milk and bread')),
  );
}

test('a double tap on Save waypoint adds one waypoint', async ({ preview, page }) => {
  await recordFreely(preview, 30, { library: 'empty' });
  await preview.press('Add waypoint');
  await page.getByLabel('Name').pressSequentially('Spring');

  await preview.getControl('Save waypoint').dblclick({ delay: 40 });

  await page.getByRole('dialog').first().waitFor({ state: 'detached' });
  await expect(page.getByLabel('Spring, view waypoint')).toHaveCount(1);
});

test('a double tap on Save stores one track', async ({ preview, page }) => {
  await recordFreely(preview, 30, { library: 'empty' });
  await preview.press('Stop');
  await page.getByLabel('Track name').pressSequentially('Loop');

  await preview.getControl('Save').dblclick({ delay: 40 });

  await preview.getText('Splits').waitFor();
  await preview.press('Back');
  await expect(page.getByRole('button', { name: /^Loop, Run.*1 session/ })).toHaveCount(1);
});

test('an opened file hides the Save sheet until the import is closed', async ({
  preview,
  page,
}) => {
  await recordFreely(preview, 30, { library: 'empty' });
  await preview.press('Stop');
  await page.getByLabel('Track name').pressSequentially('Loop');

  await openTextFile(preview);
  await preview.press('Done');

  await expect(page.getByLabel('Track name')).toHaveValue('Loop');
});

test('a sheet that is closed while it opens leaves the screen', async ({ preview, page }) => {
  await preview.open({ library: 'empty' });

  await preview.run(async ({ services: { emergencyAlert } }) => {
    emergencyAlert.openAlert();
    while (!document.querySelector('[role=dialog]'))
      await new Promise((resolve) => setTimeout(resolve));
    emergencyAlert.closeAlert();
  });

  await expect(page.getByRole('dialog')).toHaveCount(0);
});
