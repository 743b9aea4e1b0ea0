import type Fraction from 'fraction.js';
import { getDoseVolumeMl } from '../draw';
import { findNearbyLog, findShortGapAfterLog, type ShortGap } from '../schedule';
import { type CalendarDate, type DeviceTime, type EpochMs, toLocalDateTime } from '../time';
import { getExpiryDate } from '../vials';
import type { DoseContext, DoseDraft } from './dose-context';

export type DoseWarning =
  | { kind: 'already-logged'; takenAt: EpochMs }
  | { kind: 'expired'; expiresOn: CalendarDate }
  | { kind: 'short-gap'; gap: ShortGap }
  | { kind: 'not-enough-left'; volumeMl: Fraction; remainingMl: Fraction };

const DRAFT_KEYS = ['vialId', 'takenAt', 'scheduledFor', 'doseMcg'] as const;

/**
 * Returns what the user must see before `draft` is saved, most serious first. No warning blocks the
 * save. An edit of only the site or the note has none.
 */
export function listDoseWarnings(
  draft: DoseDraft,
  { course, vial, solution, remainingMl, savedLog }: DoseContext,
  { now, timeZone }: DeviceTime,
): DoseWarning[] {
  if (savedLog && DRAFT_KEYS.every((key) => savedLog[key] === draft[key])) return [];
  const warnings: DoseWarning[] = [];

  const nearbyLog = findNearbyLog(course, draft.takenAt);
  if (nearbyLog) warnings.push({ kind: 'already-logged', takenAt: nearbyLog.takenAt });

  const expiresOn = getExpiryDate(vial);
  const takenDate = toLocalDateTime(draft.takenAt, timeZone).date;
  if (takenDate > expiresOn) warnings.push({ kind: 'expired', expiresOn });

  const gap = findShortGapAfterLog(course, draft, now);
  if (gap) warnings.push({ kind: 'short-gap', gap });

  const volumeMl = getDoseVolumeMl({ ...solution, doseMcg: draft.doseMcg });
  if (volumeMl.gt(remainingMl)) warnings.push({ kind: 'not-enough-left', volumeMl, remainingMl });

  return warnings;
}
