import { DAY_MS, type EpochMs, getDayStart } from '../time';
import {
  isWithinTolerance,
  ON_TIME_TOLERANCE_MS,
  type TimedLog,
  type VersionDraft,
} from './course-history';
import { getUsualGapMs } from './dose-days';
import { appendVersions } from './edits';
import { findNextOpenOccurrence, listOpenOccurrences } from './grading';
import { findVersionAt } from './occurrences';
import { buildTimeline, type CourseTimeline } from './timeline';

/** Two doses, taken or planned, that are closer together than the schedule ever puts them. */
export interface ShortGap {
  earlierAt: EpochMs;
  laterAt: EpochMs;
  gapMs: number;
  usualGapMs: number;
}

const UNSAVED_LOG_ID = 'unsaved';

/** Returns the closest pair with one instant from each list, if it is closer than `usualGapMs`. */
function findShortestGap(
  instants: readonly EpochMs[],
  otherInstants: readonly EpochMs[],
  usualGapMs: number,
): ShortGap | null {
  let shortest: ShortGap | null = null;
  let shortestGapMs = usualGapMs;
  for (const instant of instants) {
    for (const otherInstant of otherInstants) {
      const gapMs = Math.abs(instant - otherInstant);
      if (gapMs >= shortestGapMs) continue;
      const earlierAt = Math.min(instant, otherInstant);
      shortest = { earlierAt, laterAt: earlierAt + gapMs, gapMs, usualGapMs };
      shortestGapMs = gapMs;
    }
  }
  return shortest;
}

/** Compares the doses taken or planned before `version.from` with those planned from that date on. */
function findGapAtBoundary(
  timeline: CourseTimeline,
  version: VersionDraft,
  now: EpochMs,
): ShortGap | null {
  const { from, timeZone } = version;
  const usualGapMs = getUsualGapMs(version);
  const endAt = getDayStart(from, timeZone) + usualGapMs + 2 * DAY_MS;
  const planned = listOpenOccurrences(timeline, now, endAt);
  const earlierInstants = [
    ...timeline.logs.map(({ takenAt }) => takenAt),
    ...planned.filter(({ date }) => date < from).map(({ at }) => at),
  ];
  const laterInstants = planned.filter(({ date }) => date >= from).map(({ at }) => at);
  return findShortestGap(earlierInstants, laterInstants, usualGapMs);
}

/** Returns the short gap that saving `version` would create. One that already exists is ignored. */
export function findShortGapAfterEdit(
  timeline: CourseTimeline,
  version: VersionDraft,
  now: EpochMs,
): ShortGap | null {
  const existingGap = findGapAtBoundary(timeline, version, now);
  const gap = findGapAtBoundary(appendVersions(timeline, [version]), version, now);
  return gap?.gapMs === existingGap?.gapMs ? null : gap;
}

/** Returns the short gap between an unsaved off-schedule log and the nearest dose, taken or planned. */
export function findShortGapAfterLog(
  timeline: CourseTimeline,
  { takenAt, scheduledFor }: Omit<TimedLog, 'id'>,
  now: EpochMs,
): ShortGap | null {
  const rule = findVersionAt(timeline.versions, takenAt);
  const log = { id: UNSAVED_LOG_ID, takenAt, scheduledFor };
  const nextTimeline = buildTimeline({ ...timeline, logs: [...timeline.logs, log] });
  const answered = nextTimeline.occurrenceByLogId.get(log.id);
  if (!rule || (answered && isWithinTolerance(answered.at, takenAt))) return null;

  const otherInstants = timeline.logs.map((otherLog) => otherLog.takenAt);
  const nextOpen = findNextOpenOccurrence(nextTimeline, now - ON_TIME_TOLERANCE_MS - 1);
  if (nextOpen) otherInstants.push(nextOpen.at);
  return findShortestGap([takenAt], otherInstants, getUsualGapMs(rule));
}
