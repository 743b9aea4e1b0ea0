import { type DaySummary, summarizeDay } from '@drawline/core/adherence';
import {
  addDays,
  type CalendarDate,
  countDaysBetween,
  getLaterDate,
  getMonthEnd,
  getMonthStart,
} from '@drawline/core/time';
import { groupBy } from 'es-toolkit/array';
import { range } from 'es-toolkit/math';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { GradedCourse } from '../../data/courses/use-graded-courses';
import { useCurrentTime } from '../../data/current-time';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { openPaywall } from '../../ui/layout/navigation';
import { MonthGrid } from '../../ui/MonthGrid';
import { Text } from '../../ui/Text';
import { CalendarDay } from './CalendarDay';
import { listCourseDoses } from './course-doses';
import { DAY_STYLES } from './day-styles';
import { DayMark } from './DayMark';

const FUTURE_MONTH_COUNT = 12;

/** Explains the marks that `summaries` use. */
function Legend({ summaries }: { summaries: DaySummary[] }): ReactElement {
  const statuses = new Set<string>(summaries.map((summary) => summary.status));
  const entries = Object.entries(DAY_STYLES).filter(([status]) => statuses.has(status));
  return (
    <View
      aria-hidden
      className="mx-1.5 mt-2 flex-row flex-wrap gap-x-3.5 gap-y-1 border-t border-divider pt-2.5"
    >
      {entries.map(([status, { label, icon, color }]) => (
        <View key={status} className="flex-row items-center gap-1">
          <DayMark icon={icon} color={color} countsText="1/2" />
          <Text variant="caption" color="muted">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

interface AdherenceCalendarProps {
  courses: readonly GradedCourse[];
  /** Its month is the one shown. */
  selectedDate: CalendarDate;
  /** The calendar does not page to months before this date. */
  minDate: CalendarDate;
  /** The plan hides the doses before this date. */
  firstVisibleDate: CalendarDate;
  onMonthChange: (monthStart: CalendarDate) => void;
  onDateChange: (date: CalendarDate) => void;
}

export function AdherenceCalendar({
  courses,
  selectedDate,
  minDate,
  firstVisibleDate,
  onMonthChange,
  onDateChange,
}: AdherenceCalendarProps): ReactElement {
  const currentTime = useCurrentTime();
  const { today } = currentTime;
  const monthStart = getMonthStart(selectedDate);
  const firstDate = getLaterDate(monthStart, firstVisibleDate);
  const lastDate = getMonthEnd(selectedDate);
  const dosesByDate = groupBy(
    listCourseDoses(courses, firstDate, lastDate, currentTime),
    (dose) => dose.date,
  );
  const summaryByDate = new Map(
    range(countDaysBetween(firstDate, lastDate) + 1)
      .map((dayIndex) => addDays(firstDate, dayIndex))
      .map((date) => [date, summarizeDay(dosesByDate[date] ?? [])]),
  );

  function renderDay(date: CalendarDate): ReactElement {
    const summary = summaryByDate.get(date) ?? null;
    return (
      <CalendarDay
        date={date}
        summary={summary}
        isToday={date === today}
        isSelected={date === selectedDate}
        onPress={() => (summary ? onDateChange(date) : openPaywall('history'))}
      />
    );
  }

  return (
    <Card isFlush className="px-2 pb-3 pt-1">
      <MonthGrid
        monthStart={monthStart}
        onMonthChange={onMonthChange}
        minDate={minDate}
        maxDate={getMonthStart(today, FUTURE_MONTH_COUNT)}
        renderDay={renderDay}
      />
      <Legend summaries={[...summaryByDate.values()]} />
      {monthStart !== getMonthStart(today) && (
        <Button
          label="Back to today"
          variant="text"
          className="-mb-2"
          onPress={() => onMonthChange(getMonthStart(today))}
        />
      )}
    </Card>
  );
}
