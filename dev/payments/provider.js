import { fork } from 'node:child_process';
import { once } from 'node:events';
import { Pool } from 'undici';
import { PaymentsSandbox } from './sandbox.js';

const METHODS = Object.getOwnPropertyNames(PaymentsSandbox.prototype).filter(
  (name) => name !== 'constructor',
);

function connectToSandbox(url) {
  const pool = new Pool(url);
  async function call(method, body = {}) {
    const response = await pool.request({ path: `/${method}`, method: 'POST', body: JSON.stringify(body) });
    const { result, error } = await response.body.json();
    if (error) throw new Error(error);
    return result;
  }
  return Object.fromEntries(METHODS.map((method) => [method, (body) => call(method, body)]));
}

/** Runs the sandbox in a process of its own, where it outlasts a server and can serve several. */
export async function startSandboxProcess({ saveTo } = {}) {
  const child = fork(new URL('./sandbox-process.js', import.meta.url), {
    execArgv: [],
    env: { ...process.env, SAVE_TO_DATABASE: saveTo },
  });
  const [url] = await once(child, 'message');
  return { url, payments: connectToSandbox(url), stop: () => child.kill() };
}

/** Lets `PAYMENT_PROVIDER` name this file, to try the production build against a running sandbox. */
export default (environment) => connectToSandbox(environment.PAYMENTS_SANDBOX_URL);
