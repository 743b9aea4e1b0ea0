import Fraction from 'fraction.js';
import type { DoseUnit } from '../records';

export const MCG_PER_MG = 1000;

/** With at most five integer digits, this stays within the 15 digits that a double round-trips. */
export const MAX_DECIMAL_PLACES = 10;

/** Returns the exact decimal that `amount` was parsed from. `new Fraction(number)` only approximates it. */
export function toFraction(amount: number): Fraction {
  return new Fraction(amount.toFixed(MAX_DECIMAL_PLACES));
}

/**
 * Rounds half up to `decimalPlaces`. The text has a leading zero, no trailing zeros and no
 * thousands separator.
 */
export function formatAmount(
  amount: Fraction | number,
  decimalPlaces: number = MAX_DECIMAL_PLACES,
): string {
  const fraction = typeof amount === 'number' ? toFraction(amount) : amount;
  return fraction.round(decimalPlaces).toString(decimalPlaces);
}

export function toDoseMcg(amount: number, doseUnit: DoseUnit): number {
  return doseUnit === 'mg' ? toFraction(amount).mul(MCG_PER_MG).valueOf() : amount;
}

/** Returns `doseMcg` in `doseUnit` without the unit name, as a dose field holds it. */
export function formatDoseAmount(doseMcg: number, doseUnit: DoseUnit): string {
  return formatAmount(toFraction(doseMcg).div(doseUnit === 'mg' ? MCG_PER_MG : 1));
}

export function formatDose(doseMcg: number, doseUnit: DoseUnit): string {
  return `${formatDoseAmount(doseMcg, doseUnit)} ${doseUnit}`;
}
