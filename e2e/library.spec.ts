import type { Locator, Page } from '@playwright/test';

import { expect, test } from './support/test';

/** A point of the map on Track detail that no marker of the sample tracks covers. */
const EMPTY_MAP_POINT = { x: 195, y: 180 };
const LONG_PRESS_DURATION_MS = 900;

/** Scrolls the list in the lower half of the screen until it renders `row`. */
async function scrollUntilVisible(page: Page, row: Locator): Promise<void> {
  await page.mouse.move(100, 520);
  while (!(await row.isVisible())) await page.mouse.wheel(0, 700);
}

test('keeps a waypoint from a long press after a relaunch', async ({ preview, page }) => {
  await preview.open();
  await preview.press(/^High pass,/);
  await preview.getText('Highest point').waitFor();

  await page.mouse.click(EMPTY_MAP_POINT.x, EMPTY_MAP_POINT.y, { delay: LONG_PRESS_DURATION_MS });
  await preview.getControl('Name', 'textbox').fill('Spring');
  await preview.press('Water', 'radio');
  await preview.press('Save waypoint');
  await expect(preview.getText('Add waypoint')).toBeHidden();
  await preview.relaunch();
  await preview.press(/^High pass,/);

  await expect(preview.getControl(/^Spring, Water/)).toBeVisible();
});

test('shows a new name in the list', async ({ preview }) => {
  await preview.open();
  await preview.press(/^Park laps,/);

  await preview.press('More actions');
  await preview.press('Rename');
  await preview.getControl('Name', 'textbox').fill('Evening laps');
  await preview.press('Save name');
  await preview.press('Back');

  await expect(preview.getControl(/^Evening laps, Run/)).toBeVisible();
});

test('removes the records of a deleted track', async ({ preview }) => {
  await preview.open();
  await preview.press('Progress', 'tab');
  await preview.press('Cycle', 'radio');
  await preview.press('Tracks', 'tab');

  await preview.press(/^Valley ride,/);
  await preview.press('More actions');
  await preview.press('Delete');
  await preview.press('Delete track');
  await preview.press('Progress', 'tab');

  await expect(preview.getControl('All', 'radio')).toBeChecked();
  await expect(preview.getControl(/^Cycle record/)).toBeHidden();
});

test('pages through a long list and renders only the rows in view', async ({ preview, page }) => {
  await preview.open({
    library: 'empty',
    seed: ({ services, tools }) => tools.seedLargeLibrary(services, 60),
  });

  await scrollUntilVisible(page, preview.getControl(/^\w+ \w+ 60,/));

  expect(await page.getByRole('button', { name: /best time/ }).count()).toBeLessThan(40);
});
