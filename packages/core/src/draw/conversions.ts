import type Fraction from 'fraction.js';
import { MCG_PER_MG, toFraction } from '../amounts';
import { UNITS_PER_ML } from './syringes';

/** One compound dissolved in a vial. In a blend, `vialMg` excludes the other compounds. */
export interface Solution {
  vialMg: number;
  waterMl: number;
}

/** A vial and a dose log both have this shape. */
export interface SolutionDose extends Solution {
  doseMcg: number;
}

export function getConcentrationMgPerMl({ vialMg, waterMl }: Solution): Fraction {
  return toFraction(vialMg).div(toFraction(waterMl));
}

export function getDoseVolumeMl(dose: SolutionDose): Fraction {
  return toFraction(dose.doseMcg).div(MCG_PER_MG).div(getConcentrationMgPerMl(dose));
}

export function getExactUnits(dose: SolutionDose): Fraction {
  return getDoseVolumeMl(dose).mul(UNITS_PER_ML);
}

/** Rounds to the nearest 0.5 units, ties up. */
export function roundToHalfUnit(units: Fraction): Fraction {
  return units.mul(2).round().div(2);
}

export function getShownUnits(dose: SolutionDose): number {
  return roundToHalfUnit(getExactUnits(dose)).valueOf();
}

/** The inverse of `getExactUnits`. */
export function getDeliveredMcg(solution: Solution, units: Fraction): Fraction {
  return units.div(UNITS_PER_ML).mul(getConcentrationMgPerMl(solution)).mul(MCG_PER_MG);
}
