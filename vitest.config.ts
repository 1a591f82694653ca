import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    projects: [
      { test: { name: 'core', include: ['core/**/*.test.ts'] } },
      { test: { name: 'sandbox', include: ['sandbox/**/*.test.ts'] } },
      { test: { name: 'platforms', include: ['server/src/platforms/**/*.test.ts'], testTimeout: 30_000 } },
    ],
  },
});
