import { formatDoseUnits } from '@drawline/core/draw';
import type { GradedOccurrence, TimedLog } from '@drawline/core/schedule';
import { getSiteLabel } from '@drawline/core/sites';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { combineQueries } from '../../data/combine-queries';
import { skipOccurrence, unskipOccurrence } from '../../data/courses/course-commands';
import { useCurrentTime } from '../../data/current-time';
import { useDatabase } from '../../data/database/hooks';
import { useDoseLog } from '../../data/dose-logs/hooks';
import { useCourseVials } from '../../data/vials/hooks';
import { formatLoggedDose } from '../../parts/dose/dose-log-text';
import { useDeleteDoseLog } from '../../parts/dose/use-delete-dose-log';
import { FigureRow } from '../../parts/draw/FigureRow';
import { Button } from '../../ui/Button';
import { formatDateTime } from '../../ui/format/dates';
import { Sheet } from '../../ui/overlays/Sheet';
import { QueryState } from '../../ui/ScreenStates';
import { Text } from '../../ui/Text';
import { useAsyncAction } from '../../ui/use-async-action';
import type { CourseDose } from './course-doses';
import { describeScoring, describeZone } from './dose-text';
import { DoseBadge } from './DoseBadge';

function LogDetails({ courseId, logId }: { courseId: string; logId: string }): ReactElement {
  const query = combineQueries({ log: useDoseLog(logId), vials: useCourseVials(courseId) });
  return (
    <QueryState query={query}>
      {({ log, vials }) => {
        if (!log) return null;
        const vial = vials.find(({ id }) => id === log.vialId) ?? null;
        return (
          <>
            <FigureRow
              label="Dose"
              value={`${formatLoggedDose({ log, vial })} · ${formatDoseUnits(log)}`}
            />
            {log.siteId !== null && <FigureRow label="Site" value={getSiteLabel(log.siteId)} />}
          </>
        );
      }}
    </QueryState>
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
          <FigureRow label="Scheduled" value={formatDateTime(occurrence.at, doseClock)} />
        )}
        {log && <FigureRow label="Taken" value={formatDateTime(log.takenAt, doseClock)} />}
        {zoneText !== null && <FigureRow label="Shown in" value={zoneText} />}
        {log && <LogDetails courseId={course.id} logId={log.id} />}
      </View>
      {log && <LogActions log={log} onClose={onClose} />}
      {occurrence && !log && (
        <OccurrenceActions courseId={course.id} occurrence={occurrence} onClose={onClose} />
      )}
    </Sheet>
  );
}
