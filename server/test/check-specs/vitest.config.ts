import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: { include: ['*.check.ts'], reporters: ['verbose'], testTimeout: 60_000 },
});
