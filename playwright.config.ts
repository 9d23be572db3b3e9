import { defineConfig } from '@playwright/test';

import { findChromium, PORT, VIEWPORT } from './e2e/support/environment';

const baseURL = `http://localhost:${PORT}`;

export default defineConfig({
  timeout: 120_000,
  expect: { timeout: 15_000 },
  fullyParallel: true,
  workers: 1,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    baseURL,
    viewport: VIEWPORT,
    isMobile: true,
    locale: 'en-GB',
    timezoneId: 'UTC',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testMatch: '*.spec.ts' },
    { name: 'screenshots', testDir: 'e2e/states', testMatch: '*.states.ts' },
  ],
  webServer: {
    command: `npx expo start dev --localhost --port ${PORT}`,
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    url: baseURL,
    reuseExistingServer: true,
    timeout: 600_000,
  },
});
