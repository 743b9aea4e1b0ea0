import type { AssistantReplyKind, Citation } from '../assistant';
import type { EpochMs } from '../time';

export interface ProgressPhoto {
  id: string;
  takenAt: EpochMs;
  /** Relative to the photo directory, because iOS moves the app container on update. */
  fileName: string;
  note: string | null;
}

export interface AssistantMessage {
  id: string;
  role: 'user' | 'assistant';
  text: string;
  citations: Citation[];
  /** Null for a user message. */
  replyKind: AssistantReplyKind | null;
  createdAt: EpochMs;
}
