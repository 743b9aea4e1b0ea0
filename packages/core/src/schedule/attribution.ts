import { compact, minBy, sortBy, uniqBy } from 'es-toolkit/array';
import { type DeviceTime, type EpochMs, getToday } from '../time';
import { isWithinTolerance, ON_TIME_TOLERANCE_MS, type TimedLog } from './course-history';
import {
  findPreviousOccurrence,
  listNextOccurrences,
  listOccurrences,
  listOccurrencesBetween,
  type Occurrence,
} from './occurrences';
import { type CourseTimeline, findNearestOccurrence } from './timeline';

/** What a new log counts as. With `ask` there is no safe default and the user must choose. */
export type Attribution =
  { kind: 'occurrence'; occurrence: Occurrence } | { kind: 'ask' } | { kind: 'extra' };

function omitAnswered(timeline: CourseTimeline, occurrences: Occurrence[]): Occurrence[] {
  return occurrences.filter(({ at }) => !timeline.logByOccurrenceAt.has(at));
}

function listOnTimeChoices(timeline: CourseTimeline, takenAt: EpochMs): Occurrence[] {
  const startAt = takenAt - ON_TIME_TOLERANCE_MS;
  const endAt = takenAt + ON_TIME_TOLERANCE_MS;
  return omitAnswered(timeline, listOccurrencesBetween(timeline.versions, startAt, endAt));
}

/** Returns the previous and the next occurrence, where they exist. */
function listAdjacentOccurrences({ versions }: CourseTimeline, takenAt: EpochMs): Occurrence[] {
  const previous = findPreviousOccurrence(versions, takenAt);
  return compact([previous, ...listNextOccurrences(versions, takenAt, 1)]);
}

/** Returns the unanswered occurrences that a log taken at `takenAt` may count as, in time order. */
export function listAttributionChoices(timeline: CourseTimeline, takenAt: EpochMs): Occurrence[] {
  const choices = [
    ...listOnTimeChoices(timeline, takenAt),
    ...omitAnswered(timeline, listAdjacentOccurrences(timeline, takenAt)),
  ];
  const distinctChoices = uniqBy(choices, ({ at }) => at);
  return sortBy(distinctChoices, ['at']);
}

export function getDefaultAttribution(timeline: CourseTimeline, takenAt: EpochMs): Attribution {
  const onTime = findNearestOccurrence(listOnTimeChoices(timeline, takenAt), takenAt);
  if (onTime) return { kind: 'occurrence', occurrence: onTime };

  const adjacent = listAdjacentOccurrences(timeline, takenAt);
  const unanswered = omitAnswered(timeline, adjacent);
  const nearest = findNearestOccurrence(adjacent, takenAt);
  if (!nearest || unanswered.length === 0) return { kind: 'extra' };
  if (nearest.at > takenAt) return { kind: 'ask' };
  return unanswered.includes(nearest)
    ? { kind: 'occurrence', occurrence: nearest }
    : { kind: 'extra' };
}

/** Returns what a one-tap log answers: the nearest on-time occurrence, else today's nearest. */
export function findQuickLogOccurrence(
  timeline: CourseTimeline,
  deviceTime: DeviceTime,
): Occurrence | null {
  const { now } = deviceTime;
  const today = getToday(deviceTime);
  const todayChoices = omitAnswered(timeline, listOccurrences(timeline.versions, today, today));
  return (
    findNearestOccurrence(listOnTimeChoices(timeline, now), now) ??
    findNearestOccurrence(todayChoices, now)
  );
}

/** Returns the nearest log within the tolerance of `takenAt`, which a new log may duplicate. */
export function findNearbyLog<Log extends TimedLog>(
  { logs }: CourseTimeline<Log>,
  takenAt: EpochMs,
): Log | null {
  const nearest = minBy(logs, (log) => Math.abs(log.takenAt - takenAt));
  return nearest && isWithinTolerance(nearest.takenAt, takenAt) ? nearest : null;
}
