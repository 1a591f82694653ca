import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

/** Loading the server takes seconds, so files share their modules. Hooks for every file then go in `setupFiles`. */
const project = (name: string, include: string, more = {}) => ({
  test: {
    name,
    include: [include],
    isolate: false,
    restoreMocks: true,
    unstubEnvs: true,
    ...more,
  },
});

const withServers = (...setupFiles: string[]) => ({
  globalSetup: ['server/test/support/postgres.ts'],
  setupFiles: ['server/test/support/after-file.ts', ...setupFiles],
  hookTimeout: 120_000,
});

export default defineConfig({
  test: {
    // Most files spend part of their time waiting for a simulated platform.
    maxWorkers: Math.min(availableParallelism() + 1, 4),
    projects: [
      project('core', 'core/**/*.test.ts'),
      project('sandbox', 'sandbox/**/*.test.ts', { testTimeout: 30_000 }),
      project('platforms', 'server/src/platforms/**/*.test.ts', { testTimeout: 30_000 }),
      project('server', 'server/**/*.test.ts', {
        exclude: ['server/src/platforms/**', '**/node_modules/**'],
        testTimeout: 90_000,
        ...withServers(),
      }),
      // Projects start in order of name, and this long one must not be left to run alone at the end.
      project('faults', 'soak/*.test.ts', { testTimeout: 600_000 }),
      project('browser', 'e2e/**/*.test.ts', { testTimeout: 180_000, ...withServers('e2e/support/after-file.ts') }),
    ],
  },
});
