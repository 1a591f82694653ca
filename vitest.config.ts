import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

const withPostgres = { globalSetup: ['server/test/support/postgres.ts'], hookTimeout: 120_000 };

export default defineConfig({
  test: {
    // Most files spend part of their time waiting for a simulated platform.
    maxWorkers: Math.min(availableParallelism() + 1, 4),
    projects: [
      { test: { name: 'core', include: ['core/**/*.test.ts'] } },
      { test: { name: 'sandbox', include: ['sandbox/**/*.test.ts'], testTimeout: 30_000 } },
      { test: { name: 'platforms', include: ['server/src/platforms/**/*.test.ts'], testTimeout: 30_000 } },
      {
        test: {
          name: 'server',
          include: ['server/**/*.test.ts'],
          exclude: ['server/src/platforms/**', '**/node_modules/**'],
          testTimeout: 90_000,
          ...withPostgres,
        },
      },
      { test: { name: 'soak', include: ['soak/*.test.ts'], testTimeout: 600_000 } },
      { test: { name: 'browser', include: ['e2e/**/*.test.ts'], testTimeout: 180_000, ...withPostgres } },
    ],
  },
});
