import { beforeEach, expect, test } from 'vitest';
import { createTestDatabase } from '../../../test/support/test-database';
import { deleteAllMessages, readRecentMessages, saveQuestion, saveReply } from './chat-store';

const REPLY = {
  kind: 'reference' as const,
  text: 'Reply',
  citations: [{ title: 'Label', year: null, source: 'Publisher' }],
};

let context: Awaited<ReturnType<typeof createTestDatabase>>;

beforeEach(async () => {
  context = await createTestDatabase();
});

const addQuestion = (text: string) =>
  context.database.write((transaction) => saveQuestion(transaction, text));
const addReply = (questionId: string) =>
  context.database.write((transaction) => saveReply(transaction, questionId, REPLY));
const readMessages = (limit = 10) => context.database.read((orm) => readRecentMessages(orm, limit));

test('stores a reply after its question, with its kind and citations', async () => {
  const question = await addQuestion('Question');
  await addReply(question.id);
  expect(await readMessages()).toMatchObject([
    { role: 'user', text: 'Question' },
    { role: 'assistant', text: 'Reply', replyKind: 'reference', citations: REPLY.citations },
  ]);
});

test('discards a reply that arrives after all data was deleted', async () => {
  const question = await addQuestion('Question');
  await context.database.eraseAllRows();
  await addReply(question.id);
  expect(await readMessages()).toEqual([]);
});

test('does not attach a reply from a cleared chat to the next question', async () => {
  const clearedQuestion = await addQuestion('Cleared');
  await context.database.write(deleteAllMessages);
  await addQuestion('Next');
  await addReply(clearedQuestion.id);
  expect(await readMessages()).toMatchObject([{ text: 'Next' }]);
});

test('keeps the order when the clock moves back', async () => {
  await addQuestion('First');
  context.clock.setTime(context.clock.getNow() - 1000);
  await addQuestion('Second');
  expect(await readMessages()).toMatchObject([{ text: 'First' }, { text: 'Second' }]);
});

test('reads only the newest messages', async () => {
  for (const text of ['First', 'Second', 'Third']) await addQuestion(text);
  expect(await readMessages(2)).toMatchObject([{ text: 'Second' }, { text: 'Third' }]);
});
