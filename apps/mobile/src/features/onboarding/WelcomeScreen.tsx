import { router } from 'expo-router';
import BellRing from 'lucide-react-native/icons/bell-ring';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import SyringeIcon from 'lucide-react-native/icons/syringe';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSyringeScale } from '../../parts/draw/use-syringe-scale';
import { Button } from '../../ui/Button';
import { Syringe } from '../../ui/syringe/Syringe';
import { Text } from '../../ui/Text';
import { FeatureRow } from './FeatureRow';
import { OnboardingCard } from './OnboardingCard';

const EXAMPLE_UNITS = 20;

export function WelcomeScreen(): ReactElement {
  return (
    <OnboardingCard
      step={1}
      title="See the line to draw to"
      illustration={<ExampleDraw />}
      actions={
        <Button label="Get started" onPress={() => router.navigate('/onboarding/disclaimer')} />
      }
    >
      <FeatureRow
        icon={SyringeIcon}
        title="Exact units, on your syringe"
        message="Enter your vial, water and dose. Drawline shows the mark, and warns if it does not fit."
      />
      <FeatureRow
        icon={BellRing}
        title="Every vial on one screen"
        message="What is due, what is left and when it expires, with reminders that follow your schedule."
      />
      <FeatureRow
        icon={ShieldCheck}
        title="No account"
        message="Your records stay on this phone unless you turn on sync."
      />
    </OnboardingCard>
  );
}

function ExampleDraw(): ReactElement {
  const scale = useSyringeScale(0.3);
  return (
    <View className="rounded-xl bg-card px-1.5 pb-1 pt-3">
      <View className="px-2">
        <Text variant="label" color="muted">
          Example
        </Text>
        <View className="flex-row items-baseline gap-1">
          <Text variant="monoDisplay" color="brand">
            {EXAMPLE_UNITS}
          </Text>
          <Text variant="bodyStrong">units</Text>
        </View>
      </View>
      <Syringe
        scale={scale}
        content={{ type: 'level', units: EXAMPLE_UNITS }}
        accessibilityLabel={`An example syringe, filled to ${EXAMPLE_UNITS} units`}
      />
    </View>
  );
}
