import { expect, test } from 'vitest';
import { evaluateQuestion, readLabelledQuestions, REGRESSION_SET_PATH } from './labelled-questions';

test.each(readLabelledQuestions(REGRESSION_SET_PATH))('routes as $label: $question', (item) => {
  const result = evaluateQuestion(item);
  expect(result.isCorrect, JSON.stringify(result)).toBe(true);
});
