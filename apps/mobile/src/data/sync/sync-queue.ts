import { RECORD_KINDS } from '@drawline/core/records';
import { MAX_BATCH_RECORD_COUNT, type RecordState, type SealedRecord } from '@drawline/core/sync';
import { gt, inArray, sql } from 'drizzle-orm';
import type { Orm, Transaction } from '../database/database';
import { deletionMarkers, recordTables, syncQueue } from '../schema';
import { listIds, readRecordStates } from './record-states';

const ENTRY_COLUMNS = {
  sequence: syncQueue.sequence,
  id: syncQueue.recordId,
  kind: syncQueue.kind,
};

interface QueuePage {
  states: RecordState[];
  lastSequence: number;
}

/** Returns the current states of the entries after `afterSequence` in order, or null if there are none. */
export async function readQueuePage(orm: Orm, afterSequence: number): Promise<QueuePage | null> {
  const entries = await orm
    .select(ENTRY_COLUMNS)
    .from(syncQueue)
    .where(gt(syncQueue.sequence, afterSequence))
    .orderBy(syncQueue.sequence)
    .limit(MAX_BATCH_RECORD_COUNT);
  const lastEntry = entries.at(-1);
  if (!lastEntry) return null;
  const stateById = await readRecordStates(orm, entries);
  return {
    states: entries.flatMap((entry) => stateById.get(entry.id) ?? []),
    lastSequence: lastEntry.sequence,
  };
}

export async function dequeueRecords({ orm, changes }: Transaction, ids: string[]): Promise<void> {
  await orm.delete(syncQueue).where(inArray(syncQueue.recordId, ids));
  // The `syncQueue` topic is reserved for new entries, because it starts a sync cycle.
  changes.addTopic('syncState');
}

/** A record that changed again while its push was in flight stays queued. */
export async function acknowledgeRecords(
  transaction: Transaction,
  pushedRecords: SealedRecord[],
): Promise<void> {
  const { orm } = transaction;
  const entries = await orm
    .select(ENTRY_COLUMNS)
    .from(syncQueue)
    .where(inArray(syncQueue.recordId, listIds(pushedRecords)));
  const stateById = await readRecordStates(orm, entries);
  const currentRecords = pushedRecords.filter(
    ({ id, updatedAt }) => stateById.get(id)?.updatedAt === updatedAt,
  );
  await dequeueRecords(transaction, listIds(currentRecords));
}

export async function enqueueAllRecords(orm: Orm): Promise<void> {
  const selections = [
    ...RECORD_KINDS.map((kind) => sql`SELECT id, ${kind} FROM ${recordTables[kind]}`),
    sql`SELECT id, kind FROM ${deletionMarkers}`,
  ];
  for (const selection of selections) {
    await orm.run(sql`INSERT OR IGNORE INTO ${syncQueue} (record_id, kind) ${selection}`);
  }
}
