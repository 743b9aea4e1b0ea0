import { SyncRefusalError } from '@drawline/core/sync';
import type { EpochMs } from '@drawline/core/time';

/** The devices that share one sync key. */
export interface SyncGroup {
  id: number;
  epoch: string;
  /** No record of the group has a later stamp. */
  lastStamp: EpochMs;
  recordCount: number;
  isErased: boolean;
}

export function assertGroupActive(group: SyncGroup | undefined): asserts group is SyncGroup {
  if (!group) throw new SyncRefusalError('group-unknown');
  if (group.isErased) throw new SyncRefusalError('group-erased');
}

/** Stamps rise strictly within a group, even when the clocks of two instances differ. */
export function getNextStamp(group: SyncGroup, now: EpochMs): EpochMs {
  return Math.max(now, group.lastStamp + 1);
}

/** A full group still accepts edits and deletions, which add no record. */
export function assertGroupCapacity(
  group: SyncGroup,
  insertedCount: number,
  maxRecordCount: number,
): void {
  if (insertedCount > 0 && group.recordCount + insertedCount > maxRecordCount) {
    throw new SyncRefusalError('group-full');
  }
}
