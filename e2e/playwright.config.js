import path from 'node:path';
import { defineConfig } from '@playwright/test';
import { CHROMIUM_PATH } from './support/chromiumPath.js';

// Workers read this file again and inherit the name, so runs side by side share no folder.
process.env.JOURNEY_RUN ??= `run-${process.pid}`;

export default defineConfig({
  testDir: 'journeys',
  outputDir: path.join('test-results', process.env.JOURNEY_RUN),
  globalSetup: './support/buildOnce.js',
  // The server has a compiler of its own for its decorators, and the rest needs none.
  build: {
    external: ['core', 'dev', 'server'].map((folder) => path.join(import.meta.dirname, '..', folder, '**')),
  },
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  workers: 2,
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: {
    launchOptions: { executablePath: CHROMIUM_PATH },
    actionTimeout: 30_000,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-US',
    timezoneId: 'America/Denver',
    permissions: ['clipboard-read', 'clipboard-write'],
    screenshot: 'only-on-failure',
  },
});
