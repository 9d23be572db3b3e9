import { test as baseTest, expect } from '@playwright/test';

import { emulatePhone } from './emulatePhone';
import { PreviewDriver } from './PreviewDriver';

export { expect };

/** Playwright's `test` with a `preview` fixture that fails on any page error or console error. */
export const test = baseTest.extend<{ preview: PreviewDriver }>({
  // In Playwright's default incognito context, each SQLite page write is a call to the browser
  // process. An empty `userDataDir` selects a temporary profile on disk, which is much faster.
  context: async ({ playwright }, runTest) => {
    const context = await playwright.chromium.launchPersistentContext('');
    await runTest(context);
    await context.close();
  },
  page: ({ context }, runTest) => runTest(context.pages()[0]),

  preview: async ({ page }, runTest) => {
    const errors: string[] = [];
    page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
    page.on('console', (message) => {
      if (message.type() === 'error') errors.push(message.text());
    });
    await emulatePhone(page);
    await runTest(new PreviewDriver(page));
    expect(errors, 'page errors and console errors').toEqual([]);
  },
});
