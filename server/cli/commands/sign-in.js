import { text } from 'node:stream/consumers';
import { Option } from 'commander';
import { api, send } from '../api.js';
import { EXIT, Failure } from '../failure.js';
import { answering } from '../output.js';
import { forgetSession, saveSession } from '../session.js';

const PRIVATE_ENOUGH = /^(https:\/\/.+|http:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?)$/;

async function askPassword() {
  if (!process.stdin.isTTY) return (await text(process.stdin)).replace(/\r?\n$/, '');
  const { default: prompt } = await import('@inquirer/password');
  return prompt({ message: 'Password' }, { output: process.stderr });
}

async function signIn(email, options) {
  const server = URL.parse(options.server)?.origin;
  if (!PRIVATE_ENOUGH.test(server)) {
    throw new Failure(EXIT.usage, 'Give the server as https://host. Plain http is only for this machine.');
  }
  const json = { email, password: await askPassword() };
  const { token, user } = await send({ server }, 'POST', '/sessions', { json });
  if (user.role !== 'staff') {
    await send({ server, token }, 'DELETE', '/sessions/current');
    throw new Failure(EXIT.refused, `${user.email} is not staff. See npm run staff-role -- --help.`);
  }
  await saveSession({ server, token });
  return { server, email: user.email };
}

export function addSignInCommands(program) {
  program
    .command('login <email>')
    .description('sign in; the password is asked for, or read from a pipe')
    .addOption(
      new Option('--server <url>', 'the API’s address').env('API_URL').default('http://127.0.0.1:4000'),
    )
    .action(answering(signIn, ({ server, email }) => `Signed in to ${server} as ${email}.`));

  program
    .command('logout')
    .description('end this session')
    .action(
      answering(
        () => api('DELETE', '/sessions/current').finally(forgetSession),
        () => 'Signed out.',
      ),
    );
}
