import { MAX_BODY_BYTES } from '@drawline/core/sync';
import { afterAll, describe, expect, it, onTestFinished } from 'vitest';
import { startBackendInstance, startTestBackend } from '../support/backend';
import { buildSealedRecords, createToken } from '../support/sync-requests';

const backend = await startTestBackend();
afterAll(backend.close);

const HEADERS = { Authorization: `Bearer ${createToken()}`, 'Content-Type': 'application/json' };

it.each([
  ['GET', '/sync/pull'],
  ['DELETE', '/sync/group'],
  ['POST', '/sync/push'],
])('refuses %s %s without a token', async (method, path) => {
  const response = await fetch(`${backend.url}${path}`, { method });
  expect(response.status).toBe(401);
});

it.each([
  ['malformed JSON', '{"records": [', 400, 'not valid JSON'],
  ['too many records', JSON.stringify({ records: buildSealedRecords(501) }), 400, '<=500'],
  ['too large a body', ' '.repeat(MAX_BODY_BYTES + 1), 413, 'too large'],
])('names the cause when it refuses %s', async (_, body, status, cause) => {
  const response = await fetch(`${backend.url}/sync/push`, {
    method: 'POST',
    headers: HEADERS,
    body,
  });
  expect([response.status, await response.json()]).toEqual([
    status,
    { message: expect.stringContaining(cause) },
  ]);
});

describe('rate limit', () => {
  /** Returns the status of one pull for each X-Forwarded-For value, at a limit of two per minute. */
  async function pullFromAddresses(addresses: string[], environment = {}) {
    const instance = await startBackendInstance({
      DATABASE_URL: backend.database.url,
      SYNC_REQUESTS_PER_MINUTE: '2',
      ...environment,
    });
    onTestFinished(instance.stop);
    const statuses = [];
    for (const address of addresses) {
      const headers = { ...HEADERS, 'X-Forwarded-For': address };
      statuses.push((await fetch(`${instance.url}/sync/pull`, { headers })).status);
    }
    return statuses;
  }

  it('counts by peer address when no proxy is trusted', async () => {
    expect(await pullFromAddresses(['192.0.2.1', '192.0.2.2', '192.0.2.3'])).toEqual([
      404, 404, 429,
    ]);
  });

  it('counts by forwarded address behind a trusted proxy', async () => {
    const addresses = ['192.0.2.1', '192.0.2.1', '192.0.2.1', '192.0.2.2'];
    expect(await pullFromAddresses(addresses, { TRUSTED_PROXIES: '127.0.0.1' })).toEqual([
      404, 404, 429, 404,
    ]);
  });
});
