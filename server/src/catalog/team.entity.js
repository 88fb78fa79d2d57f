import { entity } from '../platform/entity.js';

export const Team = entity('teams', {
  id: { type: 'text', primary: true },
  position: 'int',
  name: 'text',
  shortName: 'text',
  sport: 'text',
  color: 'text',
  venueId: 'text',
  ticketSystem: 'text',
  transferSteps: 'jsonb',
});
