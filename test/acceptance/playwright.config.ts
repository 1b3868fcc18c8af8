import { defineConfig } from '@playwright/test';
import { CONTEXT_OPTIONS, getChromiumLaunchOptions } from '../../dev/driver/chromium';

export default defineConfig({
  globalSetup: './build-app.ts',
  outputDir: '../../test-results',
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  reporter: 'list',
  timeout: 300_000,
  expect: { timeout: 60_000 },
  use: {
    ...CONTEXT_OPTIONS,
    contextOptions: CONTEXT_OPTIONS,
    launchOptions: getChromiumLaunchOptions(),
    actionTimeout: 60_000,
    screenshot: 'only-on-failure',
  },
});
