import type { Vial } from '@drawline/core/records';
import { type Compound, COMPOUNDS, DEFAULT_SHELF_LIFE_DAYS } from '@drawline/reference';

/** Ignores only case and surrounding spaces, because similar names are different compounds. */
export function findCompoundByName(name: string): Compound | null {
  const lowercaseName = name.trim().toLowerCase();
  return COMPOUNDS.find((compound) => compound.name.toLowerCase() === lowercaseName) ?? null;
}

export function toCompoundFields(name: string): Pick<Vial, 'compoundId' | 'customName'> {
  const compound = findCompoundByName(name);
  return compound
    ? { compoundId: compound.id, customName: null }
    : { compoundId: null, customName: name };
}

export function getReferenceShelfLifeDays(name: string): number {
  return findCompoundByName(name)?.shelfLifeDays ?? DEFAULT_SHELF_LIFE_DAYS;
}
