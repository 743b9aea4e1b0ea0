import { expect, test } from 'vitest';
import { getPercent } from './score';

test.each([
  { metCount: 1, scoredCount: 8, expectedPercent: 13 },
  { metCount: 29, scoredCount: 200, expectedPercent: 15 },
  { metCount: 239, scoredCount: 240, expectedPercent: 99 },
  { metCount: 1, scoredCount: 240, expectedPercent: 1 },
])(
  '$metCount of $scoredCount is $expectedPercent percent',
  ({ metCount, scoredCount, expectedPercent }) => {
    expect(getPercent(metCount, scoredCount)).toBe(expectedPercent);
  },
);
