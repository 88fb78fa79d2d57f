import fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatAllIn } from './money.js';
import { MAX_PRICE_CENTS, MIN_PRICE_CENTS, feeTermsFor, priceOrder } from './pricing.js';

const anyOrder = fc.record({
  pricePerTicketCents: fc.integer({ min: MIN_PRICE_CENTS, max: MAX_PRICE_CENTS }),
  quantity: fc.integer({ min: 1, max: 8 }),
  serviceFeeCents: fc.integer({ min: 0, max: 10_000 }),
  feeWaived: fc.boolean(),
});
const forAnyOrder = (check) => fc.assert(fc.property(anyOrder, check), { seed: 1, numRuns: 2000 });

test('the seller gets price times quantity, whatever the fee', () =>
  forAnyOrder((order) => {
    const exact = BigInt(order.pricePerTicketCents) * BigInt(order.quantity);
    expect(BigInt(priceOrder(order).sellerAmountCents)).toBe(exact);
  }));

test('the buyer pays one fee on top, or none when it is waived', () =>
  forAnyOrder((order) => {
    const { totalCents, sellerAmountCents } = priceOrder(order);
    expect(totalCents - sellerAmountCents).toBe(order.feeWaived ? 0 : order.serviceFeeCents);
  }));

test('the price each never understates the total, and is within a cent of it', () =>
  forAnyOrder((order) => {
    const { eachCents, totalCents, quantity } = priceOrder(order);
    expect(eachCents * quantity).toBeGreaterThanOrEqual(totalCents);
    expect((eachCents - 1) * quantity).toBeLessThan(totalCents);
  }));

test('three at $19.99 cost $67.97 and pay out $59.97', () => {
  const price = priceOrder({ pricePerTicketCents: 1999, quantity: 3, serviceFeeCents: 800 });
  expect(price).toMatchObject({ totalCents: 6797, sellerAmountCents: 5997 });
  expect(formatAllIn(price)).toBe('$22.66 each, $67.97 for 3');
});

test('a credit waives a fee, but is not spent on a fee of nothing', () => {
  expect(feeTermsFor({ feeCreditCount: 1 }, 800).feeWaived).toBe(true);
  expect(feeTermsFor({ feeCreditCount: 1 }, 0).feeWaived).toBe(false);
  expect(feeTermsFor({ feeCreditCount: 0 }, 800).feeWaived).toBe(false);
  expect(feeTermsFor(null, 800).feeWaived).toBe(false);
});
