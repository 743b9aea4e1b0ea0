import {
  appendVersions,
  type CourseTimeline,
  findNextOpenOccurrence,
  findShortGapAfterEdit,
} from '@drawline/core/schedule';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useCurrentTime } from '../../data/current-time';
import type { StackEntry } from '../../data/vials/stack';
import { describeShortGap } from '../../parts/dose/short-gap-text';
import { FigureRow } from '../../parts/draw/FigureRow';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { formatDate, formatDateTime } from '../../ui/format/dates';
import { formatTimeZone } from '../../ui/format/time-zones';
import { Notice } from '../../ui/Notice';
import { Text } from '../../ui/Text';
import { useAsyncAction } from '../../ui/use-async-action';
import { type TimeZoneMove, useTimeZoneMoves } from './use-time-zone-moves';

/** Asks once whether the schedules follow the device to a new time zone. */
export function TimeZoneQuestion({ entries }: { entries: StackEntry[] }): ReactElement | null {
  const { timeZone } = useCurrentTime();
  const { pendingMoves, acceptMoves, declineMoves } = useTimeZoneMoves(entries);
  const acceptAction = useAsyncAction(acceptMoves);
  const declineAction = useAsyncAction(declineMoves);
  if (pendingMoves.length === 0) return null;
  return (
    <Card accent="brand">
      <View className="gap-1">
        <Text role="heading" aria-level={2} variant="heading">
          Your time zone changed
        </Text>
        <Text variant="caption" color="muted">
          This phone is on {formatTimeZone(timeZone)} time. Which clock should your doses follow?
        </Text>
      </View>
      {pendingMoves.map((move) => (
        <MovePreview key={move.entry.vial.courseId} {...move} />
      ))}
      <View className="flex-row flex-wrap gap-2">
        <Button
          label="Keep home time"
          variant="secondary"
          className="grow"
          onPress={declineAction.run}
        />
        <Button
          label="Move to local time"
          variant="secondary"
          className="grow"
          onPress={acceptAction.run}
        />
      </View>
    </Card>
  );
}

function MovePreview({ entry, scheduleZone, version }: TimeZoneMove): ReactElement {
  const currentTime = useCurrentTime();
  const { course, name } = entry;
  const shortGap = findShortGapAfterEdit(course, version, currentTime.now);

  function describeNextDose(timeline: CourseTimeline): string {
    const occurrence = findNextOpenOccurrence(timeline, currentTime.now);
    return occurrence ? formatDateTime(occurrence.at, currentTime) : 'None';
  }

  return (
    <View className="gap-2 border-t border-divider pt-3">
      <View className="gap-0.5">
        <Text variant="captionStrong">Next dose of {name}, on this phone’s clock</Text>
        <FigureRow
          label={`Home (${formatTimeZone(scheduleZone)})`}
          value={describeNextDose(course)}
        />
        <FigureRow
          label={`Local (from ${formatDate(version.from, 'dayMonth')})`}
          value={describeNextDose(appendVersions(course, [version]))}
        />
      </View>
      {shortGap && (
        <Notice
          tone="caution"
          title="If you move to local time"
          message={describeShortGap(shortGap, currentTime)}
        />
      )}
    </View>
  );
}
