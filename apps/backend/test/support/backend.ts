import { createTemporaryDatabase } from './postgres';
import { type ServerEnvironment, startServerProcess } from './server-process';

const START_COMMAND = ['npm', 'start', '-w', 'apps/backend', '--silent', '--no-update-notifier'];

/** Runs the production start command. `environment` must include DATABASE_URL. */
export function startBackendInstance(environment: ServerEnvironment) {
  return startServerProcess(START_COMMAND, {
    CORS_ORIGIN: '*',
    SYNC_REQUESTS_PER_MINUTE: '1000000',
    ...environment,
  });
}

/** Starts one instance on a temporary database. `close` stops it and drops the database. */
export async function startTestBackend(environment: ServerEnvironment = {}) {
  const database = await createTemporaryDatabase();
  try {
    const instance = await startBackendInstance({ DATABASE_URL: database.url, ...environment });
    return {
      ...instance,
      database,
      async close() {
        await instance.stop();
        await database.drop();
      },
    };
  } catch (error) {
    await database.drop();
    throw error;
  }
}

export type TestBackend = Awaited<ReturnType<typeof startTestBackend>>;
