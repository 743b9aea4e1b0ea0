import {
  type CourseTimeline,
  createGrader,
  EARLIEST_INSTANT,
  type GradedOccurrence,
  listOccurrencesBetween,
  ON_TIME_TOLERANCE_MS,
} from '../schedule';
import type { EpochMs } from '../time';

/** The part of a graded occurrence that adherence depends on. */
export type Outcome = Pick<GradedOccurrence, 'at' | 'date' | 'state'>;

/**
 * Grades every occurrence that can be scored by `endAt`, in time order. Whether an occurrence is
 * met or excused does not depend on the time, so the result can be scored at any earlier time too.
 */
export function listOutcomes(timeline: CourseTimeline, endAt: EpochMs): Outcome[] {
  const lastAt = Math.max(endAt, timeline.logs.at(-1)?.takenAt ?? endAt) + ON_TIME_TOLERANCE_MS;
  const occurrences = listOccurrencesBetween(timeline.versions, EARLIEST_INSTANT, lastAt);
  return occurrences.map(createGrader(timeline, endAt));
}

/** Merges the outcomes of several courses in time order. At one instant, those not met come last. */
export function mergeOutcomes(outcomesByCourse: readonly (readonly Outcome[])[]): Outcome[] {
  return ([] as Outcome[])
    .concat(...outcomesByCourse)
    .sort(
      (first, second) =>
        first.at - second.at || Number(second.state === 'met') - Number(first.state === 'met'),
    );
}
