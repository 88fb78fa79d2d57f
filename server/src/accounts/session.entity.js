import { GENERATED_ID, entity } from '../platform/entity.js';

export const Session = entity('sessions', {
  id: GENERATED_ID,
  userId: 'uuid',
  tokenHash: 'text',
  device: 'text',
  pushToken: 'text',
  lastUsedAt: 'timestamptz',
  expiresAt: 'timestamptz',
  createdAt: 'timestamptz',
});
