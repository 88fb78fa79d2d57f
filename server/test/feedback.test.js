import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { startTestServer } from './support/test-server.js';

let server;
let staff;
beforeAll(async () => {
  server = await startTestServer();
  staff = await server.newStaff();
});
afterAll(() => server.close());

async function sendAndRead(author, feedback) {
  const { id } = await author.ok.post('/api/feedback', feedback);
  return (await staff.ok.get('/api/staff/feedback')).items.find((item) => item.id === id);
}

test('a guest’s feedback keeps its screen and its text as typed', async () => {
  const feedback = { screen: 'game', text: `<b>Nice</b> map 🏀\nIt's "100%"; thanks` };
  expect(await sendAndRead(server.guest, feedback)).toMatchObject({ ...feedback, userId: null });
});

test('a report names its author and a listing that exists', async () => {
  const fan = await server.signUp();
  const listing = await server.list(await server.newSeller(), await server.newGame());
  const report = { screen: 'listing', text: 'These are my seats.', listingId: listing.id };
  expect(await sendAndRead(fan, report)).toMatchObject({ ...report, userId: fan.id });
  expect((await fan.post('/api/feedback', { ...report, listingId: randomUUID() })).status).toBe(404);
});

test.each([
  ['blank', ' \n ', 'Tell us what’s on your mind.'],
  ['overlong', 'a'.repeat(2001), 'Use 2000 characters or fewer.'],
])('%s feedback is refused with the reason', async (_, text, message) => {
  const { body } = await server.guest.post('/api/feedback', { screen: 'home', text });
  expect(body.fields).toEqual({ text: message });
});
