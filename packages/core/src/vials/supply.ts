import {
  type CourseTimeline,
  findNextOpenOccurrence,
  listOpenOccurrences,
  MAX_ZONE_DIFFERENCE_DAYS,
} from '../schedule';
import { addDays, type EpochMs, HOUR_MS } from '../time';
import type { VialState } from './vial-state';

const LOW_SUPPLY_DOSE_COUNT = 3;
const LOW_SUPPLY_PERIOD_MS = 72 * HOUR_MS;

export interface VialSupply {
  /** False for an empty or archived vial. */
  isLowSupply: boolean;
  /**
   * The doses scheduled up to the expiry date. Null unless the vial is active, has a dose ahead and
   * expires before it runs out.
   */
  dosesBeforeExpiry: number | null;
}

export function getVialSupply(
  state: VialState,
  timeline: CourseTimeline,
  now: EpochMs,
): VialSupply {
  return {
    isLowSupply: hasLowSupply(state, timeline, now),
    dosesBeforeExpiry: countDosesBeforeExpiry(state, timeline, now),
  };
}

function hasLowSupply(
  { dosesLeft, status }: VialState,
  timeline: CourseTimeline,
  now: EpochMs,
): boolean {
  if (status === 'empty' || status === 'archived') return false;
  if (dosesLeft <= LOW_SUPPLY_DOSE_COUNT) return true;
  return listOpenOccurrences(timeline, now, now + LOW_SUPPLY_PERIOD_MS).length > dosesLeft;
}

function countDosesBeforeExpiry(
  { dosesLeft, expiresOn, status }: VialState,
  timeline: CourseTimeline,
  now: EpochMs,
): number | null {
  if (status !== 'active' || !findNextOpenOccurrence(timeline, now)) return null;
  const endAt = Date.parse(addDays(expiresOn, MAX_ZONE_DIFFERENCE_DAYS));
  const doseCount = listOpenOccurrences(timeline, now, endAt).filter(
    ({ date }) => date <= expiresOn,
  ).length;
  return doseCount < dosesLeft ? doseCount : null;
}
