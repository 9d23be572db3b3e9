import type { PreviewDriver } from './support/PreviewDriver';
import { expect, test } from './support/test';

async function getFlagX(preview: PreviewDriver): Promise<number> {
  const box = await preview.getControl('Route start and finish', 'img').boundingBox();
  return box!.x;
}

test('pans the map and recenters it', async ({ preview, page }) => {
  await preview.open();
  await preview.press(/^Lake loop/);
  await preview.getControl('Fountain, water waypoint').click({ trial: true });
  const fittedX = await getFlagX(preview);

  await page.mouse.move(190, 200);
  await page.mouse.down();
  await page.mouse.move(340, 200, { steps: 10 });
  await page.mouse.up();
  await expect.poll(() => getFlagX(preview)).toBeGreaterThan(fittedX + 100);

  await preview.press('Recenter map');
  await expect.poll(() => getFlagX(preview)).toBeCloseTo(fittedX, 0);
});
