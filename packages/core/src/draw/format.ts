import type Fraction from 'fraction.js';
import { formatAmount, formatQuantity } from '../amounts';
import { getShownUnits, type SolutionDose } from './conversions';

/** A dose is never zero, so `shownUnits` of 0 reads "less than 0.5". */
export function formatUnitsFigure(shownUnits: number): string {
  return shownUnits === 0 ? 'less than 0.5' : formatAmount(shownUnits);
}

/** Returns "10 units", "1 unit" or "less than 0.5 units". */
export function formatUnits(shownUnits: number): string {
  return `${formatUnitsFigure(shownUnits)} ${shownUnits === 1 ? 'unit' : 'units'}`;
}

/** Returns "(was 20)", or null unless `previousDose` was drawn to another mark than `dose`. */
export function formatUnitsChange(
  dose: SolutionDose,
  previousDose?: SolutionDose | null,
): string | null {
  if (!previousDose) return null;
  const previousUnits = getShownUnits(previousDose);
  return previousUnits === getShownUnits(dose) ? null : `(was ${formatUnitsFigure(previousUnits)})`;
}

/** Returns "10 units", or "10 units (was 20)" when the mark differs from that of `previousDose`. */
export function formatDoseUnits(dose: SolutionDose, previousDose?: SolutionDose | null): string {
  const unitsText = formatUnits(getShownUnits(dose));
  const changeText = formatUnitsChange(dose, previousDose);
  return changeText === null ? unitsText : `${unitsText} ${changeText}`;
}

/** Returns "1.2 mL", or "≈1.233 mL" when the text is rounded. */
export function formatVolume(volumeMl: Fraction): string {
  return formatQuantity(volumeMl, 'mL');
}
