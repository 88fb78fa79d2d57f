import { QueryRunnerAlreadyReleasedError } from 'typeorm';

const CONNECTION_CODES =
  /^(08...|57P0[123]|53300|ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN)$/;
// pg gives these failures no code.
const CONNECTION_MESSAGES = /Connection terminated|timeout exceeded when trying to connect|is not queryable/;

export const isDatabaseAway = (error) =>
  error instanceof QueryRunnerAlreadyReleasedError ||
  CONNECTION_CODES.test(error.code) ||
  CONNECTION_MESSAGES.test(error.message);

export const isDeadlock = (error) => error.code === '40P01';

export const violates = (error, constraint) => error.constraint === constraint;
