/** The tables, the job queue's included, with a row that contains `text`. */
export async function tablesHolding(database, text) {
  const tables = await database.rows(
    `SELECT format('%I.%I', schemaname, tablename) AS path, tablename FROM pg_tables
     WHERE schemaname IN ('public', 'graphile_worker') ORDER BY tablename`,
  );
  const holding = [];
  for (const { path, tablename } of tables) {
    if (await database.row(`SELECT FROM ${path} stored WHERE strpos(stored::text, $1) > 0`, [text]))
      holding.push(tablename);
  }
  return holding;
}
