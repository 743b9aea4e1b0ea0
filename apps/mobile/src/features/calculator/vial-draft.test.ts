import { getSyringeScale } from '@drawline/core/draw';
import { expect, test } from 'vitest';
import { EMPTY_INPUTS, evaluateInputs } from './calculator-inputs';
import { buildVialDraft } from './vial-draft';

const SCALE = getSyringeScale(1, {});
const INPUTS = { ...EMPTY_INPUTS, vialMg: '10', waterMl: '2.5', dose: '1.5', doseUnit: 'mg' };

function buildDraft(overrides) {
  return buildVialDraft({ ...INPUTS, ...overrides }, SCALE);
}

test('the dose mode carries the displayed dose', () => {
  expect(buildDraft({ mode: 'dose', units: '12.5' })).toMatchObject({
    dose: '500',
    doseUnit: 'mcg',
  });
});

test('the dose mode carries no dose without a result', () => {
  expect(buildDraft({ mode: 'dose', units: '' }).dose).toBe('');
});

test('the recurring dose of a full syringe still fits at the same mark', () => {
  const draft = buildDraft({ mode: 'dose', waterMl: '1.5', units: '100' });
  expect(evaluateInputs({ ...draft, mode: 'units' }, SCALE).draw).toMatchObject({
    verdict: 'fits',
    shownUnits: 100,
  });
});

test('the water mode carries no water without an option', () => {
  expect(buildDraft({ mode: 'water', dose: '' }).waterMl).toBe('');
});

test('carries the displayed syringe in place of a locked selection', () => {
  expect(buildDraft({ syringeMl: 0.3 }).syringeMl).toBe(1);
});
