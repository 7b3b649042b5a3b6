import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: { name: 'console', globalSetup: 'test/support/global-setup.ts', testTimeout: 120_000, hookTimeout: 120_000 },
});
