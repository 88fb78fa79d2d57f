import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';
import { test } from './fixtures.js';

const SCRIPT = path.join(import.meta.dirname, '../../server/cli/staff.js');

/** Signs a new staff member in to the real staff command, and gives a function that runs it and returns its output. */
export async function staffCommand(server) {
  const env = { XDG_CONFIG_HOME: test.info().outputPath('staff-config') };

  async function run(args, input) {
    const command = promisify(execFile)(process.execPath, [SCRIPT, ...args], { env });
    command.child.stdin.end(input);
    return (await command).stdout;
  }

  const { email, password } = await server.newStaff();
  await run(['login', email, '--server', server.url], `${password}\n`);
  return (...args) => run(args);
}
