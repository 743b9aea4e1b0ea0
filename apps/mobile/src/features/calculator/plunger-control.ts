import { AMOUNT_SPECS, formatAmount } from '@drawline/core/amounts';
import { getAdjacentLine, getLastReachableLine, type SyringeScale } from '@drawline/core/draw';
import { clamp } from 'es-toolkit';
import { playStepHaptic } from '../../ui/haptics';
import type { PlungerControl } from '../../ui/syringe/PlungerDragArea';
import { type CalculatorInputs, type InputsChangeHandler, readAmount } from './calculator-inputs';

/** The plunger is adjustable only in the `dose` mode, once the vial and the water are valid. */
export function createPlungerControl(
  inputs: CalculatorInputs,
  scale: SyringeScale,
  onChange: InputsChangeHandler,
): PlungerControl | undefined {
  if (inputs.mode !== 'dose') return undefined;
  const waterMl = readAmount(inputs.waterMl, AMOUNT_SPECS.waterMl);
  if (waterMl === null || readAmount(inputs.vialMg, AMOUNT_SPECS.vialMg) === null) return undefined;
  const maxUnits = getLastReachableLine(waterMl, scale);
  const currentUnits = readAmount(inputs.units, AMOUNT_SPECS.units) ?? 0;

  function moveToLine(units: number): void {
    playStepHaptic();
    onChange({ units: units === 0 ? '' : formatAmount(units) });
  }

  return {
    maxUnits,
    onDrag: moveToLine,
    onStep: (direction) =>
      moveToLine(clamp(getAdjacentLine(currentUnits, direction, scale), 0, maxUnits)),
  };
}
