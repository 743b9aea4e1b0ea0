import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { IconButton } from '../../ui/IconButton';
import { requestConfirmation } from '../../ui/overlays/dialog-store';
import { useAsyncAction } from '../../ui/use-async-action';

export function ClearChatButton({ onClear }: { onClear: () => Promise<void> }): ReactElement {
  const confirmAndClear = useAsyncAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: 'Clear this chat?',
      message: 'Your questions and their answers will be deleted from this phone.',
      confirmLabel: 'Clear',
      isDestructive: true,
    });
    if (isConfirmed) await onClear();
  });
  return (
    <IconButton
      icon={Trash}
      accessibilityLabel="Clear chat"
      color="onBar"
      onPress={confirmAndClear.run}
    />
  );
}
