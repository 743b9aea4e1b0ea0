import { formatAmount } from '@drawline/core/amounts';
import type { Draw, SyringeScale } from '@drawline/core/draw';
import type { VialDraft } from '../../parts/draw/vial-draft-store';
import { type CalculatorInputs, evaluateInputs } from './calculator-inputs';

/** Returns the amounts that are on screen. The text of a field that the mode hides is never used. */
export function buildVialDraft(inputs: CalculatorInputs, scale: SyringeScale): VialDraft {
  const result = evaluateInputs(inputs, scale);
  const draft = { ...inputs, syringeMl: scale.syringeMl };
  switch (inputs.mode) {
    case 'units':
      return draft;
    case 'dose':
      return { ...draft, dose: formatDeliveredDose(result?.draw), doseUnit: 'mcg' };
    case 'water':
      return {
        ...draft,
        waterMl: result?.waterChoice ? formatAmount(result.waterChoice.selectedWaterMl) : '',
      };
  }
}

/** Rounds down, so that a full syringe stays within capacity. 0.01 mcg is at most 0.1 units. */
function formatDeliveredDose(draw: Draw | undefined): string {
  if (draw === undefined || draw.verdict === 'more-than-vial') return '';
  return formatAmount(draw.exactDoseMcg.floor(2));
}
