import { partition } from 'es-toolkit';
import { AMOUNT_SPECS, toFraction } from '../amounts';
import type { SyringeMl } from '../records';
import { calculateDraw, type MeasuredDraw } from './calculate-draw';
import type { SolutionDose } from './conversions';
import type { SyringeScale } from './syringes';

/** Volumes that are easy to measure, ascending, from the minimum to the maximum water. */
const CANDIDATE_WATER_ML = [0.5, 1, 1.5, 2, 2.5, 3, 4, 5, 6, 8, 10];
/** Vials are small, so only this many of the smallest fitting volumes are considered. */
const MAX_CANDIDATE_COUNT = 8;
const MAX_OPTION_COUNT = 6;

export interface WaterOption {
  waterMl: number;
  draw: MeasuredDraw;
  /** The exact units, not merely the rounded ones, are on a line of the scale. */
  isOnLine: boolean;
}

/** Lists water volumes at which the dose fits the syringe: those on a line first, each group ascending. */
export function listWaterOptions(
  dose: Omit<SolutionDose, 'waterMl'>,
  { syringeMl, unitsPerLine }: SyringeScale,
): WaterOption[] {
  const candidates = CANDIDATE_WATER_ML.flatMap((waterMl) => {
    const draw = calculateDraw({ ...dose, waterMl, syringeMl });
    if (draw.verdict !== 'fits') return [];
    return { waterMl, draw, isOnLine: draw.exactUnits.divisible(toFraction(unitsPerLine)) };
  }).slice(0, MAX_CANDIDATE_COUNT);
  return partition(candidates, (option) => option.isOnLine)
    .flat()
    .slice(0, MAX_OPTION_COUNT);
}

/** For a dose that no volume fits, returns the limit of the water range that comes closest. */
export function getClosestWaterMl(
  dose: Omit<SolutionDose, 'waterMl'>,
  syringeMl: SyringeMl,
): number {
  const { min, max } = AMOUNT_SPECS.waterMl;
  return calculateDraw({ ...dose, waterMl: max, syringeMl }).verdict === 'too-small' ? max : min;
}
