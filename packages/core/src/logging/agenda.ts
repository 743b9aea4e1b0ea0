import { minBy } from 'es-toolkit/array';
import {
  type CourseTimeline,
  findNextOpenOccurrence,
  findPauseAt,
  type GradedOccurrence,
  isWithinTolerance,
  listCurrentOccurrences,
  type Occurrence,
  type PauseInterval,
} from '../schedule';
import type { DeviceTime } from '../time';

export interface CourseAgenda {
  currentOccurrences: GradedOccurrence[];
  /** The unanswered, unskipped occurrence that a dose taken now would meet on time. */
  dueOccurrence: Occurrence | null;
  /** Null when the schedule has no dose left, or is paused without end. */
  nextOccurrence: Occurrence | null;
  pause: PauseInterval | null;
}

export function getCourseAgenda(timeline: CourseTimeline, deviceTime: DeviceTime): CourseAgenda {
  const { now } = deviceTime;
  const currentOccurrences = listCurrentOccurrences(timeline, deviceTime);
  const dueOccurrences = currentOccurrences.filter(
    ({ at, log }) => !log && !timeline.skips.includes(at) && isWithinTolerance(at, now),
  );
  return {
    currentOccurrences,
    dueOccurrence: minBy(dueOccurrences, ({ at }) => Math.abs(at - now)) ?? null,
    nextOccurrence: findNextOpenOccurrence(timeline, now),
    pause: findPauseAt(timeline, now),
  };
}
