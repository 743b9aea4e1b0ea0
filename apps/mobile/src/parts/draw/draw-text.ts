import {
  AMOUNT_SPECS,
  describeQuantity,
  formatAmount,
  formatDose,
  formatFigure,
  formatQuantity,
  MCG_PER_MG,
  roundQuantity,
  toFraction,
} from '@drawline/core/amounts';
import {
  type Draw,
  type DrawInput,
  type DrawOffer,
  formatUnits,
  getCapacityUnits,
  getDeliveredMcg,
  getEnclosingLines,
  isRounded,
  type MeasuredDraw,
  MIN_MEASURABLE_UNITS,
  type ReverseDrawInput,
  roundToHalfUnit,
  type Solution,
  type SyringeScale,
  TARGET_FILL_PERCENT,
} from '@drawline/core/draw';
import type { SyringeMl } from '@drawline/core/records';
import { upperFirst } from 'es-toolkit';
import type Fraction from 'fraction.js';
import { formatCount } from '../../ui/format/counts';

/** A draw with the amounts that it was calculated from. */
export interface DrawResult {
  input: DrawInput | ReverseDrawInput;
  draw: Draw;
}

/** Keeps enough places to differ from the shown units, and so from any limit that the draw crosses. */
export function describeExactUnits({ exactUnits }: MeasuredDraw): string {
  return describeQuantity(exactUnits, 'units', roundToHalfUnit(exactUnits));
}

/** The figure of `describeExactUnits`, as in "30.2" or "≈6.67". */
export function formatExactUnits({ exactUnits }: MeasuredDraw): string {
  return formatFigure(exactUnits, 'units', roundToHalfUnit(exactUnits));
}

export function describeScale({ syringeMl, unitsPerLine }: SyringeScale): string {
  return `${syringeMl} mL · U-100 · each line is ${formatUnits(unitsPerLine)}`;
}

export function describeEdgePosition(units: number, scale: SyringeScale): string {
  if (units === 0) return 'Too close to the 0 line to read';
  const { lowerUnits, upperUnits } = getEnclosingLines(units, scale);
  if (lowerUnits === upperUnits) return `Read this edge: on the ${units} line`;
  const midpointUnits = (lowerUnits + upperUnits) / 2;
  if (units < midpointUnits) return `Read this edge: just past the ${lowerUnits} line`;
  if (units > midpointUnits) return `Read this edge: just before the ${upperUnits} line`;
  return `Read this edge: halfway between ${lowerUnits} and ${upperUnits}`;
}

function describeShownMark(solution: Solution, draw: MeasuredDraw): string {
  const deliveredMcg = getDeliveredMcg(solution, toFraction(draw.shownUnits));
  return `${formatUnits(draw.shownUnits)} is ${describeQuantity(deliveredMcg, 'mcg', draw.exactDoseMcg)}`;
}

/**
 * Says what the shown mark delivers, after the exact units when rounding moved them. Each of the two
 * lines fits a small phone, so no amount is separated from its unit.
 */
export function listDeliveryLines(solution: Solution, draw: MeasuredDraw): [string, string] {
  if (!isRounded(draw)) {
    const doseMgText = formatQuantity(draw.exactDoseMcg.div(MCG_PER_MG), 'mg');
    return [
      `${describeShownMark(solution, draw)} (${doseMgText}).`,
      `${describeSolution(solution)} gives ${formatCount(draw.dosesPerVial, 'dose')}.`,
    ];
  }
  const { isExact } = roundQuantity(draw.exactUnits, 'units', toFraction(draw.shownUnits));
  return [
    `The dose is ${isExact ? 'exactly ' : ''}${describeExactUnits(draw)};`,
    draw.shownUnits === 0
      ? 'no syringe has a line for it.'
      : `${describeShownMark(solution, draw)}.`,
  ];
}

/** Returns null unless rounding moved the units. */
export function describeRounding(solution: Solution, draw: MeasuredDraw): string | null {
  return isRounded(draw) ? listDeliveryLines(solution, draw).join(' ') : null;
}

export function describeSolution({ vialMg, waterMl }: Solution): string {
  return `${formatAmount(vialMg)} mg in ${formatAmount(waterMl)} mL`;
}

export function describeOverflow(draw: MeasuredDraw, syringeMl: SyringeMl): string {
  return `${upperFirst(describeExactUnits(draw))}; this syringe holds ${getCapacityUnits(syringeMl)}.`;
}

export function describeTooSmall(draw: MeasuredDraw): string {
  return `${upperFirst(describeExactUnits(draw))} is under ${MIN_MEASURABLE_UNITS} units, which is hard to measure.`;
}

export function describeMoreThanVial(input: DrawResult['input']): {
  title: string;
  message: string;
} {
  if ('units' in input) {
    return {
      title: `${formatUnits(input.units)} is more than the ${formatAmount(input.waterMl)} mL in the whole vial.`,
      message: 'Check the units and the water.',
    };
  }
  return {
    title: `${formatDose(input.doseMcg, 'mg')} (${formatDose(input.doseMcg, 'mcg')}) is more than the ${formatAmount(input.vialMg)} mg in the whole vial.`,
    message: `Check the mcg/mg switch beside the dose: 1 mg is ${MCG_PER_MG} mcg.`,
  };
}

/** Returns the warning as one sentence, or null when the draw fits. */
export function describeVerdict({ input, draw }: DrawResult): string | null {
  if (draw.verdict === 'more-than-vial') return describeMoreThanVial(input).title;
  if (draw.verdict === 'overflow') return describeOverflow(draw, input.syringeMl);
  return draw.verdict === 'too-small' ? describeTooSmall(draw) : null;
}

export function describeShortage(volumeMl: Fraction, remainingMl: Fraction): string {
  return `This draw is ${describeQuantity(volumeMl, 'mL', remainingMl)}, and the vial has ${describeQuantity(remainingMl, 'mL', volumeMl)}.`;
}

/** `condition` is present on every offer that changes the water, and must be shown with `action`. */
export function describeOffer({ syringeMl, waterMl }: DrawOffer): {
  action: string;
  condition?: string;
} {
  const syringeText = `the ${syringeMl} mL syringe`;
  if (waterMl === undefined) return { action: `Use ${syringeText}` };
  const waterText = `${formatAmount(waterMl)} mL of water`;
  return {
    action: syringeMl === undefined ? `Use ${waterText}` : `Use ${syringeText} and ${waterText}`,
    condition: 'when you mix a new vial',
  };
}

export function describeOutOfRangeWater(waterMl: number): string {
  const { min, max } = AMOUNT_SPECS.waterMl;
  return waterMl > max
    ? `No volume of water up to ${max} mL reaches ${MIN_MEASURABLE_UNITS} units.`
    : `An ${TARGET_FILL_PERCENT}% fill takes ${formatAmount(waterMl)} mL of water when you mix a new vial; the minimum is ${min} mL.`;
}
