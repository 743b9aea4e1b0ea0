import type { SqliteConnection } from '../../services/sqlite';
import { runTransaction } from './transaction';

export class UnsupportedFormatError extends Error {
  constructor(storedVersion: number, supportedVersion: number) {
    super(
      `Database user_version ${storedVersion} exceeds the supported version ${supportedVersion}`,
    );
    this.name = 'UnsupportedFormatError';
  }
}

/** Applies each pending script in its own transaction. `user_version` counts the applied scripts. */
export async function migrateDatabase(
  connection: SqliteConnection,
  scripts: readonly string[],
): Promise<void> {
  const rows = await connection.executeStatement('PRAGMA user_version', []);
  const storedVersion = Number(rows[0]?.[0]);
  if (storedVersion > scripts.length)
    throw new UnsupportedFormatError(storedVersion, scripts.length);

  for (const [index, script] of scripts.entries()) {
    if (index < storedVersion) continue;
    await runTransaction(connection, async () => {
      await connection.executeScript(script);
      await connection.executeScript(`PRAGMA user_version = ${index + 1}`);
    });
  }
}
