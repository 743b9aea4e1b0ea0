import { useIsFocused } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Platform, Pressable, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { MAX_CONTENT_WIDTH } from '../theme/tokens';
import { closeDialog, useDialogStore } from './dialog-store';
import { DialogLayer } from './DialogLayer';

interface SheetProps {
  title: string;
  onClose: () => void;
  /** Pinned under the content and above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A bottom sheet that is open while it is mounted. A second sheet must be rendered inside the first. */
export function Sheet(props: SheetProps): ReactElement | null {
  const isScreenFocused = useIsFocused();
  // Android dismisses the Modal of a covered screen without an event, as after a tap on a reminder.
  // If it stayed mounted, its invisible `DialogLayer` would receive the next screen's dialogs.
  if (Platform.OS === 'android' && !isScreenFocused) return null;
  return <SheetModal {...props} />;
}

/** A `Sheet` for use outside of a navigator. */
export function SheetModal({ title, onClose, footer, children }: SheetProps): ReactElement {
  const insets = useSafeAreaInsets();

  // An open Modal receives Android's back button in place of BackHandler.
  function handleBackPress(): void {
    const [dialogRequest] = useDialogStore.getState().requests;
    if (dialogRequest) closeDialog(dialogRequest, null);
    else onClose();
  }

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={handleBackPress}
    >
      <DialogLayer>
        <KeyboardAvoidingView behavior="padding" className="flex-1 bg-scrim">
          <Pressable
            aria-hidden
            tabIndex={-1}
            onPress={() => onClose()}
            className="flex-1"
            style={{ minHeight: insets.top + 16 }}
          />
          <View
            className="w-full shrink self-center rounded-t-2xl bg-card"
            style={{ maxWidth: MAX_CONTENT_WIDTH, paddingBottom: insets.bottom }}
          >
            <View className="flex-row items-center py-1 pl-4 pr-1">
              <Text role="heading" aria-level={2} variant="heading" className="flex-1">
                {title}
              </Text>
              <IconButton icon={X} accessibilityLabel="Close" color="muted" onPress={onClose} />
            </View>
            <ScrollView
              tabIndex={0}
              keyboardShouldPersistTaps="handled"
              alwaysBounceVertical={false}
              contentContainerClassName="gap-3 px-4 pb-4"
            >
              {children}
            </ScrollView>
            {footer ? (
              <View className="gap-2 border-t border-divider px-4 py-3">{footer}</View>
            ) : null}
          </View>
        </KeyboardAvoidingView>
      </DialogLayer>
    </Modal>
  );
}
