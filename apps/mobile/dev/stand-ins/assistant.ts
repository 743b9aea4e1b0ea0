import {
  ASSISTANT_TIMEOUT_MS,
  type AssistantReply,
  DOSING_REFUSAL_REPLY,
  EMERGENCY_REPLY,
} from '@drawline/core/assistant';
import { delay, timeout } from 'es-toolkit/promise';
import type { Assistant } from '../../src/services/assistant';
import type { StateStore } from './state-store';

const REPLY_DELAY_MS = 4000;

const CANNED_REPLY: AssistantReply = {
  kind: 'generated',
  text: 'This is a canned answer from the development stand-in. Start the backend to get answers from the reference.',
  citations: [{ title: 'Example source', year: 2026, source: 'Development stand-in' }],
};

export const ASSISTANT_MODES = [
  'answer',
  'delay',
  'timeout',
  'fail',
  'refuse',
  'emergency',
] as const;

type AssistantMode = (typeof ASSISTANT_MODES)[number];

export interface AssistantStandInState {
  assistantMode: AssistantMode;
}

export const DEFAULT_ASSISTANT_STATE: AssistantStandInState = { assistantMode: 'answer' };

const MODE_HANDLERS: Record<AssistantMode, () => Promise<AssistantReply>> = {
  answer: () => Promise.resolve(CANNED_REPLY),
  delay: () => delay(REPLY_DELAY_MS).then(() => CANNED_REPLY),
  timeout: () => timeout(ASSISTANT_TIMEOUT_MS),
  fail: () => Promise.reject(new Error('assistantMode is "fail"')),
  refuse: () => Promise.resolve(DOSING_REFUSAL_REPLY),
  emergency: () => Promise.resolve(EMERGENCY_REPLY),
};

export function createAssistantStandIn(store: StateStore<AssistantStandInState>): Assistant {
  return { askQuestion: () => MODE_HANDLERS[store.getState().assistantMode]() };
}
