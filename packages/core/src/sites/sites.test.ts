import { expect, test } from 'vitest';
import { DAY_MS } from '../time';
import { countDaysSinceUse, getSiteRecency, SITES, suggestSite } from '.';

test('there are 12 sites with distinct ids', () => {
  expect(new Set(SITES.map((site) => site.id)).size).toBe(12);
});

test.each(SITES)("$id lies on the body's own side", ({ id, view, x }) => {
  const isOnViewerRight = x > 130;
  expect(isOnViewerRight).toBe(id.includes(view === 'front' ? 'left' : 'right'));
});

test('a tie goes to the first site in the list', () => {
  expect(suggestSite({})).toBe(SITES[0]);
});

test('a site never used precedes a used one', () => {
  expect(suggestSite({ [SITES[0].id]: 0 })).toBe(SITES[1]);
});

test('the least recently used site is suggested when all were used', () => {
  const lastUsedAtBySiteId = Object.fromEntries(SITES.map((site) => [site.id, 2000]));
  expect(suggestSite({ ...lastUsedAtBySiteId, 'flank-left': 1000 }).id).toBe('flank-left');
});

test.each([
  [-1, 'under-2-days'],
  [2 * DAY_MS - 1, 'under-2-days'],
  [2 * DAY_MS, '2-to-4-days'],
  [5 * DAY_MS - 1, '2-to-4-days'],
  [5 * DAY_MS, '5-days-or-never'],
])('a site used %i ms ago is %s', (elapsedMs, expected) => {
  expect(getSiteRecency(countDaysSinceUse(0, elapsedMs))).toBe(expected);
});
