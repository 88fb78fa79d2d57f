import { StandardSchemaValidationPipe } from '@nestjs/common';
import { ApiError } from './api-error.js';

const MAX_REPORTED = 20;

function toApiError(issues) {
  const fields = new Map();
  for (const { path = [], message } of issues.slice(0, MAX_REPORTED)) {
    const field = path.join('.');
    if (field && !fields.has(field)) fields.set(field, message);
  }
  return new ApiError(400, 'invalid_input', issues[0].message, { fields: Object.fromEntries(fields) });
}

export const validationPipe = new StandardSchemaValidationPipe({ exceptionFactory: toApiError });
