import type { PaidPlan } from '@drawline/core/plans';
import { useQuery } from '@tanstack/react-query';
import { useNavigation } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { useUpdateSettings } from '../../data/settings/hooks';
import { PLAN_NAMES } from '../../parts/billing/plan-text';
import { useRestorePurchases } from '../../parts/billing/use-restore-purchases';
import type { Billing, PlanOffer } from '../../services/billing';
import { Button } from '../../ui/Button';
import { RadioRow } from '../../ui/fields/RadioRow';
import { playSaveHaptic } from '../../ui/haptics';
import { goBack } from '../../ui/layout/navigation';
import { Notice } from '../../ui/Notice';
import { LoadingState } from '../../ui/ScreenStates';
import { Text } from '../../ui/Text';
import { useAsyncAction } from '../../ui/use-async-action';
import { BILLING_PERIODS, describeTerms } from './paywall-text';

const PURCHASE_FAILURE_ALERT = {
  title: 'The purchase did not finish',
  message: 'Check your connection and try again. If you were charged, choose Restore purchases.',
};

export function PlanPicker({ billing }: { billing: Billing }): ReactElement {
  const navigation = useNavigation();
  const updateSettings = useUpdateSettings();
  const offers = useQuery({ queryKey: ['planOffers'], queryFn: billing.getPlans, gcTime: 0 });
  const [selectedPlan, setSelectedPlan] = useState<PaidPlan>('annual');
  const selectedOffer = offers.data?.find((offer) => offer.plan === selectedPlan);

  // The store can respond after the user has already closed the Paywall.
  function closePaywall(): void {
    if (navigation.isFocused()) goBack();
  }

  const restore = useRestorePurchases(billing, closePaywall);
  const purchase = useAsyncAction(async () => {
    const result = await billing.purchase(selectedPlan);
    if (result.status === 'cancelled') return;
    await updateSettings({ entitlement: result.entitlement });
    playSaveHaptic();
    closePaywall();
  }, PURCHASE_FAILURE_ALERT);

  return (
    <>
      {offers.isPending && <LoadingState />}
      {offers.isError && (
        <Notice tone="caution" message="The plans could not be loaded. Check your connection.">
          <Button label="Try again" onPress={() => void offers.refetch()} />
        </Notice>
      )}
      {offers.isSuccess && (
        <View role="radiogroup" aria-label="Plans" className="gap-2">
          {offers.data.map((offer) => (
            <RadioRow
              key={offer.plan}
              title={PLAN_NAMES[offer.plan]}
              subtitle={offer.trialDays === null ? undefined : `${offer.trialDays}-day free trial`}
              trailing={<Price offer={offer} />}
              isSelected={offer.plan === selectedPlan}
              onPress={() => setSelectedPlan(offer.plan)}
            />
          ))}
        </View>
      )}
      {selectedOffer && (
        <>
          <Text variant="caption" color="muted">
            {describeTerms(selectedOffer)}
          </Text>
          <Button label="Get Premium" onPress={purchase.run} isBusy={purchase.isRunning} />
        </>
      )}
      <Button
        label="Restore purchases"
        variant="secondary"
        onPress={restore.run}
        isBusy={restore.isRunning}
      />
    </>
  );
}

function Price({ offer }: { offer: PlanOffer }): ReactElement {
  return (
    <View className="items-end">
      <Text variant="monoStrong">{offer.priceText}</Text>
      <Text variant="caption" color="muted">
        {offer.plan === 'lifetime' ? 'once' : `a ${BILLING_PERIODS[offer.plan]}`}
      </Text>
    </View>
  );
}
