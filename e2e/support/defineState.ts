import path from 'node:path';

import type { Page } from '@playwright/test';

import { SYSTEM_BARS_CSS } from './emulatePhone';
import { SCREENSHOT_DIRECTORY } from './environment';
import type { PreviewDriver } from './PreviewDriver';
import { test } from './test';

const SETTLE_INTERVAL_MS = 250;
/** Bounds the wait on a screen with an endless animation. */
const MAX_CAPTURE_COUNT = 8;

/** Captures the page until two captures in a row are equal, which leaves the last one on disk. */
async function captureSettledPage(page: Page, filePath: string): Promise<void> {
  let previous: Buffer | null = null;
  for (let captureCount = 0; captureCount < MAX_CAPTURE_COUNT; captureCount++) {
    await page.waitForTimeout(SETTLE_INTERVAL_MS);
    const current = await page.screenshot({ path: filePath, animations: 'disabled' });
    if (previous?.equals(current)) return;
    previous = current;
  }
}

/** Declares a state that `drive` reaches, and saves it as `<name>-light.png` and `<name>-dark.png`. */
export function defineState(name: string, drive: (preview: PreviewDriver) => Promise<void>): void {
  test(name, async ({ preview, page }) => {
    await drive(preview);
    await page.addStyleTag({ content: SYSTEM_BARS_CSS });
    for (const colorScheme of ['light', 'dark'] as const) {
      await page.emulateMedia({ colorScheme });
      await captureSettledPage(page, path.join(SCREENSHOT_DIRECTORY, `${name}-${colorScheme}.png`));
    }
  });
}
