import { Logger } from '@nestjs/common';
import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import { Pool } from 'pg';

export const CONNECTION_TIMEOUT_MS = 10_000;
const STATEMENT_TIMEOUT_MS = 25_000;
/** Releases the group locks of an instance that has stopped responding. */
const IDLE_TRANSACTION_TIMEOUT_MS = 15_000;
const ORM_OPTIONS = { casing: 'snake_case' } as const;

export type Database = NodePgDatabase & { $client: Pool };

const logger = new Logger('Database');

/** Connects on first use. */
export function createDatabase(databaseUrl: string): Database {
  const pool = new Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    statement_timeout: STATEMENT_TIMEOUT_MS,
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
  });
  // An `error` event without a listener ends the process. The pool emits one for idle clients only.
  pool.on('error', () => logger.warn('An idle connection was lost'));
  // The error of a client in use also rejects its query, and is reported there.
  pool.on('connect', (client) => client.on('error', () => undefined));
  return drizzle(pool, ORM_OPTIONS);
}

/** Use in place of `database.transaction`, which never releases its client when BEGIN fails. */
export async function runDatabaseTransaction<Result>(
  database: Database,
  operation: (orm: NodePgDatabase) => Promise<Result>,
): Promise<Result> {
  const client = await database.$client.connect();
  try {
    return await drizzle(client, ORM_OPTIONS).transaction(operation);
  } finally {
    client.release();
  }
}
