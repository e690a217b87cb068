import { loadEnvironmentFile } from '@lucarne/server/startup';
import { defineConfig } from '@playwright/test';
import which from 'which';

loadEnvironmentFile();

export default defineConfig({
  globalSetup: './support/global-setup.ts',
  outputDir: './test-results',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  retries: 0,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    launchOptions: { executablePath: process.env.CHROMIUM_PATH || which.sync('chromium') },
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
});
