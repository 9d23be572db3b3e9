import { raceLakeLoop, recordFreely } from './support/recording';
import { expect, test } from './support/test';

test('a saved recording is listed after a relaunch', async ({ preview, page }) => {
  await recordFreely(preview, 300, { library: 'empty', controls: { speedMps: 4 } });
  await preview.press('Stop');
  await page.getByLabel('Track name').pressSequentially('North shore');
  await preview.press('Save');
  await expect(preview.getText('Splits')).toBeVisible();

  await preview.relaunch();

  await expect(preview.getControl(/^North shore.*1\.[12]\d km/)).toBeVisible();
});

test('a recording continues after a crash', async ({ preview, page }) => {
  await recordFreely(preview, 60, { library: 'empty' });
  await preview.relaunch();

  await preview.press('Continue');
  await preview.advance(61);

  await expect(page.getByLabel(/^Time 2:0\d/)).toBeVisible();
});

test('a tap outside the Save sheet resumes the recording', async ({ preview, page }) => {
  await recordFreely(preview, 30, { library: 'empty' });
  await preview.press('Stop');
  await preview.getControl('Save').waitFor();

  // The backdrop ignores taps until the sheet has finished opening.
  await expect(async () => {
    await page.mouse.click(195, 200);
    await expect(preview.getControl('Pause')).toBeVisible({ timeout: 2000 });
  }).toPass();
});

test('a tap outside a sheet asks before it drops typed text', async ({ preview, page }) => {
  await recordFreely(preview, 30, { library: 'empty' });
  await preview.press('Add waypoint');
  // Unlike `fill`, a click waits until the sheet has opened and its backdrop takes taps.
  await page.getByLabel('Name').click();
  await page.keyboard.type('Spring');

  await page.mouse.click(195, 200);
  await preview.press('Keep editing');

  await expect(page.getByLabel('Name')).toHaveValue('Spring');
});

test('a faster race becomes the best time', async ({ preview }) => {
  await raceLakeLoop(preview, 4, 1330);
  await preview.press('Stop');
  await preview.press('Save');
  await preview.getText('Splits').waitFor();

  await preview.press('Back');

  await expect(preview.getControl(/^Session, Today, 21:\d\d.*best time/)).toBeVisible();
});
