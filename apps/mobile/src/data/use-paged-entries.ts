import type { EpochMs } from '@drawline/core/time';
import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import type { Topic } from './database/change-set';
import type { Orm } from './database/database';
import { useDatabaseQuery } from './database/hooks';
import { useHistoryLimit } from './plans/hooks';

const FIRST_PAGE_SIZE = 24;

export interface PagedEntries<Entry> {
  query: UseQueryResult<Entry[]>;
  /** True when the last page is loaded and the plan hides older entries. */
  hasHiddenEntries: boolean;
  loadNextPage: () => void;
}

/**
 * Reads the newest entries that the plan shows. Each further page doubles the number read.
 * `topics` is also the cache key, so two lists must not pass an equal one.
 */
export function usePagedEntries<Entry>(
  topics: readonly Topic[],
  readEntries: (orm: Orm, since: EpochMs, limit: number) => Promise<Entry[]>,
): PagedEntries<Entry> {
  const since = useHistoryLimit()?.firstVisibleAt ?? 0;
  const [limit, setLimit] = useState(FIRST_PAGE_SIZE);
  const query = useDatabaseQuery({
    key: ['paged-entries', topics, since, limit],
    topics,
    read: (orm) => readEntries(orm, since, limit),
    keepsPreviousData: true,
  });
  const loadedCount = query.data?.length ?? 0;
  const isLastPage = query.isSuccess && !query.isPlaceholderData && loadedCount < limit;
  const reachesHistoryLimit = since > 0 && isLastPage;
  const { data: hasOlderEntry = false } = useDatabaseQuery({
    key: ['has-older-entry', topics, loadedCount],
    topics,
    read: async (orm) => (await readEntries(orm, 0, loadedCount + 1)).length > loadedCount,
    enabled: reachesHistoryLimit,
  });

  function loadNextPage(): void {
    if (loadedCount === limit) setLimit(limit * 2);
  }

  return { query, hasHiddenEntries: reachesHistoryLimit && hasOlderEntry, loadNextPage };
}
