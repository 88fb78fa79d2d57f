import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { createServer } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import { startSandboxProcess } from '../../../dev/payments/provider.js';
import { dropDatabase, ensureDatabase, siblingDatabaseUrl } from '../../../dev/server/database.js';
import { DEV_ENVIRONMENT } from '../../../dev/server/environment.js';
import { startLocalGateway } from './local-gateway.js';

const ROOT = new URL('../../../', import.meta.url);
const [, ...START_ARGS] = JSON.parse(readFileSync(new URL('package.json', ROOT))).scripts.start.split(' ');

/** A new database, a payment sandbox and a text gateway, and the settings that name them. */
export async function startOutsideWorld() {
  const databaseUrl = siblingDatabaseUrl(`beehive_run_${randomUUID().replaceAll('-', '')}`);
  await ensureDatabase(databaseUrl);
  const [sandbox, gateway] = [await startSandboxProcess(), await startLocalGateway()];
  return {
    databaseUrl,
    payments: sandbox.payments,
    gateway,
    settings: {
      ...DEV_ENVIRONMENT,
      LOG_LEVEL: 'info',
      DATABASE_URL: databaseUrl,
      PAYMENTS_SANDBOX_URL: sandbox.url,
      SMS_GATEWAY_URL: gateway.url,
    },
    async close() {
      sandbox.stop();
      gateway.close();
      await dropDatabase(databaseUrl);
    },
  };
}

export async function freePort() {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address();
  await once(probe.close(), 'close');
  return port;
}

/** Runs a Node program that takes PORT, by default the built server, and waits until it is ready. */
export async function startProcess(settings, { args = START_ARGS, cwd = ROOT, log = 'ignore' } = {}) {
  const env = { ...process.env, PORT: await freePort(), ...settings };
  const child = spawn(process.execPath, args, { cwd, env, stdio: ['ignore', log, 'inherit'] });
  const exited = once(child, 'exit');
  const url = `http://127.0.0.1:${env.PORT}`;
  const isReady = () =>
    fetch(`${url}/api/ready`).then(
      ({ ok }) => ok,
      () => false,
    );
  while (!(await isReady())) {
    if (child.exitCode !== null) throw new Error(`${args.at(-1)} exited with code ${child.exitCode}`);
    await sleep(50);
  }

  /** Gives the exit code. */
  async function stop(signal = 'SIGTERM') {
    child.kill(signal);
    return (await exited)[0];
  }
  return { url, pid: child.pid, exited, stop };
}
