import { previewRegrade } from '@drawline/core/adherence';
import { formatAmount, formatDose } from '@drawline/core/amounts';
import { formatDoseUnits } from '@drawline/core/draw';
import type { Vial } from '@drawline/core/records';
import { planScheduleChange, type ScheduleChange } from '@drawline/core/vials';
import { readCourseTimeline } from '../../data/courses/course-reads';
import type { CurrentTime } from '../../data/current-time';
import type { Database } from '../../data/database/database';
import type { StackEntry } from '../../data/vials/stack';
import { describeShortGap } from '../../parts/dose/short-gap-text';
import { describeRegrade } from '../../parts/schedule-form/schedule-text';
import { playWarningHaptic } from '../../ui/haptics';
import { requestConfirmation } from '../../ui/overlays/dialog-store';

const CANCEL_LABEL = 'Keep editing';

function describeSolution(vial: Vial): string {
  const solutionText = `${formatAmount(vial.vialMg)} mg in ${formatAmount(vial.waterMl)} mL`;
  return `${formatDoseUnits(vial)} for ${formatDose(vial.doseMcg, vial.doseUnit)}\n(${solutionText})`;
}

/** Resolves to true without asking if `vialMg` and `waterMl` are unchanged. */
export async function confirmSolutionChange(vial: Vial, editedVial: Vial): Promise<boolean> {
  if (vial.vialMg === editedVial.vialMg && vial.waterMl === editedVial.waterMl) return true;
  playWarningHaptic();
  return requestConfirmation({
    title: 'Change what is in this vial?',
    message: [
      `Before: ${describeSolution(vial)}`,
      `After: ${describeSolution(editedVial)}`,
      'Do this only to correct a mistake. If you mixed a new vial, use Replace vial. Doses already logged do not change.',
    ].join('\n\n'),
    confirmLabel: 'Change the amounts',
    cancelLabel: CANCEL_LABEL,
  });
}

/** Asks about a regrade of the past and about a short gap. Resolves to true if there is neither. */
export async function confirmScheduleChange(
  database: Database,
  { vial, course }: StackEntry,
  change: ScheduleChange,
  currentTime: CurrentTime,
): Promise<boolean> {
  const { versions, regradesPast, shortGap } = planScheduleChange(course, change, currentTime);
  if (regradesPast) {
    const timeline = await database.read((orm) => readCourseTimeline(orm, vial.courseId));
    const isConfirmed = await requestConfirmation({
      title: 'Regrade past days?',
      message: describeRegrade(previewRegrade(timeline, versions, currentTime)),
      confirmLabel: 'Correct the first day',
      cancelLabel: CANCEL_LABEL,
    });
    if (!isConfirmed) return false;
  }
  if (!shortGap) return true;
  playWarningHaptic();
  return requestConfirmation({
    title: 'Save with a shorter gap?',
    message: describeShortGap(shortGap, currentTime),
    confirmLabel: 'Save anyway',
    cancelLabel: CANCEL_LABEL,
  });
}
