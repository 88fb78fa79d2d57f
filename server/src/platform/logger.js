import pino from 'pino';

// A database error carries the query's parameters and the offending row, so only these fields are logged.
const describeError = ({ name, code, message, stack }) => ({ type: name, code, message, stack });

export const createLogger = (level, destination = pino.destination({ sync: false })) =>
  pino({ level, serializers: { err: describeError } }, destination);
