import { afterAll, beforeAll, expect, test } from 'vitest';
import { atOnce } from './support/at-once.js';
import { uploadPhoto } from './support/photos.js';
import { startTestServer } from './support/test-server.js';

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

async function newHolder() {
  const fan = await server.signUp();
  const photo = await uploadPhoto(fan);
  const seats = { teamId: 'utah-jazz', sectionLabel: '7', row: 'A', photoId: photo.id };
  return { fan, photo, send: (changes) => fan.post('/api/me/verifications', { ...seats, ...changes }) };
}

test('a verification starts pending, and only its sender sees it', async () => {
  const { fan, photo, send } = await newHolder();
  const { status, body } = await send({ sectionLabel: 'Sec. 07', row: 'row a' });
  expect(status).toBe(201);
  expect(body).toEqual({
    id: expect.any(String),
    teamId: 'utah-jazz',
    teamName: 'Utah Jazz',
    sectionLabel: '7',
    row: 'A',
    status: 'pending',
    reason: null,
    imageUrl: photo.url,
    createdAt: server.clock.now().toISOString(),
  });
  expect(await fan.ok.get('/api/me/verifications')).toEqual({ items: [body], nextCursor: null });
  const stranger = await server.signUp();
  expect((await stranger.ok.get('/api/me/verifications')).items).toEqual([]);
});

test('the same seats can be sent again only after a rejection', async () => {
  const [{ send }, staff] = [await newHolder(), await server.newStaff()];
  const answers = await Promise.all([send(), send({ sectionLabel: 'section 7' }), send({ row: 'a' })]);
  expect(answers.map(({ status }) => status).sort()).toEqual([201, 409, 409]);

  const first = answers.find(({ status }) => status === 201).body;
  await staff.ok.post(`/api/staff/verifications/${first.id}/reject`, { reason: 'Too blurry.' });
  const second = (await send()).body;
  await staff.ok.post(`/api/staff/verifications/${second.id}/approve`);
  expect((await send()).body).toEqual({ code: 'already_sent', message: 'Those seats are already verified.' });
});

test('it takes a real team and the sender’s own photo', async () => {
  const [{ send }, other] = [await newHolder(), await newHolder()];
  expect((await send({ teamId: 'boise-state' })).body.message).toBe('We couldn’t find that team.');
  expect((await send({ photoId: other.photo.id })).body.message).toBe('We couldn’t find that photo.');
});

test('one account can have ten in review', async () => {
  const { send } = await newHolder();
  const answers = await atOnce(11, (index) => send({ row: `${index + 1}` }));
  expect(answers.filter(({ status }) => status !== 201)).toMatchObject([
    { body: { code: 'too_many_pending' } },
  ]);
});
