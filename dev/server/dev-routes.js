import { readFile } from 'node:fs/promises';
import { millis } from '@beehive-seats/core/time';
import { ApiError, found, invalidInput } from '../../server/src/http/api-error.js';
import { Database } from '../../server/src/platform/database.service.js';
import { DEMO_LOGINS } from '../demo/logins.js';
import { TEST_BANKS, TEST_CARDS } from '../payments/test-numbers.js';

const PAGES = new Map([
  ['card', ['../payments/pages/card.html', 'text/html; charset=utf-8']],
  ['bank', ['../payments/pages/bank.html', 'text/html; charset=utf-8']],
  ['page.css', ['../payments/pages/page.css', 'text/css']],
  ['page.js', ['../payments/pages/page.js', 'text/javascript']],
  ['regular.ttf', ['../../mobile/assets/fonts/Outfit-Regular.ttf', 'font/ttf']],
  ['bold.ttf', ['../../mobile/assets/fonts/Outfit-SemiBold.ttf', 'font/ttf']],
]);

const digitsOf = (typed) => String(typed).replace(/\D/g, '');

export function addDevRoutes({ app, clock, payments, texts, settle, moveClockTo }) {
  const fastify = app.getHttpAdapter().getInstance();
  const database = app.get(Database);

  async function callAs({ headers: { authorization = '' } }, method, url) {
    const answer = await fastify.inject({ method, url, headers: { authorization } });
    const body = answer.json();
    if (answer.statusCode >= 400) throw new ApiError(answer.statusCode, body.code, body.message);
    return body;
  }

  async function enterBank(accountId, number) {
    const accepted = await payments.enterBank({ accountId, number: digitsOf(number) });
    if (!accepted) throw invalidInput('number', `Use a test account number, like ${TEST_BANKS[0].number}.`);
    return {};
  }

  fastify.get('/dev/state', async () => ({
    now: clock.now(),
    texts: texts.sent,
    payments: (await payments.statement()).map(({ kind, amountCents }) => ({ kind, amountCents })),
  }));

  fastify.get('/dev/guide', async () => {
    const hasDemo = await database.row('SELECT FROM users WHERE email = $1', [DEMO_LOGINS[0].email]);
    return { logins: hasDemo ? DEMO_LOGINS : [], cards: TEST_CARDS, banks: TEST_BANKS };
  });

  fastify.post('/dev/clock', async ({ body: { now = clock.now() } }) => {
    if (Number.isNaN(millis(now))) throw invalidInput('now', 'Send the time in ISO 8601.');
    await (millis(now) > millis(clock.now()) ? moveClockTo(now) : settle());
    return { now: clock.now() };
  });

  fastify.post('/dev/cards', async ({ body }) => {
    const card = await payments.enterCard({ number: digitsOf(body.number) });
    if (!card) throw invalidInput('number', `Use a test card, like ${TEST_CARDS[0].number}.`);
    return card;
  });

  fastify.post('/dev/banks', async (request) => {
    const { id } = await callAs(request, 'GET', '/api/me');
    const { accountId } = await payments.createAccount({ key: id });
    await database.rows('UPDATE users SET payout_account_id = $2 WHERE id = $1', [id, accountId]);
    await enterBank(accountId, request.body.number ?? TEST_BANKS[0].number);
    return callAs(request, 'POST', '/api/me/bank/refresh');
  });

  fastify.post('/dev/staff', async (request) => {
    const { id } = await callAs(request, 'GET', '/api/me');
    await database.rows(`UPDATE users SET role = 'staff' WHERE id = $1`, [id]);
    return callAs(request, 'GET', '/api/me');
  });

  fastify.get('/dev/pages/:name', async ({ params }, reply) => {
    const [path, type] = found(PAGES.get(params.name), 'page');
    // The preview frames these pages, which the API's own security headers would forbid.
    for (const header of ['Content-Security-Policy', 'X-Frame-Options', 'Cross-Origin-Resource-Policy'])
      reply.raw.removeHeader(header);
    return reply.type(type).send(await readFile(new URL(path, import.meta.url)));
  });

  fastify.post('/dev/pages/bank', ({ body }) => enterBank(body.account, body.number));
}
