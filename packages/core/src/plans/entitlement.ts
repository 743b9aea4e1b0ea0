import { z } from 'zod';

export const entitlementSchema = z.object({
  plan: z.enum(['none', 'weekly', 'monthly', 'annual', 'lifetime']),
  isTrial: z.boolean(),
  expiresAt: z.int().nullable(),
  trialEndsAt: z.int().nullable(),
});

export type Entitlement = z.infer<typeof entitlementSchema>;
export type PaidPlan = Exclude<Entitlement['plan'], 'none'>;
export type Tier = 'free' | 'premium';

export const FREE_ENTITLEMENT: Entitlement = {
  plan: 'none',
  isTrial: false,
  expiresAt: null,
  trialEndsAt: null,
};

/**
 * Ignores `expiresAt`: a subscription can renew while the device is offline, so only a billing
 * response with `plan: 'none'` is a lapse.
 */
export function getTier(entitlement: Entitlement): Tier {
  return entitlement.plan === 'none' ? 'free' : 'premium';
}
