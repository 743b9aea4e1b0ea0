import { MAX_QUESTION_LENGTH } from '@drawline/core/assistant';
import { findCompound } from '@drawline/reference';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { getPassage } from '../../src/domain/assistant/passage';
import { startTestBackend, type TestBackend } from '../support/backend';
import {
  type MockModel,
  respondWithContent,
  respondWithParaphrase,
  startMockModel,
} from '../support/mock-model';

const QUESTION = 'What is the half-life of semaglutide?';
const PASSAGE = getPassage(findCompound('semaglutide'), 'halfLife');

function postQuestion({ url }: TestBackend, body: object = { question: QUESTION }) {
  return fetch(`${url}/assistant`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
  });
}

describe('with a model', () => {
  let model: MockModel;
  let backend: TestBackend;

  beforeAll(async () => {
    model = await startMockModel();
    backend = await startTestBackend({
      ASSISTANT_MODEL_URL: model.url,
      ASSISTANT_MODEL_NAME: 'test-model',
      ASSISTANT_MODEL_API_KEY: 'secret-key',
      ASSISTANT_MODEL_TIMEOUT_MS: '3000',
    });
  });

  afterAll(async () => {
    model.close();
    await backend.close();
  });

  test('answers with the paraphrase and the citations of its passage', async () => {
    model.setResponder(respondWithParaphrase(PASSAGE.id, 'It is about one week.'));
    expect(await (await postQuestion(backend)).json()).toEqual({
      kind: 'generated',
      text: 'Semaglutide: Half-life\nIt is about one week.',
      citations: PASSAGE.citations,
    });
  });

  test('replies with 502 when the model fails', async () => {
    model.setResponder((response) => response.writeHead(500).end());
    expect((await postQuestion(backend)).status).toBe(502);
  });

  test('replies with 504 when the model times out', async () => {
    model.setResponder(() => {});
    expect((await postQuestion(backend)).status).toBe(504);
  });

  test('logs a model failure without the question, the reply or the key', async () => {
    model.setResponder(respondWithContent(QUESTION));
    await postQuestion(backend);
    await expect.poll(backend.getOutput).toContain('malformed');
    expect(backend.getOutput()).not.toMatch(/What is|secret-key/);
  });

  test.each([
    ['no question', {}],
    ['a blank question', { question: ' ' }],
    ['a question that is not a string', { question: [QUESTION] }],
    ['a question over the length limit', { question: 'a'.repeat(MAX_QUESTION_LENGTH + 1) }],
    ['a field besides the question', { question: QUESTION, history: [] }],
  ])('replies with 400 to %s', async (_, body) => {
    expect((await postQuestion(backend, body)).status).toBe(400);
  });
});

test('replies with 429 above ASSISTANT_REQUESTS_PER_MINUTE', async () => {
  const backend = await startTestBackend({ ASSISTANT_REQUESTS_PER_MINUTE: '1' });
  onTestFinished(backend.close);
  const responses = [await postQuestion(backend), await postQuestion(backend)];
  expect(responses.map(({ status }) => status)).toEqual([200, 429]);
});

test.each([
  [{ ASSISTANT_MODEL_NAME: 'test-model' }, 'must be set together'],
  [{ ASSISTANT_MODEL_TIMEOUT_MS: '20000' }, 'ASSISTANT_MODEL_TIMEOUT_MS must be'],
])('refuses to start with %o', async (environment, expectedOutput) => {
  await expect(startTestBackend(environment)).rejects.toThrow(expectedOutput);
});
