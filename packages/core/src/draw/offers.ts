import type Fraction from 'fraction.js';
import { AMOUNT_SPECS, toFraction } from '../amounts';
import type { SyringeMl } from '../records';
import { getExactUnits, type SolutionDose } from './conversions';
import { MIN_MEASURABLE_UNITS } from './measurement';
import { findSmallestSyringeMl, getCapacityUnits, SYRINGES } from './syringes';

export const TARGET_FILL_PERCENT = 80;

/** A change to the inputs that clears a warning. `waterMl` applies only to a vial not yet mixed. */
export interface DrawOffer {
  syringeMl?: SyringeMl;
  waterMl?: number;
}

export interface DrawAdvice {
  /** Alternatives, each of which clears the warning by itself. Empty when the draw fits. */
  offers: DrawOffer[];
  /** The water that would be offered if it were within the limits of the water field. */
  outOfRangeWaterMl?: number;
}

/** Units are proportional to the water. */
function getWaterMlForUnits(dose: SolutionDose, targetUnits: number): Fraction {
  return toFraction(dose.waterMl).mul(targetUnits).div(getExactUnits(dose));
}

/** Returns the water that fills the syringe to `TARGET_FILL_PERCENT`, rounded down to 0.01 mL. */
function getReducedWaterMl(dose: SolutionDose, syringeMl: SyringeMl): number {
  const targetUnits = (getCapacityUnits(syringeMl) * TARGET_FILL_PERCENT) / 100;
  return getWaterMlForUnits(dose, targetUnits).floor(2).valueOf();
}

/** Offers the smallest syringe that holds `units`, if one does. */
export function getSyringeOffers(units: Fraction): DrawOffer[] {
  const syringeMl = findSmallestSyringeMl(units);
  return syringeMl === undefined ? [] : [{ syringeMl }];
}

export function getOverflowAdvice(dose: SolutionDose, syringeMl: SyringeMl): DrawAdvice {
  const syringeOffers = getSyringeOffers(getExactUnits(dose));
  const waterMl = getReducedWaterMl(dose, syringeMl);
  if (waterMl >= AMOUNT_SPECS.waterMl.min) return { offers: [...syringeOffers, { waterMl }] };
  if (syringeOffers.length > 0) return { offers: syringeOffers, outOfRangeWaterMl: waterMl };

  // The reduced water grows with the syringe, so every match is larger than `syringeMl`.
  const combinedOffers = SYRINGES.map((syringe) => ({
    syringeMl: syringe.syringeMl,
    waterMl: getReducedWaterMl(dose, syringe.syringeMl),
  })).filter((offer) => offer.waterMl >= AMOUNT_SPECS.waterMl.min);
  return { offers: combinedOffers.slice(0, 1), outOfRangeWaterMl: waterMl };
}

/** Offers the least water, rounded up to 0.1 mL, that makes the draw measurable. */
export function getTooSmallAdvice(dose: SolutionDose): DrawAdvice {
  const waterMl = getWaterMlForUnits(dose, MIN_MEASURABLE_UNITS).ceil(1).valueOf();
  if (waterMl > AMOUNT_SPECS.waterMl.max) return { offers: [], outOfRangeWaterMl: waterMl };
  return { offers: [{ waterMl }] };
}
