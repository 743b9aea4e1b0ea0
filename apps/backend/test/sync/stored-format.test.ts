import { readFileSync } from 'node:fs';
import { afterAll, describe, expect, it } from 'vitest';
import { createHttpSyncClient } from '../../../mobile/src/services/http-sync-client';
import { pullReply, token } from '../../../mobile/test/fixtures/sealed-records-1.json';
import { startBackendInstance } from '../support/backend';
import { createTemporaryDatabase } from '../support/postgres';
import { buildSealedRecord, createToken, pullAllRecords } from '../support/sync-requests';

const ERASED_GROUP_TOKEN = 'e'.repeat(64);

const database = await createTemporaryDatabase();
afterAll(database.drop);
await database.query(readFileSync(new URL('../fixtures/format-1.sql', import.meta.url), 'utf8'));
const instance = await startBackendInstance({ DATABASE_URL: database.url });
afterAll(instance.stop);
const client = createHttpSyncClient(instance.url);

describe('a format 1 database', () => {
  it('keeps every record, its epoch and its cursor', async () => {
    expect(await client.pullRecords(token, null)).toEqual(pullReply);
  });

  it('keeps the marker of its erased group', async () => {
    await expect(client.pullRecords(ERASED_GROUP_TOKEN, null)).rejects.toMatchObject({
      code: 'group-erased',
    });
  });

  it('accepts new records', async () => {
    const newToken = createToken();
    const record = buildSealedRecord();
    await client.pushRecords(newToken, [record]);
    expect(await pullAllRecords(client, newToken)).toEqual([record]);
  });
});
