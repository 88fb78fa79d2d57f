import { GENERATED_ID, entity } from '../platform/entity.js';

export const User = entity('users', {
  id: GENERATED_ID,
  email: 'text',
  passwordHash: 'text',
  displayName: 'text',
  role: 'text',
  phoneE164: 'text',
  phoneVerifiedAt: 'timestamptz',
  payoutAccountId: 'text',
  payoutStatus: 'text',
  bankLabel: 'text',
  bankRevision: 'int',
  feeCreditCount: 'int',
  fulfilledSalesCount: 'int',
  alerts: 'jsonb',
  suspendedAt: 'timestamptz',
  deletedAt: 'timestamptz',
  lastActiveAt: 'timestamptz',
  createdAt: 'timestamptz',
});
