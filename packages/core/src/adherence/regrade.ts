import { differenceBy } from 'es-toolkit/array';
import {
  appendVersions,
  buildTimeline,
  type CourseTimeline,
  isScored,
  type ScheduleRule,
  type VersionDraft,
} from '../schedule';
import type { DeviceTime, EpochMs } from '../time';
import { listOutcomes, type Outcome } from './outcomes';
import { type AdherenceScore, scoreAdherence } from './score';

export interface RegradePreview {
  /** Scored occurrences that would no longer be scored. */
  removedCount: number;
  /** Occurrences that would become scored. */
  addedCount: number;
  /** The added occurrences that count as missed until they are logged. */
  addedMissedCount: number;
  scoreBefore: AdherenceScore;
  scoreAfter: AdherenceScore;
}

function listScoredOutcomes(timeline: CourseTimeline, now: EpochMs): Outcome[] {
  return listOutcomes(timeline, now).filter((outcome) => isScored(outcome, now));
}

function countMissed(outcomes: readonly Outcome[]): number {
  return outcomes.filter(({ state }) => state === 'missed').length;
}

/** Returns what saving `newVersions` would change. `timeline` must hold the whole history. */
export function previewRegrade(
  timeline: CourseTimeline,
  newVersions: readonly VersionDraft[],
  deviceTime: DeviceTime,
): RegradePreview {
  const before = listScoredOutcomes(timeline, deviceTime.now);
  const after = listScoredOutcomes(appendVersions(timeline, newVersions), deviceTime.now);
  const added = differenceBy(after, before, ({ at }) => at);
  return {
    removedCount: differenceBy(before, after, ({ at }) => at).length,
    addedCount: added.length,
    addedMissedCount: countMissed(added),
    scoreBefore: scoreAdherence(before, deviceTime),
    scoreAfter: scoreAdherence(after, deviceTime),
  };
}

/** Returns how many doses a course that is set up at `now` with `rule` has already missed. */
export function countMissedAtSetUp(rule: ScheduleRule, now: EpochMs): number {
  const timeline = buildTimeline({
    setUpAt: now,
    versions: [{ ...rule, from: rule.startDate }],
    pauses: [],
    archivedAt: null,
    skips: [],
    logs: [],
  });
  return countMissed(listOutcomes(timeline, now));
}
