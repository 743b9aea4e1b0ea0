import type { AssistantReply } from '@drawline/core/assistant';
import type { Route } from '@playwright/test';
import type { AppDriver, LaunchOptions } from './app-driver';

export async function openAssistant(app: AppDriver, options: LaunchOptions = {}) {
  await app.launchApp({ plan: 'lifetime', ...options });
  await app.openTab('Assistant');
}

/** Uses the HTTP client against the page's own origin, where `handleRequest` answers it. */
export async function openAssistantWithHandler(
  app: AppDriver,
  handleRequest: (route: Route) => unknown,
) {
  await app.page.route('**/api/assistant', handleRequest);
  await openAssistant(app, { devState: { backendUrl: '/api' } });
}

export async function sendQuestion(app: AppDriver, question: string) {
  await app.getField('Question').fill(question);
  await app.pressButton('Send');
}

export const EXAMPLE_REPLY: AssistantReply = {
  kind: 'reference',
  text: 'Peptide A: Half-life\nThe label gives Peptide A a half-life of about 1 week in people. It stays in the blood for about 5 to 7 weeks after the last dose.',
  citations: [
    { title: 'Peptide A prescribing information', year: null, source: 'Example label' },
    {
      title: 'Pharmacokinetics of Peptide A in healthy adults',
      year: 2021,
      source: 'Example journal',
    },
  ],
};
