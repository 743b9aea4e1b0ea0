import type { AssistantMessage } from '@drawline/core/records';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useCurrentTime } from '../../data/current-time';
import { formatDateTime } from '../../ui/format/dates';
import { Text } from '../../ui/Text';

export function QuestionBubble({ question }: { question: AssistantMessage }): ReactElement {
  const currentTime = useCurrentTime();
  return (
    <View className="items-end gap-1 pl-8">
      <Text variant="monoCaption" color="muted">
        {formatDateTime(question.createdAt, currentTime)}
      </Text>
      <View className="max-w-full rounded-xl rounded-br-sm bg-brand px-3.5 py-2.5">
        <Text color="onBrand" selectable>
          {question.text}
        </Text>
      </View>
    </View>
  );
}
