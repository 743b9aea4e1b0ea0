import type { Orm } from '../database/database';
import { syncQueue, unreadableRecords } from '../schema';
import { readSyncState, type SyncState } from './sync-state';

export interface SyncStatus extends Pick<SyncState, 'membership' | 'lastSyncedAt'> {
  queuedCount: number;
  unreadableCount: number;
}

export async function readSyncStatus(orm: Orm): Promise<SyncStatus> {
  const { membership, lastSyncedAt } = await readSyncState(orm);
  return {
    membership,
    lastSyncedAt,
    queuedCount: await orm.$count(syncQueue),
    unreadableCount: await orm.$count(unreadableRecords),
  };
}
