import { expect, test } from 'vitest';
import { getAdjacentLine, getLastReachableLine, getSyringeScale } from '.';

const STANDARD_LINES = { hasHalfUnitLines: false, hasSingleUnitLines: false };
const FINE_LINES = { hasHalfUnitLines: true, hasSingleUnitLines: true };
const TWO_UNIT_SCALE = getSyringeScale(1, STANDARD_LINES);

test.each([
  { syringeMl: 0.3, capacityUnits: 30, unitsPerLine: 1, unitsPerNumeral: 5 },
  { syringeMl: 0.5, capacityUnits: 50, unitsPerLine: 1, unitsPerNumeral: 5 },
  { syringeMl: 1, capacityUnits: 100, unitsPerLine: 2, unitsPerNumeral: 10 },
])('the standard $syringeMl mL scale', (expectedScale) => {
  expect(getSyringeScale(expectedScale.syringeMl, STANDARD_LINES)).toEqual(expectedScale);
});

test.each([
  [0.3, 0.5],
  [0.5, 1],
  [1, 1],
])('a line on the fine %s mL scale is %s units', (syringeMl, expectedUnits) => {
  expect(getSyringeScale(syringeMl, FINE_LINES).unitsPerLine).toBe(expectedUnits);
});

test.each([
  [12, 1, 14],
  [12, -1, 10],
  [12.5, 1, 14],
  [12.5, -1, 12],
])('the line next to %s in direction %s is %s', (units, direction, expectedUnits) => {
  expect(getAdjacentLine(units, direction, TWO_UNIT_SCALE)).toBe(expectedUnits);
});

test.each([
  [2, 100],
  [0.58, 58],
  [0.55, 54],
])('%s mL of water reaches the %s line', (waterMl, expectedUnits) => {
  expect(getLastReachableLine(waterMl, TWO_UNIT_SCALE)).toBe(expectedUnits);
});
