import { formatDayAndClock } from '@beehive-seats/core/time';

const done = (title) => ({ state: 'done', title });
const noted = (title) => ({ state: 'noted', title });
const stopped = (title) => ({ state: 'stopped', title });

const eventsFor = ({ buyer, seller, isBuyer, total }) => ({
  place: done('Order placed'),
  confirm: done(`${seller} confirmed the seats`),
  cancel: stopped(`${buyer} canceled`),
  'miss-confirm': stopped('Time to confirm ran out'),
  capture: done(isBuyer ? `${total} paid and held` : 'Buyer paid'),
  'late-capture': noted('A late charge was sent back'),
  'capture-declined': stopped('Card declined'),
  'miss-capture': stopped('Payment timed out'),
  'mark-sent': done(`${seller} sent the transfer`),
  decline: stopped(`${seller} called off the sale`),
  'miss-transfer': stopped('Time to transfer ran out'),
  receive: done(`${buyer} confirmed receipt`),
  'auto-complete': done('Completed after the game'),
  report: noted(`${buyer} reported the tickets missing`),
  'withdraw-report': done(`${buyer} withdrew the report`),
  'answer-report': done(`${seller} answered the report`),
  'miss-answer': stopped('Time to answer ran out'),
  uphold: stopped('Our team upheld the report'),
  reject: done('Our team found the tickets were delivered'),
  refund: stopped('Our team refunded the order'),
  'game-cancelled': stopped('Game called off'),
  'game-changed': noted('The game’s schedule changed'),
});

const milestonesAhead = ({ buyer, seller, isBuyer, total, proceeds, ...order }) => [
  order.status === 'awaiting_seller_confirm' && `${seller} ${isBuyer ? 'confirms' : 'confirm'} the seats`,
  !order.capturedAt && (isBuyer ? `${total} is charged and held` : 'Buyer’s card is charged'),
  !order.transferSentAt && `${seller} ${isBuyer ? 'sends' : 'send'} the transfer`,
  order.status === 'reported'
    ? 'Decision on the report'
    : `${buyer} ${isBuyer ? 'confirm' : 'confirms'} receipt`,
  order.status !== 'reported' && `${seller} ${isBuyer ? 'is' : 'are'} paid ${proceeds}`,
];

function stepsAhead(facts) {
  if (!facts.closedAt) return milestonesAhead(facts).filter(Boolean);
  return ['scheduled', 'failed'].includes(facts.payout?.status)
    ? [`${facts.proceeds} reaches your bank`]
    : [];
}

/** `{title, state, detail?}` for what has happened, then for what is still to come if all goes well. */
export function timelineSteps(order) {
  const { isBuyer, timeline, payout, proceeds, now } = order;
  const facts = { ...order, buyer: isBuyer ? 'You' : 'Buyer', seller: isBuyer ? 'Seller' : 'You' };
  const events = eventsFor(facts);
  const history = timeline.map(({ action, at }) => ({ ...(events[action] ?? noted('Order updated')), at }));
  if (payout?.status === 'paid') {
    const completion = timeline.findIndex(({ status }) => status === 'completed');
    history.splice(completion + 1, 0, { ...done(`You were paid ${proceeds}`), at: payout.paidAt });
  }

  return [
    ...history.map(({ at, ...step }) => ({ ...step, detail: formatDayAndClock(at, now) })),
    ...stepsAhead(facts).map((title, index) => ({ title, state: index === 0 ? 'next' : 'later' })),
  ];
}
