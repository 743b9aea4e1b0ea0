import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { useColorScheme, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { DialogLayer } from '../overlays/DialogLayer';
import { ToastHost } from '../overlays/Toast';
import { PaletteContext } from '../theme/hooks';
import { MAX_CONTENT_WIDTH, PALETTES } from '../theme/tokens';

/** Provides the palette, gestures, safe areas, dialogs and toasts around a phone-width column. */
export function AppFrame({ children }: { children: ReactNode }): ReactElement {
  const palette = useColorScheme() === 'dark' ? PALETTES.dark : PALETTES.light;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StatusBar style="light" />
        <PaletteContext value={palette}>
          <DialogLayer>
            <View className="flex-1 items-center bg-inset">
              <View className="w-full flex-1 bg-page" style={{ maxWidth: MAX_CONTENT_WIDTH }}>
                {children}
                <ToastHost />
              </View>
            </View>
          </DialogLayer>
        </PaletteContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
