import initSqlJs from 'sql.js';
import type { Sqlite, SqlValue } from '../../src/services/sqlite';

/** An in-memory SQLite database. Every connection opens the same one, as after an app restart. */
export async function createInMemorySqlite(
  fileBytes?: Uint8Array,
): Promise<Sqlite & { exportFile: () => Uint8Array }> {
  const { Database } = await initSqlJs();
  const database = new Database(fileBytes);
  return {
    exportFile: () => database.export(),
    openConnection: async () => ({
      executeScript: async (script) => void database.exec(script),
      executeStatement: async (statement, parameters) =>
        (database.exec(statement, parameters)[0]?.values ?? []) as SqlValue[][],
    }),
  };
}
