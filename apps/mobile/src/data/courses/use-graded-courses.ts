import { listOutcomes, type Outcome } from '@drawline/core/adherence';
import type { CourseTimeline } from '@drawline/core/schedule';
import { addDays, type EpochMs, getDayStart } from '@drawline/core/time';
import { useQueries, type UseQueryResult } from '@tanstack/react-query';
import type { QueryResult } from '../combine-queries';
import { useCurrentTime } from '../current-time';
import { toQueryOptions, useDatabase, useDatabaseQuery } from '../database/hooks';
import { useStack } from '../vials/hooks';
import { type NamedCourse, readNamedCourses } from './course-list';
import { createTimelineQuery } from './hooks';

export interface GradedCourse extends NamedCourse {
  isLocked: boolean;
  timeline: CourseTimeline;
  /** Keeps its identity until the course or the date changes. */
  outcomes: readonly Outcome[];
}

const outcomeCache = new WeakMap<CourseTimeline, { endAt: EpochMs; outcomes: Outcome[] }>();

function getCachedOutcomes(timeline: CourseTimeline, endAt: EpochMs): Outcome[] {
  const cached = outcomeCache.get(timeline);
  if (cached?.endAt === endAt) return cached.outcomes;
  const outcomes = listOutcomes(timeline, endAt);
  outcomeCache.set(timeline, { endAt, outcomes });
  return outcomes;
}

/** Reads the whole history of every course. It starts after the stack has loaded, so as not to delay it. */
export function useGradedCourses(): QueryResult<GradedCourse[]> {
  const database = useDatabase();
  const { today, timeZone } = useCurrentTime();
  const stackQuery = useStack();
  const coursesQuery = useDatabaseQuery({
    key: ['named-courses'],
    topics: ['course', 'vial'],
    read: readNamedCourses,
    priority: 'background',
    enabled: stackQuery.data !== undefined,
  });
  const timelineQueries: UseQueryResult<CourseTimeline>[] = useQueries({
    queries: (coursesQuery.data ?? []).map(({ id }) =>
      toQueryOptions(database, createTimelineQuery(id)),
    ),
  });

  const endAt = getDayStart(addDays(today, 1), timeZone);
  const stackEntries = stackQuery.data?.entries ?? [];
  const courses = coursesQuery.data?.flatMap((course, index) => {
    const timeline = timelineQueries[index]?.data;
    if (!timeline) return [];
    const isLocked = stackEntries.some(
      (entry) => entry.isLocked && entry.vial.courseId === course.id,
    );
    return { ...course, isLocked, timeline, outcomes: getCachedOutcomes(timeline, endAt) };
  });

  const queries = [stackQuery, coursesQuery, ...timelineQueries];
  const failedQueries = queries.filter((query) => query.isError);
  return {
    data: queries.every((query) => query.data !== undefined) ? courses : undefined,
    isError: failedQueries.length > 0,
    refetch: () => failedQueries.forEach((query) => void query.refetch()),
  };
}

/** Returns the courses that count toward the stack's figures. */
export function omitLockedCourses(courses: readonly GradedCourse[]): GradedCourse[] {
  return courses.filter((course) => !course.isLocked);
}
