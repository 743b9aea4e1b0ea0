import { randomBytes } from 'node:crypto';
import { Client } from 'pg';

const SERVER_URL = process.env.DATABASE_URL || 'postgres://postgres@127.0.0.1:5432/postgres';
const CONNECTION_TIMEOUT_MS = 10_000;

async function runQuery(url: string, statement: string, parameters?: unknown[]) {
  const client = new Client({
    connectionString: url,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  try {
    await client.connect();
  } catch (error) {
    throw new Error(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port} (${error.message || error.code}). Start it, or set DATABASE_URL to a server and a role that can create databases.`,
    );
  }
  try {
    return (await client.query(statement, parameters)).rows;
  } finally {
    await client.end();
  }
}

/** Runs `statement` in the database that DATABASE_URL names. */
export function queryServer(statement: string, parameters?: unknown[]) {
  return runQuery(SERVER_URL, statement, parameters);
}

/** Creates an empty database on the server at DATABASE_URL. */
export async function createTemporaryDatabase() {
  const name = `drawline_test_${randomBytes(8).toString('hex')}`;
  await queryServer(`CREATE DATABASE ${name}`);
  const url = new URL(SERVER_URL);
  url.pathname = name;
  return {
    name,
    url: url.href,
    query: (statement: string, parameters?: unknown[]) => runQuery(url.href, statement, parameters),
    async drop() {
      await queryServer(`DROP DATABASE ${name} WITH (FORCE)`);
    },
  };
}

export type TemporaryDatabase = Awaited<ReturnType<typeof createTemporaryDatabase>>;
