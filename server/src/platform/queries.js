const camelCase = (name) => name.replace(/_(.)/g, (_, letter) => letter.toUpperCase());

function camelCaseRows(rows) {
  const names = Object.keys(rows[0] ?? {}).map((column) => [column, camelCase(column)]);
  return rows.map((row) => {
    const renamed = {};
    for (const [column, property] of names) renamed[property] = row[column];
    return renamed;
  });
}

/** What the database and a transaction have in common, so that a read can be given either. */
export class Queries {
  constructor(manager) {
    this.manager = manager;
  }

  /** The TypeORM repository of an entity. */
  of(entity) {
    return this.manager.getRepository(entity);
  }

  /** Runs SQL and gives its rows with the entities' camelCase names. */
  async rows(sql, parameters) {
    const result = await this.manager.query(sql, parameters);
    // TypeORM gives [rows, count] for UPDATE and DELETE.
    return camelCaseRows(Array.isArray(result[0]) ? result[0] : result);
  }

  async row(sql, parameters) {
    const [first] = await this.rows(sql, parameters);
    return first;
  }
}
