import { router, useLocalSearchParams } from 'expo-router';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Lock from 'lucide-react-native/icons/lock';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactElement, useRef } from 'react';
import type { ScrollView } from 'react-native';
import {
  type GradedCourse,
  omitLockedCourses,
  useGradedCourses,
} from '../../data/courses/use-graded-courses';
import { useOpenNewVial } from '../../parts/vial/use-open-new-vial';
import { Button } from '../../ui/Button';
import { openPaywall } from '../../ui/layout/navigation';
import { Screen } from '../../ui/layout/Screen';
import { EmptyState, QueryState } from '../../ui/ScreenStates';
import { AdherenceReport } from './AdherenceReport';
import { CoursePicker } from './CoursePicker';

function selectCourse(courseId: string | undefined): void {
  router.setParams({ courseId });
}

export function AdherenceScreen(): ReactElement {
  const courseId = useLocalSearchParams<{ courseId?: string }>().courseId || undefined;
  const coursesQuery = useGradedCourses();
  const openNewVial = useOpenNewVial();
  const scrollRef = useRef<ScrollView>(null);

  function renderReport(courses: GradedCourse[]): ReactElement {
    const selectedCourse = courses.find((course) => course.id === courseId);
    if (courses.length === 0) {
      return (
        <EmptyState
          icon={CalendarCheck}
          title="No schedule yet"
          message="Add a vial with its schedule, and your doses will be counted against it here."
        >
          <Button label="Add a vial" onPress={openNewVial} />
        </EmptyState>
      );
    }
    if (courseId !== undefined && !selectedCourse) {
      return (
        <EmptyState
          icon={SearchX}
          title="Schedule not found"
          message="This link points to a schedule that is not on this phone."
        >
          <Button label="Show the whole stack" onPress={() => selectCourse(undefined)} />
        </EmptyState>
      );
    }
    if (selectedCourse?.isLocked) {
      return (
        <EmptyState
          icon={Lock}
          title="This vial is locked"
          message="The free plan tracks one active vial. The others keep their records and are left out of the totals."
        >
          <Button label="See Premium" onPress={() => openPaywall('vials')} />
        </EmptyState>
      );
    }
    return (
      <AdherenceReport
        courses={selectedCourse ? [selectedCourse] : omitLockedCourses(courses)}
        onScrollRequest={(y) => scrollRef.current?.scrollTo({ y })}
      />
    );
  }

  return (
    <Screen title="Adherence" scrollRef={scrollRef}>
      <QueryState query={coursesQuery}>
        {(courses) => (
          <>
            {courses.length > 1 && (
              <CoursePicker courses={courses} courseId={courseId} onChange={selectCourse} />
            )}
            {renderReport(courses)}
          </>
        )}
      </QueryState>
    </Screen>
  );
}
