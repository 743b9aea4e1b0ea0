import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { createAmountArbitrary } from '../../test/draw-arbitraries';
import { AMOUNT_SPECS, createAmountSchema, formatFieldText, parseAmount } from '.';

const { doseMcg, units, vialMg, waterMl } = AMOUNT_SPECS;

describe('parseAmount', () => {
  test.each(['250ug', '250 \u00b5g', '250 \u03bcg', '250 MCG'])(
    'accepts the unit in "%s"',
    (text) => {
      expect(parseAmount(text, doseMcg)).toEqual({ status: 'valid', value: 250 });
    },
  );

  test.each(['+5', '0x5', 'Infinity', '5 mg mg', 'mg', '\u0665', '\u00bd', '1,000.5'])(
    'rejects "%s"',
    (text) => {
      expect(parseAmount(text, vialMg).status).toBe('invalid');
    },
  );

  test('does not read IU as syringe units', () => {
    expect(parseAmount('10 IU', units)).toEqual({ status: 'invalid', cause: 'iu' });
  });

  test('rejects an excess over the maximum that a double would lose', () => {
    expect(parseAmount('100.00000000000000000001', vialMg).status).toBe('invalid');
  });

  test('does not count trailing zeros as decimal places', () => {
    expect(parseAmount('2.500000000000000', waterMl)).toEqual({ status: 'valid', value: 2.5 });
  });

  test('offers both readings of an ambiguous amount', () => {
    expect(parseAmount('1,125', doseMcg).readings).toEqual([
      { value: 1125, text: '1125' },
      { value: 1.125, text: '1.1250' },
    ]);
  });

  test('omits a reading that is out of range', () => {
    expect(parseAmount('60,000', doseMcg).readings).toEqual([{ value: 60, text: '60' }]);
  });

  test.each(Object.entries(AMOUNT_SPECS))('reads back the field text of any %s', (_name, spec) => {
    fc.assert(
      fc.property(createAmountArbitrary(spec), (value) => {
        expect(parseAmount(formatFieldText(value, spec), spec)).toEqual({ status: 'valid', value });
      }),
    );
  });

  test('reads a comma and a point alike', () => {
    fc.assert(
      fc.property(fc.stringMatching(/^\d{0,5}\.\d{0,4}$/), (text) => {
        expect(parseAmount(text.replace('.', ','), doseMcg)).toEqual(parseAmount(text, doseMcg));
      }),
    );
  });
});

describe('createAmountSchema', () => {
  const schema = createAmountSchema(waterMl);

  test('transforms valid text into its amount', () => {
    expect(schema.parse('2,5 ml')).toBe(2.5);
  });

  test.each([
    ['', 'Enter an amount in mL.'],
    ['0.4', 'Too small. Enter 0.5 to 10 mL.'],
    ['11', 'Too large. Enter 0.5 to 10 mL.'],
    ['1..2', 'Use digits with at most one point or comma.'],
    ['2 IU', 'IU is not the same as mL, and Drawline cannot convert it.'],
    ['2 cc', 'This field is in mL. Enter the amount in mL.'],
    ['1.00000000001', 'Use at most 10 decimal places.'],
    ['1'.repeat(41), 'Use at most 40 characters.'],
  ])('names the cause of the error in "%s"', (text, expectedMessage) => {
    expect(schema.safeParse(text).error.issues[0].message).toBe(expectedMessage);
  });
});
