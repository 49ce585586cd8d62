import {defineConfig} from '@playwright/test';
import {launchOptions, PHONE} from './dev/browser/chromium';

export default defineConfig({
  testDir: '__tests__/e2e',
  globalSetup: './__tests__/support/browser/globalSetup.ts',
  fullyParallel: true,
  workers: '75%',
  // A test that needs its retry is reported as flaky.
  retries: process.env.CI ? 1 : 0,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: {timeout: 20_000},
  use: {
    ...PHONE,
    actionTimeout: 20_000,
    contextOptions: {reducedMotion: 'reduce'},
    launchOptions: launchOptions(),
    // A page that was reloaded offline no longer counts as local by itself.
    permissions: ['clipboard-read', 'clipboard-write', 'local-network-access'],
    screenshot: 'only-on-failure',
  },
});
