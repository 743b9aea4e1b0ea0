import { withTimeout } from 'es-toolkit/promise';
import { Client } from 'pg';
import { afterAll, describe, expect, it, onTestFinished, vi } from 'vitest';
import { createHttpSyncClient } from '../../mobile/src/services/http-sync-client';
import { startBackendInstance, startTestBackend } from './support/backend';
import { queryServer } from './support/postgres';
import { buildSealedRecord, createToken } from './support/sync-requests';

const WAIT_TIMEOUT_MS = 20_000;

const backend = await startTestBackend();
afterAll(backend.close);
const { database } = backend;

describe('start', () => {
  it.each([
    ['no DATABASE_URL', { DATABASE_URL: '' }, 'DATABASE_URL must be set to a URL'],
    [
      'a missing database',
      { DATABASE_URL: database.url.replace(database.name, `${database.name}_missing`) },
      'Cannot open the database at DATABASE_URL',
    ],
    ['a PORT that is not a number', { PORT: 'http' }, 'PORT must be an integer from 0 to 65535'],
    ['a PORT in use', { PORT: new URL(backend.url).port }, 'address already in use'],
    [
      'a rate limit of 0',
      { SYNC_REQUESTS_PER_MINUTE: '0' },
      'SYNC_REQUESTS_PER_MINUTE must be an integer from 1',
    ],
  ])('exits with one line for %s', async (_, environment, message) => {
    const { exitCode, output } = await startBackendInstance({
      DATABASE_URL: database.url,
      ...environment,
    }).catch((error) => error);
    expect([exitCode, output.trim().split('\n')]).toEqual([1, [expect.stringContaining(message)]]);
  });
});

it('finishes a request in flight on SIGTERM, then exits with status 0', async () => {
  const instance = await startBackendInstance({ DATABASE_URL: database.url });
  onTestFinished(instance.stop);
  const lockHolder = new Client(database.url);
  await lockHolder.connect();
  onTestFinished(() => lockHolder.end());
  await lockHolder.query('BEGIN; LOCK sync_groups');
  const push = createHttpSyncClient(instance.url).pushRecords(createToken(), [buildSealedRecord()]);
  const findBlockedQueries = () =>
    database.query(`SELECT FROM pg_stat_activity WHERE datname = $1 AND wait_event_type = 'Lock'`, [
      database.name,
    ]);
  await expect.poll(findBlockedQueries, { timeout: WAIT_TIMEOUT_MS }).toHaveLength(1);

  const exitCode = instance.stop();
  await expect.poll(instance.getOutput, { timeout: WAIT_TIMEOUT_MS }).toContain('Stopping');
  await lockHolder.query('COMMIT');

  await expect(push).resolves.toHaveProperty('epoch');
  expect(await withTimeout(() => exitCode, WAIT_TIMEOUT_MS)).toBe(0);
});

describe('database outage', () => {
  const getHealthStatus = async () => (await fetch(`${backend.url}/health`)).status;
  const endOutage = () => queryServer(`ALTER DATABASE ${database.name} ALLOW_CONNECTIONS true`);

  async function startOutage() {
    onTestFinished(endOutage);
    await queryServer(`ALTER DATABASE ${database.name} ALLOW_CONNECTIONS false`);
    await queryServer(
      'SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = $1 AND usename = current_user',
      [database.name],
    );
  }

  it('is reported by the health check', async () => {
    expect(await getHealthStatus()).toBe(200);
    await startOutage();
    await expect.poll(getHealthStatus, { timeout: WAIT_TIMEOUT_MS }).toBe(503);
  });

  it('needs no restart, even if it interrupts transactions', async () => {
    const client = createHttpSyncClient(backend.url);
    const token = createToken();
    const pushRecord = () => client.pushRecords(token, [buildSealedRecord()]);
    const pushes = Array.from({ length: 100 }, pushRecord);
    await Promise.any(pushes);
    await startOutage();
    await Promise.allSettled(pushes);
    await endOutage();
    expect(await vi.waitFor(pushRecord, WAIT_TIMEOUT_MS)).toHaveProperty('epoch');
  });
});
