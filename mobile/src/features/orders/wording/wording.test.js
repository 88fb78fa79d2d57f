import { timingOfNewOrder } from '@beehive-seats/core/deadlines';
import { actionsFor, planStep } from '@beehive-seats/core/orderSteps';
import { ORDER_TABLE } from '@beehive-seats/core/orderTable';
import { HOUR, after } from '@beehive-seats/core/time';
import { orderView } from '../../../../../server/src/orders/order-view';
import { GAME } from '../../../../test/browseFixtures';
import { anOrder } from '../../../../test/orderFixtures';
import { moneyStatus } from './moneyStatus';
import { nextStep } from './nextStep';
import { orderActions } from './orderActions';
import { orderFacts } from './orderFacts';
import { statusPill } from './statusPill';
import { timelineSteps } from './timelineSteps';

const now = after(GAME.startsAt, -3 * HOUR);
const ACTORS = [...new Set(Object.values(ORDER_TABLE).map(({ actor }) => actor))];
const CATALOG = { games: new Map([[GAME.id, GAME]]), teams: new Map([[GAME.teamId, {}]]) };

function take(order, action) {
  const { changes, effects } = planStep(order, action, { game: GAME, now, input: { note: 'Sent.' } });
  const payout = effects.includes('paySeller') && { payoutStatus: 'paid', paidAt: now };
  const debt = effects.includes('refundCompleted') && { reclaim: 'open' };
  return {
    ...order,
    ...changes,
    ...payout,
    ...debt,
    events: [...order.events, [action, changes.status, now]],
  };
}

/** Every order that can follow from this one, taking no action twice. */
const futuresOf = (order) => [
  order,
  ...ACTORS.flatMap((actor) => actionsFor(order, actor))
    .filter((action) => !order.events.some(([taken]) => taken === action))
    .flatMap((action) => futuresOf(take(order, action))),
];

const placed = take(
  anOrder({ ...timingOfNewOrder({ game: GAME, now }), gameId: GAME.id, capturedAt: null, events: [] }),
  'place',
);
const everyOrderAs = (role) =>
  futuresOf(placed).map((order) => orderFacts(orderView(order, role, CATALOG), now));

describe.each(['buyer', 'seller'])('every state that the %s can see', (role) => {
  const orders = everyOrderAs(role);

  it('is put into words, with nothing missing', () => {
    const reached = new Set(orders.map(({ timeline }) => timeline.at(-1).action));
    expect(reached).toEqual(new Set(Object.keys(ORDER_TABLE)));

    for (const facts of orders) {
      const words = [statusPill, nextStep, moneyStatus, timelineSteps, orderActions].map((say) => say(facts));
      expect(words.slice(0, 2)).toMatchObject([{ label: expect.any(String) }, { title: expect.any(String) }]);
      expect(JSON.stringify(words)).not.toMatch(/undefined| null|NaN|Invalid date|Dec 31|Order updated/);
    }
  });

  it('has a button for each action on offer', () => {
    for (const facts of orders) {
      expect(new Set(orderActions(facts).map(({ action }) => action))).toEqual(new Set(facts.actions));
    }
  });
});

it('promises the buyer a free fee exactly when the seller was at fault', () => {
  for (const facts of everyOrderAs('buyer')) {
    expect(nextStep(facts).message.includes('next service fee is on us')).toBe(Boolean(facts.sellerFault));
  }
});

it('tells the seller not to transfer until the buyer has paid', () => {
  for (const facts of everyOrderAs('seller').filter(({ capturedAt }) => !capturedAt)) {
    expect(JSON.stringify(nextStep(facts))).toContain('Don’t transfer');
  }
});
