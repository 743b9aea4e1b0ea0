import type { Orm } from '../database/database';
import { syncQueue, unreadableRecords } from '../schema';
import { readSyncState, type SyncState } from './sync-state';

export interface SyncStatus extends SyncState {
  queuedCount: number;
  unreadableCount: number;
}

export async function readSyncStatus(orm: Orm): Promise<SyncStatus> {
  return {
    ...(await readSyncState(orm)),
    queuedCount: await orm.$count(syncQueue),
    unreadableCount: await orm.$count(unreadableRecords),
  };
}
