import { orderBy } from 'es-toolkit/array';
import Fraction from 'fraction.js';
import { type AmountSpec, toFraction } from '../amounts';
import { getDoseVolumeMl } from '../draw';
import type { DoseLog, LevelReading, Vial } from '../records';

export interface LevelRecords {
  vial: Pick<Vial, 'waterMl'>;
  readings: readonly Pick<LevelReading, 'id' | 'at' | 'remainingMl'>[];
  logs: readonly Pick<DoseLog, 'takenAt' | 'vialMg' | 'waterMl' | 'doseMcg'>[];
}

/**
 * Returns the latest reading (else the water) minus the exact volumes of the logs taken at or after
 * that reading, and at least 0.
 */
export function getRemainingMl({ vial, readings, logs }: LevelRecords): Fraction {
  const [reading] = orderBy(readings, ['at', 'id'], ['desc', 'desc']);
  const remainingMl = logs
    .filter((log) => !reading || log.takenAt >= reading.at)
    .reduce(
      (levelMl, log) => levelMl.sub(getDoseVolumeMl(log)),
      toFraction(reading?.remainingMl ?? vial.waterMl),
    );
  return remainingMl.lt(0) ? new Fraction(0) : remainingMl;
}

export function getLevelReadingSpec({ waterMl }: Pick<Vial, 'waterMl'>): AmountSpec {
  return { unit: 'mL', min: 0, max: waterMl };
}

/** Returns the level from 0 to 1, for drawing. A reading exceeds the water if that was lowered after it. */
export function getFillRatio(remainingMl: Fraction, { waterMl }: Pick<Vial, 'waterMl'>): number {
  return Math.min(1, remainingMl.valueOf() / waterMl);
}
