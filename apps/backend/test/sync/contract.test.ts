import { randomUUID } from 'node:crypto';
import { MAX_BATCH_RECORD_COUNT, MAX_SEALED_DATA_LENGTH } from '@drawline/core/sync';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { createInMemorySyncServer } from '../../../mobile/dev/stand-ins/sync-server';
import { createHttpSyncClient } from '../../../mobile/src/services/http-sync-client';
import { startTestBackend } from '../support/backend';
import {
  buildSealedRecord,
  buildSealedRecords,
  createToken,
  pullAllRecords,
  pushAllRecords,
} from '../support/sync-requests';

const MAX_GROUP_RECORD_COUNT = 1100;
const LARGEST_DATA = 'A'.repeat(MAX_SEALED_DATA_LENGTH);

const backend = await startTestBackend({ SYNC_MAX_GROUP_RECORDS: String(MAX_GROUP_RECORD_COUNT) });
afterAll(backend.close);

describe.each([
  ['the real server', createHttpSyncClient(backend.url)],
  ['the stand-in', createInMemorySyncServer(randomUUID, MAX_GROUP_RECORD_COUNT)],
])('sync contract of %s', (_, client) => {
  const record = buildSealedRecord();
  let token: string;

  beforeEach(async () => {
    token = createToken();
    await client.pushRecords(token, [record]);
  });

  describe('merge', () => {
    it('replaces a record with a later version', async () => {
      const laterRecord = buildSealedRecord({ id: record.id, updatedAt: record.updatedAt + 1 });
      await client.pushRecords(token, [laterRecord]);
      expect(await pullAllRecords(client, token)).toEqual([laterRecord]);
    });

    it.each([
      ['an earlier', record.updatedAt - 1],
      ['an equal', record.updatedAt],
    ])('keeps its copy against %s updatedAt', async (_, updatedAt) => {
      await client.pushRecords(token, [buildSealedRecord({ id: record.id, updatedAt })]);
      expect(await pullAllRecords(client, token)).toEqual([record]);
    });

    it('changes nothing on a repeated push', async () => {
      const { cursor, epoch } = await client.pullRecords(token, null);
      await client.pushRecords(token, [record]);
      expect(await client.pullRecords(token, cursor)).toEqual({
        epoch,
        cursor,
        records: [],
        hasMore: false,
      });
    });
  });

  describe('pull', () => {
    it('returns a record pushed after the cursor, whatever its updatedAt', async () => {
      const { cursor } = await client.pullRecords(token, null);
      const oldRecord = buildSealedRecord({ updatedAt: 0 });
      await client.pushRecords(token, [oldRecord]);
      expect(await pullAllRecords(client, token, cursor)).toEqual([oldRecord]);
    });

    it('returns each record once and in push order when pages split a batch', async () => {
      const records = buildSealedRecords(2 * MAX_BATCH_RECORD_COUNT);
      await pushAllRecords(client, token, records);
      expect(await pullAllRecords(client, token)).toEqual([record, ...records]);
    });

    it.each([
      [MAX_BATCH_RECORD_COUNT, false],
      [MAX_BATCH_RECORD_COUNT + 1, true],
    ])('returns a full first page of %i records with hasMore %s', async (recordCount, hasMore) => {
      await client.pushRecords(token, buildSealedRecords(recordCount - 1));
      const page = await client.pullRecords(token, null);
      expect([page.records.length, page.hasMore]).toEqual([MAX_BATCH_RECORD_COUNT, hasMore]);
    });

    it('rejects a malformed cursor', async () => {
      await expect(client.pullRecords(token, 'yesterday')).rejects.toThrow();
    });
  });

  describe('groups', () => {
    it('refuses a pull from an unknown group', async () => {
      await expect(client.pullRecords(createToken(), null)).rejects.toMatchObject({
        code: 'group-unknown',
      });
    });

    it('creates a group on an empty push', async () => {
      const otherToken = createToken();
      const { epoch } = await client.pushRecords(otherToken, []);
      expect(await client.pullRecords(otherToken, null)).toMatchObject({ epoch, records: [] });
    });

    it('gives each group its own epoch', async () => {
      expect(await client.pushRecords(createToken(), [])).not.toEqual(
        await client.pushRecords(token, []),
      );
    });

    it('keeps the records of two groups apart, even with one id', async () => {
      const otherToken = createToken();
      const otherRecord = buildSealedRecord({ id: record.id, updatedAt: record.updatedAt + 1 });
      await client.pushRecords(otherToken, [otherRecord]);
      expect(await pullAllRecords(client, token)).toEqual([record]);
      expect(await pullAllRecords(client, otherToken)).toEqual([otherRecord]);
    });
  });

  describe('erase', () => {
    it('refuses later pulls', async () => {
      await client.eraseGroup(token);
      await expect(client.pullRecords(token, null)).rejects.toMatchObject({ code: 'group-erased' });
    });

    it('refuses later pushes', async () => {
      await client.eraseGroup(token);
      await expect(client.pushRecords(token, [record])).rejects.toMatchObject({
        code: 'group-erased',
      });
    });

    it('can be repeated', async () => {
      await client.eraseGroup(token);
      await expect(client.eraseGroup(token)).resolves.toBeUndefined();
    });

    it('refuses a first push that arrives after it', async () => {
      const otherToken = createToken();
      await client.eraseGroup(otherToken);
      await expect(client.pushRecords(otherToken, [record])).rejects.toMatchObject({
        code: 'group-erased',
      });
    });

    it('leaves other groups unchanged', async () => {
      const otherToken = createToken();
      await client.pushRecords(otherToken, [record]);
      await client.eraseGroup(otherToken);
      expect(await pullAllRecords(client, token)).toEqual([record]);
    });
  });

  describe('limits', () => {
    it('accepts a record of the largest size', async () => {
      const largeRecord = buildSealedRecord({ data: LARGEST_DATA });
      await client.pushRecords(token, [largeRecord]);
      expect(await pullAllRecords(client, token)).toEqual([record, largeRecord]);
    });

    it.each([
      ['too many records', buildSealedRecords(MAX_BATCH_RECORD_COUNT)],
      ['too large a body', buildSealedRecords(32, { data: LARGEST_DATA })],
      ['too large a record', [buildSealedRecord({ data: `${LARGEST_DATA}AAAA` })]],
      ['a repeated id', buildSealedRecords(2, { id: randomUUID() })],
      ['an id that is not a UUID', [buildSealedRecord({ id: 'vial-1' })]],
      ['an updatedAt out of range', [buildSealedRecord({ updatedAt: Number.MAX_SAFE_INTEGER })]],
      ['data that is not base64', [buildSealedRecord({ data: '{"doseMcg":250}' })]],
    ])('stores nothing of a batch with %s', async (_, records) => {
      await expect(client.pushRecords(token, [buildSealedRecord(), ...records])).rejects.toThrow();
      expect(await pullAllRecords(client, token)).toEqual([record]);
    });

    describe('in a full group', () => {
      beforeEach(() =>
        pushAllRecords(client, token, buildSealedRecords(MAX_GROUP_RECORD_COUNT - 1)),
      );

      it('refuses a new record', async () => {
        await expect(client.pushRecords(token, [buildSealedRecord()])).rejects.toMatchObject({
          code: 'group-full',
        });
        expect(await pullAllRecords(client, token)).toHaveLength(MAX_GROUP_RECORD_COUNT);
      });

      it('accepts an edit', async () => {
        const editedRecord = { ...record, updatedAt: record.updatedAt + 1 };
        await client.pushRecords(token, [editedRecord]);
        expect((await pullAllRecords(client, token)).at(-1)).toEqual(editedRecord);
      });
    });
  });
});
