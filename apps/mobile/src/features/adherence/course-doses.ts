import { type CalendarDose, listCalendarDoses } from '@drawline/core/adherence';
import type { CalendarDate, DeviceTime } from '@drawline/core/time';
import { sortBy } from 'es-toolkit/array';
import type { GradedCourse } from '../../data/courses/use-graded-courses';

export interface CourseDose extends CalendarDose {
  /** Unique across courses. An occurrence keeps it when it is logged or skipped. */
  key: string;
  course: GradedCourse;
}

/** Returns the doses of all `courses` dated `firstDate` to `lastDate` inclusive, in time order. */
export function listCourseDoses(
  courses: readonly GradedCourse[],
  firstDate: CalendarDate,
  lastDate: CalendarDate,
  deviceTime: DeviceTime,
): CourseDose[] {
  const doses = courses.flatMap((course) =>
    listCalendarDoses(course.timeline, firstDate, lastDate, deviceTime).map((dose) => ({
      ...dose,
      key: `${course.id}:${dose.occurrence?.at ?? dose.log?.id}`,
      course,
    })),
  );
  return sortBy(doses, ['at']);
}
