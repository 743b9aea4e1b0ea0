import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useCallback, useRef } from 'react';
import { requestConfirmation } from '../overlays/dialog-store';

export function confirmDiscard(): Promise<boolean> {
  return requestConfirmation({
    title: 'Discard your changes?',
    message: 'What you entered here has not been saved.',
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
    isDestructive: true,
  });
}

/**
 * Asks before the screen is removed with unsaved changes, by any means including Android's back
 * button. Call the returned function after a save and before navigating.
 */
export function useDiscardGuard(hasUnsavedChanges: boolean): () => void {
  const navigation = useNavigation();
  const isDisabledRef = useRef(false);

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    if (isDisabledRef.current) {
      navigation.dispatch(data.action);
      return;
    }
    void confirmDiscard().then((isConfirmed) => {
      if (isConfirmed) navigation.dispatch(data.action);
    });
  });

  return useCallback(() => {
    isDisabledRef.current = true;
  }, []);
}
