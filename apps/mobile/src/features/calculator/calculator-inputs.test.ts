import { getSyringeScale } from '@drawline/core/draw';
import Fraction from 'fraction.js';
import { describe, expect, test } from 'vitest';
import { EMPTY_INPUTS, evaluateInputs, readBlend } from './calculator-inputs';
import { getModeGaugeState } from './mode-text';
import { listWorkingSteps } from './working-steps';

const SCALE = getSyringeScale(1, {});
const INPUTS = { ...EMPTY_INPUTS, vialMg: '5', waterMl: '2', dose: '250', units: '20' };

function evaluateWith(overrides) {
  return evaluateInputs({ ...INPUTS, ...overrides }, SCALE);
}

function getGauge(overrides, remainingMl?) {
  return getModeGaugeState(overrides.mode ?? 'units', evaluateWith(overrides), SCALE, remainingMl);
}

function listEquations(overrides) {
  const { input, draw } = evaluateWith(overrides);
  return listWorkingSteps(input, draw).map(({ equation }) => equation);
}

describe('evaluateInputs', () => {
  test.each([
    { vialMg: '' },
    { waterMl: '11' },
    { dose: '1,000' },
    { doseUnit: 'mg' },
    { mode: 'dose', units: 'x' },
  ])('has no result for %o', (overrides) => {
    expect(evaluateWith(overrides)).toBeNull();
  });

  test.each([
    { mode: 'units', units: 'x' },
    { mode: 'dose', dose: 'x' },
    { mode: 'water', waterMl: 'x' },
  ])('ignores the field that the $mode mode hides', (overrides) => {
    expect(evaluateWith(overrides).draw.verdict).toBe('fits');
  });

  test.each([
    ['1,5', 1.5],
    ['1.7', 2],
  ])('with the water text "%s" the selected option is %s mL', (waterMl, expectedMl) => {
    expect(evaluateWith({ mode: 'water', waterMl }).waterChoice.selectedWaterMl).toBe(expectedMl);
  });
});

describe('the gauge', () => {
  test('marks a rounded figure', () => {
    expect(getGauge({ dose: '251' })).toMatchObject({
      figure: '10',
      qualifier: 'rounded from 10.04',
    });
  });

  test('never shows 0 units for a dose', () => {
    expect(getGauge({ dose: '1' }).figure).toBe('less than 0.5');
  });

  test('shows the exact units of an overflow that would round to the capacity', () => {
    expect(getGauge({ dose: '2501' })).toMatchObject({
      figure: '100.04',
      content: { type: 'overflow', label: '0.04 units too many' },
    });
  });

  test('is empty for more than the vial', () => {
    expect(getGauge({ dose: '5001' })).toMatchObject({ tone: 'danger', content: { units: 0 } });
  });

  test.each([
    ['0.1', 'Draw to'],
    ['0.0999', 'Not enough left'],
  ])('with %s mL left for a 0.1 mL draw says "%s"', (remainingMl, expectedTitle) => {
    expect(getGauge({}, new Fraction(remainingMl)).title).toBe(expectedTitle);
  });

  test('marks a delivered dose that is rounded', () => {
    expect(getGauge({ mode: 'dose', waterMl: '3' })).toMatchObject({ figure: '≈333', unit: 'mcg' });
  });

  test('names the water that the water mode assumes', () => {
    expect(getGauge({ mode: 'water', waterMl: '' }).qualifier).toBe('with 2 mL of water');
  });
});

describe('the working', () => {
  test('leads from the amounts to the units', () => {
    expect(listEquations({})).toEqual([
      '5 mg ÷ 2 mL = 2.5 mg/mL',
      '0.25 mg ÷ 2.5 mg/mL = 0.1 mL',
      '0.1 mL × 100 units/mL = 10 units',
    ]);
  });

  test('leads from the units to the dose', () => {
    expect(listEquations({ mode: 'dose' }).slice(1)).toEqual([
      '20 units ÷ 100 units/mL = 0.2 mL',
      '0.2 mL × 2.5 mg/mL = 0.5 mg',
    ]);
  });

  test('says "about" in a step with a rounded term', () => {
    expect(listEquations({ waterMl: '3' })[0]).toBe('5 mg ÷ 3 mL = about 1.67 mg/mL');
  });
});

describe('readBlend', () => {
  test('omits a row without a valid amount', () => {
    expect(readBlend([{ name: 'Peptide B', vialMg: '500' }])).toEqual([]);
  });

  test('labels a row without a name', () => {
    expect(readBlend([{ name: ' ', vialMg: '2,5' }])).toEqual([
      { name: 'Compound 2', vialMg: 2.5 },
    ]);
  });
});
