import { range } from 'es-toolkit/math';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '../../ui/Card';
import { Screen } from '../../ui/layout/Screen';
import { Text } from '../../ui/Text';

const STEP_COUNT = 3;

interface OnboardingCardProps {
  /** Starts at 1. */
  step: number;
  title: string;
  illustration: ReactNode;
  hasBackButton?: boolean;
  actions: ReactNode;
  children: ReactNode;
}

export function OnboardingCard({
  step,
  title,
  illustration,
  hasBackButton = false,
  actions,
  children,
}: OnboardingCardProps): ReactElement {
  return (
    <Screen title="Drawline" navigation={hasBackButton ? 'back' : 'none'} footer={actions}>
      <View className="flex-row items-center gap-1.5 py-1">
        <Text variant="label" color="muted" className="mr-1.5">
          Step {step} of {STEP_COUNT}
        </Text>
        {range(STEP_COUNT).map((index) => (
          <View
            key={index}
            className={`h-1 flex-1 rounded-full ${index < step ? 'bg-brand' : 'bg-divider'}`}
          />
        ))}
      </View>
      <Card isFlush>
        <View className="rounded-t-xl bg-brandSoft px-4 py-6">{illustration}</View>
        <View className="gap-4 p-4 pb-5">
          <Text role="heading" aria-level={2} variant="title">
            {title}
          </Text>
          {children}
        </View>
      </Card>
    </Screen>
  );
}
