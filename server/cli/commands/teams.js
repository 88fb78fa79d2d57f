import { api, route } from '../api.js';
import { BLANK_LINE, answering, table, wrapped } from '../output.js';

const describeTeams = table({
  Id: ({ id }) => id,
  Team: ({ name, shortName, color }) => [name, shortName, color],
  Venue: ({ venueId }) => venueId,
  Transfers: ({ ticketSystem, transferSteps }) => [
    ticketSystem,
    ...transferSteps.map((step, index) => wrapped(`${index + 1}. ${step}`)),
    BLANK_LINE,
  ],
});

const edit = (id, json) => api('PATCH', route`/staff/teams/${id}`, { json });

export function addTeamCommands(program) {
  const team = program.command('team').description('list and edit teams');
  team
    .command('list')
    .description('the teams, with their venues and transfer steps')
    .action(answering(() => api('GET', '/teams'), describeTeams));
  team
    .command('edit <id>')
    .description('change a team')
    .option('--name <name>')
    .option('--short-name <name>')
    .option('--color <hex>', 'like "#1A2B3C", dark enough for white text')
    .option('--ticket-system <name>')
    .option('--transfer-steps <steps...>', 'all the steps in order, each in quotes')
    .action(answering(edit, (edited) => describeTeams({ items: [edited] })));
}
