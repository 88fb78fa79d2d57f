import { FastifyAdapter } from '@nestjs/platform-fastify';
import { LogController } from 'fastify';
import helmet from 'helmet';
import { sendError } from './error.filter.js';
import { MAX_BODY_BYTES, acceptJsonBodies } from './json-body.js';

// Made once; Fastify's own plugin builds it again for every request.
const addSecurityHeaders = helmet();

// The route's pattern stands in for the URL, which may hold what a user typed.
function logRequest(request, reply, done) {
  const { method, routeOptions, viewer } = request;
  const ms = Math.round(reply.elapsedTime);
  request.log.info({ method, route: routeOptions.url, status: reply.statusCode, ms, userId: viewer?.id });
  done();
}

export function createAdapter({ settings, logger, clock }) {
  const adapter = new FastifyAdapter({
    loggerInstance: logger,
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: settings.trustedProxies,
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: 120_000,
    routerOptions: { maxParamLength: 600 },
    frameworkErrors: sendError,
  });
  const fastify = adapter.getInstance();
  fastify.decorateRequest('viewer', null);
  fastify.addHook('onRequest', (request, reply, done) => {
    reply.header('X-Server-Time', clock.now().toISOString()).header('Cache-Control', 'no-store');
    addSecurityHeaders(request.raw, reply.raw, done);
  });
  fastify.addHook('onResponse', logRequest);
  acceptJsonBodies(fastify);
  return adapter;
}
