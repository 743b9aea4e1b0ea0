import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { DialogLayer } from '../overlays/DialogLayer';
import { ToastHost } from '../overlays/Toast';
import { MAX_CONTENT_WIDTH } from '../theme/tokens';

/** Provides gestures, safe areas, dialogs and toasts, and limits the app to a phone-width column. */
export function AppFrame({ children }: { children: ReactNode }): ReactElement {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StatusBar style="light" />
        <DialogLayer>
          <View className="flex-1 items-center bg-inset">
            <View className="w-full flex-1 bg-page" style={{ maxWidth: MAX_CONTENT_WIDTH }}>
              {children}
              <ToastHost />
            </View>
          </View>
        </DialogLayer>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
