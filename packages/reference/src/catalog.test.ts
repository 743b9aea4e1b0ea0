import { describe, expect, test } from 'vitest';
import {
  COMPOUNDS,
  DEFAULT_SHELF_LIFE_DAYS,
  findCompound,
  getCompoundSection,
  SECTION_NAMES,
} from './catalog';
import { compoundSchema } from './compound-schema';

test('the reference has 70 entries with distinct ids', () => {
  expect(COMPOUNDS).toHaveLength(70);
  expect(new Set(COMPOUNDS.map(({ id }) => id)).size).toBe(70);
});

test('exactly 10 entries are free', () => {
  expect(COMPOUNDS.filter(({ freeTier }) => freeTier)).toHaveLength(10);
});

test.each(['hgh-fragment-176-191', 'cjc-1295-no-dac'])(
  '%s cites only sources about a related compound',
  (id) => {
    const compound = findCompound(id);
    expect(compound).toMatchObject({ evidenceKind: 'none', halfLifeHours: null });
    expect(compound.citations.filter(({ relatedCompound }) => !relatedCompound)).toEqual([]);
  },
);

describe('every entry', () => {
  function listIdsWhere(predicate) {
    return COMPOUNDS.filter(predicate).map(({ id }) => id);
  }

  function joinSectionTexts(compound) {
    return SECTION_NAMES.map((name) => getCompoundSection(compound, name).text).join(' ');
  }

  test('matches the schema', () => {
    expect(compoundSchema.array().safeParse(COMPOUNDS).error).toBeUndefined();
  });

  test('uses exactly the citations that it lists', () => {
    for (const { id, citations, citationKeys } of COMPOUNDS) {
      const usedKeys = new Set(Object.values(citationKeys).flat());
      expect(usedKeys, id).toEqual(new Set(citations.map(({ key }) => key)));
    }
  });

  test('cites each section that states a quantity', () => {
    const quantityPattern = /\d ?(mcg|mg|mL|IU|nmol|pmol|%|minutes|hours|days|weeks)/;
    const hasUncitedQuantity = (compound) =>
      SECTION_NAMES.map((name) => getCompoundSection(compound, name)).some(
        ({ text, citations }) => quantityPattern.test(text) && citations.length === 0,
      );
    expect(listIdsWhere(hasUncitedQuantity)).toEqual([]);
  });

  test('cites its half-life', () => {
    expect(
      listIdsWhere(
        (entry) => entry.halfLifeHours !== null && entry.citationKeys.halfLife.length === 0,
      ),
    ).toEqual([]);
  });

  test('cites a labelled shelf life', () => {
    expect(
      listIdsWhere(
        (entry) => entry.shelfLifeBasis === 'label' && entry.citationKeys.storage.length === 0,
      ),
    ).toEqual([]);
  });

  test('uses the default shelf life unless a label gives one', () => {
    expect(
      listIdsWhere(
        (entry) =>
          entry.shelfLifeBasis === 'default' && entry.shelfLifeDays !== DEFAULT_SHELF_LIFE_DAYS,
      ),
    ).toEqual([]);
  });

  test('reports without advising', () => {
    expect(
      listIdsWhere((entry) => /\b(you|your|should|recommend\w*)\b/i.test(joinSectionTexts(entry))),
    ).toEqual([]);
  });

  test('avoids error-prone unit abbreviations', () => {
    expect(listIdsWhere((entry) => /\d ?([µμu]g|U)\b/.test(joinSectionTexts(entry)))).toEqual([]);
  });
});
