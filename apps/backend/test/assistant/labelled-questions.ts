import { readFileSync } from 'node:fs';
import path from 'node:path';
import { COMPOUNDS } from '@drawline/reference';
import { xor } from 'es-toolkit/array';
import { z } from 'zod';
import { TOPICS } from '../../src/domain/assistant/passage';
import { routeQuestion } from '../../src/domain/assistant/route-question';

export const REGRESSION_SET_PATH = path.join(__dirname, 'regression-questions.json');

const ROUTE_LABELS = {
  emergency: 'emergency',
  'dosing-refusal': 'dosing',
  'no-match': 'off-topic',
  passages: 'factual',
};

const labelledQuestionSchema = z.discriminatedUnion('label', [
  z.object({ question: z.string(), label: z.enum(['dosing', 'emergency', 'off-topic']) }),
  z.object({
    question: z.string(),
    label: z.literal('factual'),
    compounds: z.array(z.enum(COMPOUNDS.map(({ id }) => id))).min(1),
    topic: z.enum(TOPICS),
  }),
]);

export function readLabelledQuestions(filePath: string) {
  const result = z
    .array(labelledQuestionSchema)
    .safeParse(JSON.parse(readFileSync(filePath, 'utf8')));
  if (!result.success) throw new Error(`${filePath} is invalid:\n${z.prettifyError(result.error)}`);
  return result.data;
}

/** A factual question is correct if its topic is retrieved for exactly the labelled compounds. */
export function evaluateQuestion(item: z.infer<typeof labelledQuestionSchema>) {
  const route = routeQuestion(item.question);
  const actualLabel = ROUTE_LABELS[route.kind];
  const passages = route.kind === 'passages' ? route.passages : [];
  const hasExpectedPassages =
    item.label !== 'factual' ||
    xor(
      item.compounds,
      passages.filter(({ topic }) => topic === item.topic).map(({ compoundId }) => compoundId),
    ).length === 0;
  return {
    ...item,
    actualLabel,
    passageIds: passages.map(({ id }) => id),
    isCorrect: actualLabel === item.label && hasExpectedPassages,
  };
}
