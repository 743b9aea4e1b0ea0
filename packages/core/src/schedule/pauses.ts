import type { EpochMs } from '../time';
import { countBefore } from './binary-search';
import type { CourseSchedule, PauseInterval } from './course-history';

type PauseSource = Pick<CourseSchedule, 'pauses' | 'archivedAt'>;

export function isWithinPause({ from, until }: PauseInterval, instant: EpochMs): boolean {
  return from <= instant && instant < (until ?? Infinity);
}

/** Returns the paused time as disjoint intervals in time order, including the time after archival. */
export function mergePauses({ pauses, archivedAt }: PauseSource): PauseInterval[] {
  const intervals =
    archivedAt === null ? [...pauses] : [...pauses, { from: archivedAt, until: null }];
  const merged: PauseInterval[] = [];
  for (const { from, until } of intervals.sort((first, second) => first.from - second.from)) {
    const previous = merged.at(-1);
    if (!previous || from > (previous.until ?? Infinity)) merged.push({ from, until });
    else if ((until ?? Infinity) > (previous.until ?? Infinity)) previous.until = until;
  }
  return merged;
}

/** The predicate's cost is logarithmic in the number of pauses. */
export function createPausePredicate(course: PauseSource): (instant: EpochMs) => boolean {
  const boundaries = mergePauses(course).flatMap(({ from, until }) => [
    { at: from },
    { at: until ?? Infinity },
  ]);
  // Starts and ends alternate, so an odd count of passed boundaries means that a pause is in progress.
  return (instant) => countBefore(boundaries, instant + 1) % 2 === 1;
}

/** Returns the uninterrupted paused interval that contains `instant`. */
export function findPauseAt(course: PauseSource, instant: EpochMs): PauseInterval | null {
  return mergePauses(course).find((pause) => isWithinPause(pause, instant)) ?? null;
}
