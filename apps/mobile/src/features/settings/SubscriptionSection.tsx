import { type Entitlement, FREE_HISTORY_DAYS } from '@drawline/core/plans';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Lock from 'lucide-react-native/icons/lock';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';
import { type CurrentTime, useCurrentTime } from '../../data/current-time';
import { useSettings } from '../../data/settings/hooks';
import { PLAN_NAMES, PURCHASES_UNAVAILABLE_MESSAGE } from '../../parts/billing/plan-text';
import { useRestorePurchases } from '../../parts/billing/use-restore-purchases';
import type { Billing } from '../../services/billing';
import { useServices } from '../../services/services-context';
import { formatDateTime } from '../../ui/format/dates';
import { openPaywall } from '../../ui/layout/navigation';
import { ListGroup } from '../../ui/ListGroup';
import { ListRow } from '../../ui/ListRow';
import { Section } from '../../ui/Section';

export function SubscriptionSection(): ReactElement {
  const { billing } = useServices();
  const { entitlement } = useSettings();
  const currentTime = useCurrentTime();
  return (
    <Section title="Subscription">
      <ListGroup>
        {entitlement.plan === 'none' ? (
          <ListRow
            icon={Lock}
            title="Free plan"
            subtitle={`One active vial and ${FREE_HISTORY_DAYS} days of history. See what Premium adds.`}
            onPress={openPaywall}
          />
        ) : (
          <ListRow
            icon={BadgeCheck}
            title={`Premium · ${PLAN_NAMES[entitlement.plan]}`}
            subtitle={describePeriod(entitlement, currentTime)}
          />
        )}
        {billing ? (
          <RestoreRow billing={billing} />
        ) : (
          <ListRow
            icon={RotateCcw}
            title="Restore purchases"
            subtitle={PURCHASES_UNAVAILABLE_MESSAGE}
          />
        )}
      </ListGroup>
    </Section>
  );
}

function RestoreRow({ billing }: { billing: Billing }): ReactElement {
  const restore = useRestorePurchases(billing);
  return (
    <ListRow
      icon={RotateCcw}
      title="Restore purchases"
      subtitle={restore.isRunning ? 'Asking the store…' : undefined}
      onPress={restore.run}
    />
  );
}

function describePeriod(entitlement: Entitlement, currentTime: CurrentTime): string {
  const { isTrial, trialEndsAt, expiresAt } = entitlement;
  const endsAt = isTrial ? trialEndsAt : expiresAt;
  if (entitlement.plan === 'lifetime') return 'Paid once. Nothing renews.';
  const storeText = 'Change or cancel it in your store account.';
  if (endsAt === null) return storeText;
  return `${isTrial ? 'Free trial' : 'Current period'} ends: ${formatDateTime(endsAt, currentTime)}. ${storeText}`;
}
