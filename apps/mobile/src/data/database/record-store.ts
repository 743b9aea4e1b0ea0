import {
  type RecordDraft,
  type RecordKind,
  type SyncedRecord,
  syncedRecordSchemas,
} from '@drawline/core/records';
import type { EpochMs } from '@drawline/core/time';
import { eq, getTableColumns, inArray, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';
import { chunk } from 'es-toolkit/array';
import { deletionMarkers, recordTables, syncQueue, unknownFields } from '../schema';
import type { Orm, Transaction } from './database';

/** Keeps the widest table below SQLite's limit of 32766 parameters per statement. */
export const MAX_ROWS_PER_STATEMENT = 500;

export async function findRecord<Kind extends RecordKind>(
  orm: Orm,
  kind: Kind,
  id: string,
): Promise<SyncedRecord<Kind> | null> {
  const table: SQLiteTable = recordTables[kind];
  const [row] = await orm.select().from(table).where(eq(recordTables[kind].id, id));
  return (row as SyncedRecord<Kind> | undefined) ?? null;
}

/** Validates and upserts `draft`, assigns its `updatedAt`, and queues it for sync. */
export function saveRecord<Kind extends RecordKind>(
  transaction: Transaction,
  kind: Kind,
  draft: RecordDraft<Kind>,
): Promise<void> {
  return saveRecords(transaction, kind, [draft]);
}

export async function saveRecords<Kind extends RecordKind>(
  transaction: Transaction,
  kind: Kind,
  drafts: readonly RecordDraft<Kind>[],
): Promise<void> {
  const { orm, now, changes } = transaction;
  for (const batch of chunk(drafts, MAX_ROWS_PER_STATEMENT)) {
    const records = batch.map((draft) =>
      syncedRecordSchemas[kind].parse({ ...draft, updatedAt: now }),
    );
    const ids = records.map((record) => record.id);
    const storedUpdatedAtById = await readUpdatedAtById(orm, kind, ids);
    for (const record of records) {
      record.updatedAt = getNextUpdatedAt(now, storedUpdatedAtById.get(record.id));
      changes.addTopic(kind, getCourseId(kind, record));
    }
    await upsertRows(orm, kind, records);
    await enqueueForSync(transaction, kind, ids);
  }
}

/** Replaces the record with a deletion marker and queues it for sync. A missing record is a no-op. */
export async function deleteRecord(
  transaction: Transaction,
  kind: RecordKind,
  id: string,
): Promise<void> {
  const { orm, now, changes } = transaction;
  const record = await findRecord(orm, kind, id);
  if (!record) return;
  await orm.delete(recordTables[kind]).where(eq(recordTables[kind].id, id));
  await orm.delete(unknownFields).where(eq(unknownFields.recordId, id));
  await orm
    .insert(deletionMarkers)
    .values({ id, kind, updatedAt: getNextUpdatedAt(now, record.updatedAt) });
  await enqueueForSync(transaction, kind, [id]);
  changes.addTopic(kind, getCourseId(kind, record));
}

/** Returns the stored `updatedAt` of each id that has a row or a deletion marker. */
export async function readUpdatedAtById(
  orm: Orm,
  kind: RecordKind,
  ids: string[],
): Promise<Map<string, EpochMs>> {
  const table = recordTables[kind];
  const rows = await orm
    .select({ id: table.id, updatedAt: table.updatedAt })
    .from(table)
    .where(inArray(table.id, ids))
    .unionAll(
      orm
        .select({ id: deletionMarkers.id, updatedAt: deletionMarkers.updatedAt })
        .from(deletionMarkers)
        .where(inArray(deletionMarkers.id, ids)),
    );
  return new Map(rows.map((row) => [row.id, row.updatedAt]));
}

/** Writes `records` as they are and removes their deletion markers. It queues nothing. */
export async function upsertRows(
  orm: Orm,
  kind: RecordKind,
  records: SyncedRecord<RecordKind>[],
): Promise<void> {
  const table: SQLiteTable = recordTables[kind];
  const excludedColumns = Object.fromEntries(
    Object.keys(getTableColumns(table)).map((key) => [
      key,
      sql`excluded.${sql.identifier(toSnakeCase(key))}`,
    ]),
  );
  await orm
    .insert(table)
    .values(records)
    .onConflictDoUpdate({ target: recordTables[kind].id, set: excludedColumns });
  const ids = records.map((record) => record.id);
  await orm.delete(deletionMarkers).where(inArray(deletionMarkers.id, ids));
}

/** An edit must win against the version it replaces even when the device clock is behind. */
function getNextUpdatedAt(now: EpochMs, storedUpdatedAt: EpochMs | undefined): EpochMs {
  return storedUpdatedAt === undefined ? now : Math.max(now, storedUpdatedAt + 1);
}

function getCourseId(kind: RecordKind, record: SyncedRecord<RecordKind>): string | undefined {
  if (kind === 'course') return record.id;
  return 'courseId' in record ? record.courseId : undefined;
}

async function enqueueForSync(
  { orm, changes }: Transaction,
  kind: RecordKind,
  ids: string[],
): Promise<void> {
  await orm
    .insert(syncQueue)
    .values(ids.map((recordId) => ({ recordId, kind })))
    .onConflictDoNothing();
  changes.addTopic('syncQueue');
}
