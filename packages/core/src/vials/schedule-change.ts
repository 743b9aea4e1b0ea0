import { isEqual } from 'es-toolkit/predicate';
import {
  appendVersions,
  type CourseTimeline,
  findShortGapAfterEdit,
  planScheduleEdit,
  planStartCorrection,
  type ScheduleRule,
  type ShortGap,
  type VersionDraft,
} from '../schedule';
import type { CalendarDate, DeviceTime } from '../time';
import { pickChangedFields } from './changed-fields';

const DAY_PATTERN_KEYS = ['type', 'intervalDays', 'weekdays', 'daysOn', 'daysOff'] as const;

export interface ScheduleChange {
  /** The rule that the editor opened with. Another device may have replaced it since. */
  initialRule: ScheduleRule;
  rule: ScheduleRule;
  /** A changed `startDate` replaces a mistaken one, which regrades the past. */
  correctsStartDate: boolean;
}

export interface SchedulePlan {
  /** The versions to add, in order. Empty if nothing changes. */
  versions: VersionDraft[];
  regradesPast: boolean;
  /** The date from which the changes other than a correction apply. Null if there are none. */
  appliesFrom: CalendarDate | null;
  shortGap: ShortGap | null;
}

/** Applies only the fields that the user changed to the newest version of `timeline`. */
export function planScheduleChange(
  timeline: CourseTimeline,
  { initialRule, rule, correctsStartDate }: ScheduleChange,
  deviceTime: DeviceTime,
): SchedulePlan {
  const patch = pickChangedFields(initialRule, rule, DAY_PATTERN_KEYS);
  const corrections =
    correctsStartDate && patch.startDate ? planStartCorrection(timeline, patch.startDate) : [];
  const correctedTimeline = appendVersions(timeline, corrections);
  const currentRule = correctedTimeline.versions.at(-1) ?? initialRule;
  const nextRule = { ...currentRule, ...patch };
  const edit = isEqual(nextRule, currentRule)
    ? null
    : planScheduleEdit(correctedTimeline, nextRule, deviceTime);
  const versions = edit ? [...corrections, edit] : corrections;
  // A correction moves the doses ahead exactly as an edit to the same rule would.
  const versionAhead = edit ?? planScheduleEdit(timeline, nextRule, deviceTime);
  return {
    versions,
    regradesPast: corrections.length > 0,
    appliesFrom: edit?.from ?? null,
    shortGap:
      versions.length > 0 ? findShortGapAfterEdit(timeline, versionAhead, deviceTime.now) : null,
  };
}
