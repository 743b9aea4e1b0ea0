import { openDatabaseAsync } from 'expo-sqlite';
import type { Sqlite, SqlValue } from './sqlite';

const DATABASE_FILE_NAME = 'drawline.db';

export const expoSqlite: Sqlite = {
  async openConnection() {
    const database = await openDatabaseAsync(DATABASE_FILE_NAME);
    return {
      executeScript: (script) => database.execAsync(script),
      async executeStatement(statement, parameters) {
        const prepared = await database.prepareAsync(statement);
        try {
          const result =
            await prepared.executeForRawResultAsync<Record<string, SqlValue>>(parameters);
          return await result.getAllAsync();
        } finally {
          await prepared.finalizeAsync();
        }
      },
    };
  },
};
