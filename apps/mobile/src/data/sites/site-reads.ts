import type { DoseLog, Vial } from '@drawline/core/records';
import { type LastUsedAtBySiteId, SITES, suggestSite } from '@drawline/core/sites';
import type { EpochMs } from '@drawline/core/time';
import { and, desc, eq, gte, sql } from 'drizzle-orm';
import type { Orm } from '../database/database';
import { doseLogs, vials } from '../schema';

export interface SiteUsage {
  lastUsedAtBySiteId: LastUsedAtBySiteId;
  suggestedSiteId: string;
}

export async function readSiteUsage(orm: Orm): Promise<SiteUsage> {
  // One index seek per site. GROUP BY would scan the whole history.
  const rows = await orm.values<[string, EpochMs | null]>(sql`
    select site.value, (select max(${doseLogs.takenAt}) from ${doseLogs} where ${doseLogs.siteId} = site.value)
    from json_each(${JSON.stringify(SITES.map((site) => site.id))}) as site`);
  const lastUsedAtBySiteId = Object.fromEntries(
    rows.map(([siteId, lastUsedAt]) => [siteId, lastUsedAt ?? undefined]),
  );
  return { lastUsedAtBySiteId, suggestedSiteId: suggestSite(lastUsedAtBySiteId).id };
}

export interface SiteHistoryEntry {
  log: DoseLog;
  /** Null until sync delivers the vial. */
  vial: Vial | null;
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
): Promise<SiteHistoryEntry[]> {
  return orm
    .select({ log: doseLogs, vial: vials })
    .from(doseLogs)
    .leftJoin(vials, eq(vials.id, doseLogs.vialId))
    .where(and(eq(doseLogs.siteId, siteId), gte(doseLogs.takenAt, since)))
    .orderBy(desc(doseLogs.takenAt))
    .limit(limit);
}
