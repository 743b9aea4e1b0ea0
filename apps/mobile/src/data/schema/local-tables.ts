import type { AssistantReplyKind, Citation } from '@drawline/core/assistant';
import type { AssistantMessage } from '@drawline/core/records';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const progressPhotos = sqliteTable(
  'progress_photos',
  {
    id: text().primaryKey(),
    takenAt: integer().notNull(),
    fileName: text().notNull(),
    note: text(),
  },
  (table) => [index('progress_photos_by_time').on(table.takenAt)],
);

export const assistantMessages = sqliteTable(
  'assistant_messages',
  {
    id: text().primaryKey(),
    role: text().$type<AssistantMessage['role']>().notNull(),
    text: text().notNull(),
    citations: text({ mode: 'json' }).$type<Citation[]>().notNull(),
    replyKind: text().$type<AssistantReplyKind>(),
    createdAt: integer().notNull(),
  },
  (table) => [index('assistant_messages_by_time').on(table.createdAt)],
);

/** Key-value state that must commit together with records, such as the settings and the sync cursor. */
export const localState = sqliteTable('local_state', {
  key: text().primaryKey(),
  value: text({ mode: 'json' }).notNull(),
});
