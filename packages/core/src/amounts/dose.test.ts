import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createAmountArbitrary } from '../../test/draw-arbitraries';
import { formatDose, formatDoseAmount, getDoseSpec, parseAmount, toDoseMcg } from '.';

test('converts mg to mcg without a floating-point error', () => {
  expect(toDoseMcg(2.01, 'mg')).toBe(2010);
});

test('pads field text that would read as thousands', () => {
  expect(formatDoseAmount(1.125, 'mcg')).toBe('1.1250');
});

test.each([
  [1.125, 'mcg', '1.125 mcg'],
  [50_000, 'mcg', '50000 mcg'],
  [250, 'mg', '0.25 mg'],
])('prints %s mcg in %s as "%s"', (doseMcg, doseUnit, expectedText) => {
  expect(formatDose(doseMcg, doseUnit)).toBe(expectedText);
});

test.each(['mcg', 'mg'])('any dose saved in %s reopens unchanged', (doseUnit) => {
  const spec = getDoseSpec(doseUnit);
  fc.assert(
    fc.property(createAmountArbitrary(spec), (value) => {
      const fieldText = formatDoseAmount(toDoseMcg(value, doseUnit), doseUnit);
      expect(parseAmount(fieldText, spec)).toEqual({ status: 'valid', value });
    }),
  );
});
