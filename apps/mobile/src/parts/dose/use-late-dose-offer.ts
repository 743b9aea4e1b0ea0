import { buildTimeline, type CourseTimeline, planCountFromLateDose } from '@drawline/core/schedule';
import { addScheduleVersion } from '../../data/courses/course-commands';
import { readCourseWindow } from '../../data/courses/course-reads';
import { useCurrentTime } from '../../data/current-time';
import type { Transaction } from '../../data/database/database';
import { useDatabase } from '../../data/database/hooks';
import type { DoseLogInput } from '../../data/dose-logs/commands';
import { formatDate } from '../../ui/format/dates';
import { requestConfirmation, showAlert } from '../../ui/overlays/dialog-store';

/** `course` excludes `log`. Resolves to true if the schedule changed. */
type LateDoseOffer = (log: DoseLogInput, course: CourseTimeline) => Promise<boolean>;

/** Returns a function that offers to count an every-N-days schedule from a saved late dose. */
export function useLateDoseOffer(): LateDoseOffer {
  const database = useDatabase();
  const currentTime = useCurrentTime();

  return async (log, course) => {
    const timeline = buildTimeline({ ...course, logs: [...course.logs, log] });
    const version = planCountFromLateDose(timeline, log.id, currentTime);
    if (!version) return false;
    const isAccepted = await requestConfirmation({
      title: 'Count from this dose?',
      message: `The dose is saved, and it was late. If your schedule counts from the day you took it, the next dose is on ${formatDate(version.startDate, 'weekdayDayMonth')}.`,
      confirmLabel: 'Count from this dose',
      cancelLabel: 'Keep my schedule',
    });
    if (!isAccepted) return false;
    try {
      await database.write((transaction) => countFromLateDose(transaction, log));
      return true;
    } catch {
      // The caller's failure dialog would say that nothing was saved.
      await showAlert({
        title: 'Could not move the schedule',
        message: 'The dose is saved. You can change the schedule by editing the vial.',
      });
      return false;
    }
  };
}

/** Plans the version again, because the dialog can stay open past midnight. */
async function countFromLateDose(transaction: Transaction, log: DoseLogInput): Promise<void> {
  const timeline = await readCourseWindow(transaction.orm, log.courseId, log.takenAt);
  const version = planCountFromLateDose(timeline, log.id, transaction);
  if (!version) throw new Error(`The schedule can no longer count from log ${log.id}`);
  await addScheduleVersion(transaction, log.courseId, version);
}
