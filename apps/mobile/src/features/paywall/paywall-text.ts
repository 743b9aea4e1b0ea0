import { FREE_HISTORY_DAYS, type PaywallReason } from '@drawline/core/plans';
import type { PlanOffer } from '../../services/billing';

const REASON_TEXTS: Record<PaywallReason, string> = {
  syringe: 'The 0.3 and 0.5 mL syringes are part of Premium.',
  vials:
    'The free plan tracks one active vial. Replacing it is free: open it on Home and choose Replace vial.',
  history: `The free plan shows the last ${FREE_HISTORY_DAYS} days. Older records are kept.`,
  reference: 'This reference entry is part of Premium.',
  assistant: 'The assistant is part of Premium.',
};

export const PREMIUM_FEATURES = [
  'All three syringes in the calculator',
  'Unlimited vials and your whole history',
  'The complete compound reference',
  'The assistant, with cited answers',
];

export const BILLING_PERIODS = { weekly: 'week', monthly: 'month', annual: 'year' };

/** `reason` is an unvalidated route parameter. */
export function describeReason(reason: string | undefined): string {
  const isKnownReason = reason !== undefined && Object.hasOwn(REASON_TEXTS, reason);
  return isKnownReason
    ? REASON_TEXTS[reason as PaywallReason]
    : 'Everything in Drawline, without limits.';
}

export function describeTerms({ plan, priceText, trialDays }: PlanOffer): string {
  if (plan === 'lifetime') return `${priceText}, paid once. Nothing renews.`;
  const trialText = trialDays === null ? '' : `Free for ${trialDays} days, then `;
  return `${trialText}${priceText} every ${BILLING_PERIODS[plan]}. Renews automatically unless you cancel in your store account at least 24 hours before.`;
}
