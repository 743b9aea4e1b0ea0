import { DAY_MS, type EpochMs } from '../time';
import siteData from './sites.json';

export type BodyView = 'front' | 'back';

export interface Site {
  /** Permanent, because dose logs store it. Left and right are the body's own. */
  id: string;
  label: string;
  view: BodyView;
  /** The center of the site on the 260 by 400 figure. */
  x: number;
  y: number;
}

export const SITES = siteData as [Site, ...Site[]];

/** The time of the latest log at each site id, across all vials. A site never used has no entry. */
export type LastUsedAtBySiteId = Partial<Record<string, EpochMs>>;

export type SiteRecency = 'under-2-days' | '2-to-4-days' | '5-days-or-never';

export function findSite(siteId: string | null): Site | null {
  return SITES.find((site) => site.id === siteId) ?? null;
}

/** Falls back to the id of a site that only a newer release contains. */
export function getSiteLabel(siteId: string): string {
  return findSite(siteId)?.label ?? siteId;
}

/** Returns the least recently used site. A tie goes to the first in `SITES`. */
export function suggestSite(lastUsedAtBySiteId: LastUsedAtBySiteId): Site {
  const getLastUsedAt = (site: Site): number => lastUsedAtBySiteId[site.id] ?? -Infinity;
  return SITES.reduce((oldest, site) =>
    getLastUsedAt(site) < getLastUsedAt(oldest) ? site : oldest,
  );
}

/** Counts whole 24-hour periods, or returns null for a site never used. */
export function countDaysSinceUse(lastUsedAt: EpochMs | undefined, now: EpochMs): number | null {
  return lastUsedAt === undefined ? null : Math.max(0, Math.floor((now - lastUsedAt) / DAY_MS));
}

export function getSiteRecency(daysSinceUse: number | null): SiteRecency {
  if (daysSinceUse === null || daysSinceUse >= 5) return '5-days-or-never';
  return daysSinceUse < 2 ? 'under-2-days' : '2-to-4-days';
}
