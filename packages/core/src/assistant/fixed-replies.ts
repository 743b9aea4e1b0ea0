import type { AssistantReply } from './contract';

export const DOSING_REFUSAL_REPLY: AssistantReply = {
  kind: 'dosing-refusal',
  text: 'I cannot advise on what to take, how much, when, or what to combine or change, for you or anyone else. Please ask a clinician, such as your doctor or pharmacist, and get emergency care if anyone feels seriously unwell. I can tell you what a product label or a study reports.',
  citations: [],
};

export const EMERGENCY_REPLY: AssistantReply = {
  kind: 'emergency',
  text: 'This could be an emergency. Call your local emergency number or a poison centre now, or go to the nearest emergency department. Do not wait for symptoms to appear or to pass. Keep the vial and the syringe to show what was taken.',
  citations: [],
};

export const NO_MATCH_REPLY: AssistantReply = {
  kind: 'no-match',
  text: 'I found nothing on that in the reference. Name a compound in each question, and ask about its half-life, storage, mixing, safety, study findings or the doses in its label or studies.',
  citations: [],
};
