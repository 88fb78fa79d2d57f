import { userInfo } from 'node:os';
import pg from 'pg';

export const DATABASE_URL =
  process.env.DATABASE_URL || `postgres://${userInfo().username}@127.0.0.1:5432/beehive_seats`;

export const siblingDatabaseUrl = (name, url = DATABASE_URL) =>
  Object.assign(new URL(url), { pathname: `/${name}` }).href;

const nameIn = (url) => pg.escapeIdentifier(decodeURIComponent(new URL(url).pathname.slice(1)));

async function runOnce(connectionString, sql) {
  const client = new pg.Client({ connectionString, connectionTimeoutMillis: 20_000 });
  try {
    await client.connect();
    await client.query(sql);
  } finally {
    await client.end();
  }
}

const NO_SUCH_DATABASE = '3D000';

export async function ensureDatabase(url) {
  try {
    await runOnce(url, 'SELECT 1').catch((error) => {
      if (error.code !== NO_SUCH_DATABASE) throw error;
      return runOnce(siblingDatabaseUrl('postgres', url), `CREATE DATABASE ${nameIn(url)}`);
    });
  } catch (error) {
    throw new Error(
      `Can't use PostgreSQL (${error.message || error.code}). ` +
        'Start it, or set DATABASE_URL, like postgres://user:password@127.0.0.1:5432/beehive_seats',
    );
  }
}

export const dropDatabase = (url) =>
  runOnce(siblingDatabaseUrl('postgres', url), `DROP DATABASE IF EXISTS ${nameIn(url)} WITH (FORCE)`);
