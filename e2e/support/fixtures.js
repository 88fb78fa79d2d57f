import { AxeBuilder } from '@axe-core/playwright';
import { test as base, expect } from '@playwright/test';
import { serveBuiltPreview } from '../../dev/preview/serve.js';
import { STORAGE_KEYS } from '../../dev/preview/services/storageKeys.js';
import '../../server/compile/register.js';

export { expect };

// Chromium itself logs every refusal and lost connection, which journeys bring about on purpose.
const NETWORK_NOISE = /^(Failed to load resource|WebSocket connection to)/;

function collectProblems(context, problems) {
  context.on('weberror', (failure) => problems.push(failure.error().stack));
  context.on('console', (message) => {
    const isProblem = ['error', 'warning'].includes(message.type()) && !NETWORK_NOISE.test(message.text());
    if (isProblem) problems.push(message.text());
  });
}

function phoneStorage({ user, refusePush, launchAlert }) {
  return [
    { name: STORAGE_KEYS.token, value: user?.token },
    { name: STORAGE_KEYS.pushRefused, value: JSON.stringify(refusePush) },
    { name: STORAGE_KEYS.launchAlert, value: JSON.stringify(launchAlert) },
  ].filter(({ value }) => value);
}

export const test = base.extend({
  /** Passed to `startTestServer`, as in `test.use({ serverOptions: { now } })`. */
  serverOptions: [{}, { option: true }],

  /** The real server on a fresh database, with its helpers for making users, games, listings and orders. */
  async server({ serverOptions }, use) {
    // Imported late, since the server's compiler has to be registered first.
    const { startTestServer } = await import('../../server/test/support/test-server.js');
    const server = await startTestServer(serverOptions);
    await use(server);
    await server.close();
  },

  async previewUrl({ server }, use) {
    const preview = await serveBuiltPreview({ outDir: process.env.PREVIEW_BUILD, apiUrl: server.url });
    await use(preview.url);
    await preview.close();
  },

  /**
   * `await openApp({ user, path, refusePush, launchAlert, ...contextOptions })` gives the page of a freshly installed
   * app on a phone of its own. An error or warning in any phone's console fails the test.
   */
  async openApp({ browser, previewUrl }, use) {
    const contexts = [];
    const problems = [];

    await use(async ({ user, path = '/', refusePush, launchAlert, ...contextOptions } = {}) => {
      const localStorage = phoneStorage({ user, refusePush, launchAlert });
      const context = await browser.newContext({
        baseURL: previewUrl,
        storageState: { cookies: [], origins: [{ origin: previewUrl, localStorage }] },
        ...contextOptions,
      });
      contexts.push(context);
      collectProblems(context, problems);
      const page = await context.newPage();
      await page.goto(path);
      return page;
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(problems, 'the console stays clean').toEqual([]);
  },
});

export async function expectAccessible(page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  const serious = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html, failureSummary }) => `${id}: ${html}\n${failureSummary}`));
  expect(serious, 'axe finds nothing serious').toEqual([]);
}
