import type { RecordState, SealedRecord } from '@drawline/core/sync';
import { inArray, sql } from 'drizzle-orm';
import { isEqual } from 'es-toolkit/predicate';
import type { Orm, Transaction } from '../database/database';
import { unreadableRecords } from '../schema';
import type { SyncCredentials } from './credentials';
import { listIds, readRecordStates, writeRecordStates } from './record-states';
import { dequeueRecords } from './sync-queue';

interface OpenedRecords {
  states: RecordState[];
  unreadable: SealedRecord[];
}

export async function openRecords(
  credentials: SyncCredentials,
  sealedRecords: SealedRecord[],
): Promise<OpenedRecords> {
  const results = await Promise.all(sealedRecords.map(credentials.openRecord));
  return {
    states: results.filter((state) => state !== null),
    unreadable: sealedRecords.filter((_, index) => results[index] === null),
  };
}

/** Merges records from the server. The later `updatedAt` wins, and the server's copy wins a tie. */
export async function mergeRecords(
  transaction: Transaction,
  { states, unreadable }: OpenedRecords,
): Promise<void> {
  const localStateById = await readRecordStates(transaction.orm, states);
  const winningStates = states.filter(
    ({ id, updatedAt }) => updatedAt >= (localStateById.get(id)?.updatedAt ?? 0),
  );
  // A pull also returns this device's own pushes, which must not refresh every query.
  const changedStates = winningStates.filter(
    (state) => !isEqual(state, localStateById.get(state.id)),
  );
  await writeRecordStates(transaction, changedStates);
  await dequeueRecords(transaction, listIds(winningStates));
  await deleteSupersededUnreadableRecords(transaction.orm, states);
  await saveUnreadableRecords(transaction.orm, unreadable);
}

async function deleteSupersededUnreadableRecords(orm: Orm, states: RecordState[]): Promise<void> {
  const rows = await orm
    .select()
    .from(unreadableRecords)
    .where(inArray(unreadableRecords.id, listIds(states)));
  const supersededRows = rows.filter((row) =>
    states.some((state) => state.id === row.id && state.updatedAt >= row.updatedAt),
  );
  await orm.delete(unreadableRecords).where(inArray(unreadableRecords.id, listIds(supersededRows)));
}

async function saveUnreadableRecords(orm: Orm, records: SealedRecord[]): Promise<void> {
  if (records.length === 0) return;
  await orm
    .insert(unreadableRecords)
    .values(records.map(({ id, updatedAt, data }) => ({ id, updatedAt, sealedData: data })))
    .onConflictDoUpdate({
      target: unreadableRecords.id,
      set: { updatedAt: sql`excluded.updated_at`, sealedData: sql`excluded.sealed_data` },
      setWhere: sql`excluded.updated_at >= ${unreadableRecords.updatedAt}`,
    });
}
