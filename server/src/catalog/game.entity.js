import { GENERATED_ID, entity } from '../platform/entity.js';

export const Game = entity('games', {
  id: GENERATED_ID,
  teamId: 'text',
  venueId: 'text',
  opponent: 'text',
  startsAt: 'timestamptz',
  timeTba: 'boolean',
  status: 'text',
  revision: 'int',
  revisedAt: 'timestamptz',
});
