import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    name: 'console',
    globalSetup: 'test/support/global-setup.ts',
    // The files that one worker runs share its browser page and database pool, which end with the worker.
    isolate: false,
    testTimeout: 120_000,
    hookTimeout: 120_000,
  },
});
