import { DAY } from '@beehive-seats/core/time';
import { TEST_BANKS } from '../../dev/payments/test-numbers.js';
import { expect, expectAccessible, test } from '../support/fixtures.js';
import { fillBankPage } from '../support/gates.js';
import { button, field, heading, shown } from '../support/locators.js';
import { choosePhoto } from '../support/photos.js';
import { actAndConfirm, expectMoneyMoved, seatsOnSale } from '../support/trading.js';

async function paidOrder(server, options) {
  const sale = await seatsOnSale(server, options);
  const order = await server.buy(sale.buyer, sale.listing);
  return { ...sale, order, path: `/orders/${order.id}` };
}

test('acceptance check 8: withdrawing a report puts the order back to transfer sent', async ({
  server,
  openApp,
}) => {
  const { seller, buyer, order, path } = await paidOrder(server);
  await server.act(seller, order, 'mark-sent');
  const page = await openApp({ user: buyer, path });

  await actAndConfirm(page, 'Report not received', 'Send report');
  await expect(shown(page, 'Reported', { exact: true })).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Withdraw report').click();
  await expect(shown(page, 'Transfer sent', { exact: true })).toBeVisible();
  await expect(shown(page, 'You can report until 2:00 PM MT on Fri, Jan 15.')).toBeVisible();
  expect(await buyer.ok.get(`/api${path}`)).toMatchObject({ status: 'transfer_sent' });
});

test('acceptance check 10: past orders stay hidden until "Show past"', async ({ server, openApp }) => {
  const { seller, buyer, order } = await paidOrder(server, { startsIn: DAY, opponent: 'Early Birds' });
  await server.act(buyer, order, 'receive');
  await server.advance(2 * DAY);
  await server.buy(buyer, await server.list(seller, await server.newGame({ opponent: 'Night Owls' })));
  const page = await openApp({ user: buyer, path: '/activity' });

  await expect(shown(page, 'Jazz vs Night Owls')).toBeVisible();
  await expect(shown(page, 'Jazz vs Early Birds')).toHaveCount(0);
  await button(page, 'Show past').click();
  await expect(shown(page, /^Jazz vs/)).toHaveText(['Jazz vs Night Owls', 'Jazz vs Early Birds']);
  await expectAccessible(page);
});

test('a seller who can’t deliver refunds the buyer, who sees it at once', async ({ server, openApp }) => {
  const { seller, buyer, path } = await paidOrder(server);
  const buyerPage = await openApp({ user: buyer, path });
  await expect(shown(buyerPage, 'We’re holding your $108.00')).toBeVisible();
  const sellerPage = await openApp({ user: seller, path });

  await actAndConfirm(sellerPage, 'Can’t deliver', 'Yes, call it off');
  await expect(shown(sellerPage, 'We paused your listing')).toBeVisible();
  await expect(heading(buyerPage, 'The seller couldn’t deliver')).toBeVisible();
  await expect(shown(buyerPage, '$108.00 refunded to your card')).toBeVisible();
  await expectMoneyMoved(server, ['authorize 10800', 'capture 10800', 'refund 10800']);
});

test('a seller answers a report with a screenshot, and the buyer reads only the note', async ({
  server,
  openApp,
}) => {
  const { seller, buyer, order, path } = await paidOrder(server);
  await server.act(seller, order, 'mark-sent');
  await server.act(buyer, order, 'report');
  const page = await openApp({ user: seller, path });

  await button(page, 'Answer the report').click();
  await field(page, 'What happened').fill('Sent at 10:05. Try your spam folder.');
  await choosePhoto(page);
  await expectAccessible(page);
  await button(page, 'Send answer').click();
  await expect(shown(page, 'Your answer, with a screenshot')).toBeVisible();

  const buyerPage = await openApp({ user: buyer, path });
  await expect(shown(buyerPage, 'Sent at 10:05. Try your spam folder.')).toBeVisible();
  await expect(shown(buyerPage, 'screenshot')).toHaveCount(0);
});

test('a payout that the bank refuses is paid in full once the bank is fixed', async ({ server, openApp }) => {
  const bank = TEST_BANKS.find(({ outcome }) => outcome === 'refused').number;
  const { seller, buyer, order } = await paidOrder(server, { bank });
  await server.act(buyer, order, 'receive');
  const page = await openApp({ user: seller, path: '/earnings' });

  await expect(shown(page, '$100.00 couldn’t reach your bank')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Fix bank').click();
  await field(page, 'Password').fill(seller.password);
  await button(page, 'Change bank').click();
  await fillBankPage(page);

  await expect(shown(page, 'Paid to your bank$100.00')).toBeVisible();
  await expect(button(page, 'Fix bank')).toHaveCount(0);
  await expectMoneyMoved(server, ['authorize 10800', 'capture 10800', 'payout 10000']);
});
