import { defineConfig } from '@playwright/test';
import which from 'which';

import { getE2eEnvironment } from './dev/scripts/environment';

// Tests compute dates in the browser's time zone.
process.env.TZ = 'UTC';

const { appUrl } = getE2eEnvironment();

export default defineConfig({
  testDir: 'test/e2e',
  // Strava's faults and the server's rate-limit pause apply to every athlete at once, so only tests
  // without the @strava-faults tag may run on several workers.
  workers: 1,
  forbidOnly: Boolean(process.env.CI),
  retries: process.env.CI ? 2 : 0,
  retryStrategy: 'isolated',
  // A broken environment fails every test, and their titles would push the error out of view.
  maxFailures: process.env.CI ? 3 : 0,
  timeout: 180_000,
  expect: { timeout: 10_000 },
  reporter: 'list',
  use: {
    baseURL: appUrl,
    viewport: { width: 390, height: 844 },
    deviceScaleFactor: process.env.SCREENSHOT_DIRECTORY ? 2 : 1,
    hasTouch: true,
    locale: 'en-GB',
    timezoneId: process.env.TZ,
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
      args: ['--disable-gpu', '--disable-quic'],
    },
  },
  webServer: {
    command: 'npx tsx dev/scripts/start-e2e.ts',
    url: appUrl,
    // The first run compiles the server.
    timeout: 15 * 60_000,
  },
});
