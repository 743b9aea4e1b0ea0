import type { Sqlite } from '../../src/services/sqlite';
import { useDevState } from '../dev-state';

/** Fails each commit while `failsDatabaseWrites` is set. */
export function injectWriteFailures(sqlite: Sqlite): Sqlite {
  return {
    async openConnection() {
      const connection = await sqlite.openConnection();
      return {
        ...connection,
        async executeScript(script) {
          if (script === 'COMMIT' && useDevState.getState().failsDatabaseWrites) {
            throw new Error('COMMIT failed because failsDatabaseWrites is set');
          }
          await connection.executeScript(script);
        },
      };
    },
  };
}
