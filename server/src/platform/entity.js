import { EntitySchema } from 'typeorm';

export const ENTITIES = [];

const snakeCase = (name) => name.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);

export const GENERATED_ID = { type: 'uuid', primary: true, generated: 'uuid' };

/** Maps a table that a migration made. Each column is its type, or TypeORM's column options. */
export function entity(tableName, columns) {
  const options = Object.entries(columns).map(([property, column]) => [
    property,
    { name: snakeCase(property), ...(typeof column === 'string' ? { type: column } : column) },
  ]);
  const schema = new EntitySchema({ name: tableName, tableName, columns: Object.fromEntries(options) });
  ENTITIES.push(schema);
  return schema;
}
