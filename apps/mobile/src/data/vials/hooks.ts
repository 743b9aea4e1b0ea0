import type { Vial } from '@drawline/core/records';
import { getDayStart } from '@drawline/core/time';
import type { UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import type { QueryResult } from '../combine-queries';
import { useCurrentTime } from '../current-time';
import { useDatabaseQuery } from '../database/hooks';
import { useSettings } from '../settings/hooks';
import { buildStack, readStackRecords, type Stack, STACK_TOPICS } from './stack';
import {
  readCourseVials,
  readStoredVial,
  summarizeVial,
  VIAL_TOPICS,
  type VialSummary,
} from './vial-summary';

/** Reads the records once a day and after each change, and derives the stack again each minute. */
export function useStack(): QueryResult<Stack> {
  const currentTime = useCurrentTime();
  const settings = useSettings();
  const dayStart = getDayStart(currentTime.today, currentTime.timeZone);
  const query = useDatabaseQuery({
    key: ['stack', dayStart],
    topics: STACK_TOPICS,
    read: (orm) => readStackRecords(orm, dayStart),
    keepsPreviousData: true,
  });
  const data = useMemo(
    () => query.data && buildStack(query.data, settings, currentTime),
    [query.data, settings, currentTime],
  );
  return { data, isError: query.isError, refetch: query.refetch };
}

/** The data is null for an unknown `vialId`. */
export function useVialSummary(vialId: string): QueryResult<VialSummary | null> {
  const { today } = useCurrentTime();
  const query = useDatabaseQuery({
    key: ['stored-vial', vialId],
    topics: VIAL_TOPICS,
    read: (orm) => readStoredVial(orm, vialId),
  });
  const data = useMemo(() => query.data && summarizeVial(query.data, today), [query.data, today]);
  return { data, isError: query.isError, refetch: query.refetch };
}

export function useCourseVials(courseId: string): UseQueryResult<Vial[]> {
  return useDatabaseQuery({
    key: ['course-vials', courseId],
    topics: ['vial'],
    courseId,
    read: (orm) => readCourseVials(orm, courseId),
  });
}
