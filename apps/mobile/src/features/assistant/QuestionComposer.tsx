import { MAX_QUESTION_LENGTH } from '@drawline/core/assistant';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { TextInput, View } from 'react-native';
import { FieldError } from '../../ui/fields/Field';
import { IconButton } from '../../ui/IconButton';
import { usePalette } from '../../ui/theme/hooks';
import type { Chat } from './use-chat';

export function QuestionComposer({ chat }: { chat: Chat }): ReactElement {
  const palette = usePalette();
  const { field, fieldState } = useController({ control: chat.control, name: 'question' });
  const isTooLong = fieldState.error?.type === 'too_big';
  return (
    // The bottom padding clears the tab bar's raised button.
    <View className="gap-1.5 pb-4">
      {isTooLong && <FieldError message={`Use at most ${MAX_QUESTION_LENGTH} characters.`} />}
      <View className="flex-row items-end gap-2">
        <TextInput
          aria-label="Question"
          placeholder="Ask about a compound"
          placeholderTextColor={palette.muted}
          value={field.value}
          onChangeText={field.onChange}
          readOnly={!chat.isEnabled}
          aria-disabled={!chat.isEnabled}
          multiline
          style={{ color: palette.ink }}
          className={`max-h-32 min-h-12 min-w-0 flex-1 rounded-xl border border-outline px-3 py-3 font-sans text-[16px] ${chat.isEnabled ? 'bg-card' : 'bg-inset'}`}
        />
        <IconButton
          icon={ArrowUp}
          accessibilityLabel="Send"
          color="onBrand"
          disabled={!chat.isEnabled || chat.isWaiting || field.value.trim() === ''}
          onPress={chat.submitQuestion}
          className="bg-brand"
        />
      </View>
    </View>
  );
}
