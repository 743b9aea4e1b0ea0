import { addDays, type CalendarDate } from '@drawline/core/time';
import { toPauseInterval } from '@drawline/core/vials';
import { type ReactElement, useState } from 'react';
import { useCurrentTime } from '../../data/current-time';
import { pauseCourse } from '../../data/courses/course-commands';
import { useDatabase } from '../../data/database/hooks';
import { useServices } from '../../services/services-context';
import { Button } from '../../ui/Button';
import { DateField } from '../../ui/fields/DateField';
import { playSaveHaptic } from '../../ui/haptics';
import { Sheet } from '../../ui/overlays/Sheet';
import { showToast } from '../../ui/overlays/Toast';
import { Text } from '../../ui/Text';
import { useAsyncAction } from '../../ui/use-async-action';

interface PauseSheetProps {
  courseId: string;
  /** The schedule's zone, in which the days of the pause start. */
  timeZone: string;
  onClose: () => void;
}

export function PauseSheet({ courseId, timeZone, onClose }: PauseSheetProps): ReactElement {
  const database = useDatabase();
  const { clock } = useServices();
  const { now, today } = useCurrentTime();
  const [fromDate, setFromDate] = useState<CalendarDate | null>(null);
  const [resumeDate, setResumeDate] = useState<CalendarDate | null>(null);
  const dates = { fromDate, resumeDate, timeZone };
  const isValid = toPauseInterval(dates, now) !== null;

  const savePause = useAsyncAction(async () => {
    const interval = toPauseInterval(dates, clock.getNow());
    if (!interval) return;
    await database.write((transaction) => pauseCourse(transaction, courseId, interval));
    playSaveHaptic();
    showToast({ message: 'Pause saved' });
    onClose();
  });

  return (
    <Sheet
      title="Pause schedule"
      onClose={onClose}
      footer={<Button label="Pause" isBusy={savePause.isRunning} onPress={savePause.run} />}
    >
      <Text color="muted">
        Paused doses have no reminders and do not count as missed. The schedule keeps its rhythm.
      </Text>
      <DateField
        label="Pause from"
        placeholder="Now"
        hint={fromDate === null ? 'Or choose an earlier day.' : 'Includes all of that day.'}
        value={fromDate}
        today={today}
        maxDate={today}
        onChange={setFromDate}
        onClear={() => setFromDate(null)}
      />
      <DateField
        label="Resume on"
        placeholder="When I resume it"
        hint={resumeDate === null ? 'Or choose a day.' : 'Doses on that day count again.'}
        error={isValid ? undefined : 'Choose a day after the pause starts.'}
        value={resumeDate}
        today={today}
        minDate={addDays(fromDate ?? today, 1)}
        onChange={setResumeDate}
        onClear={() => setResumeDate(null)}
      />
    </Sheet>
  );
}
