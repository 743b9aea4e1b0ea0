import { z } from 'zod';
import type { Orm, Transaction } from '../database/database';
import { readLocalState, updateLocalState } from '../database/local-state';
import { unreadableRecords } from '../schema';
import { updateSettings } from '../settings/settings-store';
import { enqueueAllRecords } from './sync-queue';

const syncStateSchema = z.object({
  /** A member stays one while sync is off. The last two values are reasons why membership ended. */
  membership: z.enum(['none', 'member', 'group-erased', 'key-missing']).default('none'),
  epoch: z.string().nullable().default(null),
  cursor: z.string().nullable().default(null),
  /** True between two pages of a pull, when the stored records are only part of the group's. */
  hasMorePages: z.boolean().default(false),
  lastSyncedAt: z.int().nullable().default(null),
});

export type SyncState = z.infer<typeof syncStateSchema>;

export function readSyncState(orm: Orm): Promise<SyncState> {
  return readLocalState(orm, 'syncState', syncStateSchema);
}

export async function updateSyncState(
  transaction: Transaction,
  patch: Partial<SyncState>,
): Promise<void> {
  await updateLocalState(transaction, 'syncState', syncStateSchema, patch);
}

/** Discards the cursor and every acknowledgement, so that all records are pushed and pulled again. */
export async function resetSyncProgress(
  transaction: Transaction,
  epoch: string | null,
): Promise<void> {
  await enqueueAllRecords(transaction.orm);
  await updateSyncState(transaction, { epoch, cursor: null });
}

export async function startMembership(transaction: Transaction): Promise<void> {
  // These were sealed with the previous key. If the key is the same, the next pull returns them.
  await transaction.orm.delete(unreadableRecords);
  await resetSyncProgress(transaction, null);
  await updateSyncState(transaction, {
    membership: 'member',
    hasMorePages: false,
    lastSyncedAt: null,
  });
  await updateSettings(transaction, { cloudSync: true });
  transaction.changes.addTopic('syncQueue');
}

/** Turns sync off and keeps every record. */
export async function endMembership(
  transaction: Transaction,
  membership: Exclude<SyncState['membership'], 'member'>,
): Promise<void> {
  await updateSyncState(transaction, { membership, hasMorePages: false });
  await updateSettings(transaction, { cloudSync: false });
}
