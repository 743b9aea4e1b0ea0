import type { Vial } from '../records';
import { addDays, type CalendarDate, countDaysBetween } from '../time';

const EXPIRY_WARNING_DAYS = 3;

export type VialDates = Pick<Vial, 'reconstitutedAt' | 'shelfLifeDays'>;

/** Returns the last date on which the vial is usable. */
export function getExpiryDate({ reconstitutedAt, shelfLifeDays }: VialDates): CalendarDate {
  return addDays(reconstitutedAt, shelfLifeDays);
}

/** Returns false once the vial has expired. */
export function isExpiringSoon(expiresOn: CalendarDate, today: CalendarDate): boolean {
  return today <= expiresOn && countDaysBetween(today, expiresOn) <= EXPIRY_WARNING_DAYS;
}
