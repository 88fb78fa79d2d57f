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

/** The entity's columns that `fields` has a value for, ready to go in a statement. */
export function columnsOf({ options: { tableName, columns } }, fields) {
  const given = Object.keys(fields).filter((property) => columns[property] && fields[property] !== undefined);
  return {
    table: tableName,
    names: given.map((property) => `"${columns[property].name}"`),
    places: given.map((_, index) => `$${index + 1}`),
    values: given.map((property) =>
      columns[property].type === 'jsonb' ? JSON.stringify(fields[property]) : fields[property],
    ),
  };
}
