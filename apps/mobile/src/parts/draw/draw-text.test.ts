import { calculateDraw, getSyringeScale } from '@drawline/core/draw';
import Fraction from 'fraction.js';
import { describe, expect, test } from 'vitest';
import {
  describeEdgePosition,
  describeOffer,
  describeOutOfRangeWater,
  describeRounding,
  describeShortage,
  describeVerdict,
} from './draw-text';

function buildResult(overrides) {
  const input = { vialMg: 10, waterMl: 1, syringeMl: 0.3, ...overrides };
  return { input, draw: calculateDraw(input) };
}

test.each([
  [{ doseMcg: 3000 }, null],
  [{ doseMcg: 3020 }, '30.2 units; this syringe holds 30.'],
  [{ vialMg: 3, doseMcg: 900.01 }, 'About 30.0003 units; this syringe holds 30.'],
  [{ vialMg: 3, doseMcg: 59.99 }, 'About 1.9997 units is under 2 units, which is hard to measure.'],
  [{ doseMcg: 10_000.5 }, '10.0005 mg (10000.5 mcg) is more than the 10 mg in the whole vial.'],
])('the warning for %o is %s', (overrides, expectedText) => {
  expect(describeVerdict(buildResult(overrides))).toBe(expectedText);
});

test.each([
  [{ doseMcg: 250 }, null],
  [{ waterMl: 1.5, doseMcg: 250 }, 'The dose is exactly 3.75 units; 4 units is about 267 mcg.'],
  [{ vialMg: 3, doseMcg: 200 }, 'The dose is about 6.67 units; 6.5 units is 195 mcg.'],
  [{ doseMcg: 10 }, 'The dose is exactly 0.1 units; no syringe has a line for it.'],
])('the rounding note for %o is %s', (overrides, expectedText) => {
  const { input, draw } = buildResult(overrides);
  expect(describeRounding(input, draw)).toBe(expectedText);
});

test.each([
  [12, 'on the 12 line'],
  [12.5, 'just past the 12 line'],
  [13, 'halfway between 12 and 14'],
  [13.5, 'just before the 14 line'],
])('%s units on a 1 mL syringe is %s', (units, expectedText) => {
  expect(describeEdgePosition(units, getSyringeScale(1, {}))).toContain(expectedText);
});

test('a shortage shows two different volumes, however small it is', () => {
  const volumeMl = new Fraction(1, 3);
  expect(describeShortage(volumeMl, volumeMl.sub('0.0001'))).toBe(
    'This draw is about 0.3333 mL, and the vial has about 0.3332 mL.',
  );
});

describe('water advice', () => {
  test.each([{ waterMl: 0.8 }, { waterMl: 0.8, syringeMl: 0.5 }])(
    'the offer %o is for a new vial',
    (offer) => {
      expect(describeOffer(offer).condition).toBe('when you mix a new vial');
    },
  );

  test('water under the minimum is mentioned for a new vial', () => {
    expect(describeOutOfRangeWater(0.48)).toContain('0.48 mL of water when you mix a new vial');
  });

  test('water over the maximum means that no volume works', () => {
    expect(describeOutOfRangeWater(20)).toBe('No volume of water up to 10 mL reaches 2 units.');
  });
});
