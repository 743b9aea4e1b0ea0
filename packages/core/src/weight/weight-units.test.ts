import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  createWeightSchema,
  formatWeight,
  formatWeightChange,
  fromKg,
  getEditedKg,
  toKg,
  WEIGHT_SPECS,
  type WeightUnit,
} from './weight-units';

function createAmountArbitrary(unit: WeightUnit) {
  const { min, max } = WEIGHT_SPECS[unit];
  return fc.integer({ min: min * 100, max: max * 100 }).map((hundredths) => hundredths / 100);
}

describe.each([
  { unit: 'kg', otherUnit: 'lb' },
  { unit: 'lb', otherUnit: 'kg' },
] as const)('a weight typed in $unit', ({ unit, otherUnit }) => {
  it('reads back unchanged from the stored kg', () => {
    const schema = createWeightSchema(unit);
    fc.assert(
      fc.property(createAmountArbitrary(unit).map(String), (text) => {
        expect(formatWeight(toKg(schema.parse(text), unit), unit)).toBe(`${text} ${unit}`);
      }),
      { numRuns: 5000 },
    );
  });

  it(`keeps its kg when it is saved unedited in ${otherUnit}`, () => {
    fc.assert(
      fc.property(createAmountArbitrary(unit), (amount) => {
        const kg = toKg(amount, unit);
        expect(getEditedKg(kg, fromKg(kg, otherUnit), otherUnit)).toBe(kg);
      }),
    );
  });
});

describe('toKg', () => {
  it('uses the exact international pound', () => {
    expect(toKg(180.4, 'lb')).toBe(81.828063548);
  });
});

describe('getEditedKg', () => {
  it('converts an amount that was edited', () => {
    expect(getEditedKg(80, 100, 'lb')).toBe(45.359237);
  });
});

describe('createWeightSchema', () => {
  it.each([
    ['80,5', 'kg', 80.5],
    ['176.4 lbs', 'lb', 176.4],
  ] as const)('parses %j in %s', (text, unit, expected) => {
    expect(createWeightSchema(unit).parse(text)).toBe(expected);
  });

  it.each([
    ['', 'Enter an amount in kg.'],
    ['805', 'Too large. Enter 20 to 450 kg.'],
    ['176 lb', 'This field is in kg. Enter the amount in kg.'],
    ['80.125', 'Use at most 2 decimal places.'],
  ])('rejects %j in kg', (text, expectedMessage) => {
    const { error } = createWeightSchema('kg').safeParse(text);
    expect(error?.issues.map(({ message }) => message)).toEqual([expectedMessage]);
  });
});

describe('formatWeightChange', () => {
  it.each([
    [80.3, 80.1, 'kg', '−0.2 kg'],
    [80, 81, 'lb', '+2.2 lb'],
    [80, 80.001, 'kg', '0 kg'],
  ] as const)('formats %d kg to %d kg in %s', (startKg, endKg, unit, expected) => {
    expect(formatWeightChange(startKg, endKg, unit)).toBe(expected);
  });
});
