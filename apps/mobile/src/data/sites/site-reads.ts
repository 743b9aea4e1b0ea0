import { type LastUsedAtBySiteId, SITES, suggestSite } from '@drawline/core/sites';
import type { EpochMs } from '@drawline/core/time';
import { and, eq, gte, sql } from 'drizzle-orm';
import type { Orm } from '../database/database';
import { type DoseLogEntry, readDoseLogEntries } from '../dose-logs/reads';
import { doseLogs } from '../schema';

export interface SiteUsage {
  lastUsedAtBySiteId: LastUsedAtBySiteId;
  suggestedSiteId: string;
}

export async function readSiteUsage(orm: Orm): Promise<SiteUsage> {
  const siteIdRows = sql.join(
    SITES.map((site) => sql`(${site.id})`),
    sql`, `,
  );
  // One index seek per site. GROUP BY would scan the whole history.
  const rows = await orm.values<[string, EpochMs | null]>(sql`
    select site.column1, (select max(${doseLogs.takenAt}) from ${doseLogs} where ${doseLogs.siteId} = site.column1)
    from (values ${siteIdRows}) as site`);
  const lastUsedAtBySiteId = Object.fromEntries(
    rows.map(([siteId, lastUsedAt]) => [siteId, lastUsedAt ?? undefined]),
  );
  return { lastUsedAtBySiteId, suggestedSiteId: suggestSite(lastUsedAtBySiteId).id };
}

export interface SiteHistoryFilter {
  siteId: string;
  since: EpochMs;
  limit: number;
}

/** Returns the newest entry first. */
export function readSiteHistory(
  orm: Orm,
  { siteId, since, limit }: SiteHistoryFilter,
): Promise<DoseLogEntry[]> {
  return readDoseLogEntries(
    orm,
    and(eq(doseLogs.siteId, siteId), gte(doseLogs.takenAt, since)),
    limit,
  );
}
