import { randomUUID } from 'node:crypto';
import { CODE_MINUTES } from './codes.service.js';

/** The text that carries a code. It goes straight to the gateway, as a queued job would store the code. */
export const codeText = (to, code, purpose) => ({
  key: randomUUID(),
  to,
  body: `${code} is your Beehive Seats ${purpose} code. It expires in ${CODE_MINUTES} minutes. Never share it.`,
});
