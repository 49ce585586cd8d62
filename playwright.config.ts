import {defineConfig} from '@playwright/test';
import {launchOptions, PHONE} from './dev/browser/chromium';

// A test ends before the slowest compiler pays off, and the next one needs the
// same code, which each full collection of garbage would throw away.
const ENGINE_FLAGS = [
  '--no-turbofan',
  '--no-flush-bytecode',
  '--no-memory-reducer',
  '--min-semi-space-size=32',
  '--initial-old-space-size=256',
].join(' ');

export default defineConfig({
  testDir: '__tests__/e2e',
  globalSetup: './__tests__/support/browser/globalSetup.ts',
  fullyParallel: true,
  // Tests spend a third of their time waiting for holds, frames and replies.
  workers: '150%',
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: {timeout: 20_000},
  use: {
    ...PHONE,
    actionTimeout: 20_000,
    contextOptions: {reducedMotion: 'reduce'},
    launchOptions: launchOptions(`--js-flags=${ENGINE_FLAGS}`),
    // A page that was reloaded offline no longer counts as local by itself.
    permissions: ['clipboard-read', 'clipboard-write', 'local-network-access'],
    screenshot: 'only-on-failure',
  },
});
