import { type AssistantRequest, assistantRequestSchema } from '@drawline/core/assistant';
import type { AssistantMessage } from '@drawline/core/records';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { type Control, useForm } from 'react-hook-form';
import { AccessibilityInfo, Keyboard } from 'react-native';
import {
  deleteAllMessages,
  readRecentMessages,
  saveQuestion,
  saveReply,
} from '../../data/assistant/chat-store';
import { useDatabase } from '../../data/database/hooks';
import { type PagedEntries, usePagedEntries } from '../../data/use-paged-entries';
import type { Assistant } from '../../services/assistant';
import { confirmDiscard } from '../../ui/layout/use-discard-guard';
import { useAsyncAction } from '../../ui/use-async-action';

const EMPTY_DRAFT = { question: '' };

export interface Chat {
  history: PagedEntries<AssistantMessage>;
  control: Control<AssistantRequest>;
  isEnabled: boolean;
  isWaiting: boolean;
  /** Why the last request of this session failed, or null. */
  requestError: unknown;
  submitQuestion: () => void;
  retryQuestion: (question: AssistantMessage) => void;
  /** Puts `text` in the input. */
  editQuestion: (text: string) => void;
  clearChat: () => Promise<void>;
}

/** Pass null for `assistant` while no question may be sent. */
export function useChat(assistant: Assistant | null): Chat {
  const database = useDatabase();
  const history = usePagedEntries(['assistantMessage'], (orm, _since, limit) =>
    readRecentMessages(orm, limit),
  );
  const form = useForm({
    resolver: zodResolver(assistantRequestSchema),
    defaultValues: EMPTY_DRAFT,
    mode: 'onChange',
  });
  const [requestError, setRequestError] = useState<unknown>(null);

  async function saveDraft(text: string): Promise<AssistantMessage> {
    const question = await database.write((transaction) => saveQuestion(transaction, text));
    form.reset(EMPTY_DRAFT);
    Keyboard.dismiss();
    return question;
  }

  async function replaceDraft(text: string): Promise<void> {
    const hasTypedText =
      form.getFieldState('question').isDirty && form.getValues('question') !== '';
    if (hasTypedText && !(await confirmDiscard())) return;
    form.reset({ question: text });
  }

  // Sending and retrying share one action, so that a reply always directly follows its question.
  const request = useAsyncAction(async (input: string | AssistantMessage) => {
    if (assistant === null) return;
    setRequestError(null);
    const question = typeof input === 'string' ? await saveDraft(input) : input;
    const reply = await assistant.askQuestion(question.text).catch(setRequestError);
    if (!reply) return;
    await database.write((transaction) => saveReply(transaction, question.id, reply));
    // Until the reply is loaded, the question would otherwise show as unanswered.
    await history.query.refetch({ cancelRefetch: false });
    AccessibilityInfo.announceForAccessibility('The assistant replied');
  });

  return {
    history,
    control: form.control,
    isEnabled: assistant !== null,
    isWaiting: request.isRunning,
    requestError,
    submitQuestion: () => void form.handleSubmit(({ question }) => request.run(question))(),
    retryQuestion: request.run,
    editQuestion: (text) => void replaceDraft(text),
    clearChat: () => database.write(deleteAllMessages),
  };
}
