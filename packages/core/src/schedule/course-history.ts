import type { DoseLog, Pause, ScheduleVersion } from '../records';
import { type EpochMs, HOUR_MS } from '../time';

/** A log at most this far from its occurrence, in either direction, is on time. */
export const ON_TIME_TOLERANCE_MS = 6 * HOUR_MS;

/** A schedule version without its record metadata. */
export type VersionDraft = Omit<ScheduleVersion, 'id' | 'courseId' | 'createdAt' | 'updatedAt'>;
/** A version before the date from which it applies is known. */
export type ScheduleRule = Omit<VersionDraft, 'from'>;
export type PauseInterval = Pick<Pause, 'from' | 'until'>;
export type TimedLog = Pick<DoseLog, 'id' | 'takenAt' | 'scheduledFor'>;

export interface CourseSchedule {
  setUpAt: EpochMs;
  /** Oldest first. */
  versions: readonly VersionDraft[];
  pauses: readonly PauseInterval[];
  /** When the last vial was archived. The course is paused without end from then on. */
  archivedAt: EpochMs | null;
}

export interface CourseHistory<Log extends TimedLog = TimedLog> extends CourseSchedule {
  /** The instants of the skipped occurrences. */
  skips: readonly EpochMs[];
  /** In any order. */
  logs: readonly Log[];
}

export function isWithinTolerance(firstInstant: EpochMs, secondInstant: EpochMs): boolean {
  return Math.abs(firstInstant - secondInstant) <= ON_TIME_TOLERANCE_MS;
}

export function hasToleranceElapsed(occurrenceAt: EpochMs, now: EpochMs): boolean {
  return now - occurrenceAt > ON_TIME_TOLERANCE_MS;
}
