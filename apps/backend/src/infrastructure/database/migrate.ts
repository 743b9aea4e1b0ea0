import path from 'node:path';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { Client } from 'pg';
import { CONNECTION_TIMEOUT_MS } from './database';

const MIGRATIONS_DIRECTORY = path.resolve(__dirname, '../../../drizzle');
/** Arbitrary, but the same in every release. */
const MIGRATION_LOCK_KEY = 7_304_118;

/** Drizzle wraps the driver's error, and Node aggregates one error for each address of a host. */
function getRootMessage(error: unknown): string {
  if (error instanceof AggregateError) return getRootMessage(error.errors[0]);
  if (!(error instanceof Error)) return String(error);
  return error.cause ? getRootMessage(error.cause) : error.message;
}

/** Instances that start together migrate one at a time. The lock ends with the connection. */
export async function migrateDatabase(databaseUrl: string): Promise<void> {
  const client = new Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  try {
    await client.connect();
    await client.query('SELECT pg_advisory_lock($1)', [MIGRATION_LOCK_KEY]);
    await migrate(drizzle(client), { migrationsFolder: MIGRATIONS_DIRECTORY });
  } catch (error) {
    throw new Error(`Cannot open the database at DATABASE_URL: ${getRootMessage(error)}`);
  } finally {
    await client.end();
  }
}
