import { ApiError } from './api-error.js';

export const MAX_BODY_BYTES = 32 * 1024;
const MAX_NESTING = 8;

const nestsDeeperThan = (levels, value) =>
  typeof value === 'object' &&
  value !== null &&
  (levels === 0 || Object.values(value).some((inner) => nestsDeeperThan(levels - 1, inner)));

/** Reads JSON bodies within a nesting limit. No body, or an empty one, is `{}`. */
export function acceptJsonBodies(fastify) {
  const parse = fastify.getDefaultJsonParser('error', 'error');
  fastify.removeAllContentTypeParsers();
  fastify.addContentTypeParser('application/json', { parseAs: 'string' }, (request, text, done) =>
    parse(request, text || '{}', (error, body) => {
      if (!nestsDeeperThan(MAX_NESTING, body)) return done(error, body);
      done(new ApiError(400, 'invalid_input', `A request may nest ${MAX_NESTING} levels deep at most.`));
    }),
  );
  fastify.addHook('preValidation', (request, _reply, done) => {
    request.body ??= {};
    done();
  });
}
