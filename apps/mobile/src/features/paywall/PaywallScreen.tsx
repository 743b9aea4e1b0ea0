import { router, useLocalSearchParams } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTier } from '../../data/plans/hooks';
import { PURCHASES_UNAVAILABLE_MESSAGE } from '../../parts/billing/plan-text';
import { useServices } from '../../services/services-context';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { Screen } from '../../ui/layout/Screen';
import { Notice } from '../../ui/Notice';
import { Text } from '../../ui/Text';
import { describeReason, PREMIUM_FEATURES } from './paywall-text';
import { PlanPicker } from './PlanPicker';

export function PaywallScreen(): ReactElement {
  const { reason } = useLocalSearchParams<{ reason?: string }>();
  return (
    <Screen title="Drawline Premium" navigation="close">
      <Card>
        <Text variant="heading">{describeReason(reason)}</Text>
        <View className="gap-1.5">
          {PREMIUM_FEATURES.map((feature) => (
            <View key={feature} className="flex-row gap-2">
              <Icon icon={Check} color="brand" size={18} />
              <Text variant="caption" className="flex-1">
                {feature}
              </Text>
            </View>
          ))}
        </View>
      </Card>
      <PurchaseOptions />
      <View className="flex-row flex-wrap justify-center">
        <Button label="Privacy" variant="text" onPress={() => router.navigate('/privacy')} />
        <Button label="Terms" variant="text" onPress={() => router.navigate('/terms')} />
      </View>
    </Screen>
  );
}

function PurchaseOptions(): ReactElement {
  const { billing } = useServices();
  const tier = useTier();
  if (tier === 'premium') return <Notice tone="brand" message="You have Premium." />;
  if (!billing) return <Notice message={PURCHASES_UNAVAILABLE_MESSAGE} />;
  return <PlanPicker billing={billing} />;
}
