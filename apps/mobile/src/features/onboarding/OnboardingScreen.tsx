import type { ReactElement } from 'react';
import { useUpdateSettings } from '../../data/settings/hooks';
import { DISCLAIMER_PARAGRAPHS } from '../../parts/disclaimer-text';
import { useServices } from '../../services/services-context';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Screen } from '../../ui/layout/Screen';
import { Text } from '../../ui/Text';
import { useAsyncAction } from '../../ui/use-async-action';

export function OnboardingScreen(): ReactElement {
  const { clock } = useServices();
  const updateSettings = useUpdateSettings();
  const acceptDisclaimer = useAsyncAction(() =>
    updateSettings({ disclaimerAcceptedAt: clock.getNow(), onboardingCompleted: true }),
  );
  return (
    <Screen
      title="Not medical advice"
      navigation="none"
      footer={<Button label="I understand and accept" onPress={acceptDisclaimer.run} />}
    >
      <Card>
        {DISCLAIMER_PARAGRAPHS.map((paragraph) => (
          <Text key={paragraph}>{paragraph}</Text>
        ))}
      </Card>
    </Screen>
  );
}
