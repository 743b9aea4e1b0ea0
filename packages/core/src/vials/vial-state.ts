import type Fraction from 'fraction.js';
import { getDoseVolumeMl } from '../draw';
import type { Vial } from '../records';
import type { CalendarDate } from '../time';
import { getExpiryDate, type VialDates } from './expiry';
import { getRemainingMl, type LevelRecords } from './level';

export type VialStatus = 'active' | 'empty' | 'expired' | 'archived';

export interface VialRecords extends LevelRecords {
  vial: Pick<Vial, 'vialMg' | 'waterMl' | 'doseMcg'> & VialDates;
  /** True when the vial has a successor or an archive record. */
  isArchived: boolean;
}

export interface VialState {
  remainingMl: Fraction;
  /** Whole doses of the vial's current dose. */
  dosesLeft: number;
  /** The last date on which the vial is usable. */
  expiresOn: CalendarDate;
  status: VialStatus;
}

export function getVialState(records: VialRecords, today: CalendarDate): VialState {
  const remainingMl = getRemainingMl(records);
  const expiresOn = getExpiryDate(records.vial);
  return {
    remainingMl,
    dosesLeft: remainingMl.div(getDoseVolumeMl(records.vial)).floor().valueOf(),
    expiresOn,
    status: getStatus(records.isArchived, remainingMl, today > expiresOn),
  };
}

function getStatus(isArchived: boolean, remainingMl: Fraction, isExpired: boolean): VialStatus {
  if (isArchived) return 'archived';
  if (remainingMl.equals(0)) return 'empty';
  return isExpired ? 'expired' : 'active';
}
