import { Command, CommanderError } from 'commander';
import { EXIT } from './failure.js';
import { printable } from './output.js';

/** Runs the command line that `define(program)` describes, and turns any failure into a line and an exit code. */
export async function run(name, define) {
  const program = new Command(`npm run ${name} --`)
    .exitOverride()
    .showHelpAfterError('Add --help to see how to use it.');
  define(program);
  try {
    await program.parseAsync();
  } catch (error) {
    if (error instanceof CommanderError) {
      process.exitCode = error.exitCode && EXIT.usage;
    } else {
      console.error(printable(error.message));
      process.exitCode = error.exitCode ?? EXIT.refused;
    }
  }
}
