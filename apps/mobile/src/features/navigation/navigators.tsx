import { Redirect, Stack } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { useSettings } from '../../data/settings/hooks';
import { useNotificationTaps } from '../../parts/notifications/use-notification-taps';
import { TabBar } from '../../ui/layout/TabBar';
import { usePalette } from '../../ui/theme/hooks';

function useIsOnboarded(): boolean {
  const { disclaimerAcceptedAt, onboardingCompleted } = useSettings();
  return disclaimerAcceptedAt !== null && onboardingCompleted;
}

export function NotFoundRedirect(): ReactElement {
  return <Redirect href={useIsOnboarded() ? '/' : '/onboarding'} />;
}

/** Every route except onboarding is in the `(main)` group, so no link bypasses the disclaimer. */
export function RootNavigator(): ReactElement {
  const palette = usePalette();
  const isOnboarded = useIsOnboarded();
  return (
    <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor: palette.page } }}>
      <Stack.Protected guard={isOnboarded}>
        <Stack.Screen name="(main)" />
      </Stack.Protected>
      <Stack.Protected guard={!isOnboarded}>
        <Stack.Screen name="onboarding" />
      </Stack.Protected>
    </Stack>
  );
}

export function MainNavigator(): ReactElement {
  useNotificationTaps();
  const palette = usePalette();
  return (
    <Stack
      screenOptions={{ headerShown: false, contentStyle: { backgroundColor: palette.page } }}
    />
  );
}

export function TabNavigator(): ReactElement {
  const palette = usePalette();
  return (
    <Tabs
      screenOptions={{ headerShown: false, sceneStyle: { backgroundColor: palette.page } }}
      tabBar={(props) => <TabBar {...props} />}
    />
  );
}
