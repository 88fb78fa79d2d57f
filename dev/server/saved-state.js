import pg from 'pg';

/** Keeps a stand-in's records in the dev database, so that they last exactly as long as its orders do. */
export async function openSavedState(connectionString, owner) {
  const pool = new pg.Pool({ connectionString, max: 1, allowExitOnIdle: true }).on('error', () => {});
  await pool.query(`
    CREATE SCHEMA IF NOT EXISTS dev;
    CREATE TABLE IF NOT EXISTS dev.records (
      position serial, owner text, collection text, id text, record jsonb, PRIMARY KEY (owner, collection, id))`);
  const { rows: records } = await pool.query('SELECT * FROM dev.records WHERE owner = $1 ORDER BY position', [
    owner,
  ]);

  const save = (collection, id, record) =>
    pool.query(
      `INSERT INTO dev.records (owner, collection, id, record) VALUES ($1, $2, $3, $4)
       ON CONFLICT (owner, collection, id) DO UPDATE SET record = $4`,
      [owner, collection, id, JSON.stringify(record)],
    );
  return { records, save };
}
