import { GENERATED_ID, entity } from '../platform/entity.js';

export const Feedback = entity('feedback', {
  id: GENERATED_ID,
  userId: 'uuid',
  screen: 'text',
  text: 'text',
  listingId: 'uuid',
  createdAt: 'timestamptz',
});
