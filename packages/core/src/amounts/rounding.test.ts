import fc from 'fast-check';
import Fraction from 'fraction.js';
import { expect, test } from 'vitest';
import { describeQuantity, formatQuantity, roundQuantity } from '.';

const fractionArbitrary = fc
  .tuple(fc.integer({ min: 1, max: 100_000 }), fc.integer({ min: 1, max: 100_000 }))
  .map(([numerator, denominator]) => new Fraction(numerator, denominator));

test.each([
  ['0', 'mL', '0 mL'],
  ['1', 'units', '1 unit'],
  ['15/8', 'units', '1.875 units'],
  ['10/3', 'mg/mL', '≈3.33 mg/mL'],
  ['800/3', 'mcg', '≈267 mcg'],
  ['1/300000', 'mL', '≈0.00000333 mL'],
])('formats %s %s as "%s"', (amount, unit, expectedText) => {
  expect(formatQuantity(new Fraction(amount), unit)).toBe(expectedText);
});

test('says "about" for a rounded amount in a sentence', () => {
  expect(describeQuantity(new Fraction(800, 3), 'mcg')).toBe('about 267 mcg');
});

test('reports a text as exact only when it equals the amount', () => {
  fc.assert(
    fc.property(fractionArbitrary, (amount) => {
      const { text, isExact } = roundQuantity(amount, 'mL');
      expect(isExact).toBe(amount.equals(text));
    }),
  );
});

test('never moves an amount by more than 0.5%', () => {
  fc.assert(
    fc.property(fractionArbitrary, (amount) => {
      const relativeError = amount.sub(roundQuantity(amount, 'mcg').text).abs().div(amount);
      expect(relativeError.valueOf()).toBeLessThanOrEqual(0.005);
    }),
  );
});

test('two compared amounts keep their order, however close they are', () => {
  fc.assert(
    fc.property(fractionArbitrary, fc.bigInt({ min: 0n, max: 25n }), (smaller, exponent) => {
      const larger = smaller.add(new Fraction(1n, 10n ** exponent));
      const smallerText = roundQuantity(smaller, 'mL', larger).text;
      const largerText = roundQuantity(larger, 'mL', smaller).text;
      expect(new Fraction(smallerText).lt(largerText)).toBe(true);
    }),
    { numRuns: 1000 },
  );
});
