import { randomUUID } from 'node:crypto';
import { DAY, MINUTE } from '@beehive-seats/core/time';
import { io } from 'socket.io-client';
import { expect, onTestFinished, vi } from 'vitest';
import { apiClient } from '../../dev/server/api-client.js';
import { Sessions } from '../src/accounts/sessions.service.js';
import { uploadPhoto } from './support/photos.js';
import { cutOffChanges, reprice, rowsOf, test } from './support/shared-server.js';

const next = (socket, event) => new Promise((resolve) => socket.once(event, resolve));

async function connect({ url }, token) {
  const socket = io(url, {
    transports: ['websocket'],
    auth: { token },
    forceNew: true,
    reconnectionDelay: 10,
  });
  onTestFinished(() => void socket.close());
  const events = [];
  socket.onAny((name, data) => events.push({ name, ...data }));
  await next(socket, 'connect');
  return {
    socket,
    follow: (gameId) => socket.emitWithAck('follow', { gameId }),
    /** All that the server has sent so far: its answer to a message comes after them. */
    heard: () => socket.emitWithAck('unfollow', {}).then(() => events),
  };
}

const announce = (server, topic, ...changes) =>
  server.database.transaction((tx) => changes.forEach((change) => tx.announce(topic, change)));

test('followers on any server hear of new, repriced and sold listings, and of the game', async ({
  server,
  twin,
  staff,
  seller,
  buyer,
  game,
}) => {
  const [near, far, gone] = await Promise.all([connect(server), connect(twin), connect(twin)]);
  await Promise.all([near, far, gone].map(({ follow }) => follow(game.id)));
  await gone.socket.emitWithAck('unfollow', { gameId: game.id });

  async function expectHeard(event, change) {
    const [one, other, result] = await Promise.all([
      next(near.socket, event),
      next(far.socket, event),
      change(),
    ]);
    expect([one, other]).toEqual([{ gameId: game.id }, { gameId: game.id }]);
    return result;
  }
  const listing = await expectHeard('listings', () => server.list(seller, game));
  await expectHeard('listings', () => reprice(seller, listing, 4000));
  await expectHeard('listings', () => server.buy(buyer, listing));
  await expectHeard('game', () => staff.ok.put('/api/staff/config', { serviceFeeCents: 900 }));
  await expectHeard('game', () => staff.ok.patch(`/api/staff/games/${game.id}`, { status: 'postponed' }));
  expect(await gone.heard()).toEqual([]);
});

test('followers hear of a seller’s new badge, but not that a seller was active', async ({
  server,
  staff,
  seller,
  game,
  listing: { sectionLabel, row },
}) => {
  const [neighbor, otherGame] = [await server.newSeller(), await server.newGame()];
  await server.list(neighbor, otherGame);
  const photo = await uploadPhoto(seller);
  const seats = { teamId: game.teamId, sectionLabel, row, photoId: photo.id };
  const verification = await seller.ok.post('/api/me/verifications', seats);
  await server.advance(2 * MINUTE);

  // Started only now, so that it has heard nothing of the listings themselves.
  const twin = await server.startTwin();
  onTestFinished(twin.stop);
  const { follow, heard } = await connect(twin);
  await Promise.all([follow(game.id), follow(otherGame.id)]);
  await neighbor.ok.get('/api/me');
  await staff.ok.post(`/api/staff/verifications/${verification.id}/approve`);

  await expect.poll(heard).toEqual([{ name: 'listings', gameId: game.id }]);
  expect(await rowsOf(apiClient(twin.url), game)).toMatchObject([{ seasonVerified: true }]);
});

test('a burst of changes is one event at once and one after', async ({ server }) => {
  const gameId = randomUUID();
  const { follow, heard } = await connect(server);
  await follow(gameId);
  await announce(server, 'listing', ...Array(30).fill({ gameId }));
  expect(await heard()).toContainEqual({ name: 'listings', gameId });
  await expect.poll(heard).toHaveLength(2);
});

test('private events reach only their user', async ({ server, twin, staff, seller, buyer, listing }) => {
  await seller.ok.patch('/api/me', { alerts: { sales: false } });
  const tokens = [seller.token, buyer.token, staff.token, 'not a token', { id: seller.id }, undefined];
  const [selling, buying, ...others] = await Promise.all(tokens.map((token) => connect(twin, token)));
  const { id: orderId } = await server.act(seller, await server.buy(buyer, listing), 'mark-sent');

  const alert = (type, push) => expect.objectContaining({ name: 'notification', orderId, type, push });
  await expect.poll(buying.heard).toContainEqual(alert('transfer_sent', true));
  expect(await selling.heard()).toEqual(
    expect.arrayContaining([alert('sale', false), { name: 'order', orderId }]),
  );
  expect(await buying.heard()).not.toContainEqual(alert('sale', false));
  for (const other of others) expect(await other.heard()).toEqual([]);
});

test('follows are checked and bounded, and messages are small', async ({ server }) => {
  const { socket, follow, heard } = await connect(server);
  socket.emit('follow');
  for (const message of [null, 7, { gameId: 'user:1' }, { gameId: [randomUUID()] }]) {
    expect(await socket.emitWithAck('follow', message)).toEqual({ ok: false });
  }

  const games = Array.from({ length: 25 }, () => ({ gameId: randomUUID() }));
  for (const { gameId } of games) await follow(gameId);
  await announce(server, 'listing', ...games);
  expect(await heard()).toMatchObject(games.slice(-20));

  socket.emit('follow', { gameId: 'x'.repeat(2000) });
  expect(await next(socket, 'disconnect')).toBe('transport close');
  expect((await server.guest.get('/socket.io/?EIO=4&transport=polling')).status).toBe(400);
});

test('a server that was cut off has its apps reconnect, until it can tell who they are', async ({
  server,
  buyer,
}) => {
  const { socket, heard } = await connect(server, buyer.token);
  vi.spyOn(server.app.get(Sessions), 'authenticate').mockRejectedValueOnce(
    new Error('Connection terminated'),
  );
  await Promise.all([next(socket, 'connect'), cutOffChanges(server)]);
  await announce(server, 'account', { userId: buyer.id });
  expect(await heard()).toEqual([{ name: 'account' }]);
});

test.for([
  ['ends', (_, user) => user.ok.delete('/api/sessions/current')],
  ['expires', (server) => server.advance(61 * DAY)],
])('a socket whose session %s goes on as a guest', async ([, endSession], { server, twin, buyer }) => {
  const gameId = randomUUID();
  const { follow, heard } = await connect(twin, buyer.token);
  await follow(gameId);
  await endSession(server, buyer);
  await twin.settle();
  await announce(server, 'account', { userId: buyer.id });
  await announce(server, 'listing', { gameId });
  await expect.poll(heard).toEqual([{ name: 'listings', gameId }]);
});
