import {
  addDays,
  type CalendarDate,
  countDaysBetween,
  getMonthStart,
  getWeekStart,
} from '@drawline/core/time';
import { range } from 'es-toolkit/math';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { FIRST_WEEKDAY, formatDate } from './format/dates';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface MonthGridProps {
  monthStart: CalendarDate;
  onMonthChange: (monthStart: CalendarDate) => void;
  /** The grid does not page to months before `minDate` or after `maxDate`. */
  minDate: CalendarDate;
  maxDate: CalendarDate;
  renderDay: (date: CalendarDate) => ReactNode;
}

export function MonthGrid({
  monthStart,
  onMonthChange,
  minDate,
  maxDate,
  renderDay,
}: MonthGridProps): ReactElement {
  const nextMonthStart = getMonthStart(monthStart, 1);
  const gridStart = getWeekStart(monthStart, FIRST_WEEKDAY);
  const weekCount = Math.ceil(countDaysBetween(gridStart, nextMonthStart) / 7);

  function listWeekDates(weekIndex: number): CalendarDate[] {
    return range(7).map((dayIndex) => addDays(gridStart, weekIndex * 7 + dayIndex));
  }

  return (
    <View>
      <View className="flex-row items-center">
        <IconButton
          icon={ChevronLeft}
          accessibilityLabel="Previous month"
          disabled={monthStart <= minDate}
          onPress={() => onMonthChange(getMonthStart(monthStart, -1))}
        />
        <Text variant="bodyStrong" aria-live="polite" className="flex-1 text-center">
          {formatDate(monthStart, 'monthYear')}
        </Text>
        <IconButton
          icon={ChevronRight}
          accessibilityLabel="Next month"
          disabled={nextMonthStart > maxDate}
          onPress={() => onMonthChange(nextMonthStart)}
        />
      </View>
      <View aria-hidden className="flex-row pb-1">
        {listWeekDates(0).map((date) => (
          <Text key={date} variant="caption" color="muted" className="flex-1 text-center">
            {formatDate(date, 'weekdayNarrow')}
          </Text>
        ))}
      </View>
      {range(weekCount).map((weekIndex) => (
        <View key={weekIndex} className="flex-row">
          {listWeekDates(weekIndex).map((date) => (
            <View key={date} className="flex-1">
              {date >= monthStart && date < nextMonthStart && renderDay(date)}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}
