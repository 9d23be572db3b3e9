import type { Locator } from '@playwright/test';

import type { PreviewDriver } from './support/PreviewDriver';
import { expect, test } from './support/test';

const DESKTOP = { viewport: { width: 1280, height: 1000 }, isMobile: false };

/** 101 points, 3 s and 11.1 m apart: 1.11 km in 5:00. */
function createRunGpx(): string {
  const points = Array.from({ length: 101 }, (_, index) => {
    const time = new Date(Date.UTC(2020, 5, 1, 8, 0, 3 * index)).toISOString();
    return `<trkpt lat="${48 + index / 10_000}" lon="11"><time>${time}</time></trkpt>`;
  });
  return `<gpx version="1.1"><trk><name>Old run</name><trkseg>${points.join('')}</trkseg></trk></gpx>`;
}

async function chooseGpxFile(preview: PreviewDriver, content: string) {
  const chooser = preview.page.waitForEvent('filechooser');
  await preview.press('GPX file…');
  const file = { name: 'run.gpx', mimeType: 'application/gpx+xml', buffer: Buffer.from(content) };
  await (await chooser).setFiles(file);
}

async function startRecording(preview: PreviewDriver) {
  await preview.press('Start activity');
  await preview.getControl('Free recording', 'radio').waitFor();
  await preview.press('Start');
  await preview.getControl('Stop').waitFor();
}

async function getBox(locator: Locator) {
  const box = await locator.boundingBox();
  if (!box) throw new Error('The element has no bounding box.');
  return box;
}

test.describe('in a desktop window', () => {
  test.use(DESKTOP);

  test('keeps a dialog inside the phone frame', async ({ preview, page }) => {
    await preview.open({ hasControlPanel: true });
    await preview.press(/^Lake loop,/);
    await preview.press('More actions');
    await preview.press('Delete');

    const phoneBox = await getBox(page.getByTestId('phone'));
    expect(phoneBox).toMatchObject({ width: 390, height: 844 });
    expect(await getBox(page.locator('[aria-modal=true]'))).toEqual(phoneBox);
  });

  test('resets to a fresh install', async ({ preview }) => {
    await preview.open({ hasControlPanel: true });
    await Promise.all([preview.page.waitForEvent('load'), preview.press('Fresh install')]);
    await preview.waitForApp();

    const storedData = await preview.run(async ({ services }) => ({
      tracks: await services.tracks.listTracks({ offset: 0, limit: 1 }),
      phone: await services.emergencyContact.getPhone(),
    }));
    expect(storedData).toEqual({ tracks: [], phone: null });
  });

  test('saves a replayed GPX file with its own distance and time', async ({ preview, page }) => {
    await preview.open({ library: 'empty', hasControlPanel: true });
    await chooseGpxFile(preview, createRunGpx());
    await preview.getText('Old run: 0.00 of 1.11 km').waitFor();
    await startRecording(preview);
    await preview.advance(400);
    await preview.press('Stop');
    await page.getByLabel('Track name').fill('Replayed');
    await preview.press('Save');
    await page.getByLabel('Track name').waitFor({ state: 'hidden' });
    await preview.relaunch();

    await expect(preview.getControl(/^Replayed, .*1\.11 km.*5:00/)).toBeVisible();
  });

  test('reports a file that is not GPX', async ({ preview, page }) => {
    await preview.open({ library: 'empty', hasControlPanel: true });
    await chooseGpxFile(preview, 'plain text');

    await expect(page.getByRole('region').getByRole('alert')).toContainText('GPX');
  });

  test('injects a failure from the panel', async ({ preview }) => {
    await preview.open({ library: 'empty', hasControlPanel: true });
    await preview.press('Denied', 'radio');
    await preview.press('Start activity');

    await expect(preview.getControl('Open Settings')).toBeVisible();
  });

  test('shows what the SMS composer received', async ({ preview }) => {
    await preview.open({ library: 'empty', hasControlPanel: true });
    await preview.run(({ adapters }) => adapters.sms.openComposer('+447700900123', 'Help'));

    await expect(preview.getControl('SMS composer', 'group')).toContainText('+447700900123 Help');
  });
});

test('starts with a new best on Lake loop, also early on a Monday', async ({ preview }) => {
  await preview.open({ nowMs: Date.UTC(2027, 0, 11, 6) });

  await expect(preview.getControl(/^Lake loop, .*9 sessions.*new best, Today/)).toBeVisible();
});

test('collapses the panel in a phone-sized window', async ({ preview, page }) => {
  await preview.open({ library: 'empty', hasControlPanel: true });
  const panel = page.getByRole('region', { name: 'Preview controls' });
  await expect(panel).toBeHidden();

  await preview.press('Open preview controls');
  await expect(panel).toBeVisible();
});

test('continues from the same time and position after a reload', async ({ preview }) => {
  const getSimulation = () =>
    preview.run(({ adapters, simulator }) => simulator.athlete.getFix(adapters.clock.now()));
  await preview.open({ library: 'empty' });
  await startRecording(preview);
  await preview.advance(60);
  const beforeReload = await getSimulation();
  await preview.relaunch();

  await expect(preview.getControl('Continue')).toBeVisible();
  expect(await getSimulation()).toEqual(beforeReload);
});

test('moves the athlete to the raced track', async ({ preview }) => {
  await preview.open();
  await preview.press(/^Park laps,/);
  await preview.press('Race this track');
  await preview.press('Start race');
  await preview.getControl('Minimize').waitFor();
  await preview.advance(30);

  expect(await preview.run(({ simulator }) => simulator.athlete.route.name)).toBe('Park laps');
  await expect(preview.getControl('Stop')).toBeVisible();
});

test('records by itself while the clock runs', async ({ preview }) => {
  await preview.open({ library: 'empty', isClockManual: false, controls: { playbackRate: 60 } });
  await startRecording(preview);

  const getDistanceM = () =>
    preview.run(
      ({ services }) => services.recorder.store.getState().recording?.session?.stats.distanceM,
    );
  await expect.poll(getDistanceM).toBeGreaterThan(200);
});

test('shows the database error screen in a second tab', async ({ preview, context }) => {
  await preview.open({ library: 'empty' });
  const secondPage = await context.newPage();
  await secondPage.goto('/');

  await expect(secondPage.getByText('Your tracks did not open')).toBeVisible();
});
