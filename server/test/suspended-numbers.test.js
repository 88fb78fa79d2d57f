import { DAY } from '@beehive-seats/core/time';
import { expect } from 'vitest';
import { refusalOf, test } from './support/shared-server.js';
import { tablesHolding } from './support/stored-text.js';

async function suspendedAndGone(server) {
  const [fan, staff] = [await server.newBuyer(), await server.newStaff()];
  await staff.ok.post(`/api/staff/users/${fan.id}/suspend`, { reason: 'Sold seats twice' });
  await fan.ok.delete('/api/me');
  return fan;
}

const reinstate = async (server, { id }) =>
  (await server.newStaff()).ok.post(`/api/staff/users/${id}/reinstate`);

async function verify(server, fan, phone) {
  await fan.ok.post('/api/me/phone', { phone, password: fan.password });
  return fan.post('/api/me/phone/verify', { code: await server.lastCode(phone) });
}

async function joinWith(server, phone) {
  const fan = await server.signUp();
  return { ...fan, suspended: (await verify(server, fan, phone)).body.suspended };
}

const keptHashOf = async (server, { id }) =>
  (await server.database.row('SELECT * FROM users WHERE id = $1', [id])).suspendedPhoneHash;

test('a suspension follows its number from one deleted account to the next', async ({ server, listing }) => {
  const { phone } = await suspendedAndGone(server);
  expect(await tablesHolding(server.database, phone.slice(2))).toEqual([]);

  const second = await joinWith(server, phone);
  const purchase = await server.checkOut(second, await server.orderRequest(second, listing));
  expect(refusalOf(purchase)).toBe('403 suspended');
  expect((await second.ok.get('/api/me/notifications')).items).toMatchObject([
    { type: 'standing', body: expect.stringContaining('contact support') },
  ]);

  await second.ok.delete('/api/me');
  expect((await joinWith(server, phone)).suspended).toBe(true);
});

test('staff can clear a number’s new owner, of whom nothing is then kept', async ({ server }) => {
  const { phone } = await suspendedAndGone(server);
  const newOwner = await joinWith(server, phone);
  await reinstate(server, newOwner);
  await newOwner.ok.delete('/api/me');

  expect(await keptHashOf(server, newOwner)).toBeNull();
  expect((await joinWith(server, phone)).suspended).toBe(false);
});

test('an appeal won after the deletion frees the number', async ({ server }) => {
  const gone = await suspendedAndGone(server);
  await reinstate(server, gone);
  expect((await joinWith(server, gone.phone)).suspended).toBe(false);
});

test('an account that already trades can’t change to the number, or clear it by trying', async ({
  server,
  seller,
}) => {
  const { phone } = await suspendedAndGone(server);
  expect(refusalOf(await verify(server, seller, phone))).toBe('409 phone_taken');
  expect(await seller.ok.get('/api/me')).toMatchObject({ phoneE164: seller.phone, suspended: false });
  expect((await joinWith(server, phone)).suspended).toBe(true);
});

test('the number is forgotten after a year', async ({ server }) => {
  const gone = await suspendedAndGone(server);
  await server.advance(364 * DAY);
  expect(await keptHashOf(server, gone)).toEqual(expect.any(String));

  await server.advance(DAY);
  expect(await keptHashOf(server, gone)).toBeNull();
  expect((await joinWith(server, gone.phone)).suspended).toBe(false);
});
