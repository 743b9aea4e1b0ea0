import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { useSettings } from '../../data/settings/hooks';

/** Accepting the disclaimer switches the guards, which opens the setup card, also after a restart. */
export function OnboardingNavigator(): ReactElement {
  const isAccepted = useSettings().disclaimerAcceptedAt !== null;
  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Protected guard={!isAccepted}>
        <Stack.Screen name="index" />
        <Stack.Screen name="disclaimer" />
      </Stack.Protected>
      <Stack.Protected guard={isAccepted}>
        <Stack.Screen name="setup" />
        <Stack.Screen name="vial" />
      </Stack.Protected>
    </Stack>
  );
}
