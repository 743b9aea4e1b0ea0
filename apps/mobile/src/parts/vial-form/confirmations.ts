import { previewRegrade } from '@drawline/core/adherence';
import { formatDose } from '@drawline/core/amounts';
import { formatDoseUnits } from '@drawline/core/draw';
import type { Vial } from '@drawline/core/records';
import { planScheduleChange, type ScheduleChange } from '@drawline/core/vials';
import { readCourseTimeline } from '../../data/courses/course-reads';
import type { CurrentTime } from '../../data/current-time';
import type { Database } from '../../data/database/database';
import type { StackEntry } from '../../data/vials/stack';
import { formatDate } from '../../ui/format/dates';
import { playWarningHaptic } from '../../ui/haptics';
import { requestChoice, requestConfirmation, showAlert } from '../../ui/overlays/dialog-store';
import { describeShortGap } from '../dose/short-gap-text';
import { describeSolution } from '../draw/draw-text';
import { describeRegrade } from '../schedule-form/schedule-text';

const CANCEL_LABEL = 'Keep editing';

function describeVialDraw(vial: Vial): string {
  return `${formatDoseUnits(vial)} for ${formatDose(vial.doseMcg, vial.doseUnit)}\n(${describeSolution(vial)})`;
}

/** Resolves to true without asking if `vialMg` and `waterMl` are unchanged. */
export async function confirmSolutionChange(vial: Vial, editedVial: Vial): Promise<boolean> {
  if (vial.vialMg === editedVial.vialMg && vial.waterMl === editedVial.waterMl) return true;
  playWarningHaptic();
  return requestConfirmation({
    title: 'Change what is in this vial?',
    message: [
      `Before: ${describeVialDraw(vial)}`,
      `After: ${describeVialDraw(editedVial)}`,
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

/**
 * Asks whether a new vial replaces an entry with the same `name`, because a second course would show
 * each dose as due twice. Resolves to `none` without asking if no entry matches, and to null on cancel.
 */
export async function requestReplacedEntry(
  name: string,
  entries: readonly StackEntry[],
): Promise<StackEntry | 'none' | null> {
  const matches = entries.filter((entry) => entry.name.toLowerCase() === name.toLowerCase());
  if (matches.length === 0) return 'none';
  playWarningHaptic();
  return requestChoice<StackEntry | 'none'>({
    title: `You already track ${name}`,
    message:
      'Replacing archives the old vial and keeps your streak. If you keep both, each has its own doses due, even after you log one.',
    actions: [
      ...matches.map((entry) => ({
        label: `Replace vial mixed ${formatDate(entry.vial.reconstitutedAt, 'dayMonth')}`,
        variant: 'primary' as const,
        value: entry,
      })),
      { label: 'Keep both', value: 'none' },
    ],
    cancelLabel: CANCEL_LABEL,
  });
}

export function showArchivedAlert(): Promise<void> {
  return showAlert({
    title: 'Nothing was saved',
    message: 'This vial was replaced or deleted on another phone. Home shows your current vials.',
  });
}
