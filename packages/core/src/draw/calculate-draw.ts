import { toFraction } from '../amounts';
import type { SyringeMl } from '../records';
import { getExactUnits, getShownUnits, type Solution, type SolutionDose } from './conversions';
import { type Measurement, measureUnits, type MoreThanVial } from './measurement';
import { type DrawAdvice, getOverflowAdvice, getSyringeOffers, getTooSmallAdvice } from './offers';
import { findSmallestSyringeMl } from './syringes';

export interface DrawInput extends SolutionDose {
  syringeMl: SyringeMl;
}

export interface ReverseDrawInput extends Solution {
  units: number;
  syringeMl: SyringeMl;
}

export interface MeasuredDraw extends Measurement, DrawAdvice {
  /** Where the stopper stands. */
  shownUnits: number;
}

export type Draw = MeasuredDraw | MoreThanVial;

/** Converts a dose to the units to draw. */
export function calculateDraw(input: DrawInput): Draw {
  const measurement = measureUnits(input, getExactUnits(input), input.syringeMl);
  if (measurement.verdict === 'more-than-vial') return measurement;
  return {
    ...measurement,
    shownUnits: getShownUnits(input),
    ...getAdvice(input, measurement.verdict),
  };
}

function getAdvice(input: DrawInput, verdict: Measurement['verdict']): DrawAdvice {
  if (verdict === 'overflow') return getOverflowAdvice(input, input.syringeMl);
  return verdict === 'too-small' ? getTooSmallAdvice(input) : { offers: [] };
}

/** Converts units to the dose that they deliver. Water is never offered: it would change that dose. */
export function calculateReverseDraw(input: ReverseDrawInput): Draw {
  const measurement = measureUnits(input, toFraction(input.units), input.syringeMl);
  if (measurement.verdict === 'more-than-vial') return measurement;
  const offers = measurement.verdict === 'overflow' ? getSyringeOffers(measurement.exactUnits) : [];
  return { ...measurement, shownUnits: input.units, offers };
}

/** Returns a syringe smaller than `syringeMl` that also holds a fitting draw. */
export function findEasierSyringeMl(draw: Draw, syringeMl: SyringeMl): SyringeMl | undefined {
  if (draw.verdict !== 'fits') return undefined;
  const smallestSyringeMl = findSmallestSyringeMl(draw.exactUnits);
  return smallestSyringeMl === syringeMl ? undefined : smallestSyringeMl;
}

export function isRounded({ exactUnits, shownUnits }: MeasuredDraw): boolean {
  return !exactUnits.equals(toFraction(shownUnits));
}
