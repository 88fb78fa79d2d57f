import { DAY, HOUR, SECOND } from '@beehive-seats/core/time';
import { expect } from 'vitest';
import { uploadPhoto } from './support/photos.js';
import {
  PAID,
  PAID_OUT,
  REFUNDED,
  alertTypesOf,
  moneyMoved,
  payoutsOf,
  profileOf,
  see,
  test as anyOrder,
} from './support/sale.js';

const test = anyOrder.extend({
  report: async ({ server, buyer, sentOrder }, use) => use(await server.act(buyer, sentOrder, 'report')),
});
const ANSWER = { note: 'Sent at 9:41 to the address on the order.' };

test('a withdrawn report goes back to transfer sent', async ({ server, buyer, report }) => {
  expect(report).toMatchObject({ status: 'reported', actions: ['receive', 'withdraw-report'] });
  await server.act(buyer, report, 'withdraw-report');
  await server.advance(3 * DAY);
  expect(await see(buyer, report)).toMatchObject({ status: 'transfer_sent', actions: ['receive', 'report'] });
});

test('staff can’t reject a report that the seller has not answered', async ({ staff, report }) => {
  expect((await staff.post(`/api/staff/orders/${report.id}/reject`)).status).toBe(409);
});

test('48 hours of silence uphold it, after a reminder', async ({
  server,
  buyer,
  seller,
  listing,
  report,
}) => {
  await server.advance(48 * HOUR - SECOND);
  expect(await moneyMoved(server)).toEqual(PAID);
  await server.advance(SECOND);
  expect(await see(buyer, report)).toMatchObject({
    status: 'refunded',
    cancelReason: 'not_received',
    sellerFault: true,
  });
  expect(await moneyMoved(server)).toEqual(REFUNDED);
  expect(await alertTypesOf(seller)).toEqual(['sale', 'report', 'reminder', 'order_failed']);
  expect(await seller.ok.get(`/api/listings/${listing.id}`)).toMatchObject({ quantityAvailable: 0 });
});

test.for([
  ['uphold', REFUNDED, 1],
  ['reject', PAID_OUT, 0],
])(
  'once answered it waits for staff to %s it',
  async ([decision, moved, feeCreditCount], { server, buyer, seller, staff, report }) => {
    await server.act(seller, report, 'answer-report', ANSWER);
    await server.advance(20 * DAY);
    expect(await moneyMoved(server)).toEqual(PAID);
    await staff.ok.post(`/api/staff/orders/${report.id}/${decision}`);
    expect(await moneyMoved(server)).toEqual(moved);
    expect(await profileOf(buyer)).toMatchObject({ feeCreditCount });
  },
);

test('the answer stands if the buyer withdraws and reports again', async ({
  server,
  buyer,
  seller,
  report,
}) => {
  await server.act(seller, report, 'answer-report', ANSWER);
  await server.act(buyer, report, 'withdraw-report');
  await server.act(buyer, report, 'report');
  await server.advance(3 * DAY);
  expect(await see(buyer, report)).toMatchObject({ status: 'reported', answer: ANSWER, answerByAt: null });

  await server.moveClockTo(report.reportByAt);
  expect(await server.act(buyer, report, 'withdraw-report')).toMatchObject({ status: 'completed' });
  expect(await moneyMoved(server)).toEqual(PAID_OUT);
});

test('the screenshot must be the seller’s own, and the buyer never sees it', async ({
  server,
  buyer,
  seller,
  staff,
  report,
}) => {
  const borrowed = { ...ANSWER, photoId: (await uploadPhoto(buyer)).id };
  await expect(server.act(seller, report, 'answer-report', borrowed)).rejects.toThrow(/answered 40\d/);

  const own = { ...ANSWER, photoId: (await uploadPhoto(seller)).id };
  const { answer } = await server.act(seller, report, 'answer-report', own);
  expect((await see(buyer, report)).answer.imageUrl).toBeNull();
  const fetches = await Promise.all([seller, staff, buyer].map((user) => user.get(answer.imageUrl)));
  expect(fetches.map(({ status }) => status)).toEqual([200, 200, 404]);
});

test('two staff uphold while the buyer withdraws and the game is canceled: one refund', async ({
  server,
  buyer,
  seller,
  staff,
  game,
  report,
}) => {
  const colleague = await server.newStaff();
  const answers = await Promise.all([
    staff.post(`/api/staff/orders/${report.id}/uphold`),
    colleague.post(`/api/staff/orders/${report.id}/uphold`),
    buyer.post(`/api/orders/${report.id}/withdraw-report`),
    staff.patch(`/api/staff/games/${game.id}`, { status: 'cancelled' }),
  ]);
  for (const { status } of answers) expect([200, 409]).toContain(status);
  expect(await moneyMoved(server)).toEqual(REFUNDED);
  expect(await payoutsOf(seller)).toEqual([]);
  expect((await profileOf(buyer)).feeCreditCount).toBe(Number((await see(buyer, report)).sellerFault));
});
