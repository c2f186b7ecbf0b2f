import { defineConfig } from 'vitest/config';

// The limits only end a hung test: no test measures time.
const patience = { testTimeout: 240_000, hookTimeout: 240_000 };

export default defineConfig({
  test: {
    projects: [
      { test: { ...patience, name: 'core', include: ['core/test/**/*.test.ts', 'test/contracts/*.test.ts'] } },
      { test: { ...patience, name: 'computer', include: ['computer/test/**/*.test.ts'] } },
      { test: { ...patience, name: 'browser', include: ['test/browser/**/*.test.ts'] } },
    ],
  },
});
