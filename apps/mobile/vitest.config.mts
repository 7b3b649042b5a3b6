import { defineConfig } from 'vitest/config';

// Tests that do not mount the app. Those that do run on Jest: see jest.config.js.
export default defineConfig({
  test: {
    name: 'mobile-services',
    include: ['test/{resources,services,simulation,upgrades}/**/*.test.ts'],
    globalSetup: 'test/services/support/global-setup.ts',
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 20_000, interval: 10 } },
  },
});
