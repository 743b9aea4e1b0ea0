import { getFirstVisibleDate, getTier, type Tier } from '@drawline/core/plans';
import { type CalendarDate, type EpochMs, getDayStart } from '@drawline/core/time';
import { useMemo } from 'react';
import { useCurrentTime } from '../current-time';
import { useSettings } from '../settings/hooks';

export function useTier(): Tier {
  return getTier(useSettings().entitlement);
}

export interface HistoryLimit {
  firstVisibleDate: CalendarDate;
  firstVisibleAt: EpochMs;
}

/** Returns where the visible history starts, or null when the tier shows all of it. */
export function useHistoryLimit(): HistoryLimit | null {
  const tier = useTier();
  const { today, timeZone } = useCurrentTime();
  return useMemo(() => {
    const date = getFirstVisibleDate(tier, today);
    if (date === null) return null;
    return { firstVisibleDate: date, firstVisibleAt: getDayStart(date, timeZone) };
  }, [tier, today, timeZone]);
}
