import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    name: 'console',
    globalSetup: 'test/support/global-setup.ts',
    // The files that one worker runs share its browser page and database pool, which end with the worker.
    isolate: false,
    // A worker mostly waits for Chromium, so two are faster even on two cores. Vitest requires a project with its
    // own `maxWorkers` to have its own `groupOrder`.
    maxWorkers: 2,
    sequence: { groupOrder: 1 },
    testTimeout: 120_000,
    hookTimeout: 120_000,
  },
});
