import { applyDecorators, createParamDecorator } from '@nestjs/common';
import { RouteConfig } from '@nestjs/platform-fastify';
import { ApiBody, ApiConsumes } from '@nestjs/swagger';
import { errorCodes } from 'fastify';
import { ApiError } from '../http/api-error.js';

export const CSV = 'text/csv';
export const CALENDAR = 'text/calendar';
export const SVG = 'image/svg+xml';

const MAX_FILE_BYTES = 1024 * 1024;
const MAX_QUOTED = 60;

/** Refuses a whole file. `line` is null when no one line is at fault. */
export const badFile = (line, problem) =>
  new ApiError(400, 'invalid_file', line ? `Line ${line}: ${problem}` : problem, { line });

export const quoted = (text) => `“${text.length > MAX_QUOTED ? `${text.slice(0, MAX_QUOTED)}…` : text}”`;

export const badValue = (line, value) => (problem) => badFile(line, `${quoted(value)} ${problem}`);

/** Marks a route whose body is a text file of one of these types. */
export const TakesFile = (...fileTypes) =>
  applyDecorators(
    RouteConfig({ fileTypes }),
    ApiConsumes(...fileTypes),
    ApiBody({ schema: { type: 'string' } }),
  );

/** The file of a `TakesFile` route, as `{type, text}` with every line ending in \n. */
export const FileBody = createParamDecorator((_, context) => {
  const { body, mediaType, routeOptions } = context.switchToHttp().getRequest();
  if (!Buffer.isBuffer(body)) {
    const types = routeOptions.config.fileTypes.join(' or ');
    throw new ApiError(415, 'unsupported_type', `Send the file itself as the body, with the type ${types}.`);
  }
  try {
    const text = new TextDecoder('utf-8', { fatal: true }).decode(body);
    return { type: mediaType, text: text.replace(/\r\n?/g, '\n') };
  } catch {
    throw badFile(null, 'This file isn’t UTF-8 text. Save it as UTF-8 and try again.');
  }
});

export function acceptFileBodies(fastify) {
  fastify.addHook('onRoute', (route) => {
    if (route.config?.fileTypes) route.bodyLimit = MAX_FILE_BYTES;
  });
  fastify.addContentTypeParser([CSV, CALENDAR, SVG], { parseAs: 'buffer' }, async (request, bytes) => {
    if (request.routeOptions.config.fileTypes?.includes(request.mediaType)) return bytes;
    throw new errorCodes.FST_ERR_CTP_INVALID_MEDIA_TYPE();
  });
}
