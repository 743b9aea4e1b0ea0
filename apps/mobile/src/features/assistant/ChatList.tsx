import type { AssistantMessage } from '@drawline/core/records';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useEffect, useMemo, useRef } from 'react';
import { View } from 'react-native';
import { AnswerCard } from './AnswerCard';
import { QuestionBubble } from './QuestionBubble';
import { RequestStatus } from './RequestStatus';
import type { Chat } from './use-chat';

interface Exchange {
  question: AssistantMessage;
  reply: AssistantMessage | null;
}

function groupExchanges(messages: AssistantMessage[]): Exchange[] {
  return messages.flatMap((message, index) => {
    if (message.role !== 'user') return [];
    const nextMessage = messages[index + 1];
    return { question: message, reply: nextMessage?.role === 'assistant' ? nextMessage : null };
  });
}

export function ChatList({
  messages,
  chat,
}: {
  messages: AssistantMessage[];
  chat: Chat;
}): ReactElement {
  const listRef = useRef<FlashListRef<Exchange>>(null);
  const exchanges = useMemo(() => groupExchanges(messages), [messages]);
  const lastIndex = exchanges.length - 1;
  const lastMessageId = messages.at(-1)?.id;
  const shownMessageIdRef = useRef(lastMessageId);

  // Scrolls to the question and not to the end, so that a long answer is read from its start.
  useEffect(() => {
    if (shownMessageIdRef.current === lastMessageId) return;
    shownMessageIdRef.current = lastMessageId;
    void listRef.current?.scrollToIndex({ index: lastIndex });
  }, [lastMessageId, lastIndex]);

  return (
    <FlashList
      ref={listRef}
      tabIndex={0}
      data={exchanges}
      keyExtractor={({ question }) => question.id}
      renderItem={({ item: { question, reply }, index }) => (
        <View className="gap-2.5 px-4 py-3">
          <QuestionBubble question={question} />
          {reply ? (
            <AnswerCard reply={reply} onEditQuestion={() => chat.editQuestion(question.text)} />
          ) : (
            <RequestStatus question={question} isLatest={index === lastIndex} chat={chat} />
          )}
        </View>
      )}
      maintainVisibleContentPosition={{ startRenderingFromBottom: true }}
      onStartReached={chat.history.loadNextPage}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
    />
  );
}
