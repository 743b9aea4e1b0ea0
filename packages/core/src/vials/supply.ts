import { type CalendarDate, type EpochMs, HOUR_MS } from '../time';
import type { VialState } from './vial-state';

const LOW_SUPPLY_DOSE_COUNT = 3;
const LOW_SUPPLY_PERIOD_MS = 72 * HOUR_MS;

export interface VialSupply {
  /** False for an empty vial, whose status already says so. */
  isLowSupply: boolean;
  /** The scheduled doses up to the expiry date. Null unless an active vial expires before it runs out. */
  dosesBeforeExpiry: number | null;
}

/** `pendingDoses` are the occurrences still to be taken, in time order. */
export function getVialSupply(
  { dosesLeft, expiresOn, status }: VialState,
  pendingDoses: readonly { at: EpochMs; date: CalendarDate }[],
  now: EpochMs,
): VialSupply {
  const firstUncoveredDose = pendingDoses[dosesLeft];
  const runsOutSoon =
    firstUncoveredDose !== undefined && firstUncoveredDose.at - now <= LOW_SUPPLY_PERIOD_MS;
  const firstExpiredIndex = pendingDoses
    .slice(0, dosesLeft)
    .findIndex((dose) => dose.date > expiresOn);
  return {
    isLowSupply: status !== 'empty' && (dosesLeft <= LOW_SUPPLY_DOSE_COUNT || runsOutSoon),
    dosesBeforeExpiry: status === 'active' && firstExpiredIndex >= 0 ? firstExpiredIndex : null,
  };
}
