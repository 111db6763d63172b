import {queryRows, raw, sql} from '../../src/database/query.js';

/** Returns the tables, the job queue's included, in which any column contains `text`. */
export async function listTablesContaining(databasePool, text) {
  const tables = await queryRows(
    databasePool,
    sql`SELECT format('%I.%I', schemaname, tablename) AS name FROM pg_tables
        WHERE schemaname IN ('public', 'graphile_worker') ORDER BY 1`,
  );
  const tableNames = [];
  for (const {name} of tables) {
    const rows = await queryRows(
      databasePool,
      sql`SELECT FROM ${raw(name)} record WHERE strpos(lower(record::text), lower(${text})) > 0`,
    );
    if (rows.length > 0) {
      tableNames.push(name);
    }
  }
  return tableNames;
}
