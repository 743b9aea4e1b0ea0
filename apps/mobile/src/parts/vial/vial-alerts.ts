import { type CalendarDate, countDaysBetween } from '@drawline/core/time';
import { isExpiringSoon, type VialState, type VialSupply } from '@drawline/core/vials';
import type { CardAccent } from '../../ui/Card';

export type VialCondition = VialState & Partial<VialSupply>;

interface VialAlert {
  label: string;
  tone: 'caution' | 'danger';
}

/** Returns what needs the user's attention, most severe first. */
export function listVialAlerts(
  { status, expiresOn, isLowSupply }: VialCondition,
  today: CalendarDate,
): VialAlert[] {
  if (status === 'archived') return [];
  if (status === 'empty') return [{ label: 'Empty', tone: 'danger' }];
  const alerts: VialAlert[] = [];
  if (status === 'expired') alerts.push({ label: 'Expired', tone: 'danger' });
  if (isExpiringSoon(expiresOn, today)) {
    alerts.push({ label: describeDaysLeft(countDaysBetween(today, expiresOn)), tone: 'caution' });
  }
  if (isLowSupply) alerts.push({ label: 'Low supply', tone: 'caution' });
  return alerts;
}

export function getVialAccent(condition: VialCondition, today: CalendarDate): CardAccent {
  return listVialAlerts(condition, today)[0]?.tone ?? 'none';
}

function describeDaysLeft(dayCount: number): string {
  if (dayCount === 0) return 'Expires today';
  return dayCount === 1 ? 'Expires tomorrow' : `Expires in ${dayCount} days`;
}
