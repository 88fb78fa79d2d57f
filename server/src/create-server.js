import 'reflect-metadata';
import { NestFactory } from '@nestjs/core';
import { AppModule } from './app.module.js';
import { createAdapter } from './http/adapter.js';
import { ErrorFilter } from './http/error.filter.js';
import { serveOpenApi } from './http/openapi.js';
import { validationPipe } from './http/validation.pipe.js';

/**
 * Migrates the database and returns the Nest application, not yet listening.
 * `services` is `{settings, logger, clock, payments, texts, push}`; `push` may be null.
 */
export async function createServer(services) {
  const app = await NestFactory.create(AppModule.using(services), createAdapter(services), {
    logger: false,
    abortOnError: false,
    bodyParser: false,
  });
  app.useGlobalPipes(validationPipe);
  app.useGlobalFilters(new ErrorFilter());
  serveOpenApi(app);
  return app;
}
