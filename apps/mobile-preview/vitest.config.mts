import { defineConfig } from 'vitest/config';

// The hook's timeout covers a web build with an empty Metro cache.
export default defineConfig({ test: { name: 'preview', testTimeout: 120_000, hookTimeout: 400_000 } });
