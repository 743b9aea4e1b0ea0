import type Fraction from 'fraction.js';
import { toFraction } from '../amounts';
import type { SyringeMl } from '../records';
import { getConcentrationMgPerMl, getDeliveredMcg, type Solution } from './conversions';
import { getCapacityUnits, UNITS_PER_ML } from './syringes';

export const MIN_MEASURABLE_UNITS = 2;

export interface Measurement {
  verdict: 'overflow' | 'too-small' | 'fits';
  concentrationMgPerMl: Fraction;
  exactDoseMcg: Fraction;
  volumeMl: Fraction;
  exactUnits: Fraction;
  dosesPerVial: number;
}

export interface MoreThanVial {
  verdict: 'more-than-vial';
}

/** Returns the figures and the verdict for drawing `exactUnits` of `solution`. Nothing is rounded. */
export function measureUnits(
  solution: Solution,
  exactUnits: Fraction,
  syringeMl: SyringeMl,
): Measurement | MoreThanVial {
  const waterMl = toFraction(solution.waterMl);
  const volumeMl = exactUnits.div(UNITS_PER_ML);
  if (volumeMl.gt(waterMl)) return { verdict: 'more-than-vial' };
  return {
    verdict: getSyringeVerdict(exactUnits, syringeMl),
    concentrationMgPerMl: getConcentrationMgPerMl(solution),
    exactDoseMcg: getDeliveredMcg(solution, exactUnits),
    volumeMl,
    exactUnits,
    dosesPerVial: waterMl.div(volumeMl).floor().valueOf(),
  };
}

function getSyringeVerdict(exactUnits: Fraction, syringeMl: SyringeMl): Measurement['verdict'] {
  if (exactUnits.gt(getCapacityUnits(syringeMl))) return 'overflow';
  return exactUnits.lt(MIN_MEASURABLE_UNITS) ? 'too-small' : 'fits';
}
