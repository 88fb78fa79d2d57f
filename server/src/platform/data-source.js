import { Logger, runMigrations } from 'graphile-worker';
import { DataSource } from 'typeorm';
import { MIGRATIONS } from '../../migrations/index.js';
import { ENTITIES } from './entity.js';
import { PipelinedClient } from './pipelined-client.js';

export const CONNECT_TIMEOUT_MS = 4000;

// Servers that start together take turns; the later ones find nothing left to do.
async function migrate(dataSource, connectionString) {
  const lock = dataSource.createQueryRunner();
  await lock.query(`SELECT pg_advisory_lock(hashtext('migrations'))`);
  await runMigrations({ connectionString, logger: new Logger(() => () => {}) });
  await dataSource.runMigrations({ transaction: 'all' });
  await lock.query(`SELECT pg_advisory_unlock(hashtext('migrations'))`);
  await lock.release();
}

export async function openDataSource({ databaseUrl, databasePoolSize }, logger) {
  const dataSource = await new DataSource({
    type: 'postgres',
    url: databaseUrl,
    poolSize: databasePoolSize,
    connectTimeoutMS: CONNECT_TIMEOUT_MS,
    poolErrorHandler: (error) => logger.warn({ err: error }, 'Lost a database connection'),
    extra: { Client: PipelinedClient },
    parseInt8: true,
    installExtensions: false,
    entities: ENTITIES,
    migrations: MIGRATIONS,
  }).initialize();

  try {
    await migrate(dataSource, databaseUrl);
  } catch (error) {
    await dataSource.destroy();
    throw error;
  }
  return dataSource;
}
