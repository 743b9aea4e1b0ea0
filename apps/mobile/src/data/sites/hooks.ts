import type { UseQueryResult } from '@tanstack/react-query';
import { useDatabaseQuery } from '../database/hooks';
import type { DoseLogEntry } from '../dose-logs/reads';
import { useHistoryLimit } from '../plans/hooks';
import { readSiteHistory, readSiteUsage, type SiteUsage } from './site-reads';

export function useSiteUsage(): UseQueryResult<SiteUsage> {
  return useDatabaseQuery({ key: ['siteUsage'], topics: ['doseLog'], read: readSiteUsage });
}

export function useSiteHistory(siteId: string, limit: number): UseQueryResult<DoseLogEntry[]> {
  const filter = { siteId, limit, since: useHistoryLimit()?.firstVisibleAt ?? 0 };
  return useDatabaseQuery({
    key: ['siteHistory', filter],
    topics: ['doseLog', 'vial'],
    read: (orm) => readSiteHistory(orm, filter),
    keepsPreviousData: true,
  });
}
