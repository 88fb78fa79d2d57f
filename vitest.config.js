import { pathToFileURL } from 'node:url';
import { defineConfig } from 'vitest/config';
import { compile, isServerSource } from './server/compile/compile.js';

const serverDecorators = {
  name: 'server-decorators',
  enforce: 'pre',
  transform(code, path) {
    const url = pathToFileURL(path).href;
    return isServerSource(url) ? compile(code, url) : null;
  },
};

export default defineConfig({
  plugins: [serverDecorators],
  test: {
    include: ['{core,server,dev}/**/*.test.js'],
    env: { TZ: 'UTC' },
    // Loading Nest afresh for each file would take longer than most files' tests.
    isolate: false,
    // More would use up the 100 connections that PostgreSQL allows by default.
    maxWorkers: 3,
    restoreMocks: true,
    testTimeout: 90_000,
    hookTimeout: 90_000,
    expect: { poll: { timeout: 20_000 } },
  },
});
