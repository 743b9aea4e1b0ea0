import Stethoscope from 'lucide-react-native/icons/stethoscope';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useUpdateSettings } from '../../data/settings/hooks';
import { DISCLAIMER_PARAGRAPHS } from '../../parts/disclaimer-text';
import { useServices } from '../../services/services-context';
import { Button } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { useAsyncAction } from '../../ui/use-async-action';
import { OnboardingCard } from './OnboardingCard';

export function DisclaimerScreen(): ReactElement {
  const { clock } = useServices();
  const updateSettings = useUpdateSettings();
  const accept = useAsyncAction(() => updateSettings({ disclaimerAcceptedAt: clock.getNow() }));
  return (
    <OnboardingCard
      step={2}
      title="Not medical advice"
      hasBackButton
      illustration={
        <View className="h-20 w-20 items-center justify-center self-center rounded-full bg-card">
          <Icon icon={Stethoscope} color="brand" size={38} />
        </View>
      }
      actions={
        <Button label="I understand and accept" isBusy={accept.isRunning} onPress={accept.run} />
      }
    >
      {DISCLAIMER_PARAGRAPHS.map((paragraph) => (
        <Text key={paragraph}>{paragraph}</Text>
      ))}
    </OnboardingCard>
  );
}
