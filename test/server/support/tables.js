/** Returns the rows of every table, as PostgreSQL's text, by table name. */
export async function readAllRows(pool) {
  const {rows: tables} = await pool.query(
    "SELECT tablename AS name FROM pg_tables WHERE schemaname = 'public'",
  );
  const rowsByTable = {};
  for (const {name} of tables) {
    const {rows} = await pool.query(
      `SELECT record::text FROM ${name} AS record ORDER BY 1`,
    );
    rowsByTable[name] = rows.map(({record}) => record);
  }
  return rowsByTable;
}
