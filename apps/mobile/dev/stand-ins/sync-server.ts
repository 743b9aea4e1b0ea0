import {
  DEFAULT_MAX_GROUP_RECORD_COUNT,
  MAX_BATCH_RECORD_COUNT,
  MAX_BODY_BYTES,
  pullQuerySchema,
  type PullReply,
  type PushReply,
  pushRequestSchema,
  type SealedRecord,
  SyncRefusalError,
} from '@drawline/core/sync';
import { sortBy } from 'es-toolkit/array';
import type { SyncClient } from '../../src/services/sync-client';

interface Group {
  epoch: string;
  lastStamp: number;
  entryById: Map<string, { record: SealedRecord; stamp: number }>;
}

export function createInMemorySyncServer(
  createUuid: () => string,
  maxGroupRecordCount: number = DEFAULT_MAX_GROUP_RECORD_COUNT,
): SyncClient {
  const groupByToken = new Map<string, Group | 'erased'>();

  function findGroup(token: string): Group | undefined {
    const group = groupByToken.get(token);
    if (group === 'erased') throw new SyncRefusalError('group-erased');
    return group;
  }

  function storeRecords(token: string, records: SealedRecord[]): PushReply {
    const request = pushRequestSchema.parse({ records });
    if (JSON.stringify(request).length > MAX_BODY_BYTES)
      throw new Error(`The body exceeds ${MAX_BODY_BYTES} bytes`);
    const group: Group = findGroup(token) ?? {
      epoch: createUuid(),
      lastStamp: 0,
      entryById: new Map(),
    };
    const { entryById } = group;
    const insertedCount = records.filter((record) => !entryById.has(record.id)).length;
    if (entryById.size + insertedCount > maxGroupRecordCount)
      throw new SyncRefusalError('group-full');

    for (const record of request.records) {
      const storedRecord = entryById.get(record.id)?.record;
      if (storedRecord && storedRecord.updatedAt >= record.updatedAt) continue;
      group.lastStamp += 1;
      entryById.set(record.id, { record, stamp: group.lastStamp });
    }
    groupByToken.set(token, group);
    return { epoch: group.epoch };
  }

  function readPage(token: string, since: string | null): PullReply {
    pullQuerySchema.parse({ since: since ?? undefined });
    const group = findGroup(token);
    if (!group) throw new SyncRefusalError('group-unknown');
    const afterStamp = since === null ? 0 : Date.parse(since);
    const entries = [...group.entryById.values()].filter((entry) => entry.stamp > afterStamp);
    const page = sortBy(entries, ['stamp']).slice(0, MAX_BATCH_RECORD_COUNT);
    return {
      epoch: group.epoch,
      records: page.map((entry) => entry.record),
      cursor: new Date(page.at(-1)?.stamp ?? afterStamp).toISOString(),
      hasMore: entries.length > page.length,
    };
  }

  return {
    pushRecords: (token, records) => Promise.resolve().then(() => storeRecords(token, records)),
    pullRecords: (token, since) => Promise.resolve().then(() => readPage(token, since)),
    eraseGroup(token) {
      groupByToken.set(token, 'erased');
      return Promise.resolve();
    },
  };
}
