import { round } from 'es-toolkit/math';
import type { z } from 'zod';
import { type AmountSpec, createAmountSchema, formatAmount, toFraction } from '../amounts';
import type { Settings } from '../records';

export type WeightUnit = Settings['unitsWeight'];

/** The precision of both input and display, so that a typed weight is displayed unchanged. */
const WEIGHT_DECIMAL_PLACES = 2;
const KG_PER_UNIT: Record<WeightUnit, number> = { kg: 1, lb: 0.45359237 };

export const WEIGHT_SPECS: Record<WeightUnit, AmountSpec> = {
  kg: { unit: 'kg', min: 20, max: 450 },
  lb: { unit: 'lb', unitAliases: ['lbs'], min: 44, max: 999 },
};

export function toKg(amount: number, unit: WeightUnit): number {
  return toFraction(amount).mul(toFraction(KG_PER_UNIT[unit])).valueOf();
}

/** Returns `kg` in `unit`, rounded to the displayed precision. */
export function fromKg(kg: number, unit: WeightUnit): number {
  return round(kg / KG_PER_UNIT[unit], WEIGHT_DECIMAL_PLACES);
}

export function formatWeight(kg: number, unit: WeightUnit): string {
  return `${fromKg(kg, unit)} ${unit}`;
}

/** Returns the signed difference of the two displayed weights, such as "−1.2 kg". */
export function formatWeightChange(startKg: number, endKg: number, unit: WeightUnit): string {
  const change = fromKg(endKg, unit) - fromKg(startKg, unit);
  const magnitudeText = `${formatAmount(Math.abs(change), WEIGHT_DECIMAL_PLACES)} ${unit}`;
  if (change === 0) return magnitudeText;
  return `${change > 0 ? '+' : '−'}${magnitudeText}`;
}

/** Returns a form schema that transforms field text into its amount in `unit`. */
export function createWeightSchema(unit: WeightUnit): z.ZodType<number, string> {
  return createAmountSchema(WEIGHT_SPECS[unit]).refine(
    (amount) => amount === round(amount, WEIGHT_DECIMAL_PLACES),
    `Use at most ${WEIGHT_DECIMAL_PLACES} decimal places.`,
  );
}

/**
 * Returns the kg to store for `amount`. When `amount` is what `storedKg` displays as, the result is
 * `storedKg`, so that an edit in the other unit cannot shift the weight by its rounding.
 */
export function getEditedKg(storedKg: number, amount: number, unit: WeightUnit): number {
  return amount === fromKg(storedKg, unit) ? storedKg : toKg(amount, unit);
}
