import Fraction from 'fraction.js';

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
