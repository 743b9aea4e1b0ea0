import { expect, test } from 'vitest';
import { COMPOUNDS, listCompoundNames } from './catalog';
import { searchCompounds } from './search';

test.each([
  ['bpc157', 'bpc-157'],
  [' BPC 157 ', 'bpc-157'],
  ['ozempic', 'semaglutide'],
  ['semaglutid', 'semaglutide'],
  ['semiglutide', 'semaglutide'],
  ['tirzepetide', 'tirzepatide'],
  ['ipamroelin', 'ipamorelin'],
  ['tb500', 'tb-500'],
  ['pt141', 'bremelanotide'],
])('"%s" finds %s first', (query, expectedId) => {
  expect(searchCompounds(query)[0]?.id).toBe(expectedId);
});

test('every compound is the first result for its own name', () => {
  expect(COMPOUNDS.map(({ name }) => searchCompounds(name)[0]?.name)).toEqual(
    COMPOUNDS.map(({ name }) => name),
  );
});

test('every alias and brand finds its compound', () => {
  for (const compound of COMPOUNDS) {
    for (const name of listCompoundNames(compound))
      expect(searchCompounds(name), name).toContain(compound);
  }
});

test('the first letter already finds a compound', () => {
  for (const compound of COMPOUNDS) expect(searchCompounds(compound.name[0])).toContain(compound);
});

test('a blank query lists every compound', () => {
  expect(searchCompounds('  ')).toBe(COMPOUNDS);
});

test.each(['zzzzzz', '???', 'constructor'])('"%s" finds nothing', (query) => {
  expect(searchCompounds(query)).toEqual([]);
});
