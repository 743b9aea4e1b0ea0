import type { RegradePreview } from '@drawline/core/adherence';
import type { ScheduleRule } from '@drawline/core/schedule';
import { formatCount } from '../../ui/format/counts';
import { formatClockTime, formatDate, formatWeekday } from '../../ui/format/dates';

// Hermes has no Intl.ListFormat.
function formatList(items: readonly string[]): string {
  return items.length > 1 ? `${items.slice(0, -1).join(', ')} and ${items.at(-1)}` : items.join('');
}

function describeDays({ type, intervalDays, weekdays, daysOn, daysOff }: ScheduleRule): string {
  if (type === 'daily' || intervalDays === 1) return 'Every day';
  if (type === 'everyNDays') return `Every ${intervalDays} days`;
  const weekdaysText = formatList((weekdays ?? []).map((day) => formatWeekday(day, 'long')));
  if (daysOn === null || daysOff === null) return `Every ${weekdaysText}`;
  const cycleText = `${formatCount(daysOn, 'day')} on and ${formatCount(daysOff, 'day')} off,`;
  return weekdays === null ? cycleText : `${cycleText} only on ${weekdaysText},`;
}

/** Returns one sentence, such as "Every Monday and Thursday at 08:00, from 1 Feb 2027." */
export function describeSchedule(rule: ScheduleRule): string {
  const timesText = formatList(rule.times.map(formatClockTime));
  const endText = rule.endDate === null ? '' : ` to ${formatDate(rule.endDate)}`;
  return `${describeDays(rule)} at ${timesText}, from ${formatDate(rule.startDate)}${endText}.`;
}

export function describeMissedDoses(missedCount: number): string {
  const pronoun = missedCount === 1 ? 'it' : 'them';
  return `${formatCount(missedCount, 'past dose')} will count as missed until you log ${pronoun}.`;
}

export function describeRegrade(preview: RegradePreview): string {
  const { removedCount, addedCount, addedMissedCount, scoreBefore, scoreAfter } = preview;
  if (removedCount + addedCount === 0) return 'No past dose is graded differently.';
  const addedAnsweredCount = addedCount - addedMissedCount;
  const sentences = [
    removedCount > 0 && `${formatCount(removedCount, 'past dose')} will no longer count.`,
    addedAnsweredCount > 0 &&
      `${formatCount(addedAnsweredCount, 'dose')} that you logged or skipped will now count.`,
    addedMissedCount > 0 && describeMissedDoses(addedMissedCount),
    scoreBefore.streak === scoreAfter.streak
      ? `This course's streak stays at ${scoreAfter.streak}.`
      : `This course's streak goes from ${scoreBefore.streak} to ${scoreAfter.streak}.`,
    'Your logged doses are kept.',
  ];
  return sentences.filter(Boolean).join(' ');
}
