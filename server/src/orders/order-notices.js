import { formatGameStart, gameTitle } from '@beehive-seats/core/games';
import { formatMoney } from '@beehive-seats/core/money';
import { formatDayAndClock } from '@beehive-seats/core/time';
import { countOf } from '@beehive-seats/core/wording';

const alert = (to, type, title, body) => ({ to, type, title, body });
// Texts are for sales and transfer problems only.
const text = (...parts) => ({ ...alert(...parts), text: true });
const by = (deadline) => `${formatDayAndClock(deadline)} MT`;

const WHY_IT_FAILED = {
  seller_no_confirm: { buyer: 'The seller didn’t confirm.', seller: 'You didn’t confirm the sale.' },
  seller_no_transfer: { buyer: 'The seller didn’t deliver.', seller: 'You didn’t deliver in time.' },
  not_received: { buyer: 'You didn’t get working tickets.', seller: 'The buyer didn’t get working tickets.' },
  game_cancelled: { buyer: 'The game was canceled.', seller: 'The game was canceled.' },
  buyer_request: { seller: 'The buyer canceled.' },
  payment_failed: {
    buyer: 'Your payment didn’t go through.',
    seller: 'The buyer’s payment didn’t go through.',
  },
};

function failure({ order, match, total }) {
  const why = WHY_IT_FAILED[order.cancelReason];
  const money = order.capturedAt ? `We’re refunding all ${total}.` : 'You won’t pay anything.';
  const credit = order.sellerFault ? ' Your next service fee is on us.' : '';
  const stop =
    order.transferSentAt || order.receivedAt ? 'The buyer is refunded.' : 'Do not transfer the tickets.';
  return [
    why.buyer && text('buyer', 'order_failed', `Order canceled: ${match}`, `${why.buyer} ${money}${credit}`),
    text('seller', 'order_failed', `Sale canceled: ${match}`, `${why.seller} ${stop}`),
  ];
}

const completion = ({ match, payout }) => [
  alert('seller', 'order_completed', `Sale complete: ${match}`, `${payout} is on its way to your bank.`),
];

function gameChange({ order, game, match }) {
  const news =
    game.status === 'postponed'
      ? [`Postponed: ${match}`, 'Your order stands. We’ll tell you when there’s a new date.']
      : [`New start: ${match}`, `It’s now ${formatGameStart(game)}. Your order stands.`];
  const sellerMust = {
    awaiting_seller_confirm: order.confirmByAt && `Confirm by ${by(order.confirmByAt)}.`,
    awaiting_transfer: order.capturedAt && `Transfer by ${by(order.transferByAt)}.`,
  }[order.status];
  return [
    alert('buyer', 'game_changed', ...news),
    sellerMust
      ? text('seller', 'game_changed', news[0], `${news[1]} ${sellerMust}`)
      : alert('seller', 'game_changed', ...news),
  ];
}

const AFTER_ACTION = {
  place: ({ order, match, tickets, payout }) => [
    order.confirmByAt &&
      text(
        'seller',
        'sale',
        `Confirm your sale: ${match}`,
        `Still have your ${tickets}? Confirm by ${by(order.confirmByAt)} to receive ${payout}.`,
      ),
  ],
  // Both sides hear of it once the card has been charged.
  confirm: () => [],
  capture: ({ order, match, tickets, payout }) => [
    text(
      'seller',
      order.confirmByAt ? 'transfer_due' : 'sale',
      `You sold ${tickets}: ${match}`,
      `Transfer by ${by(order.transferByAt)}. You receive ${payout}.`,
    ),
    order.confirmByAt &&
      alert(
        'buyer',
        'order_confirmed',
        `Seller confirmed: ${match}`,
        `Your transfer is due by ${by(order.transferByAt)}.`,
      ),
  ],
  'late-capture': ({ match, total }) => [
    alert(
      'buyer',
      'order_failed',
      `Refund on its way: ${match}`,
      `Your card was charged as the order was canceled. We’re refunding all ${total}.`,
    ),
  ],
  'mark-sent': ({ match }) => [
    alert(
      'buyer',
      'transfer_sent',
      `Tickets sent: ${match}`,
      'Accept the transfer in your ticket account, then tap Tickets received.',
    ),
  ],
  report: ({ order, match }) => [
    text(
      'seller',
      'report',
      `Tickets reported missing: ${match}`,
      order.answerByAt
        ? `Check your transfer and answer by ${by(order.answerByAt)}, or the buyer is refunded.`
        : 'We have your earlier answer, and our staff will decide.',
    ),
  ],
  'withdraw-report': (words) =>
    words.order.closedAt
      ? completion(words)
      : [
          alert(
            'seller',
            'report_withdrawn',
            `Report withdrawn: ${words.match}`,
            'There’s nothing you need to do.',
          ),
        ],
  'answer-report': ({ match }) => [
    alert(
      'buyer',
      'report_answered',
      `The seller answered: ${match}`,
      'Read their note. Your money stays held until our staff decide.',
    ),
  ],
  reject: (words) => [
    ...completion(words),
    text(
      'buyer',
      'report_rejected',
      `Report closed: ${words.match}`,
      'Our staff found that the tickets were delivered, so the order is complete.',
    ),
  ],
  'game-changed': gameChange,
};

const REMINDERS = {
  confirm: ({ order, match }) =>
    text(
      'seller',
      'reminder',
      `Last chance to confirm: ${match}`,
      `Confirm by ${by(order.confirmByAt)} or the sale is canceled.`,
    ),
  transfer: ({ order, match }) =>
    text(
      'seller',
      'reminder',
      `Transfer due soon: ${match}`,
      `Send the tickets and tap Transfer sent by ${by(order.transferByAt)}, or the buyer is refunded.`,
    ),
  answer: ({ order, match }) =>
    text(
      'seller',
      'reminder',
      `Answer the report: ${match}`,
      `Answer by ${by(order.answerByAt)} or the buyer is refunded.`,
    ),
  accept: ({ match }) =>
    alert(
      'buyer',
      'reminder',
      `Got your tickets? ${match}`,
      'The game starts soon. Accept the transfer, or report it if it hasn’t arrived.',
    ),
  'last-call': ({ order, match }) =>
    text(
      'buyer',
      'reminder',
      `Did your tickets arrive? ${match}`,
      `If not, report it by ${by(order.reportByAt)}. After that the seller is paid.`,
    ),
};

function address(order, game, write) {
  const words = {
    order,
    game,
    match: gameTitle(game),
    tickets: countOf(order.quantity, 'ticket'),
    total: formatMoney(order.totalCents),
    payout: formatMoney(order.sellerAmountCents),
  };
  return [write(words)]
    .flat()
    .filter(Boolean)
    .map(({ to, ...notice }) => ({ ...notice, userId: order[`${to}Id`], orderId: order.id }));
}

/** The alerts that follow an action. Those without words of their own are the ones that end an order. */
export const noticesAfter = (action, order, game) =>
  address(order, game, AFTER_ACTION[action] ?? (order.status === 'completed' ? completion : failure));

export const reminderNotices = (name, order, game) => address(order, game, REMINDERS[name]);
