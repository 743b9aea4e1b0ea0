import { type EpochMs, floorToMinute } from '@drawline/core/time';
import type { DoseLogEntry } from '../../../data/dose-logs/reads';
import { formatLoggedDose, getLoggedCompoundName } from '../../../parts/dose/dose-log-text';
import { formatDuration } from '../../../ui/format/counts';
import { joinAmountsToUnits } from '../../../ui/format/line-breaks';

export function describeDose(dose: DoseLogEntry): string {
  return `${getLoggedCompoundName(dose)}, ${joinAmountsToUnits(formatLoggedDose(dose))}`;
}

/** Says "before" when the dose's time was edited to be later than the side effect's time `at`. */
export function describeTimeFromDose(dose: DoseLogEntry, at: EpochMs): string {
  const elapsedMs = floorToMinute(at) - floorToMinute(dose.log.takenAt);
  return `${formatDuration(Math.abs(elapsedMs))} ${elapsedMs < 0 ? 'before' : 'after'} ${describeDose(dose)}`;
}
