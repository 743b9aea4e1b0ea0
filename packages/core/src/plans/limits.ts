import type { SyringeMl } from '../records';
import { addDays, type CalendarDate } from '../time';
import type { Tier } from './entitlement';

const FREE_ACTIVE_VIAL_COUNT = 1;
export const FREE_HISTORY_DAYS = 30;
export const FREE_SYRINGE_ML: SyringeMl = 1;

/** The limit that opened the Paywall. */
export type PaywallReason = 'syringe' | 'vials' | 'history' | 'reference' | 'assistant';

/** Applies to the calculator only. A vial may record any syringe on any tier. */
export function canCalculateWithSyringe(tier: Tier, syringeMl: SyringeMl): boolean {
  return tier === 'premium' || syringeMl === FREE_SYRINGE_ML;
}

export function canAddVial(tier: Tier, activeVialCount: number): boolean {
  return tier === 'premium' || activeVialCount < FREE_ACTIVE_VIAL_COUNT;
}

export function canReadCompound(tier: Tier, compound: { freeTier: boolean }): boolean {
  return tier === 'premium' || compound.freeTier;
}

export function canUseAssistant(tier: Tier): boolean {
  return tier === 'premium';
}

/** Returns the first date that lists, charts and the calendar show, or null without a limit. */
export function getFirstVisibleDate(tier: Tier, today: CalendarDate): CalendarDate | null {
  return tier === 'premium' ? null : addDays(today, 1 - FREE_HISTORY_DAYS);
}

export interface CourseLocks {
  lockedCourseIds: string[];
  /** True while the limit is exceeded and the user has not selected the course that stays. */
  needsSelection: boolean;
}

/**
 * `activeCourseIds` lists the courses whose current vial is active, oldest first. The oldest stays
 * unlocked until the user selects one.
 */
export function getCourseLocks(
  tier: Tier,
  activeCourseIds: readonly string[],
  selectedCourseId: string | null,
): CourseLocks {
  if (tier === 'premium' || activeCourseIds.length <= FREE_ACTIVE_VIAL_COUNT) {
    return { lockedCourseIds: [], needsSelection: false };
  }
  const hasSelection = selectedCourseId !== null && activeCourseIds.includes(selectedCourseId);
  const unlockedCourseId = hasSelection ? selectedCourseId : activeCourseIds[0];
  return {
    lockedCourseIds: activeCourseIds.filter((courseId) => courseId !== unlockedCourseId),
    needsSelection: !hasSelection,
  };
}
