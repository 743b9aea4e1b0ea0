import type Fraction from 'fraction.js';
import type { Solution } from '../draw';
import type { DoseLog } from '../records';
import type { CourseTimeline } from '../schedule';
import type { EpochMs } from '../time';
import { getRemainingMl, type LevelRecords, type VialDates } from '../vials';

/** The fields of a log that decide its volume and the occurrence that it answers. */
export type DoseDraft = Pick<DoseLog, 'vialId' | 'takenAt' | 'scheduledFor' | 'doseMcg'>;

/** The course and the vial at a dose's `takenAt`, excluding the log of that dose. */
export interface DoseContext {
  course: CourseTimeline;
  vial: VialDates;
  /** What the dose is drawn from. A saved log keeps its own after an edit of the vial. */
  solution: Solution;
  remainingMl: Fraction;
  /** Null for a dose that is not saved yet. */
  savedLog: DoseDraft | null;
}

/** Returns the vial's level at `instant`, ignoring later readings and logs. */
export function getRemainingMlAt(
  { vial, readings, logs }: LevelRecords,
  instant: EpochMs,
): Fraction {
  return getRemainingMl({
    vial,
    readings: readings.filter(({ at }) => at <= instant),
    logs: logs.filter(({ takenAt }) => takenAt <= instant),
  });
}
