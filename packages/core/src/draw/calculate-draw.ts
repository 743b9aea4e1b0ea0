import { toFraction } from '../amounts';
import type { SyringeMl } from '../records';
import { getExactUnits, getShownUnits, type Solution, type SolutionDose } from './conversions';
import { type Measurement, measureUnits, type MoreThanVial } from './measurement';
import { type DrawOffer, getOverflowOffers, getTooSmallOffers } from './offers';
import { findSmallestSyringeMl } from './syringes';

export interface DrawInput extends SolutionDose {
  syringeMl: SyringeMl;
}

export interface ReverseDrawInput extends Solution {
  units: number;
  syringeMl: SyringeMl;
}

export interface MeasuredDraw extends Measurement {
  /** Where the stopper stands. */
  shownUnits: number;
  /** Alternatives, each of which clears the warning by itself. Empty when the draw fits. */
  offers: DrawOffer[];
}

export type Draw = MeasuredDraw | MoreThanVial;

/** Converts a dose to the units to draw. */
export function calculateDraw(input: DrawInput): Draw {
  const measurement = measureUnits(input, getExactUnits(input), input.syringeMl);
  if (measurement.verdict === 'more-than-vial') return measurement;
  return {
    ...measurement,
    shownUnits: getShownUnits(input),
    offers: getOffers(input, measurement.verdict),
  };
}

function getOffers(input: DrawInput, verdict: Measurement['verdict']): DrawOffer[] {
  if (verdict === 'overflow') return getOverflowOffers(input, input.syringeMl);
  return verdict === 'too-small' ? getTooSmallOffers(input) : [];
}

/** Converts units to the dose that they deliver. Water is never offered: it would change that dose. */
export function calculateReverseDraw(input: ReverseDrawInput): Draw {
  const measurement = measureUnits(input, toFraction(input.units), input.syringeMl);
  if (measurement.verdict === 'more-than-vial') return measurement;
  const syringeMl = findSmallestSyringeMl(measurement.exactUnits);
  const hasOffer = measurement.verdict === 'overflow' && syringeMl !== undefined;
  return { ...measurement, shownUnits: input.units, offers: hasOffer ? [{ syringeMl }] : [] };
}

/** Returns a syringe smaller than `syringeMl` that also holds a fitting draw. */
export function findEasierSyringeMl(draw: Draw, syringeMl: SyringeMl): SyringeMl | undefined {
  if (draw.verdict !== 'fits') return undefined;
  const smallestSyringeMl = findSmallestSyringeMl(draw.exactUnits);
  return smallestSyringeMl === syringeMl ? undefined : smallestSyringeMl;
}
