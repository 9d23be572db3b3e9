import { getComposedMessages } from './support/emergencySteps';
import { chooseFiles, downloadFile } from './support/files';
import type { PreviewDriver } from './support/PreviewDriver';
import { chooseAction, compareSession, getChart } from './support/sessionSteps';
import { expect, test } from './support/test';

const DIAGRAM_TITLES = ['Elevation profile', 'Speed', 'Distance over time', 'Time development'];

function typeText(preview: PreviewDriver, label: string, text: string) {
  return preview.getControl(label, 'textbox').pressSequentially(text);
}

test('a new user records, races, compares, alerts and transfers', async ({ preview, page }) => {
  test.slow();

  await test.step('a fresh install shows the empty state', async () => {
    await preview.open({ library: 'empty', controls: { permission: 'denied', speedMps: 1.6 } });
    await expect(preview.getText('No tracks yet')).toBeVisible();
  });

  await test.step('a denied permission is explained', async () => {
    await preview.press('Start activity');
    await expect(preview.getControl('Open Settings')).toBeVisible();
    await preview.setControls({ permission: 'granted' });
  });

  await test.step('a 1 km walk with a waypoint becomes a track', async () => {
    await preview.press('Walk', 'radio');
    await preview.press('Start');
    await preview.getControl('Stop').waitFor();
    await preview.advance(300);
    await preview.press('Add waypoint');
    await typeText(preview, 'Name', 'Spring');
    await preview.press('Water', 'radio');
    await preview.press('Save waypoint');
    await expect(preview.getControl('Spring, water waypoint')).toBeVisible();
    await preview.advance(326);
    await preview.press('Stop');
    await typeText(preview, 'Track name', 'Loop');
    await preview.press('Save');
    await preview.getText('Splits').waitFor();
    await preview.press('Back');
    await expect(
      preview.getControl(/^Loop, Walk, (0\.9[89]|1\.0[0-2]) km.*best time 10:25/),
    ).toBeVisible();
  });

  await test.step('a stop in a race auto-pauses and loses time', async () => {
    await preview.press(/^Loop, Walk/);
    await preview.press('Race this track');
    await preview.press('Start race');
    await preview.getControl('Start anyway').waitFor();
    await preview.advance(100);
    await preview.setControls({ isStopped: true });
    await preview.advance(20);
    await expect(preview.getText('Auto-paused')).toBeVisible();
    await expect(page.getByLabel(/^−[12]\d s behind/)).toBeVisible();
  });

  await test.step('SOS asks for a contact and then opens the composer', async () => {
    await preview.press('SOS');
    await typeText(preview, 'Phone number', '+44 7700 900123');
    await preview.press('Save and continue');
    await preview.press('Open SMS');
    await preview.getText('Check your messages').waitFor();
    const [{ phone, message }] = await getComposedMessages(preview);
    expect(phone).toBe('+447700900123');
    expect(message).toMatch(/\d+\.\d{5}, \d+\.\d{5}.*Time: /s);
    await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();
  });

  await test.step('a faster finish is the new best', async () => {
    await preview.setControls({ isStopped: false, speedMps: 2.4 });
    await preview.advance(370);
    await preview.press('Stop');
    await expect(preview.getControl('New best!', 'heading')).toBeVisible();
    await preview.press('Save');
  });

  await test.step('Compare overlays the first session', async () => {
    await compareSession(preview);
    for (const title of DIAGRAM_TITLES) {
      await expect(getChart(preview, title).getByTestId('dashed-line')).toBeAttached();
    }
    await expect(page.getByLabel(/^Moving time: .*change −\d:\d\d/)).toBeVisible();
  });

  await test.step('an exported track imports with its waypoint', async () => {
    await chooseAction(preview, 'Export GPX');
    const file = await downloadFile(preview, 'Share GPX file');
    await preview.press('Back');
    await expect(preview.getControl(/^Session, Today, 7:\d\d, best time/)).toBeVisible();
    await preview.press('Back');
    await chooseFiles(preview, 'Import GPX', [file]);
    await expect(preview.getText('1 session · 1 waypoint')).toBeVisible();
    await preview.press('Done');
  });

  await test.step('a renamed text file is refused', async () => {
    await chooseFiles(preview, 'Import GPX', [{ name: 'notes.gpx', text: 'Milk and bread' }]);
    await expect(preview.getText('No track points found')).toBeVisible();
    await preview.press('Done');
    await expect(page.getByRole('button', { name: /^Loop, Walk/ })).toHaveCount(2);
  });

  await test.step('SOS without a fix uses the last known position', async () => {
    await preview.setControls({ gps: 'noFix' });
    await preview.advance(300);
    await preview.press('SOS');
    await preview.press('Open SMS');
    await preview.advance(16);
    await preview.getText('Check your messages').waitFor();
    expect((await getComposedMessages(preview)).at(-1)?.message).toMatch(/\d+ min/);
  });

  await test.step('a 30-minute run at 70 kg burns 343 kcal', async () => {
    await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();
    await preview.setControls({ gps: 'good', isRepeating: true });
    await preview.press('Start');
    await preview.press('Run', 'radio');
    await preview.press('Start');
    await preview.getControl('Stop').waitFor();
    await preview.advance(1801);
    await expect(page.getByLabel('kcal 343')).toBeVisible();
  });
});
