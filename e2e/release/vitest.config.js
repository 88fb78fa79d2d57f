import { defineConfig } from 'vitest/config';

const FIFTEEN_MINUTES = 15 * 60_000;

export default defineConfig({
  test: {
    root: import.meta.dirname,
    include: ['*.test.js'],
    // Each file makes a release build, which takes every core.
    fileParallelism: false,
    hookTimeout: FIFTEEN_MINUTES,
    testTimeout: FIFTEEN_MINUTES,
  },
});
