import type Fraction from 'fraction.js';
import { toFraction } from '../amounts';
import type { Settings, SyringeMl } from '../records';

/** Every supported syringe is U-100. */
export const UNITS_PER_ML = 100;

export interface Syringe {
  syringeMl: SyringeMl;
  capacityUnits: number;
}

/** The graduation that is printed on a barrel. */
export interface SyringeScale extends Syringe {
  unitsPerLine: number;
  unitsPerNumeral: number;
}

export type ScaleSettings = Pick<Settings, 'hasHalfUnitLines' | 'hasSingleUnitLines'>;

export function getCapacityUnits(syringeMl: SyringeMl): number {
  return Math.round(syringeMl * UNITS_PER_ML);
}

/** Ordered from smallest to largest. */
export const SYRINGES: readonly Syringe[] = ([0.3, 0.5, 1] as const).map((syringeMl) => ({
  syringeMl,
  capacityUnits: getCapacityUnits(syringeMl),
}));

/** Returns the smallest syringe that holds `units`. */
export function findSmallestSyringeMl(units: Fraction): SyringeMl | undefined {
  return SYRINGES.find(({ capacityUnits }) => units.lte(capacityUnits))?.syringeMl;
}

export function getSyringeScale(syringeMl: SyringeMl, settings: ScaleSettings): SyringeScale {
  const graduation = {
    0.3: { unitsPerLine: settings.hasHalfUnitLines ? 0.5 : 1, unitsPerNumeral: 5 },
    0.5: { unitsPerLine: 1, unitsPerNumeral: 5 },
    1: { unitsPerLine: settings.hasSingleUnitLines ? 1 : 2, unitsPerNumeral: 10 },
  }[syringeMl];
  return { syringeMl, capacityUnits: getCapacityUnits(syringeMl), ...graduation };
}

/** Returns the nearest line on each side of `units`. Both equal `units` when it is on a line. */
export function getEnclosingLines(
  units: number,
  { unitsPerLine }: SyringeScale,
): { lowerUnits: number; upperUnits: number } {
  // `unitsPerLine` is a power of two, so this floating-point arithmetic is exact.
  return {
    lowerUnits: Math.floor(units / unitsPerLine) * unitsPerLine,
    upperUnits: Math.ceil(units / unitsPerLine) * unitsPerLine,
  };
}

/** Returns the first line after `units` in `direction`. It can lie beyond either end of the scale. */
export function getAdjacentLine(units: number, direction: 1 | -1, scale: SyringeScale): number {
  const { lowerUnits, upperUnits } = getEnclosingLines(units, scale);
  return (direction === 1 ? lowerUnits : upperUnits) + direction * scale.unitsPerLine;
}

/** Returns the highest line to which a vial with `waterMl` can fill the syringe. */
export function getLastReachableLine(waterMl: number, scale: SyringeScale): number {
  const vialUnits = toFraction(waterMl).mul(UNITS_PER_ML).valueOf();
  return Math.min(getEnclosingLines(vialUnits, scale).lowerUnits, scale.capacityUnits);
}
