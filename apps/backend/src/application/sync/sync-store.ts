import type { SealedRecord } from '@drawline/core/sync';
import type { EpochMs } from '@drawline/core/time';
import type { SyncGroup } from '../../domain/sync/sync-group';

export interface StampedRecord extends SealedRecord {
  stamp: EpochMs;
}

export interface SyncStoreTransaction {
  /** Creates the group if it is missing, and locks it until the transaction ends. */
  lockGroup: (tokenHash: string) => Promise<SyncGroup>;
  saveGroup: (group: SyncGroup) => Promise<void>;
  /**
   * Stores each record that is new or has a later `updatedAt`, stamped with `firstStamp` plus its
   * index. Returns the count of new ids.
   */
  upsertRecords: (groupId: number, records: SealedRecord[], firstStamp: EpochMs) => Promise<number>;
  deleteRecords: (groupId: number) => Promise<void>;
}

export interface SyncStore {
  runTransaction: <Result>(
    operation: (transaction: SyncStoreTransaction) => Promise<Result>,
  ) => Promise<Result>;
  findGroup: (tokenHash: string) => Promise<SyncGroup | undefined>;
  /** Returns the records in stamp order. */
  listRecords: (groupId: number, afterStamp: EpochMs, limit: number) => Promise<StampedRecord[]>;
}
