/** Runs test/browser against a production build of the preview, in the system's Chromium. */
import { defineConfig } from '@playwright/test';
import { getLaunchOptions } from './test/browser/support/launchOptions';

export default defineConfig({
  testDir: 'test/browser',
  outputDir: 'build/test-results',
  globalSetup: require.resolve('./test/browser/support/buildPreview'),
  fullyParallel: true,
  workers: 2,
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  timeout: 90000,
  expect: { timeout: 15000 },
  use: {
    viewport: { width: 390, height: 844 },
    timezoneId: 'America/Denver',
    actionTimeout: 20000,
    launchOptions: getLaunchOptions(),
  },
});
