import type Fraction from 'fraction.js';
import { formatAmount } from './decimal';

const DECIMAL_PLACES_BY_UNIT = { mcg: 0, mg: 3, mL: 3, 'mg/mL': 2, units: 2 };
const MIN_SIGNIFICANT_DIGITS = 3;
/** An amount that terminates within this many further places is printed in full. */
const EXTRA_PLACES_WHEN_EXACT = 2;

export type QuantityUnit = keyof typeof DECIMAL_PLACES_BY_UNIT;

export interface RoundedQuantity {
  text: string;
  isExact: boolean;
}

/**
 * Rounds a calculated, non-negative `amount` for display, to at least three significant digits.
 * `comparedAmount` is a figure that is printed beside it: places are added until two amounts that
 * differ also read differently, so 30.001 never appears as 30 beside a capacity of 30.
 */
export function roundQuantity(
  amount: Fraction,
  unit: QuantityUnit,
  comparedAmount: Fraction = amount,
): RoundedQuantity {
  const isExactAt = (places: number): boolean => amount.round(places).equals(amount);
  const isSignificantAt = (places: number): boolean =>
    amount.mul(10n ** BigInt(places)).gte(10 ** (MIN_SIGNIFICANT_DIGITS - 1));
  const isDistinctAt = (places: number): boolean =>
    amount.equals(comparedAmount) || !amount.round(places).equals(comparedAmount.round(places));

  let places = DECIMAL_PLACES_BY_UNIT[unit];
  if (isExactAt(places + EXTRA_PLACES_WHEN_EXACT)) places += EXTRA_PLACES_WHEN_EXACT;
  while (!isExactAt(places) && !(isSignificantAt(places) && isDistinctAt(places))) places += 1;
  return { text: formatAmount(amount, places), isExact: isExactAt(places) };
}

function appendUnit(text: string, unit: QuantityUnit): string {
  return `${text} ${unit === 'units' && text === '1' ? 'unit' : unit}`;
}

/** Returns "2.5" or "≈3.33", without the unit name. See `roundQuantity` for `comparedAmount`. */
export function formatFigure(
  amount: Fraction,
  unit: QuantityUnit,
  comparedAmount?: Fraction,
): string {
  const { text, isExact } = roundQuantity(amount, unit, comparedAmount);
  return isExact ? text : `≈${text}`;
}

/** Returns "2.5 mg/mL" or "≈3.33 mg/mL", for a figure that stands alone. */
export function formatQuantity(amount: Fraction, unit: QuantityUnit): string {
  return appendUnit(formatFigure(amount, unit), unit);
}

/** Returns "250 mcg" or "about 267 mcg", for a sentence. See `roundQuantity` for `comparedAmount`. */
export function describeQuantity(
  amount: Fraction,
  unit: QuantityUnit,
  comparedAmount?: Fraction,
): string {
  const { text, isExact } = roundQuantity(amount, unit, comparedAmount);
  return `${isExact ? '' : 'about '}${appendUnit(text, unit)}`;
}
