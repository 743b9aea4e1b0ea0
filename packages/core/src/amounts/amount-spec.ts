import type { DoseUnit } from '../records';

export interface AmountSpec {
  unit: string;
  /** Other lowercase spellings of `unit` that the text may end in. */
  unitAliases?: readonly string[];
  min: number;
  max: number;
}

export const AMOUNT_SPECS = {
  vialMg: { unit: 'mg', min: 0.1, max: 100 },
  waterMl: { unit: 'mL', min: 0.5, max: 10 },
  // Keyboards produce either the micro sign (U+00B5) or the Greek mu (U+03BC).
  doseMcg: { unit: 'mcg', unitAliases: ['ug', '\u00b5g', '\u03bcg'], min: 1, max: 50_000 },
  doseMg: { unit: 'mg', min: 0.001, max: 50 },
  units: { unit: 'units', unitAliases: ['unit'], min: 0.5, max: 100 },
} satisfies Record<string, AmountSpec>;

export function getDoseSpec(doseUnit: DoseUnit): AmountSpec {
  return doseUnit === 'mg' ? AMOUNT_SPECS.doseMg : AMOUNT_SPECS.doseMcg;
}
