import type { CourseAgenda } from '@drawline/core/logging';
import type { GradedOccurrence } from '@drawline/core/schedule';
import { getUtcOffsetMs, toLocalDateTime } from '@drawline/core/time';
import { groupBy } from 'es-toolkit/array';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useCurrentTime } from '../../data/current-time';
import { OccurrenceBadge } from '../../parts/adherence/OccurrenceBadge';
import { FigureRow } from '../../parts/draw/FigureRow';
import { formatDateTime, formatRelativeDate } from '../../ui/format/dates';
import { formatTimeZone } from '../../ui/format/time-zones';
import { Text } from '../../ui/Text';
import type { AgendaEntry } from './stack-layout';

/** Today's doses with their states, what comes next, and when the last dose was taken. */
export function AgendaSummary({ entry, agenda }: AgendaEntry): ReactElement {
  const currentTime = useCurrentTime();
  const { now, timeZone } = currentTime;
  const { course, lastLog } = entry;
  const scheduleZone = agenda.nextOccurrence?.timeZone ?? timeZone;
  return (
    <View className="gap-2">
      <OccurrenceBadges occurrences={agenda.currentOccurrences} />
      <View className="gap-0.5">
        {course.versions.length > 0 ? (
          <ScheduleStatus agenda={agenda} />
        ) : (
          <FigureRow label="Schedule" value="Not synced yet" />
        )}
        <FigureRow
          label="Last dose"
          value={lastLog ? formatDateTime(lastLog.takenAt, currentTime) : 'None yet'}
        />
        {getUtcOffsetMs(now, scheduleZone) !== getUtcOffsetMs(now, timeZone) && (
          <Text variant="caption" color="muted">
            Follows {formatTimeZone(scheduleZone)} time, shown in your local time.
          </Text>
        )}
      </View>
    </View>
  );
}

/** Labels the dates unless all occurrences are today's, since two badges can show the same time. */
function OccurrenceBadges({ occurrences }: { occurrences: GradedOccurrence[] }): ReactNode {
  const { today, timeZone } = useCurrentTime();
  const dateGroups = Object.entries(
    groupBy(occurrences, ({ at }) => toLocalDateTime(at, timeZone).date),
  );
  const showsDates = dateGroups.some(([date]) => date !== today);
  return dateGroups.map(([date, dateOccurrences]) => (
    <View key={date} className="flex-row gap-1.5">
      {showsDates && (
        <Text variant="caption" color="muted" className="min-w-[72px] pt-1">
          {formatRelativeDate(date, today)}
        </Text>
      )}
      <View className="flex-1 flex-row flex-wrap gap-1.5">
        {dateOccurrences.map((occurrence) => (
          <OccurrenceBadge key={occurrence.at} occurrence={occurrence} showsTime />
        ))}
      </View>
    </View>
  ));
}

function ScheduleStatus({ agenda }: { agenda: CourseAgenda }): ReactElement | null {
  const currentTime = useCurrentTime();
  const { currentOccurrences, dueOccurrence, nextOccurrence, pause } = agenda;
  if (pause?.until === null) return <FigureRow label="Schedule" value="Paused" />;
  if (pause)
    return <FigureRow label="Paused until" value={formatDateTime(pause.until, currentTime)} />;
  if (dueOccurrence || currentOccurrences.some(({ state }) => state === 'open')) return null;
  if (!nextOccurrence) return <FigureRow label="Schedule" value="Ended" />;
  return <FigureRow label="Next dose" value={formatDateTime(nextOccurrence.at, currentTime)} />;
}
