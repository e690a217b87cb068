import { availableParallelism } from 'node:os';

import { loadEnvironmentFile } from '@lucarne/server/startup';
import { defineConfig } from '@playwright/test';

import { getChromiumPath } from '../dev/prerequisites';

// Each worker's API and job runners share PostgreSQL's default limit of 100 connections.
const MAX_WORKER_COUNT = 3;

loadEnvironmentFile();

export default defineConfig({
  globalSetup: './support/global-setup.ts',
  testIgnore: 'release/**',
  outputDir: './test-results',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  retries: 0,
  workers: Math.min(availableParallelism(), MAX_WORKER_COUNT),
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    launchOptions: { executablePath: getChromiumPath() },
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
});
