import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { drawInputArbitrary } from '../../test/draw-arbitraries';
import { AMOUNT_SPECS, formatAmount, parseAmount, toFraction } from '../amounts';
import {
  calculateDraw,
  calculateReverseDraw,
  findEasierSyringeMl,
  formatDoseUnits,
  getDeliveredMcg,
  getExactUnits,
  isRounded,
} from '.';

const EVERYDAY_INPUT = { vialMg: 5, waterMl: 2, doseMcg: 250, syringeMl: 1 };

/** Runs `assertDraw` on `numRuns` generated inputs whose draw satisfies `isRelevant`. */
function assertForDraws(isRelevant, assertDraw, numRuns = 1000) {
  const inputs = drawInputArbitrary.filter((input) => isRelevant(calculateDraw(input)));
  fc.assert(
    fc.property(inputs, (input) => assertDraw(calculateDraw(input), input)),
    { numRuns },
  );
}

describe.each(['overflow', 'too-small'])('offers for the verdict %s', (verdict) => {
  const hasOffers = (draw) => draw.verdict === verdict && draw.offers.length > 0;

  test('each makes the draw fit', () => {
    assertForDraws(hasOffers, (draw, input) => {
      for (const offer of draw.offers) {
        expect(calculateDraw({ ...input, ...offer }).verdict).toBe('fits');
      }
    });
  });

  test('each leaves the water field valid', () => {
    assertForDraws(hasOffers, (draw, input) => {
      for (const { waterMl = input.waterMl } of draw.offers) {
        expect(parseAmount(formatAmount(waterMl), AMOUNT_SPECS.waterMl).status).toBe('valid');
      }
    });
  });
});

describe('calculateDraw', () => {
  test('every overflow has an offer', () => {
    assertForDraws(
      (draw) => draw.verdict === 'overflow',
      (draw) => {
        expect(draw.offers).not.toEqual([]);
      },
    );
  });

  test('a small draw has no offer only when the maximum water leaves it too small', () => {
    assertForDraws(
      (draw) => draw.verdict === 'too-small' && draw.offers.length === 0,
      (_draw, input) => {
        expect(calculateDraw({ ...input, waterMl: 10 }).verdict).toBe('too-small');
      },
    );
  });

  test('the shown units are within 0.25 of the exact units', () => {
    assertForDraws(
      (draw) => draw.verdict !== 'more-than-vial',
      (draw) => {
        expect(draw.exactUnits.sub(toFraction(draw.shownUnits)).abs().lte('1/4')).toBe(true);
      },
    );
  });

  test('reports the 80% water without offering it when it is under the minimum', () => {
    const draw = calculateDraw({ vialMg: 10, waterMl: 1, doseMcg: 5000, syringeMl: 0.3 });
    expect(draw).toMatchObject({ offers: [{ syringeMl: 0.5 }], outOfRangeWaterMl: 0.48 });
  });

  test('the smallest typed excess over a full syringe is an overflow', () => {
    const input = { vialMg: 4, waterMl: 3, doseMcg: 400.0000000001, syringeMl: 0.3 };
    expect(calculateDraw(input).verdict).toBe('overflow');
  });
});

describe('the reverse draw', () => {
  test('the exact units of any dose deliver that dose', () => {
    fc.assert(
      fc.property(drawInputArbitrary, (input) => {
        expect(getDeliveredMcg(input, getExactUnits(input))).toEqual(toFraction(input.doseMcg));
      }),
      { numRuns: 1000 },
    );
  });

  test('the shown units of an unrounded draw give back its dose', () => {
    assertForDraws(
      (draw) => draw.verdict !== 'more-than-vial' && !isRounded(draw),
      (draw, input) => {
        const reverseDraw = calculateReverseDraw({ ...input, units: draw.shownUnits });
        expect(reverseDraw.exactDoseMcg).toEqual(toFraction(input.doseMcg));
      },
      100,
    );
  });

  test('typed units are not rounded', () => {
    expect(calculateReverseDraw({ ...EVERYDAY_INPUT, units: 12.3 }).shownUnits).toBe(12.3);
  });

  test('an overflow offers a syringe and no water', () => {
    const draw = calculateReverseDraw({ ...EVERYDAY_INPUT, syringeMl: 0.3, units: 40 });
    expect(draw.offers).toEqual([{ syringeMl: 0.5 }]);
  });

  test('more units than the water is more than the vial', () => {
    const draw = calculateReverseDraw({ ...EVERYDAY_INPUT, waterMl: 0.5, units: 51 });
    expect(draw).toEqual({ verdict: 'more-than-vial' });
  });
});

test.each([
  { doseMcg: 750, syringeMl: 1, expectedMl: 0.3 },
  { doseMcg: 751, syringeMl: 1, expectedMl: 0.5 },
  { doseMcg: 751, syringeMl: 0.5, expectedMl: undefined },
  { doseMcg: 751, syringeMl: 0.3, expectedMl: undefined },
])(
  'the easier syringe for $doseMcg mcg on $syringeMl mL is $expectedMl',
  ({ expectedMl, ...input }) => {
    const draw = calculateDraw({ ...EVERYDAY_INPUT, ...input });
    expect(findEasierSyringeMl(draw, input.syringeMl)).toBe(expectedMl);
  },
);

describe('formatDoseUnits', () => {
  test.each([
    [250, '10 units'],
    [25, '1 unit'],
    [1, 'less than 0.5 units'],
  ])('prints %s mcg as "%s"', (doseMcg, expectedText) => {
    expect(formatDoseUnits({ ...EVERYDAY_INPUT, doseMcg })).toBe(expectedText);
  });

  test('adds the previous units when the mark has changed', () => {
    expect(formatDoseUnits(EVERYDAY_INPUT, { ...EVERYDAY_INPUT, waterMl: 4 })).toBe(
      '10 units (was 20)',
    );
  });

  test('omits a previous dose that was drawn to the same mark', () => {
    expect(formatDoseUnits(EVERYDAY_INPUT, { ...EVERYDAY_INPUT, doseMcg: 251 })).toBe('10 units');
  });
});
