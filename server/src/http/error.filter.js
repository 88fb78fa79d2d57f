import { Catch } from '@nestjs/common';
import { isDatabaseAway } from '../platform/database-errors.js';
import { ApiError, notFound } from './api-error.js';

const FRAMEWORK_REFUSALS = {
  404: notFound('page'),
  413: new ApiError(413, 'too_large', 'That’s too large to send.'),
  415: new ApiError(415, 'unsupported_type', 'This route doesn’t take that kind of content.'),
};
const UNREADABLE = new ApiError(400, 'invalid_input', 'We couldn’t read that request.');
const UNAVAILABLE = new ApiError(
  503,
  'unavailable',
  'We’re having trouble right now. Try again in a moment.',
);
const UNEXPECTED = new ApiError(500, 'internal', 'Something went wrong on our side. Try again.');

function toApiError(error) {
  if (error instanceof ApiError) return error;
  const status = error.getStatus?.() ?? error.statusCode;
  if (status >= 400 && status < 500) return FRAMEWORK_REFUSALS[status] ?? UNREADABLE;
  return isDatabaseAway(error) ? UNAVAILABLE : UNEXPECTED;
}

export function sendError(error, request, reply) {
  const refusal = toApiError(error);
  const { status, code, message, details } = refusal;
  if (refusal === UNEXPECTED) request.log.error({ err: error }, 'Request failed');
  if (details.retryAfterSeconds) reply.header('Retry-After', details.retryAfterSeconds);
  reply.status(status).send({ code, message, ...details });
}

@Catch()
export class ErrorFilter {
  catch(error, host) {
    const http = host.switchToHttp();
    sendError(error, http.getRequest(), http.getResponse());
  }
}
