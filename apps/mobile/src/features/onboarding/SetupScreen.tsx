import { router } from 'expo-router';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Droplet from 'lucide-react-native/icons/droplet';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useUpdateSettings } from '../../data/settings/hooks';
import { Button } from '../../ui/Button';
import { useAsyncAction } from '../../ui/use-async-action';
import { VialFigure } from '../../ui/VialFigure';
import { FeatureRow } from './FeatureRow';
import { OnboardingCard } from './OnboardingCard';

export function SetupScreen(): ReactElement {
  const updateSettings = useUpdateSettings();
  const skipSetup = useAsyncAction(() => updateSettings({ onboardingCompleted: true }));
  return (
    <OnboardingCard
      step={3}
      title="Set up your stack"
      illustration={
        <View className="flex-row items-end justify-center gap-4">
          <VialFigure fillRatio={0.3} height={84} />
          <VialFigure fillRatio={0.9} height={120} />
          <VialFigure fillRatio={0.6} height={84} />
        </View>
      }
      actions={
        <>
          <Button label="Set up a vial" onPress={() => router.navigate('/onboarding/vial')} />
          <Button label="Skip for now" variant="text" onPress={skipSetup.run} />
        </>
      }
    >
      <FeatureRow
        icon={Search}
        title="The compound"
        message="Search the reference, or type any name."
      />
      <FeatureRow
        icon={Droplet}
        title="The vial"
        message="The mg on its label, the water you added and your own dose."
      />
      <FeatureRow
        icon={CalendarClock}
        title="The schedule"
        message="Your days and times. Your phone then asks whether Drawline may remind you."
      />
    </OnboardingCard>
  );
}
