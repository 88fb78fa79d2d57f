import { expect } from './fixtures.js';
import { button } from './locators.js';

/** A seller's two seats at $50 and a buyer for them. `bank` is the seller's test account. */
export async function seatsOnSale(server, { bank, ...schedule } = {}) {
  const seller = await server.newSeller({ bank });
  const buyer = await server.newBuyer();
  const game = await server.newGame(schedule);
  const listing = await server.list(seller, game);
  return { seller, buyer, game, listing, checkoutPath: `/listings/${listing.id}/checkout/2` };
}

export async function enterCard(page, label = 'Succeeds') {
  await page.getByRole('button', { name: /^(Add|Change) card$/ }).click();
  const hosted = page.getByTitle('Card details').contentFrame();
  await hosted.getByText(label, { exact: true }).click();
  await button(hosted, 'Use this card').click();
}

export async function pay(page, cardLabel) {
  await enterCard(page, cardLabel);
  await button(page, 'Place order').click();
}

export async function actAndConfirm(page, action, answer) {
  await button(page, action).click();
  await button(page.getByRole('dialog'), answer).click();
}

/** Everything that took effect at the payment provider, as "capture 10800". */
export async function expectMoneyMoved(server, moves) {
  await server.settle();
  const statement = await server.payments.statement();
  expect(statement.map(({ kind, amountCents }) => `${kind} ${amountCents}`)).toEqual(moves);
}
