import { GENERATED_ID, entity } from '../platform/entity.js';

export const Payout = entity('payouts', {
  id: GENERATED_ID,
  orderId: 'uuid',
  sellerId: 'uuid',
  amountCents: 'int',
  status: 'text',
  sendAt: 'timestamptz',
  paidAt: 'timestamptz',
  reclaim: 'text',
  createdAt: 'timestamptz',
});

export const ProviderCall = entity('provider_calls', {
  id: { type: 'uuid', primary: true },
  checkoutId: 'uuid',
  kind: 'text',
  amountCents: 'int',
  paymentRef: 'text',
  accountId: 'text',
  status: 'text',
  reason: 'text',
  withdrawn: 'boolean',
  attempts: 'int',
  nextTryAt: 'timestamptz',
  createdAt: 'timestamptz',
});
