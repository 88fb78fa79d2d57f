import { entity } from '../platform/entity.js';

export const Notification = entity('notifications', {
  userId: { type: 'uuid', primary: true },
  position: { type: 'bigint', primary: true },
  id: 'uuid',
  type: 'text',
  title: 'text',
  body: 'text',
  orderId: 'uuid',
  listingId: 'uuid',
  gameId: 'uuid',
  readAt: 'timestamptz',
  createdAt: 'timestamptz',
});
