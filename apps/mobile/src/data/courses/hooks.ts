import type { CourseTimeline } from '@drawline/core/schedule';
import { DAY_MS, type EpochMs } from '@drawline/core/time';
import type { UseQueryResult } from '@tanstack/react-query';
import { type DatabaseQuery, useDatabaseQuery } from '../database/hooks';
import {
  COURSE_TOPICS,
  type CourseWindow,
  readCourseTimeline,
  readCourseWindow,
} from './course-reads';

/** The window is valid from `instant` on. While it loads for another day, it is placeholder data. */
export function useCourseWindow(courseId: string, instant: EpochMs): UseQueryResult<CourseWindow> {
  const utcDayStart = Math.floor(instant / DAY_MS) * DAY_MS;
  return useDatabaseQuery({
    key: ['course-window', courseId, utcDayStart],
    topics: COURSE_TOPICS,
    courseId,
    read: (orm) => readCourseWindow(orm, courseId, utcDayStart),
    keepsPreviousData: true,
  });
}

/** The result is cached per course, so a change to one course reads no other again. */
export function createTimelineQuery(courseId: string): DatabaseQuery<CourseTimeline> {
  return {
    key: ['course-timeline', courseId],
    topics: COURSE_TOPICS,
    courseId,
    read: (orm) => readCourseTimeline(orm, courseId),
    priority: 'background',
  };
}

export function useCourseTimeline(
  courseId: string,
  enabled = true,
): UseQueryResult<CourseTimeline> {
  return useDatabaseQuery({ ...createTimelineQuery(courseId), enabled });
}
