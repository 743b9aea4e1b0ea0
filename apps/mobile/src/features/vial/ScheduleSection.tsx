import { findPauseAt } from '@drawline/core/schedule';
import { router } from 'expo-router';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { resumeCourse } from '../../data/courses/course-commands';
import { useCurrentTime } from '../../data/current-time';
import { useDatabase } from '../../data/database/hooks';
import type { StackEntry } from '../../data/vials/stack';
import { ScheduleSummary } from '../../parts/schedule-form/ScheduleSummary';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { formatDateTime } from '../../ui/format/dates';
import { playSaveHaptic } from '../../ui/haptics';
import { Notice } from '../../ui/Notice';
import { Section } from '../../ui/Section';
import { useAsyncAction } from '../../ui/use-async-action';
import { PauseSheet } from './PauseSheet';

export function ScheduleSection({ entry }: { entry: StackEntry }): ReactElement {
  const { course } = entry;
  const { courseId } = entry.vial;
  const database = useDatabase();
  const currentTime = useCurrentTime();
  const [isPauseSheetOpen, setIsPauseSheetOpen] = useState(false);
  const pause = findPauseAt(course, currentTime.now);

  const resume = useAsyncAction(async () => {
    await database.write((transaction) => resumeCourse(transaction, courseId));
    playSaveHaptic();
  });

  return (
    <Section title="Schedule">
      <Card>
        {pause && (
          <Notice
            icon={Pause}
            title={`Paused until ${pause.until === null ? 'you resume' : formatDateTime(pause.until, currentTime)}`}
            message={`Started: ${formatDateTime(pause.from, currentTime)}`}
          />
        )}
        <ScheduleSummary timeline={course} />
        <View className="flex-row flex-wrap gap-2">
          <Button
            variant="secondary"
            icon={pause ? Play : Pause}
            label={pause ? 'Resume' : 'Pause'}
            accessibilityLabel={pause ? 'Resume schedule' : 'Pause schedule'}
            isBusy={resume.isRunning}
            onPress={pause ? resume.run : () => setIsPauseSheetOpen(true)}
            className="grow"
          />
          {!entry.isLocked && (
            <Button
              variant="secondary"
              icon={CalendarCheck}
              label="Adherence"
              onPress={() => router.navigate({ pathname: '/adherence', params: { courseId } })}
              className="grow"
            />
          )}
        </View>
      </Card>
      {isPauseSheetOpen && (
        <PauseSheet
          courseId={courseId}
          timeZone={(course.versions.at(-1) ?? currentTime).timeZone}
          onClose={() => setIsPauseSheetOpen(false)}
        />
      )}
    </Section>
  );
}
