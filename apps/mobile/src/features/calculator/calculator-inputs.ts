import {
  AMOUNT_SPECS,
  type AmountSpec,
  getDoseSpec,
  parseAmount,
  toDoseMcg,
} from '@drawline/core/amounts';
import {
  calculateDraw,
  calculateReverseDraw,
  type DrawInput,
  getClosestWaterMl,
  listWaterOptions,
  type SolutionDose,
  type SyringeScale,
  type WaterOption,
} from '@drawline/core/draw';
import { FREE_SYRINGE_ML } from '@drawline/core/plans';
import type { BlendComponent } from '@drawline/core/records';
import { type BlendRow, getBlendRowLabel } from '../../parts/draw/blend-schema';
import type { DrawResult } from '../../parts/draw/draw-text';
import type { VialDraft } from '../../parts/draw/vial-draft-store';

/** Named after the amount that the mode calculates. */
export type CalculatorMode = 'units' | 'dose' | 'water';

export interface CalculatorInputs extends VialDraft {
  mode: CalculatorMode;
  units: string;
}

export type InputsChangeHandler = (patch: Partial<CalculatorInputs>) => void;

/** No amount is prefilled, because a default would read as a recommendation. */
export const EMPTY_INPUTS: CalculatorInputs = {
  mode: 'units',
  compoundName: '',
  vialMg: '',
  waterMl: '',
  dose: '',
  doseUnit: 'mcg',
  units: '',
  syringeMl: FREE_SYRINGE_ML,
  blend: [],
};

export interface WaterChoice {
  options: WaterOption[];
  selectedWaterMl: number;
}

export interface CalculatorResult extends DrawResult {
  /** Present in the `water` mode when at least one volume fits. */
  waterChoice?: WaterChoice;
}

export function readAmount(text: string, spec: AmountSpec): number | null {
  const result = parseAmount(text, spec);
  return result.status === 'valid' ? result.value : null;
}

/** Returns null while a field that the mode uses is empty or invalid. */
export function evaluateInputs(
  inputs: CalculatorInputs,
  scale: SyringeScale,
): CalculatorResult | null {
  const { syringeMl } = scale;
  const vialMg = readAmount(inputs.vialMg, AMOUNT_SPECS.vialMg);
  const waterMl = readAmount(inputs.waterMl, AMOUNT_SPECS.waterMl);
  if (vialMg === null) return null;

  if (inputs.mode === 'dose') {
    const units = readAmount(inputs.units, AMOUNT_SPECS.units);
    if (waterMl === null || units === null) return null;
    const input = { vialMg, waterMl, units, syringeMl };
    return { input, draw: calculateReverseDraw(input) };
  }

  const doseAmount = readAmount(inputs.dose, getDoseSpec(inputs.doseUnit));
  if (doseAmount === null) return null;
  const dose = { vialMg, doseMcg: toDoseMcg(doseAmount, inputs.doseUnit) };

  if (inputs.mode === 'water') return evaluateWaterOptions(dose, scale, waterMl);
  return waterMl === null ? null : createDrawResult({ ...dose, waterMl, syringeMl });
}

/** Selects `preferredWaterMl` if it is one of the options, and the first option otherwise. */
function evaluateWaterOptions(
  dose: Omit<SolutionDose, 'waterMl'>,
  scale: SyringeScale,
  preferredWaterMl: number | null,
): CalculatorResult {
  const { syringeMl } = scale;
  const options = listWaterOptions(dose, scale);
  const selectedOption = options.find(({ waterMl }) => waterMl === preferredWaterMl) ?? options[0];
  const waterMl = selectedOption?.waterMl ?? getClosestWaterMl(dose, syringeMl);
  return {
    ...createDrawResult({ ...dose, waterMl, syringeMl }),
    waterChoice: selectedOption && { options, selectedWaterMl: waterMl },
  };
}

function createDrawResult(input: DrawInput): DrawResult {
  return { input, draw: calculateDraw(input) };
}

/** Returns the rows that have a valid amount. A row without a name takes its label. */
export function readBlend(rows: readonly BlendRow[]): BlendComponent[] {
  return rows.flatMap((row, index) => {
    const vialMg = readAmount(row.vialMg, AMOUNT_SPECS.vialMg);
    return vialMg === null ? [] : { name: row.name.trim() || getBlendRowLabel(index), vialMg };
  });
}
