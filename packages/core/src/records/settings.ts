import { z } from 'zod';
import { entitlementSchema, FREE_ENTITLEMENT } from '../plans/entitlement';

/** Device-local settings. They are never synced. */
export const settingsSchema = z.object({
  disclaimerAcceptedAt: z.int().nullable().default(null),
  onboardingCompleted: z.boolean().default(false),
  unitsWeight: z.enum(['kg', 'lb']).default('kg'),
  cloudSync: z.boolean().default(false),
  healthSync: z.boolean().default(false),
  notificationsAsked: z.boolean().default(false),
  notificationsShowCompound: z.boolean().default(false),
  /** The user's 0.3 mL barrel has a line every 0.5 units. */
  hasHalfUnitLines: z.boolean().default(false),
  /** The user's 1 mL barrel has a line every unit. */
  hasSingleUnitLines: z.boolean().default(false),
  /** The course that stays unlocked while the active vial count exceeds the plan's limit. */
  unlockedCourseId: z.string().nullable().default(null),
  /** The last entitlement that billing reported. It applies while billing is unreachable. */
  entitlement: entitlementSchema.default(FREE_ENTITLEMENT),
});

export type Settings = z.infer<typeof settingsSchema>;
