import { defineConfig } from '@playwright/test';
import { chromiumOptions } from './test/support/chromium';

export default defineConfig({
  testDir: 'test/browser',
  testMatch: '*.spec.ts',
  globalSetup: './test/browser/support/buildPages.ts',
  forbidOnly: true,
  // The report lists a test that needed its retry as flaky.
  retries: process.env.CI ? 1 : 0,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    launchOptions: chromiumOptions(),
    viewport: { width: 390, height: 844 },
    timezoneId: 'UTC',
    locale: 'en-US',
    actionTimeout: 20_000,
    // Tests of the cached shell turn this on.
    serviceWorkers: 'block',
    screenshot: 'only-on-failure',
  },
});
