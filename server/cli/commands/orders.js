import { gameTitle } from '@beehive-seats/core/games';
import { formatSeats } from '@beehive-seats/core/wording';
import { api, route } from '../api.js';
import { aligned, answering, dollars, inWords, photoCommand, startOf, when, wrapped } from '../output.js';

const refunding = ({ code, totalCents }) => `Order ${code}: refunding ${dollars(totalCents)} to the buyer.`;
const paying = ({ code, sellerAmountCents }) =>
  `Order ${code}: paying ${dollars(sellerAmountCents)} to the seller.`;

const DECISIONS = [
  ['uphold', 'side with the buyer’s report and refund them', refunding],
  ['reject', 'side with the seller, which completes the order', paying],
  ['refund', 'refund a completed order', refunding],
  ['settle', 'record that the seller repaid a refunded sale', () => 'The debt is settled.'],
  ['write-off', 'give up on what the seller owes', () => 'The debt is written off.'],
];

const RETRIES = [
  ['retry-payout', 'send a failed payout again', () => 'It goes out as soon as the seller’s bank is active.'],
  ['retry-payment', 'try a failed refund or a stuck payment now', () => 'Trying again now.'],
];

function describeOrder(order) {
  const { game, payout, answer } = order;
  const ending =
    order.cancelReason && `${inWords(order.cancelReason)}${order.sellerFault ? ', seller’s fault' : ''}`;
  const fee = order.feeWaived ? 'fee waived' : `fee ${dollars(order.serviceFeeCents)}`;
  const facts = {
    Order: [order.code, order.id],
    Status: [inWords(order.status), ending],
    Game: [gameTitle(game), `${startOf(game)} (${game.status})`],
    Tickets: [formatSeats(order), `${order.quantity} at ${dollars(order.pricePerTicketCents)}`],
    Listing: order.listingId,
    Buyer: [order.buyerName, order.buyerTicketEmail, order.buyerId],
    Seller: [order.sellerName, order.sellerId],
    Payment: `${dollars(order.totalCents)} (${fee}), ${order.payment}`,
    Payout:
      payout && `${dollars(payout.amountCents)}, ${payout.status}${payout.owedBack ? ', owed back' : ''}`,
    Answer: answer && wrapped(answer.note),
    Evidence: photoCommand(answer?.imageUrl),
    Timeline: order.timeline.map(({ at, action, actor }) => `${when(at)}  ${inWords(action)} (${actor})`),
    Commands: order.actions.map((action) => `order ${action} ${order.code}`),
  };
  return aligned(Object.entries(facts).filter(([, value]) => value?.length));
}

export function addOrderCommands(program) {
  const order = program.command('order').description('look at an order, decide it, or retry its money');
  const command = (name, description) =>
    order.command(name).description(description).argument('<order>', 'its code or its id');

  command('show', 'everything about an order').action(
    answering((reference) => api('GET', route`/staff/orders/${reference}`), describeOrder),
  );

  const posting = ([name, description, describe]) =>
    command(name, description).action(
      answering(
        (reference, json) => api('POST', route`/staff/orders/${reference}/${name}`, { json }),
        describe,
      ),
    );
  for (const decision of DECISIONS) posting(decision).option('--reason <text>', 'a note for the log');
  for (const retry of RETRIES) posting(retry);
}
