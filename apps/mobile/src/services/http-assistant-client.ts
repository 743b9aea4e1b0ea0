import { ASSISTANT_TIMEOUT_MS, assistantReplySchema } from '@drawline/core/assistant';
import type { Assistant } from './assistant';
import { requestJson } from './http';

export function createHttpAssistantClient(baseUrl: string): Assistant {
  return {
    askQuestion: (question) =>
      requestJson({
        baseUrl,
        path: '/assistant',
        method: 'POST',
        body: { question },
        replySchema: assistantReplySchema,
        timeoutMs: ASSISTANT_TIMEOUT_MS,
      }),
  };
}
