import { findCompound } from '@drawline/reference';
import { afterEach, beforeEach, expect, test } from 'vitest';
import {
  type MockModel,
  type Responder,
  respondWithContent,
  respondWithParaphrase,
  startMockModel,
} from '../../../test/support/mock-model';
import { getPassage } from '../../domain/assistant/passage';
import { type ModelOptions, OpenAiCompatibleModel } from './openai-compatible-model';

const PASSAGE = getPassage(findCompound('semaglutide'), 'halfLife');

let mock: MockModel;

beforeEach(async () => {
  mock = await startMockModel();
  mock.setResponder(respondWithParaphrase(PASSAGE.id, 'About 1 week.'));
});

afterEach(() => mock.close());

function requestParaphrases(options: Partial<ModelOptions> = {}) {
  const model = new OpenAiCompatibleModel({
    baseUrl: mock.url,
    modelName: 'test-model',
    timeoutMs: 30_000,
    ...options,
  });
  return model.paraphrasePassages('Question', [PASSAGE]);
}

test('returns the paraphrases of a valid reply', async () => {
  expect(await requestParaphrases()).toEqual([{ passageId: PASSAGE.id, text: 'About 1 week.' }]);
});

test('requests structured output from the configured model', async () => {
  await requestParaphrases({ baseUrl: `${mock.url}/` });
  expect(mock.requests[0].url).toBe('/v1/chat/completions');
  expect(JSON.parse(mock.requests[0].body)).toMatchObject({
    model: 'test-model',
    response_format: {
      type: 'json_schema',
      json_schema: { schema: { required: ['paraphrases'] } },
    },
  });
});

test('sends only the question and the passages as the user message', async () => {
  await requestParaphrases();
  expect(JSON.parse(JSON.parse(mock.requests[0].body).messages[1].content)).toEqual({
    question: 'Question',
    passages: [{ passageId: PASSAGE.id, heading: PASSAGE.heading, text: PASSAGE.text }],
  });
});

test.each([
  ['test-key', 'Bearer test-key'],
  [undefined, undefined],
])('with the API key %s, the Authorization header is %s', async (apiKey, expectedHeader) => {
  await requestParaphrases({ apiKey });
  expect(mock.requests[0].headers.authorization).toBe(expectedHeader);
});

test.each<[string, Responder]>([
  ['sends no headers', () => {}],
  ['stalls in the body', (response) => response.write('{"choices":')],
])('times out when the server %s', async (_, responder) => {
  mock.setResponder(responder);
  await expect(requestParaphrases({ timeoutMs: 200 })).rejects.toMatchObject({ reason: 'timeout' });
});

test.each<[string, Responder, string]>([
  ['an error status', (response) => response.writeHead(500).end('Failure'), 'status 500'],
  ['a redirect', (response) => response.writeHead(307, { Location: '/other' }).end(), 'status 307'],
  [
    'a closed connection',
    (response) => response.write('{', () => response.destroy()),
    'connection',
  ],
  [
    'output cut off at the token limit',
    respondWithContent('{"paraphrases":[]}', 'length'),
    'truncated',
  ],
  ['a body that is not JSON', (response) => response.end('<html>'), 'malformed'],
  ['no choices', (response) => response.end('{"choices":[]}'), 'malformed'],
  ['null content', respondWithContent(null), 'malformed'],
  ['content that is not JSON', respondWithContent('About a week.'), 'malformed'],
  ['content of another shape', respondWithContent('{"answer":"A week."}'), 'malformed'],
  ['a blank paraphrase', respondWithParaphrase(PASSAGE.id, ' '), 'malformed'],
])('fails without a second request on %s', async (_, responder, expectedMessage) => {
  mock.setResponder(responder);
  await expect(requestParaphrases()).rejects.toMatchObject({
    reason: 'failure',
    message: expect.stringContaining(expectedMessage),
  });
  expect(mock.requests).toHaveLength(1);
});
