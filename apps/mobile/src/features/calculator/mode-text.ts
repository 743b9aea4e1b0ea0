import { formatAmount } from '@drawline/core/amounts';
import { isRounded, type SyringeScale } from '@drawline/core/draw';
import type Fraction from 'fraction.js';
import type { DrawResult } from '../../parts/draw/draw-text';
import { type GaugeState, getGaugeState } from '../../parts/draw/gauge-state';
import type { CalculatorMode } from './calculator-inputs';

export const EMPTY_MESSAGES: Record<CalculatorMode, string> = {
  units: 'Enter the vial, the water and your dose to see the line to draw to.',
  dose: 'Enter the vial and the water. Then type the units or drag the plunger.',
  water: 'Enter the vial and your dose to compare water volumes for a new vial.',
};

export function getModeGaugeState(
  mode: CalculatorMode,
  result: DrawResult | null,
  scale: SyringeScale,
  remainingMl?: Fraction,
): GaugeState {
  const state = getGaugeState(result, scale, remainingMl);
  if (mode === 'dose' && result === null) return { ...state, title: 'Dose', unit: 'mcg' };
  if (mode === 'water' && result !== null && result.draw.verdict !== 'more-than-vial') {
    // The user did not type this water, so the units must never be visible without it.
    const waterText = `with ${formatAmount(result.input.waterMl)} mL of water`;
    const isFigureRounded = result.draw.verdict === 'fits' && isRounded(result.draw);
    return { ...state, qualifier: isFigureRounded ? `${waterText}, rounded` : waterText };
  }
  return state;
}
