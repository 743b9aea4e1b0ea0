import { listWeekRatios, type Outcome, type WeekRatio } from '@drawline/core/adherence';
import { addDays, type CalendarDate, getLaterDate, getWeekStart } from '@drawline/core/time';
import { type ReactElement, useMemo } from 'react';
import { View } from 'react-native';
import { useCurrentTime } from '../../data/current-time';
import {
  describeRatio,
  formatPercent,
  formatRatioCounts,
} from '../../parts/adherence/adherence-text';
import { Card } from '../../ui/Card';
import { FIRST_WEEKDAY, formatDate } from '../../ui/format/dates';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';

const MAX_WEEK_COUNT = 8;

function formatWeek({ firstDate, lastDate }: WeekRatio, today: CalendarDate): string {
  if (lastDate >= today) return 'This week';
  if (firstDate === lastDate) return formatDate(lastDate, 'dayMonth');
  return `${formatDate(firstDate, 'dayMonth')} – ${formatDate(lastDate, 'dayMonth')}`;
}

function WeekRow({ week }: { week: WeekRatio }): ReactElement {
  const title = formatWeek(week, useCurrentTime().today);
  return (
    <View accessible role="group" aria-label={`${title}: ${describeRatio(week)}`} className="gap-1">
      <View className="flex-row items-baseline gap-2">
        <Text variant="caption" className="flex-1">
          {title}
        </Text>
        <Text variant="monoCaption" color="muted">
          {formatRatioCounts(week)}
        </Text>
        <Text variant="monoCaptionStrong" className="min-w-9 text-right">
          {formatPercent(week)}
        </Text>
      </View>
      <View className="h-1.5 overflow-hidden rounded-full bg-inset">
        <View className="h-full rounded-full bg-level" style={{ width: `${week.percent ?? 0}%` }} />
      </View>
    </View>
  );
}

interface WeeklyTrendProps {
  outcomes: readonly Outcome[];
  /** No outcome before this date is shown. */
  minDate: CalendarDate;
  /** A date in the latest week shown. */
  lastDate: CalendarDate;
}

export function WeeklyTrend({
  outcomes,
  minDate,
  lastDate,
}: WeeklyTrendProps): ReactElement | null {
  const { now } = useCurrentTime();
  const weeks = useMemo(() => {
    const weekEnd = addDays(getWeekStart(lastDate, FIRST_WEEKDAY), 6);
    const firstDate = getLaterDate(minDate, addDays(weekEnd, 1 - 7 * MAX_WEEK_COUNT));
    return listWeekRatios(outcomes, firstDate, weekEnd, now).reverse();
  }, [outcomes, minDate, lastDate, now]);
  if (weeks.length === 0) return null;
  return (
    <Section title="Week by week">
      <Card>
        {weeks.map((week) => (
          <WeekRow key={week.lastDate} week={week} />
        ))}
      </Card>
    </Section>
  );
}
