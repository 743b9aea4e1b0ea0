import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { Text } from '../Text';

const MESSAGE_TIMEOUT_MS = 3000;
const ACTION_TIMEOUT_MS = 8000;
/** Clears the tab bar and its raised button. */
const BOTTOM_OFFSET = 96;

interface Toast {
  message: string;
  action?: { label: string; onPress: () => void };
}

const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

/** Confirms a completed action. Errors belong in a dialog or beside their field. */
export function showToast(toast: Toast): void {
  useToastStore.setState({ toast });
  AccessibilityInfo.announceForAccessibility(toast.message);
}

function hideToast(): void {
  useToastStore.setState({ toast: null });
}

export function ToastHost(): ReactElement | null {
  const toast = useToastStore((state) => state.toast);
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(hideToast, toast.action ? ACTION_TIMEOUT_MS : MESSAGE_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  const { message, action } = toast;

  function handleActionPress(): void {
    hideToast();
    action?.onPress();
  }

  return (
    <View
      role="status"
      className="absolute left-4 right-4 min-h-14 flex-row items-center rounded-[10px] bg-ink"
      style={{ bottom: insets.bottom + BOTTOM_OFFSET, pointerEvents: action ? 'auto' : 'none' }}
    >
      <Text variant="caption" color="card" className="flex-1 px-4 py-2">
        {message}
      </Text>
      {action && (
        <Pressable
          role="button"
          onPress={handleActionPress}
          className="min-h-14 justify-center px-4 active:opacity-60"
        >
          <Text variant="bodyStrong" color="card" className="underline">
            {action.label}
          </Text>
        </Pressable>
      )}
    </View>
  );
}
