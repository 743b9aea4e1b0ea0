import type { TemporaryDatabase } from './postgres';

/** Returns the rows of every table as JSON text by table name, in the order of their creation. */
export async function dumpTables(database: TemporaryDatabase) {
  const tables = await database.query(
    `SELECT tablename FROM pg_tables WHERE schemaname = 'public' ORDER BY tablename::text::regclass::oid`,
  );
  const dump: Record<string, string> = {};
  for (const { tablename } of tables) {
    const [{ rows }] = await database.query(
      `SELECT json_agg(source)::text AS rows FROM ${tablename} source`,
    );
    dump[tablename] = rows ?? '[]';
  }
  return dump;
}

export async function restoreTables(database: TemporaryDatabase, dump: Record<string, string>) {
  await database.query(`TRUNCATE ${Object.keys(dump).join(', ')}`);
  for (const [tableName, rows] of Object.entries(dump)) {
    await database.query(
      `INSERT INTO ${tableName} OVERRIDING SYSTEM VALUE
       SELECT * FROM json_populate_recordset(NULL::${tableName}, $1)`,
      [rows],
    );
  }
}
