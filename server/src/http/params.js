import { id, slug } from '@beehive-seats/core/schemas/fields';
import { Param } from '@nestjs/common';
import { found } from './api-error.js';

// A malformed part of a path names nothing, so it is a 404 like any other unknown one.
export const PathParam = (name, schema) =>
  Param(name, { transform: (value) => found(schema.safeParse(value).data, 'page') });

export const IdParam = (name = 'id') => PathParam(name, id);
export const SlugParam = (name = 'id') => PathParam(name, slug);
