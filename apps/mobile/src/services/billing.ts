import type { Entitlement, PaidPlan } from '@drawline/core/plans';

export interface PlanOffer {
  plan: PaidPlan;
  /** The billed amount, formatted by the store in the user's currency. */
  priceText: string;
  trialDays: number | null;
}

export type PurchaseResult =
  { status: 'purchased'; entitlement: Entitlement } | { status: 'cancelled' };

/** App store billing. Every method rejects when the store is unreachable. */
export interface Billing {
  getPlans: () => Promise<PlanOffer[]>;
  purchase: (plan: PaidPlan) => Promise<PurchaseResult>;
  restore: () => Promise<Entitlement>;
  getEntitlement: () => Promise<Entitlement>;
}
