import type { AssistantMessage } from '@drawline/core/records';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { HttpStatusError } from '../../services/http';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Notice } from '../../ui/Notice';
import { Text } from '../../ui/Text';
import { usePalette } from '../../ui/theme/hooks';
import type { Chat } from './use-chat';

const TOO_MANY_REQUESTS_STATUS = 429;

interface RequestStatusProps {
  question: AssistantMessage;
  isLatest: boolean;
  chat: Chat;
}

/** Stands in place of the answer to a question that has none. */
export function RequestStatus({ question, isLatest, chat }: RequestStatusProps): ReactElement {
  const palette = usePalette();
  if (!isLatest) {
    return (
      <Text variant="caption" color="muted" className="text-right">
        Not answered
      </Text>
    );
  }
  if (chat.isWaiting) {
    return (
      <Card role="status" className="flex-row items-center self-start">
        <ActivityIndicator aria-hidden color={palette.brand} />
        <Text color="muted" className="shrink">
          Checking the sources…
        </Text>
      </Card>
    );
  }
  const isRateLimited =
    chat.requestError instanceof HttpStatusError &&
    chat.requestError.status === TOO_MANY_REQUESTS_STATUS;
  return (
    <Notice
      tone="caution"
      title={isRateLimited ? 'Too many questions in one minute' : 'The assistant did not answer'}
      message="Your question is kept, so you can send it again in a moment."
    >
      <Button
        label="Try again"
        icon={RotateCw}
        disabled={!chat.isEnabled}
        onPress={() => chat.retryQuestion(question)}
      />
    </Notice>
  );
}
