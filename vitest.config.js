import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    projects: ['packages/domain', 'apps/*/vitest.config.{ts,mts}'],
    // The default leaves one core free, which on two cores is half of them.
    maxWorkers: '100%',
  },
});
