import type { SealedRecord } from '@drawline/core/sync';
import { chunk, sortBy } from 'es-toolkit/array';
import { expect, it, onTestFinished } from 'vitest';
import { createHttpSyncClient } from '../../../mobile/src/services/http-sync-client';
import { startBackendInstance } from '../support/backend';
import { createTemporaryDatabase } from '../support/postgres';
import { buildSealedRecords, createToken, pullAllRecords } from '../support/sync-requests';

const WRITER_COUNT = 8;
const RECORDS_PER_WRITER = 200;
const BATCH_RECORD_COUNT = 4;

it('loses no acknowledged record of eight writers on two instances when one is killed', async () => {
  const database = await createTemporaryDatabase();
  onTestFinished(database.drop);
  // Both instances migrate the empty database at once.
  const [survivingInstance, killedInstance] = await Promise.all([
    startBackendInstance({ DATABASE_URL: database.url }),
    startBackendInstance({ DATABASE_URL: database.url }),
  ]);
  onTestFinished(survivingInstance.stop);
  onTestFinished(killedInstance.stop);
  const clients = [survivingInstance, killedInstance].map(({ url }) => createHttpSyncClient(url));
  const [survivingClient] = clients;
  const token = createToken();
  await survivingClient.pushRecords(token, []);

  const acknowledgedRecords: SealedRecord[] = [];
  const totalRecordCount = WRITER_COUNT * RECORDS_PER_WRITER;
  let failoverCount = 0;

  async function runWriter(writerIndex: number) {
    let client = clients[writerIndex % clients.length];
    for (const batch of chunk(buildSealedRecords(RECORDS_PER_WRITER), BATCH_RECORD_COUNT)) {
      await client.pushRecords(token, batch).catch(() => {
        failoverCount += 1;
        client = survivingClient;
        return client.pushRecords(token, batch);
      });
      acknowledgedRecords.push(...batch);
      if (acknowledgedRecords.length === totalRecordCount / 2) await killedInstance.kill();
    }
  }

  // The reader advances its cursor during the writes, so a stamp committed out of order is missed.
  async function runReader() {
    const records: SealedRecord[] = [];
    let cursor = null;
    while (acknowledgedRecords.length < totalRecordCount) {
      const page = await survivingClient.pullRecords(token, cursor);
      records.push(...page.records);
      cursor = page.cursor;
    }
    return [...records, ...(await pullAllRecords(survivingClient, token, cursor))];
  }

  const [pulledRecords] = await Promise.all([
    runReader(),
    ...Array.from({ length: WRITER_COUNT }, (_, writerIndex) => runWriter(writerIndex)),
  ]);

  expect(failoverCount).toBeGreaterThan(0);
  expect(sortBy(pulledRecords, ['id'])).toEqual(sortBy(acknowledgedRecords, ['id']));
});
