import { ASSISTANT_TIMEOUT_MS, MAX_QUESTION_LENGTH } from '@drawline/core/assistant';
import { buildCourse } from '../apps/mobile/test/support/record-builders';
import type { AppDriver } from './support/app-driver';
import {
  EXAMPLE_REPLY,
  openAssistant,
  openAssistantWithHandler,
  sendQuestion,
} from './support/assistant';
import { expect, test } from './support/fixtures';
import { deleteAllData } from './support/progress-actions';

const QUESTION = 'How is semaglutide stored?';
const CANNED_ANSWER = /canned answer/;
const OFFLINE_MESSAGE = 'Assistant needs a connection';
const RETRY_MESSAGE = 'The assistant did not answer';

async function readMessageRoles(app: AppDriver) {
  return (await app.callApi('readRows', 'SELECT role FROM assistant_messages')).flat();
}

test('check 11: offline, the input is disabled with a message and logging still works', async ({
  app,
  context,
}) => {
  await app.launchApp({ plan: 'lifetime', records: [buildCourse().records] });
  await context.setOffline(true);
  await app.openTab('Assistant');
  await expect(app.getText(OFFLINE_MESSAGE)).toBeVisible();
  await expect(app.getField('Question')).toBeDisabled();

  await app.openTab('Home');
  await app.pressButton('Log now');
  await expect.poll(() => app.callApi('readRecords', 'doseLog')).toHaveLength(1);
});

test('a typed question survives a lost connection', async ({ app, context }) => {
  await openAssistant(app);
  await app.getField('Question').fill(QUESTION);
  await context.setOffline(true);
  await expect(app.getButton('Send')).toBeDisabled();
  await context.setOffline(false);
  await app.pressButton('Send');
  await expect(app.getText(CANNED_ANSWER)).toBeVisible();
});

test('earlier answers stay readable offline', async ({ app }) => {
  await openAssistant(app);
  await sendQuestion(app, QUESTION);
  await app.getText(CANNED_ANSWER).waitFor();
  await app.callApi('setDevState', { isAirplaneMode: true });
  await expect(app.getText(OFFLINE_MESSAGE)).toBeVisible();
  await expect(app.getText(CANNED_ANSWER)).toBeVisible();
});

test('the offline message comes before the premium lock', async ({ app }) => {
  await openAssistant(app, { plan: 'none', devState: { isAirplaneMode: true } });
  await expect(app.getText(OFFLINE_MESSAGE)).toBeVisible();
  await expect(app.getButton('Unlock with Premium')).toBeHidden();
});

test('a purchase unlocks the input', async ({ app }) => {
  await openAssistant(app, { plan: 'none' });
  await expect(app.getField('Question')).toBeDisabled();
  await app.pressButton('Unlock with Premium');
  await app.pressButton('Get Premium');
  await expect(app.getField('Question')).toBeEditable();
});

test('an example fills the input', async ({ app }) => {
  await openAssistant(app);
  await app.pressButton('What is the half-life of semaglutide?');
  await expect(app.getField('Question')).toHaveValue('What is the half-life of semaglutide?');
});

test('an example asks before it replaces typed text', async ({ app }) => {
  await openAssistant(app);
  await app.getField('Question').fill(QUESTION);
  await app.pressButton('What is the half-life of semaglutide?');
  await app.pressButton('Keep editing');
  await expect(app.getField('Question')).toHaveValue(QUESTION);
});

test('the chat and its citations survive a restart', async ({ app }) => {
  await openAssistant(app);
  await sendQuestion(app, QUESTION);
  await app.getText(CANNED_ANSWER).waitFor();
  await app.loadUrl('/assistant');
  await expect(app.getText(QUESTION)).toBeVisible();
  await expect(app.getText('Example source')).toBeVisible();
});

test('a double tap sends one question', async ({ app }) => {
  await openAssistant(app);
  await app.getField('Question').fill(QUESTION);
  await app.getButton('Send').dblclick();
  await app.getText(CANNED_ANSWER).waitFor();
  expect(await readMessageRoles(app)).toEqual(['user', 'assistant']);
});

test('a retry after a failure answers the kept question', async ({ app }) => {
  await openAssistant(app, { devState: { assistantMode: 'fail' } });
  await sendQuestion(app, QUESTION);
  await expect(app.getText(RETRY_MESSAGE)).toBeVisible();
  await app.callApi('setDevState', { assistantMode: 'answer' });
  await app.pressButton('Try again');
  await expect(app.getText(CANNED_ANSWER)).toBeVisible();
  await expect(app.getText(QUESTION)).toHaveCount(1);
});

test('a request without a reply times out', async ({ app, page }) => {
  await page.clock.install();
  await openAssistantWithHandler(app, () => {});
  await Promise.all([page.waitForRequest('**/assistant'), sendQuestion(app, QUESTION)]);
  await page.clock.fastForward(ASSISTANT_TIMEOUT_MS);
  await expect(app.getText(RETRY_MESSAGE)).toBeVisible();
});

test('a rate-limited request says why it failed', async ({ app }) => {
  await openAssistantWithHandler(app, (route) => route.fulfill({ status: 429 }));
  await sendQuestion(app, QUESTION);
  await expect(app.getText('Too many questions in one minute')).toBeVisible();
  expect(app.errors.splice(0)).toEqual([expect.stringContaining('429')]);
});

test('a refusal points to a clinician and keeps the question for rewording', async ({ app }) => {
  await openAssistant(app, { devState: { assistantMode: 'refuse' } });
  await sendQuestion(app, 'How much should I take?');
  await expect(app.getText(/Please ask a clinician/)).toBeVisible();
  await app.pressButton('Reword and try again');
  await expect(app.getField('Question')).toHaveValue('How much should I take?');
});

test('a question over the length limit shows an error and is not sent', async ({ app }) => {
  await openAssistant(app);
  await sendQuestion(app, 'a'.repeat(MAX_QUESTION_LENGTH + 1));
  await expect(app.getText('Use at most 1000 characters.')).toBeVisible();
  expect(await readMessageRoles(app)).toEqual([]);
});

test('a question that cannot be saved stays in the input', async ({ app }) => {
  await openAssistant(app);
  await app.callApi('setDevState', { failsDatabaseWrites: true });
  await sendQuestion(app, QUESTION);
  await app.pressButton('OK');
  await expect(app.getField('Question')).toHaveValue(QUESTION);
});

test('clearing the chat returns to the introduction', async ({ app }) => {
  await openAssistant(app);
  await sendQuestion(app, QUESTION);
  await app.pressButton('Clear chat');
  await app.pressButton('Clear');
  await expect(app.getHeading('Ask what the sources say')).toBeVisible();
});

test('a reply that arrives after "Delete all data" is not stored', async ({ app, page }) => {
  const heldRoutes = [];
  await openAssistantWithHandler(app, (route) => heldRoutes.push(route));
  await sendQuestion(app, QUESTION);
  await app.pressButton('Settings');
  await deleteAllData(app);
  await expect.poll(() => readMessageRoles(app)).toEqual([]);

  await Promise.all([
    page.waitForEvent('requestfinished'),
    heldRoutes[0].fulfill({ json: EXAMPLE_REPLY }),
  ]);
  await page.evaluate(() => new Promise((resolve) => requestIdleCallback(resolve)));
  expect(await readMessageRoles(app)).toEqual([]);
});

test('a long answer is shown from its question', async ({ app }) => {
  await openAssistantWithHandler(app, (route) => {
    const text = `Answer to ${route.request().postDataJSON().question}\n${'A sentence. '.repeat(200)}`;
    return route.fulfill({ json: { ...EXAMPLE_REPLY, text } });
  });
  await sendQuestion(app, 'first');
  await app.getHeading('Answer to first').waitFor();
  await sendQuestion(app, 'second');
  await expect(app.getHeading('Answer to second')).toBeInViewport();
  await expect(app.getText('second', { exact: true })).toBeInViewport();
});

test('a long chat opens at its end and loads older messages on scrolling up', async ({
  app,
  page,
}) => {
  await openAssistant(app);
  for (let index = 1; index <= 14; index++) {
    await sendQuestion(app, `Question ${index}?`);
    await expect(app.getField('Question')).toHaveValue('');
  }
  await expect(app.getText('Question 14?')).toBeInViewport();
  await app.loadUrl('/assistant');
  await expect(app.getText('Question 14?')).toBeInViewport();

  await app.getText('Question 14?').hover();
  await expect(async () => {
    await page.mouse.wheel(0, -5000);
    await expect(app.getText('Question 1?')).toBeInViewport({ timeout: 500 });
  }).toPass();
});
