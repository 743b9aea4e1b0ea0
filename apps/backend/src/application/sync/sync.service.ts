import { createHash } from 'node:crypto';
import {
  MAX_BATCH_RECORD_COUNT,
  type PullReply,
  type PushReply,
  type SealedRecord,
} from '@drawline/core/sync';
import { assertGroupActive, assertGroupCapacity, getNextStamp } from '../../domain/sync/sync-group';
import type { SyncStore } from './sync-store';

/** A token has 256 bits of entropy, so it needs no salt or key stretching. */
function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('hex');
}

export class SyncService {
  constructor(
    private readonly store: SyncStore,
    private readonly maxGroupRecordCount: number,
  ) {}

  /** The group lock makes commit order equal stamp order, so a cursor never passes an uncommitted record. */
  pushRecords(token: string, records: SealedRecord[]): Promise<PushReply> {
    return this.store.runTransaction(async (transaction) => {
      const group = await transaction.lockGroup(hashToken(token));
      assertGroupActive(group);
      const firstStamp = getNextStamp(group, Date.now());
      const insertedCount = await transaction.upsertRecords(group.id, records, firstStamp);
      assertGroupCapacity(group, insertedCount, this.maxGroupRecordCount);
      await transaction.saveGroup({
        ...group,
        lastStamp: firstStamp + records.length - 1,
        recordCount: group.recordCount + insertedCount,
      });
      return { epoch: group.epoch };
    });
  }

  async pullRecords(token: string, since: string | undefined): Promise<PullReply> {
    const group = await this.store.findGroup(hashToken(token));
    assertGroupActive(group);
    const afterStamp = since === undefined ? 0 : Date.parse(since);
    const records = await this.store.listRecords(group.id, afterStamp, MAX_BATCH_RECORD_COUNT + 1);
    const page = records.slice(0, MAX_BATCH_RECORD_COUNT);
    return {
      epoch: group.epoch,
      records: page.map(({ id, updatedAt, data }) => ({ id, updatedAt, data })),
      cursor: new Date(page.at(-1)?.stamp ?? afterStamp).toISOString(),
      hasMore: records.length > page.length,
    };
  }

  /** An unknown group is also marked, so that a first push still in flight cannot create it. */
  eraseGroup(token: string): Promise<void> {
    return this.store.runTransaction(async (transaction) => {
      const group = await transaction.lockGroup(hashToken(token));
      await transaction.deleteRecords(group.id);
      await transaction.saveGroup({ ...group, lastStamp: 0, recordCount: 0, isErased: true });
    });
  }
}
