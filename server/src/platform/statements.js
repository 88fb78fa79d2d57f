const statements = new Map();

const camelCase = (name) => name.replace(/_(.)/g, (_, letter) => letter.toUpperCase());

/**
 * Runs SQL on a pg client and gives its rows with the entities' camelCase names. The statement stays prepared,
 * as planning a short query costs more than running it, so values belong in `values` and never in `text`.
 */
export async function runStatement(client, text, values) {
  if (!statements.has(text)) {
    // pg copies a config's own properties on every call, slowly; inherited ones cost nothing.
    statements.set(text, { config: Object.create({ name: `s${statements.size}`, text, rowMode: 'array' }) });
  }
  const statement = statements.get(text);
  const { rows, fields } = await client.query(statement.config, values);

  statement.properties ??= fields.map(({ name }) => camelCase(name));
  statement.blank ??= Object.fromEntries(statement.properties.map((property) => [property, null]));
  return rows.map((columns) => {
    const row = { ...statement.blank };
    statement.properties.forEach((property, index) => (row[property] = columns[index]));
    return row;
  });
}
