import type { PaidPlan } from '@drawline/core/plans';

export const PLAN_NAMES: Record<PaidPlan, string> = {
  weekly: 'Weekly',
  monthly: 'Monthly',
  annual: 'Annual',
  lifetime: 'Lifetime',
};

export const PURCHASES_UNAVAILABLE_MESSAGE = 'Purchases are unavailable in this build.';
