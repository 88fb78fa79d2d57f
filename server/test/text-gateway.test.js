import { MINUTE } from '@beehive-seats/core/time';
import { expect } from 'vitest';
import { createLogger } from '../src/platform/logger.js';
import { smsGateway } from '../src/platform/sms-gateway.js';
import { startLocalGateway } from './support/local-gateway.js';
import { test as withRecorder } from './support/sale.js';
import { startTestServer } from './support/test-server.js';

const test = withRecorder.extend({
  server: async ({ onTestFinished }, use) => {
    const gateway = await startLocalGateway();
    onTestFinished(gateway.close);
    const client = smsGateway({ url: gateway.url, token: 'gateway-token', timeoutMs: 3000 });
    const server = await startTestServer({
      texts: { ...gateway, ...client },
      logger: createLogger('silent'),
    });
    await use(server);
    await server.close();
  },
});

test.for([
  [['slow', 503], 3, 1],
  [[429], 2, 1],
  [[400], 1, 0],
])(
  'a gateway that answers %j is asked %i times and delivers %i',
  async ([script, asked, delivered], { server, seller, buyer, listing }) => {
    const { requests, sent } = server.texts;
    requests.length = sent.length = 0;
    server.texts.script.push(...script);
    expect(await server.buy(buyer, listing)).toMatchObject({ payment: 'held' });
    for (let retry = 0; retry < script.length; retry++) await server.advance(MINUTE);

    expect(sent).toEqual(
      Array(delivered).fill({ to: seller.phone, body: expect.stringContaining('You sold 2 tickets') }),
    );
    const headers = {
      authorization: 'Bearer gateway-token',
      'idempotency-key': requests[0].headers['idempotency-key'],
    };
    expect(requests).toMatchObject(Array(asked).fill({ headers }));
  },
);
