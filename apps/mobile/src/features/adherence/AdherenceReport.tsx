import { getFirstCalendarDate } from '@drawline/core/adherence';
import { MIN_RECORD_DATE } from '@drawline/core/records';
import {
  type CalendarDate,
  getEarlierDate,
  getLaterDate,
  getMonthEnd,
  getMonthStart,
} from '@drawline/core/time';
import { type ReactElement, useRef, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import type { GradedCourse } from '../../data/courses/use-graded-courses';
import { useCurrentTime } from '../../data/current-time';
import { useHistoryLimit } from '../../data/plans/hooks';
import { describeScore } from '../../parts/adherence/adherence-text';
import { AdherenceFigures } from '../../parts/adherence/AdherenceFigures';
import { useAdherence } from '../../parts/adherence/use-adherence';
import { HistoryLimitNotice } from '../../parts/HistoryLimitNotice';
import { Card } from '../../ui/Card';
import { Text } from '../../ui/Text';
import { AdherenceCalendar } from './AdherenceCalendar';
import { DayDoses } from './DayDoses';
import { WeeklyTrend } from './WeeklyTrend';

/** The heading and the first two rows of the day's list. */
const MIN_VISIBLE_LIST_HEIGHT = 180;

interface AdherenceReportProps {
  courses: readonly GradedCourse[];
  /** `y` is an offset in the content of the parent ScrollView. */
  onScrollRequest: (y: number) => void;
}

export function AdherenceReport({ courses, onScrollRequest }: AdherenceReportProps): ReactElement {
  const currentTime = useCurrentTime();
  const { today } = currentTime;
  const windowHeight = useWindowDimensions().height;
  const { outcomes, score } = useAdherence(courses);
  // Null follows today across midnight.
  const [pickedDate, setPickedDate] = useState<CalendarDate | null>(null);
  const calendarRef = useRef<View>(null);

  const firstDate = getFirstCalendarDate(
    courses.map((course) => course.timeline),
    currentTime,
  );
  const firstVisibleDate = useHistoryLimit()?.firstVisibleDate ?? MIN_RECORD_DATE;
  const minDate = getLaterDate(firstDate, firstVisibleDate);
  const selectedDate = getLaterDate(pickedDate ?? today, firstVisibleDate);

  function selectMonth(monthStart: CalendarDate): void {
    setPickedDate(monthStart === getMonthStart(today) ? null : getLaterDate(monthStart, minDate));
  }

  function selectDate(date: CalendarDate): void {
    setPickedDate(date);
    calendarRef.current?.measure((_x, y, _width, height, _pageX, pageY) => {
      if (pageY + height + MIN_VISIBLE_LIST_HEIGHT > windowHeight) onScrollRequest(y);
    });
  }

  return (
    <>
      <Card
        isFlush
        accessible
        role="group"
        aria-label={describeScore(score)}
        className="flex-row px-1 py-3.5"
      >
        <AdherenceFigures score={score} showsDetails />
      </Card>
      <View ref={calendarRef} collapsable={false} className="-mt-3 pt-3">
        <AdherenceCalendar
          courses={courses}
          selectedDate={selectedDate}
          minDate={minDate}
          firstVisibleDate={firstVisibleDate}
          onMonthChange={selectMonth}
          onDateChange={selectDate}
        />
      </View>
      <DayDoses courses={courses} date={selectedDate} />
      <WeeklyTrend
        outcomes={outcomes}
        minDate={minDate}
        lastDate={getEarlierDate(getMonthEnd(selectedDate), today)}
      />
      <Text variant="caption" color="muted">
        Adherence is the share of scheduled doses taken within 6 hours of their time, leaving out
        pauses and doses that are still due.
      </Text>
      {firstDate < firstVisibleDate && <HistoryLimitNotice />}
    </>
  );
}
