import type { AssistantReply } from '@drawline/core/assistant';
import type { AssistantMessage } from '@drawline/core/records';
import { desc, eq, sql } from 'drizzle-orm';
import type { Orm, Transaction } from '../database/database';
import { assistantMessages } from '../schema';

/** Returns the last `limit` messages in insertion order, which a change of the clock cannot alter. */
export async function readRecentMessages(orm: Orm, limit: number): Promise<AssistantMessage[]> {
  const newestFirst = await orm
    .select()
    .from(assistantMessages)
    .orderBy(desc(sql`rowid`))
    .limit(limit);
  return newestFirst.reverse();
}

async function insertMessage(
  { orm, now, createUuid, changes }: Transaction,
  content: Omit<AssistantMessage, 'id' | 'createdAt'>,
): Promise<AssistantMessage> {
  const message = { ...content, id: createUuid(), createdAt: now };
  await orm.insert(assistantMessages).values(message);
  changes.addTopic('assistantMessage');
  return message;
}

export function saveQuestion(transaction: Transaction, text: string): Promise<AssistantMessage> {
  return insertMessage(transaction, { role: 'user', text, citations: [], replyKind: null });
}

/** Discards `reply` if its question was deleted while the request was in flight. */
export async function saveReply(
  transaction: Transaction,
  questionId: string,
  { kind, text, citations }: AssistantReply,
): Promise<void> {
  const question = await transaction.orm
    .select({ id: assistantMessages.id })
    .from(assistantMessages)
    .where(eq(assistantMessages.id, questionId))
    .get();
  if (!question) return;
  await insertMessage(transaction, { role: 'assistant', text, citations, replyKind: kind });
}

export async function deleteAllMessages({ orm, changes }: Transaction): Promise<void> {
  await orm.delete(assistantMessages);
  changes.addTopic('assistantMessage');
}
