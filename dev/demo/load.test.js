import { expect, onTestFinished, test } from 'vitest';
import { startTestServer } from '../../server/test/support/test-server.js';
import { loadDemo } from './load.js';

test.each([
  ['on the date of a game with no start time', '2027-09-04T18:00:00Z'],
  ['after every bundled season', '2028-06-01T18:00:00Z'],
])('the demo loads %s', async (_, now) => {
  const server = await startTestServer({ now });
  onTestFinished(() => server.close());
  await loadDemo(server);

  const { items: games } = await server.guest.ok.get('/api/teams/utah-jazz/games');
  expect(games[0]).toMatchObject({ opponent: 'Demo Visitors', listingCount: 19 });
});
