import { startTestBackend, type TestBackend } from '../apps/backend/test/support/backend';
import { openAssistant, sendQuestion } from './support/assistant';
import { expect, test } from './support/fixtures';

const QUESTION = 'What is the half-life of semaglutide?';

let backend: TestBackend;

// One worker runs the file, so that the backend starts once.
test.describe.configure({ mode: 'default' });

test.beforeAll(async () => {
  backend = await startTestBackend();
});

test.afterAll(() => backend.close());

test.beforeEach(({ app }) => openAssistant(app, { devState: { backendUrl: backend.url } }));

test('the backend answers with a passage of the reference and its sources', async ({
  app,
  page,
}) => {
  await sendQuestion(app, QUESTION);
  await expect(app.getHeading('Semaglutide: Half-life')).toBeVisible();
  await expect(app.getText('From the reference')).toBeVisible();
  await expect(page.getByRole('list', { name: 'Sources' })).toContainText(
    'Ozempic (semaglutide) prescribing information',
  );
});

test('a request carries the question and no history or token', async ({ app, page }) => {
  await sendQuestion(app, 'How much should I take?');
  await app.getText(/Please ask a clinician/).waitFor();
  const [request] = await Promise.all([
    page.waitForRequest(`${backend.url}/assistant`),
    sendQuestion(app, QUESTION),
  ]);
  expect(request.postDataJSON()).toEqual({ question: QUESTION });
  expect(request.headers()).not.toHaveProperty('authorization');
});
