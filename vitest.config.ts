import { availableParallelism } from 'node:os';

import { defineConfig } from 'vitest/config';

// Each worker can open about 20 connections, and PostgreSQL allows 100 by default.
const MAX_WORKER_COUNT = 4;

export default defineConfig({
  test: {
    // Modules hold no state and each file has its own database, so a worker imports them only once.
    isolate: false,
    restoreMocks: true,
    // The default reserves one core, which leaves a single worker on a 2-core machine.
    maxWorkers: Math.min(availableParallelism(), MAX_WORKER_COUNT),
    testTimeout: 60_000,
    hookTimeout: 60_000,
    projects: [
      {
        extends: true,
        test: { name: 'packages', include: ['packages/*/{src,scripts}/**/*.test.ts'] },
      },
      {
        extends: true,
        test: {
          name: 'server',
          include: ['apps/server/src/**/*.test.ts', 'dev/{,demo/,server/}*.test.ts'],
          globalSetup: 'apps/server/testing/global-setup.ts',
        },
      },
    ],
  },
});
