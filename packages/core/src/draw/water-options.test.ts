import fc from 'fast-check';
import { expect, test } from 'vitest';
import { drawInputArbitrary } from '../../test/draw-arbitraries';
import { calculateDraw, getClosestWaterMl, getSyringeScale, listWaterOptions } from '.';

function listOptions({ vialMg, doseMcg, syringeMl }) {
  return listWaterOptions({ vialMg, doseMcg }, getSyringeScale(syringeMl, {}));
}

test('volumes that put the dose on a line come first', () => {
  const options = listOptions({ vialMg: 5, doseMcg: 250, syringeMl: 1 });
  expect(
    options.map(({ waterMl, draw, isOnLine }) => [waterMl, draw.shownUnits, isOnLine]),
  ).toEqual([
    [2, 10, true],
    [4, 20, true],
    [0.5, 2.5, false],
    [1, 5, false],
    [1.5, 7.5, false],
    [2.5, 12.5, false],
  ]);
});

test('units that only round to a line are not on it', () => {
  const options = listOptions({ vialMg: 5, doseMcg: 251, syringeMl: 1 });
  expect(options.find(({ waterMl }) => waterMl === 2)).toMatchObject({
    draw: { shownUnits: 10 },
    isOnLine: false,
  });
});

test('volumes that overflow the syringe are omitted', () => {
  const options = listOptions({ vialMg: 10, doseMcg: 2400, syringeMl: 0.3 });
  expect(options.map(({ waterMl }) => waterMl)).toEqual([0.5, 1]);
});

test('a dose that fits with any water has an option', () => {
  const fittingInputs = drawInputArbitrary.filter(
    (input) => calculateDraw(input).verdict === 'fits',
  );
  fc.assert(
    fc.property(fittingInputs, (input) => {
      expect(listOptions(input)).not.toEqual([]);
    }),
  );
});

test.each([
  { doseMcg: 1, expectedMl: 10 },
  { doseMcg: 9000, expectedMl: 0.5 },
])(
  'the closest water for $doseMcg mcg, which never fits, is $expectedMl mL',
  ({ doseMcg, expectedMl }) => {
    expect(getClosestWaterMl({ vialMg: 10, doseMcg }, 0.3)).toBe(expectedMl);
  },
);
