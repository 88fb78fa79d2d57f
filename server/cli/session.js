import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import { homedir } from 'node:os';
import { dirname, join } from 'node:path';
import { EXIT, Failure } from './failure.js';

const FILE = join(process.env.XDG_CONFIG_HOME || join(homedir(), '.config'), 'beehive-seats', 'staff.json');

export const signInFirst = () => new Failure(EXIT.refused, 'Sign in first: npm run staff -- login <email>');

/** `{server, token}`. They are kept together, so a token goes only to the server that issued it. */
export async function loadSession() {
  try {
    return JSON.parse(await readFile(FILE, 'utf8'));
  } catch {
    throw signInFirst();
  }
}

export async function saveSession(session) {
  await mkdir(dirname(FILE), { recursive: true, mode: 0o700 });
  await writeFile(FILE, JSON.stringify(session), { mode: 0o600 });
}

export const forgetSession = () => rm(FILE, { force: true });
