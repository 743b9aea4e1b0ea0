import { toLocalDateTime } from '@drawline/core/time';
import { sortBy } from 'es-toolkit/array';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { type GradedCourse, omitLockedCourses } from '../../data/courses/use-graded-courses';
import { useCurrentTime } from '../../data/current-time';
import { formatPercent } from '../../parts/adherence/adherence-text';
import { useAdherence } from '../../parts/adherence/use-adherence';
import { RadioRow } from '../../ui/fields/RadioRow';
import { SelectField } from '../../ui/fields/SelectField';
import { formatCount } from '../../ui/format/counts';
import { formatDate } from '../../ui/format/dates';
import { Sheet } from '../../ui/overlays/Sheet';

const FIELD_LABEL = 'Showing';
const WHOLE_STACK_TITLE = 'Whole stack';

interface CourseOptionProps {
  title: string;
  /** The courses that the option shows. */
  courses: readonly GradedCourse[];
  /** Replaces the figures. */
  statusText?: string;
  isSelected: boolean;
  onPress: () => void;
}

function CourseOption({ courses, statusText, ...rowProps }: CourseOptionProps): ReactElement {
  const { streak, days30 } = useAdherence(courses).score;
  const ratioText = days30.percent === null ? 'no doses' : formatPercent(days30);
  return (
    <RadioRow {...rowProps} subtitle={statusText ?? `Streak ${streak} · ${ratioText} in 30 days`} />
  );
}

interface CoursePickerProps {
  courses: readonly GradedCourse[];
  /** Undefined for the whole stack. */
  courseId: string | undefined;
  onChange: (courseId: string | undefined) => void;
}

export function CoursePicker({ courses, courseId, onChange }: CoursePickerProps): ReactElement {
  const { timeZone } = useCurrentTime();
  const [isOpen, setIsOpen] = useState(false);
  const stackCourses = omitLockedCourses(courses);
  const lockedCount = courses.length - stackCourses.length;
  const isWholeStack = courseId === undefined;
  const selectedName = courses.find((course) => course.id === courseId)?.name ?? null;

  function selectCourse(nextCourseId: string | undefined): void {
    setIsOpen(false);
    onChange(nextCourseId);
  }

  function getStatusText({ isLocked, timeline: { archivedAt } }: GradedCourse): string | undefined {
    if (archivedAt !== null)
      return `Ended ${formatDate(toLocalDateTime(archivedAt, timeZone).date)}`;
    return isLocked ? 'Locked on the free plan' : undefined;
  }

  return (
    <>
      <SelectField
        label={FIELD_LABEL}
        valueText={isWholeStack ? WHOLE_STACK_TITLE : selectedName}
        hint={
          isWholeStack && lockedCount > 0
            ? `Leaves out ${formatCount(lockedCount, 'locked vial')}.`
            : undefined
        }
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={FIELD_LABEL} onClose={() => setIsOpen(false)}>
          <View role="radiogroup" aria-label={FIELD_LABEL} className="gap-2">
            <CourseOption
              title={WHOLE_STACK_TITLE}
              courses={stackCourses}
              isSelected={isWholeStack}
              onPress={() => selectCourse(undefined)}
            />
            {sortBy(courses, [({ timeline }) => timeline.archivedAt !== null]).map((course) => (
              <CourseOption
                key={course.id}
                title={course.name}
                courses={[course]}
                statusText={getStatusText(course)}
                isSelected={course.id === courseId}
                onPress={() => selectCourse(course.id)}
              />
            ))}
          </View>
        </Sheet>
      )}
    </>
  );
}
