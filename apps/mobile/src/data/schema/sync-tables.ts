import type { RecordKind } from '@drawline/core/records';
import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const deletionMarkers = sqliteTable('deletion_markers', {
  id: text().primaryKey(),
  kind: text().$type<RecordKind>().notNull(),
  updatedAt: integer().notNull(),
});

/** The records whose current state the server has not acknowledged, in order of first change. */
export const syncQueue = sqliteTable('sync_queue', {
  sequence: integer().primaryKey(),
  recordId: text().notNull().unique('sync_queue_by_record'),
  kind: text().$type<RecordKind>().notNull(),
});

/** Fields that a newer release added to a record. They are pushed back unchanged with each edit. */
export const unknownFields = sqliteTable('unknown_fields', {
  recordId: text().primaryKey(),
  fields: text({ mode: 'json' }).$type<Record<string, unknown>>().notNull(),
});

/** Pulled records that this release cannot decode. */
export const unreadableRecords = sqliteTable('unreadable_records', {
  id: text().primaryKey(),
  updatedAt: integer().notNull(),
  sealedData: text().notNull(),
});
