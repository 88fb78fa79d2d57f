import { addGameCommands } from './commands/games.js';
import { addModerationCommands } from './commands/moderation.js';
import { addMoneyCommands } from './commands/money.js';
import { addOrderCommands } from './commands/orders.js';
import { addQueueCommands } from './commands/queue.js';
import { addSignInCommands } from './commands/sign-in.js';
import { addTeamCommands } from './commands/teams.js';
import { addVenueCommands } from './commands/venues.js';
import { run } from './run.js';

await run('staff', (program) => {
  program
    .description('Run the Beehive Seats marketplace. Times are Denver’s and amounts are dollars.')
    .option('--json', 'print the answer as JSON')
    .configureHelp({ showGlobalOptions: true });

  addSignInCommands(program);
  addQueueCommands(program);
  addOrderCommands(program);
  addMoneyCommands(program);
  addModerationCommands(program);
  addGameCommands(program);
  addTeamCommands(program);
  addVenueCommands(program);
});
