import { id, slug } from '@beehive-seats/core/schemas/fields';
import { Param } from '@nestjs/common';
import { found } from './api-error.js';

// A malformed id names nothing, so it is a 404 like any other unknown one.
const pathParam = (schema, name) =>
  Param(name, { transform: (value) => found(schema.safeParse(value).data, 'page') });

export const IdParam = (name = 'id') => pathParam(id, name);
export const SlugParam = (name = 'id') => pathParam(slug, name);
