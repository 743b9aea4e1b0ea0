import { describeQuantity, formatFigure, formatQuantity } from '@drawline/core/amounts';
import {
  formatUnits,
  formatUnitsFigure,
  formatVolume,
  isRounded,
  type MeasuredDraw,
  type SyringeScale,
} from '@drawline/core/draw';
import type Fraction from 'fraction.js';
import type { SyringeContent } from '../../ui/syringe/Syringe';
import { describeExactUnits, type DrawResult, formatExactUnits } from './draw-text';

export interface GaugeState {
  tone: 'muted' | 'brand' | 'caution' | 'danger';
  title: string;
  /** Follows the title, as in "Draw to · rounded". */
  qualifier?: string;
  figure: string;
  unit: string;
  /** The volume and the concentration. Empty without a draw. */
  statistics: string[];
  content: SyringeContent;
  accessibilityLabel: string;
}

/** Returns what the readout and the syringe show. `result` is null while an input is missing or invalid. */
export function getGaugeState(
  result: DrawResult | null,
  scale: SyringeScale,
  remainingMl?: Fraction,
): GaugeState {
  if (result === null) return getEmptyState(scale);
  const { input, draw } = result;
  if (draw.verdict === 'more-than-vial') {
    return { ...getEmptyState(scale), tone: 'danger', title: 'More than the vial holds' };
  }
  if (draw.verdict === 'overflow') return getOverflowState(draw, scale);

  const state = 'units' in input ? getDoseState(draw, scale) : getUnitsState(draw, scale);
  if (remainingMl?.lt(draw.volumeMl))
    return { ...state, tone: 'caution', title: 'Not enough left' };
  if (draw.verdict === 'too-small') return { ...state, tone: 'caution', title: 'Hard to measure' };
  return state;
}

function getEmptyState({ syringeMl }: SyringeScale): GaugeState {
  return {
    tone: 'muted',
    title: 'Draw to',
    figure: '–',
    unit: 'units',
    statistics: [],
    content: { type: 'level', units: 0 },
    accessibilityLabel: `Empty ${syringeMl} mL syringe`,
  };
}

function getUnitsState(draw: MeasuredDraw, { syringeMl }: SyringeScale): GaugeState {
  const { shownUnits } = draw;
  return {
    tone: 'brand',
    title: 'Draw to',
    qualifier:
      isRounded(draw) && shownUnits > 0 ? `rounded from ${formatExactUnits(draw)}` : undefined,
    figure: formatUnitsFigure(shownUnits),
    unit: shownUnits === 1 ? 'unit' : 'units',
    statistics: listStatistics(draw),
    content: { type: 'level', units: shownUnits },
    accessibilityLabel: `Draw to ${formatUnits(shownUnits)} on a ${syringeMl} mL syringe`,
  };
}

function getDoseState(draw: MeasuredDraw, { syringeMl }: SyringeScale): GaugeState {
  const unitsText = formatUnits(draw.shownUnits);
  return {
    tone: 'brand',
    title: 'Dose',
    qualifier: `in ${unitsText}`,
    figure: formatFigure(draw.exactDoseMcg, 'mcg'),
    unit: 'mcg',
    statistics: listStatistics(draw),
    content: { type: 'level', units: draw.shownUnits },
    accessibilityLabel: `${unitsText} on a ${syringeMl} mL syringe is ${describeQuantity(draw.exactDoseMcg, 'mcg')}`,
  };
}

/** Shows the exact units: the rounded ones can equal the capacity. */
function getOverflowState(
  draw: MeasuredDraw,
  { syringeMl, capacityUnits }: SyringeScale,
): GaugeState {
  const excessText = describeQuantity(draw.exactUnits.sub(capacityUnits), 'units');
  return {
    tone: 'danger',
    title: 'Does not fit',
    figure: formatExactUnits(draw),
    unit: 'units',
    statistics: listStatistics(draw),
    content: { type: 'overflow', label: `${excessText} too many` },
    accessibilityLabel: `A ${syringeMl} mL syringe cannot hold ${describeExactUnits(draw)}`,
  };
}

function listStatistics(draw: MeasuredDraw): string[] {
  return [formatVolume(draw.volumeMl), formatQuantity(draw.concentrationMgPerMl, 'mg/mL')];
}
