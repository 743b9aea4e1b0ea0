import type { CourseTimeline } from '@drawline/core/schedule';
import type { UseQueryResult } from '@tanstack/react-query';
import { type DatabaseQuery, useDatabaseQuery } from '../database/hooks';
import { COURSE_TOPICS, readCourseTimeline } from './course-reads';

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

export function useCourseTimeline(courseId: string): UseQueryResult<CourseTimeline> {
  return useDatabaseQuery(createTimelineQuery(courseId));
}
