import type { Compound, CompoundCitation, SectionName } from './compound-schema';
import compoundData from './compounds.json';

/** The convention for an opened multi-dose vial with a preservative. It does not describe potency. */
export const DEFAULT_SHELF_LIFE_DAYS = 28;

/** Sorted by name. A test validates the file against `compoundSchema`, so start-up does not have to. */
export const COMPOUNDS = compoundData as readonly Compound[];

const compoundsById = new Map(COMPOUNDS.map((compound) => [compound.id, compound]));

export function findCompound(id: string | null): Compound | null {
  return id === null ? null : (compoundsById.get(id) ?? null);
}

/** Returns the name, the aliases and the brand names, without duplicates. */
export function listCompoundNames(compound: Compound): string[] {
  return [
    ...new Set([compound.name, ...compound.aliases, ...(compound.labelInfo?.brandNames ?? [])]),
  ];
}

const SECTION_TEXT_FIELDS = {
  dose: 'doseRangeText',
  halfLife: 'halfLifeText',
  storage: 'storageText',
  reconstitution: 'reconGuidance',
  studies: 'studySummary',
  safety: 'safetyText',
} as const;

export const SECTION_NAMES = Object.keys(SECTION_TEXT_FIELDS) as SectionName[];

export interface CompoundSection {
  text: string;
  citations: CompoundCitation[];
}

export function getCompoundSection(compound: Compound, sectionName: SectionName): CompoundSection {
  return {
    text: compound[SECTION_TEXT_FIELDS[sectionName]],
    citations: compound.citations.filter(({ key }) =>
      compound.citationKeys[sectionName].includes(key),
    ),
  };
}
