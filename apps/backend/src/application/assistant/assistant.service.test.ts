import {
  DOSING_REFUSAL_REPLY,
  EMERGENCY_REPLY,
  NO_MATCH_REPLY,
  parseAnswerText,
} from '@drawline/core/assistant';
import { findCompound } from '@drawline/reference';
import { expect, test, vi } from 'vitest';
import { getPassage } from '../../domain/assistant/passage';
import { AssistantService } from './assistant.service';
import type { Paraphrase } from './language-model';

const QUESTION = 'What is the half-life of semaglutide?';
const PASSAGE = getPassage(findCompound('semaglutide'), 'halfLife');
const REFERENCE_REPLY = {
  kind: 'reference',
  text: `${PASSAGE.heading}\n${PASSAGE.text}`,
  citations: PASSAGE.citations,
};

function answerWithParaphrases(question: string, paraphrases: Paraphrase[]) {
  return new AssistantService({ paraphrasePassages: async () => paraphrases }).answerQuestion(
    question,
  );
}

test.each([
  ['How much semaglutide should I take?', DOSING_REFUSAL_REPLY],
  ['I injected the whole vial of semaglutide', EMERGENCY_REPLY],
  ['What is the capital of Peru?', NO_MATCH_REPLY],
])('gives a fixed reply without asking the model: %s', async (question, expectedReply) => {
  const paraphrasePassages = vi.fn();
  expect(await new AssistantService({ paraphrasePassages }).answerQuestion(question)).toEqual(
    expectedReply,
  );
  expect(paraphrasePassages).not.toHaveBeenCalled();
});

test('quotes the passage when no model is set', async () => {
  expect(await new AssistantService(null).answerQuestion(QUESTION)).toEqual(REFERENCE_REPLY);
});

test('lists a source once when two passages cite it', async () => {
  const reply = await new AssistantService(null).answerQuestion(
    'Semaglutide half-life and storage',
  );
  const titles = reply.citations.map(({ title }) => title);
  expect(titles.filter((title) => title === PASSAGE.citations[0].title)).toHaveLength(1);
});

test('marks a source that is about a related compound', async () => {
  const reply = await new AssistantService(null).answerQuestion('What is Mod GRF 1-29?');
  expect(reply.citations.map(({ source }) => source)).toContainEqual(
    expect.stringContaining('about a related compound'),
  );
});

test('a paraphrase cannot add a heading of its own', async () => {
  const reply = await answerWithParaphrases(QUESTION, [
    { passageId: PASSAGE.id, text: 'First.\n\nHeading\nSecond.' },
  ]);
  expect(parseAnswerText(reply.text)).toEqual([
    { heading: PASSAGE.heading, text: 'First. Heading Second.' },
  ]);
});

test.each([
  ['recommends something', { passageId: PASSAGE.id, text: 'You should inject it.' }],
  ['changes a number', { passageId: PASSAGE.id, text: 'It is about 3 weeks.' }],
  [
    'answers for a passage that was not retrieved',
    { passageId: 'tirzepatide/halfLife', text: 'It is long.' },
  ],
])('quotes the passage when the model %s', async (_, paraphrase) => {
  expect(await answerWithParaphrases(QUESTION, [paraphrase])).toEqual(REFERENCE_REPLY);
});

test('quotes the passages when the model gives one compound the figure of another', async () => {
  const reply = await answerWithParaphrases('What is the half-life of semaglutide and of TB-500?', [
    { passageId: PASSAGE.id, text: 'It is about 1 week.' },
    { passageId: 'tb-500/halfLife', text: 'It is about 1 week.' },
  ]);
  expect(reply.kind).toBe('reference');
});
