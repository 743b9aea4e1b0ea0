import type { AssistantReply } from '@drawline/core/assistant';

export interface Assistant {
  /** Rejects on a network error, an error status or a timeout of `ASSISTANT_TIMEOUT_MS`. */
  askQuestion: (question: string) => Promise<AssistantReply>;
}
