import { DOSING_REFUSAL_REPLY, EMERGENCY_REPLY } from '@drawline/core/assistant';
import {
  EXAMPLE_REPLY,
  openAssistant,
  openAssistantWithHandler,
  sendQuestion,
} from '../support/assistant';
import { defineScreenTest } from '../support/screen-test';

const QUESTION = 'What is the half-life of Peptide A?';

defineScreenTest('assistant-empty', async (app) => {
  await openAssistant(app);
  await app.getHeading('Examples').waitFor();
});

defineScreenTest('assistant-locked', async (app) => {
  await openAssistant(app, { plan: 'none' });
  await app.getButton('Unlock with Premium').waitFor();
});

defineScreenTest('assistant-offline', async (app) => {
  await openAssistant(app, { devState: { isAirplaneMode: true } });
  await app.getText('Assistant needs a connection').waitFor();
});

defineScreenTest('assistant-chat', async (app) => {
  const replies = {
    [QUESTION]: EXAMPLE_REPLY,
    'How much should I take?': DOSING_REFUSAL_REPLY,
    'I injected the whole vial': EMERGENCY_REPLY,
  };
  await openAssistantWithHandler(app, (route) =>
    route.fulfill({ json: replies[route.request().postDataJSON().question] }),
  );
  for (const [question, reply] of Object.entries(replies)) {
    await sendQuestion(app, question);
    await app.getText(reply.text.split('\n').at(-1)).waitFor();
  }
});

defineScreenTest('assistant-waiting', async (app) => {
  await openAssistant(app, { devState: { assistantMode: 'timeout' } });
  await sendQuestion(app, QUESTION);
  await app.getText('Checking the sources…').waitFor();
});

defineScreenTest('assistant-retry', async (app) => {
  await openAssistant(app, { devState: { assistantMode: 'fail' } });
  await sendQuestion(app, QUESTION);
  await app.getButton('Try again').waitFor();
});
