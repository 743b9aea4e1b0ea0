import {
  bigint,
  boolean,
  integer,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';

export const syncGroups = pgTable('sync_groups', {
  id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
  tokenHash: text().notNull().unique('sync_groups_by_token_hash'),
  epoch: uuid().notNull().defaultRandom(),
  lastStamp: bigint({ mode: 'number' }).notNull().default(0),
  recordCount: integer().notNull().default(0),
  isErased: boolean().notNull().default(false),
});

export const syncRecords = pgTable(
  'sync_records',
  {
    groupId: bigint({ mode: 'number' })
      .notNull()
      .references(() => syncGroups.id, { onDelete: 'cascade' }),
    id: uuid().notNull(),
    updatedAt: bigint({ mode: 'number' }).notNull(),
    stamp: bigint({ mode: 'number' }).notNull(),
    data: text().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.groupId, table.id] }),
    uniqueIndex('sync_records_by_stamp').on(table.groupId, table.stamp),
  ],
);
