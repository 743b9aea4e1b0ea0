import { maxBy } from 'es-toolkit/array';
import { type EpochMs, floorToMinute, HOUR_MS } from '../time';

export const DEFAULT_LINK_WINDOW_HOURS = 48;

/** The form selects whole minutes, so a dose in the same minute as `at` counts as preceding it. */
export function isDoseBefore(dose: { takenAt: EpochMs }, at: EpochMs): boolean {
  return floorToMinute(dose.takenAt) <= at;
}

/** Returns the latest of `doses` in the window that ends at the side effect's time `at`. */
export function findDefaultLinkedDose<Dose extends { takenAt: EpochMs }>(
  doses: readonly Dose[],
  at: EpochMs,
): Dose | null {
  const windowStart = at - DEFAULT_LINK_WINDOW_HOURS * HOUR_MS;
  const dosesInWindow = doses.filter(
    (dose) => dose.takenAt >= windowStart && isDoseBefore(dose, at),
  );
  return maxBy(dosesInWindow, (dose) => dose.takenAt) ?? null;
}
