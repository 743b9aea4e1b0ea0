import {
  formatAmount,
  MCG_PER_MG,
  type QuantityUnit,
  roundQuantity,
  toFraction,
} from '@drawline/core/amounts';
import { type MeasuredDraw, UNITS_PER_ML } from '@drawline/core/draw';
import type Fraction from 'fraction.js';
import type { DrawResult } from '../../parts/draw/draw-text';

export interface WorkingStep {
  title: string;
  equation: string;
}

interface Term {
  text: string;
  isExact: boolean;
}

function createTerm(amount: Fraction, unit: QuantityUnit, comparedAmount?: Fraction): Term {
  const { text, isExact } = roundQuantity(amount, unit, comparedAmount);
  return { text: `${text} ${unit}`, isExact };
}

/** Says "about" unless every printed term is exact. */
function formatEquation(left: Term, operator: '÷' | '×', right: Term, result: Term): string {
  const relation = left.isExact && right.isExact && result.isExact ? '=' : '= about';
  return `${left.text} ${operator} ${right.text} ${relation} ${result.text}`;
}

/** Returns the three steps from the user's amounts to the result. */
export function listWorkingSteps(input: DrawResult['input'], draw: MeasuredDraw): WorkingStep[] {
  const vial = { text: `${formatAmount(input.vialMg)} mg`, isExact: true };
  const water = { text: `${formatAmount(input.waterMl)} mL`, isExact: true };
  const unitsPerMl = { text: `${UNITS_PER_ML} units/mL`, isExact: true };
  const concentration = createTerm(draw.concentrationMgPerMl, 'mg/mL');
  const dose = createTerm(draw.exactDoseMcg.div(MCG_PER_MG), 'mg');
  const volume = createTerm(draw.volumeMl, 'mL');
  const units = createTerm(draw.exactUnits, 'units', toFraction(draw.shownUnits));

  const concentrationStep = {
    title: 'Concentration',
    equation: formatEquation(vial, '÷', water, concentration),
  };
  if ('units' in input) {
    return [
      concentrationStep,
      { title: 'Volume', equation: formatEquation(units, '÷', unitsPerMl, volume) },
      { title: 'Dose', equation: formatEquation(volume, '×', concentration, dose) },
    ];
  }
  return [
    concentrationStep,
    { title: 'Volume', equation: formatEquation(dose, '÷', concentration, volume) },
    { title: 'Units', equation: formatEquation(volume, '×', unitsPerMl, units) },
  ];
}
