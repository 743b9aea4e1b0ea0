import {
  type CourseTimeline,
  findNextOpenOccurrence,
  ON_TIME_TOLERANCE_MS,
} from '@drawline/core/schedule';
import { type EpochMs, getUtcOffsetMs, toLocalDateTime } from '@drawline/core/time';
import Globe from 'lucide-react-native/icons/globe';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useCurrentTime } from '../../data/current-time';
import { formatClockTime, formatRelativeDate } from '../../ui/format/dates';
import { formatTimeZone } from '../../ui/format/time-zones';
import { Notice } from '../../ui/Notice';
import { Text } from '../../ui/Text';
import { describeSchedule } from './schedule-text';

const PREVIEW_DOSE_COUNT = 4;

/** Starts with a dose whose time has passed but that can still be logged on time. */
function listNextDoseInstants(timeline: CourseTimeline, now: EpochMs): EpochMs[] {
  const instants: EpochMs[] = [];
  while (instants.length < PREVIEW_DOSE_COUNT) {
    const cursor = instants.at(-1) ?? now - ON_TIME_TOLERANCE_MS - 1;
    const occurrence = findNextOpenOccurrence(timeline, cursor);
    if (!occurrence) break;
    instants.push(occurrence.at);
  }
  return instants;
}

/** Reads the newest version back in one sentence, and lists the next doses in the device's time. */
export function ScheduleSummary({ timeline }: { timeline: CourseTimeline }): ReactElement {
  const { now, timeZone, today } = useCurrentTime();
  const rule = timeline.versions.at(-1);
  const instants = listNextDoseInstants(timeline, now);
  return (
    <View className="gap-3">
      <Text variant="bodyStrong" aria-live="polite">
        {rule ? describeSchedule(rule) : 'The schedule has not arrived from your other phone yet.'}
      </Text>
      {rule && getUtcOffsetMs(now, rule.timeZone) !== getUtcOffsetMs(now, timeZone) && (
        <Notice
          icon={Globe}
          message={`This schedule is in ${formatTimeZone(rule.timeZone)} time. The doses below are in your phone's time.`}
        />
      )}
      {instants.length === 0 ? (
        <Text color="muted">No doses ahead.</Text>
      ) : (
        <View className="gap-1.5">
          <Text variant="label" color="muted">
            Next doses
          </Text>
          <View role="list" aria-label="Next doses" className="gap-1">
            {instants.map((instant) => {
              const { date, time } = toLocalDateTime(instant, timeZone);
              return (
                <View key={instant} role="listitem" className="flex-row justify-between gap-3">
                  <Text className="shrink">{formatRelativeDate(date, today)}</Text>
                  <Text variant="mono">{formatClockTime(time)}</Text>
                </View>
              );
            })}
          </View>
        </View>
      )}
    </View>
  );
}
