/** What the database and a transaction have in common, so that a read can be given either. Each adds `rows`. */
export class Queries {
  constructor(manager) {
    this.manager = manager;
  }

  /** The TypeORM repository of an entity. */
  of(entity) {
    return this.manager.getRepository(entity);
  }

  async row(sql, parameters) {
    const [first] = await this.rows(sql, parameters);
    return first;
  }
}
