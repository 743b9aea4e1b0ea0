import type { DoseUnit } from '../records';
import { getDoseSpec } from './amount-spec';
import { formatAmount, toFraction } from './decimal';
import { formatFieldText } from './parse-amount';

export const MCG_PER_MG = 1000;

export function toDoseMcg(amount: number, doseUnit: DoseUnit): number {
  return doseUnit === 'mg' ? toFraction(amount).mul(MCG_PER_MG).valueOf() : amount;
}

function fromDoseMcg(doseMcg: number, doseUnit: DoseUnit): number {
  return doseUnit === 'mg' ? toFraction(doseMcg).div(MCG_PER_MG).valueOf() : doseMcg;
}

/** Returns `doseMcg` in `doseUnit` as text that a dose field parses back to the same dose. */
export function formatDoseAmount(doseMcg: number, doseUnit: DoseUnit): string {
  return formatFieldText(fromDoseMcg(doseMcg, doseUnit), getDoseSpec(doseUnit));
}

export function formatDose(doseMcg: number, doseUnit: DoseUnit): string {
  return `${formatAmount(fromDoseMcg(doseMcg, doseUnit))} ${doseUnit}`;
}
