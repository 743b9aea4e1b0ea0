import type { GradedOccurrence, TimedLog } from '@drawline/core/schedule';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { skipOccurrence, unskipOccurrence } from '../../data/courses/course-commands';
import { useCurrentTime } from '../../data/current-time';
import { useDatabase } from '../../data/database/hooks';
import { useDeleteDoseLog } from '../../parts/dose/use-delete-dose-log';
import { Button } from '../../ui/Button';
import { formatDateTime } from '../../ui/format/dates';
import { Sheet } from '../../ui/overlays/Sheet';
import { Text } from '../../ui/Text';
import { useAsyncAction } from '../../ui/use-async-action';
import type { CourseDose } from './course-doses';
import { describeScoring, describeZone } from './dose-text';
import { DoseBadge } from './DoseBadge';

function DetailRow({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <View accessible className="flex-row flex-wrap justify-between gap-x-3">
      <Text color="muted">{label}</Text>
      <Text variant="mono">{value}</Text>
    </View>
  );
}

function LogActions({ log, onClose }: { log: TimedLog; onClose: () => void }): ReactElement {
  const deleteLog = useDeleteDoseLog(onClose);

  function openEditor(): void {
    onClose();
    router.navigate({ pathname: '/dose/[doseLogId]', params: { doseLogId: log.id } });
  }

  return (
    <>
      <Button label="Edit dose" variant="secondary" onPress={openEditor} />
      <Button label="Delete dose" variant="destructive" onPress={() => deleteLog.run(log)} />
    </>
  );
}

interface OccurrenceActionsProps {
  courseId: string;
  occurrence: GradedOccurrence;
  onClose: () => void;
}

function OccurrenceActions({
  courseId,
  occurrence: { at, date, state },
  onClose,
}: OccurrenceActionsProps): ReactElement {
  const database = useDatabase();
  const { now, today } = useCurrentTime();
  const isSkipped = state === 'skipped';
  const isPast = at <= now;
  const toggleSkip = useAsyncAction(async () => {
    const command = isSkipped ? unskipOccurrence : skipOccurrence;
    await database.write((transaction) => command(transaction, courseId, at));
    onClose();
  });

  function openLogForm(): void {
    onClose();
    router.navigate({
      pathname: '/dose/new',
      params: { courseId, scheduledFor: at, takenAt: isPast ? at : undefined },
    });
  }

  return (
    <>
      {(isPast || date <= today) && <Button label="Log this dose" onPress={openLogForm} />}
      {state !== 'excused' && (
        <Button
          label={isSkipped ? 'Unskip dose' : 'Skip dose'}
          variant="secondary"
          isBusy={toggleSkip.isRunning}
          onPress={toggleSkip.run}
        />
      )}
    </>
  );
}

interface DoseSheetProps {
  dose: CourseDose;
  onClose: () => void;
}

export function DoseSheet({ dose, onClose }: DoseSheetProps): ReactElement {
  const { course, occurrence, log } = dose;
  const { timeZone, today } = useCurrentTime();
  const doseClock = { timeZone: dose.timeZone, today };
  const zoneText = describeZone(dose, timeZone);
  return (
    <Sheet title={course.name} onClose={onClose}>
      <View className="items-start gap-2">
        <DoseBadge dose={dose} />
        <Text variant="caption" color="muted">
          {describeScoring(dose)}
        </Text>
      </View>
      <View className="gap-1.5 border-y border-divider py-3">
        {occurrence && (
          <DetailRow label="Scheduled" value={formatDateTime(occurrence.at, doseClock)} />
        )}
        {log && <DetailRow label="Taken" value={formatDateTime(log.takenAt, doseClock)} />}
        {zoneText !== null && <DetailRow label="Shown in" value={zoneText} />}
      </View>
      {log && <LogActions log={log} onClose={onClose} />}
      {occurrence && !log && (
        <OccurrenceActions courseId={course.id} occurrence={occurrence} onClose={onClose} />
      )}
    </Sheet>
  );
}
