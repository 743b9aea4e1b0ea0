import type { Occurrence } from '@drawline/core/schedule';
import { getSiteLabel } from '@drawline/core/sites';
import { toLocalDateTime } from '@drawline/core/time';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Pressable, useWindowDimensions, View } from 'react-native';
import { resumeCourse } from '../../data/courses/course-commands';
import { type CurrentTime, useCurrentTime } from '../../data/current-time';
import { useDatabase } from '../../data/database/hooks';
import type { StackEntry } from '../../data/vials/stack';
import { Button } from '../../ui/Button';
import { formatClockTime } from '../../ui/format/dates';
import { Text } from '../../ui/Text';
import { useAsyncAction } from '../../ui/use-async-action';
import { openLogDose } from './open-log-dose';

/** Fits the longest word of a site's label at the default text size. */
const MIN_SITE_WIDTH = 80;

interface VialActionsProps {
  entry: StackEntry;
  isPaused: boolean;
  /** The occurrence that one tap logs. Without one, logging opens the form. */
  dueOccurrence: Occurrence | null;
  siteId: string;
  onQuickLog: (occurrence: Occurrence) => void;
}

export function VialActions({
  entry,
  isPaused,
  dueOccurrence,
  siteId,
  onQuickLog,
}: VialActionsProps): ReactElement {
  const { vial, name, status, dosesLeft } = entry;
  const database = useDatabase();
  const { fontScale } = useWindowDimensions();
  const currentTime = useCurrentTime();
  const resumeAction = useAsyncAction(() =>
    database.write((transaction) => resumeCourse(transaction, vial.courseId)),
  );
  const secondaryActions = [
    { label: 'Resume', isShown: isPaused, onPress: resumeAction.run },
    {
      label: 'Replace vial',
      isShown: status === 'expired' || dosesLeft === 0,
      onPress: () => router.navigate(`/vial/${vial.id}/replace`),
    },
    { label: 'Log a dose', isShown: !dueOccurrence, onPress: () => openLogDose(vial.courseId) },
  ].filter(({ isShown }) => isShown);

  return (
    <>
      {dueOccurrence && (
        <View className="flex-row flex-wrap items-center gap-3 border-t border-divider pt-3">
          <Pressable
            role="button"
            onPress={() => openLogDose(vial.courseId)}
            className="min-h-12 flex-1 justify-center active:opacity-60"
            style={{ minWidth: MIN_SITE_WIDTH * fontScale }}
          >
            <Text variant="caption">Site: {getSiteLabel(siteId)}</Text>
            <Text variant="captionStrong" color="brand">
              Change details
            </Text>
          </Pressable>
          <Button
            label={`Log ${describeDueTime(dueOccurrence, currentTime)}`}
            accessibilityLabel={`Log ${describeDueTime(dueOccurrence, currentTime)} dose of ${name}`}
            className="max-w-[60%]"
            onPress={() => onQuickLog(dueOccurrence)}
          />
        </View>
      )}
      {secondaryActions.length > 0 && (
        <View className="-mb-3.5 flex-row flex-wrap border-t border-divider">
          {secondaryActions.map(({ label, onPress }) => (
            <Button key={label} label={label} variant="text" className="grow" onPress={onPress} />
          ))}
        </View>
      )}
    </>
  );
}

/** A dose is due within hours of its time, so its date is at most one day from today. */
function describeDueTime({ at }: Occurrence, { timeZone, today }: CurrentTime): string {
  const { date, time } = toLocalDateTime(at, timeZone);
  if (date === today) return formatClockTime(time);
  return `${date < today ? 'yesterday’s' : 'tomorrow’s'} ${formatClockTime(time)}`;
}
