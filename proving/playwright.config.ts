import { defineConfig } from '@playwright/test';
import { SCREENS } from './browser/harness/chromium';

export default defineConfig({
  testDir: 'browser',
  reporter: 'list',
  fullyParallel: true,
  forbidOnly: true,
  workers: 1,
  // Generous, because these only end a hang: speed is measured in benchmarks.
  timeout: 180_000,
  expect: { timeout: 30_000 },
  use: {
    viewport: SCREENS.phone,
    actionTimeout: 30_000,
    locale: 'en-GB',
    // Each test server makes its own certificate authority, which the browser has never seen.
    ignoreHTTPSErrors: true,
    permissions: ['camera'],
    screenshot: 'only-on-failure',
  },
});
