import { defineConfig } from '@playwright/test';
import { CONTEXT_OPTIONS, getChromiumLaunchOptions } from '../../dev/driver/chromium';

export default defineConfig({
  globalSetup: './build-app.ts',
  outputDir: '../../test-results',
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: {
    ...CONTEXT_OPTIONS,
    contextOptions: CONTEXT_OPTIONS,
    launchOptions: getChromiumLaunchOptions(),
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
});
