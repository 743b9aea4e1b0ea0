import type Fraction from 'fraction.js';
import { AMOUNT_SPECS, toFraction } from '../amounts';
import type { SyringeMl } from '../records';
import { getExactUnits, type SolutionDose } from './conversions';
import { MIN_MEASURABLE_UNITS } from './measurement';
import { findSmallestSyringeMl, getCapacityUnits, SYRINGES } from './syringes';

const TARGET_FILL_PERCENT = 80;

/** A change to the inputs that clears a warning. `waterMl` applies only to a vial not yet mixed. */
export interface DrawOffer {
  syringeMl?: SyringeMl;
  waterMl?: number;
}

/** Units are proportional to the water. */
function getWaterMlForUnits(dose: SolutionDose, targetUnits: number): Fraction {
  return toFraction(dose.waterMl).mul(targetUnits).div(getExactUnits(dose));
}

/** Returns the water that fills 80% of the syringe, rounded down to 0.01 mL. It can be under the minimum. */
export function getReducedWaterMl(dose: SolutionDose, syringeMl: SyringeMl): number {
  const targetUnits = (getCapacityUnits(syringeMl) * TARGET_FILL_PERCENT) / 100;
  return getWaterMlForUnits(dose, targetUnits).floor(2).valueOf();
}

export function getOverflowOffers(dose: SolutionDose, syringeMl: SyringeMl): DrawOffer[] {
  const offers: DrawOffer[] = [];
  const fittingSyringeMl = findSmallestSyringeMl(getExactUnits(dose));
  if (fittingSyringeMl !== undefined) offers.push({ syringeMl: fittingSyringeMl });
  const waterMl = getReducedWaterMl(dose, syringeMl);
  if (waterMl >= AMOUNT_SPECS.waterMl.min) offers.push({ waterMl });
  if (offers.length > 0) return offers;

  // The reduced water grows with the syringe, so the first match is larger than `syringeMl`.
  const combinedOffer = SYRINGES.map((syringe) => ({
    syringeMl: syringe.syringeMl,
    waterMl: getReducedWaterMl(dose, syringe.syringeMl),
  })).find((offer) => offer.waterMl >= AMOUNT_SPECS.waterMl.min);
  return combinedOffer ? [combinedOffer] : [];
}

/** Offers the least water, rounded up to 0.1 mL, that makes the draw measurable. */
export function getTooSmallOffers(dose: SolutionDose): DrawOffer[] {
  const waterMl = getWaterMlForUnits(dose, MIN_MEASURABLE_UNITS).ceil(1).valueOf();
  return waterMl <= AMOUNT_SPECS.waterMl.max ? [{ waterMl }] : [];
}
