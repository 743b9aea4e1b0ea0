import { type Entitlement, FREE_ENTITLEMENT } from '@drawline/core/plans';
import { DAY_MS } from '@drawline/core/time';
import type { Database } from '../../src/data/database/database';
import { updateSettings } from '../../src/data/settings/settings-store';
import type { Billing, PlanOffer, PurchaseResult } from '../../src/services/billing';
import { useDevState } from '../dev-state';
import { adjustableClock } from './clock';

const TRIAL_DAYS = 7;
const FIRST_PERIOD_DAYS = { weekly: 7, monthly: 30, annual: TRIAL_DAYS };

const OFFERS: PlanOffer[] = [
  { plan: 'weekly', priceText: '$2.99', trialDays: null },
  { plan: 'monthly', priceText: '$6.99', trialDays: null },
  { plan: 'annual', priceText: '$39.99', trialDays: TRIAL_DAYS },
  { plan: 'lifetime', priceText: '$89.99', trialDays: null },
];

function createEntitlement(plan: Entitlement['plan']): Entitlement {
  if (plan === 'none' || plan === 'lifetime') return { ...FREE_ENTITLEMENT, plan };
  const expiresAt = adjustableClock.getNow() + FIRST_PERIOD_DAYS[plan] * DAY_MS;
  const isTrial = plan === 'annual';
  return { plan, isTrial, expiresAt, trialEndsAt: isTrial ? expiresAt : null };
}

function setStorePlan(plan: Entitlement['plan']): Entitlement {
  const storeEntitlement = createEntitlement(plan);
  useDevState.setState({ storeEntitlement });
  return storeEntitlement;
}

/** A subscription never renews, so moving the clock past `expiresAt` simulates a lapse. */
function getStoreEntitlement(): Entitlement {
  const { storeEntitlement } = useDevState.getState();
  const hasLapsed =
    storeEntitlement.expiresAt !== null && storeEntitlement.expiresAt <= adjustableClock.getNow();
  return hasLapsed ? FREE_ENTITLEMENT : storeEntitlement;
}

function callStore<Result>(operation: () => Result): Promise<Result> {
  if (useDevState.getState().billingMode === 'fail')
    return Promise.reject(new Error('billingMode is "fail"'));
  return Promise.resolve(operation());
}

export const billingStandIn: Billing = {
  getPlans: () => callStore(() => OFFERS),
  purchase: (plan) =>
    callStore((): PurchaseResult => {
      if (useDevState.getState().billingMode === 'cancel') return { status: 'cancelled' };
      return { status: 'purchased', entitlement: setStorePlan(plan) };
    }),
  restore: () => callStore(getStoreEntitlement),
  getEntitlement: () => callStore(getStoreEntitlement),
};

/** Sets the plan in the store and in the app at once. */
export function grantPlan(database: Database, plan: Entitlement['plan']): Promise<void> {
  const entitlement = setStorePlan(plan);
  return database.write((transaction) => updateSettings(transaction, { entitlement }));
}
