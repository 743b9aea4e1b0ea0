import type { SqliteConnection } from '../../services/sqlite';

export async function runTransaction<Result>(
  connection: SqliteConnection,
  operation: () => Promise<Result>,
): Promise<Result> {
  await connection.executeScript('BEGIN IMMEDIATE');
  try {
    const result = await operation();
    await connection.executeScript('COMMIT');
    return result;
  } catch (error) {
    // After SQLITE_FULL or an I/O error SQLite has already rolled back, and ROLLBACK itself fails.
    await connection.executeScript('ROLLBACK').catch(() => undefined);
    throw error;
  }
}
