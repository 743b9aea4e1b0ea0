import { DEFAULT_SHELF_LIFE_DAYS } from './catalog';
import type { Compound, SectionName } from './compound-schema';

export const REGULATORY_STATUS_LABELS: Record<Compound['regulatoryStatus'], string> = {
  'approved-us': 'Approved in the US',
  'approved-elsewhere': 'Approved outside the US',
  unconfirmed: 'Approval not confirmed',
  investigational: 'Investigational, not approved',
  'research-only': 'Research use only',
};

export const EVIDENCE_LABELS: Record<Compound['evidenceKind'], string> = {
  label: 'Product label',
  'human-study': 'Human studies',
  'animal-or-laboratory': 'Animal or laboratory studies only',
  none: 'No studies of its own',
};

export const SECTION_TITLES: Record<SectionName, string> = {
  dose: 'Doses in labels and studies',
  halfLife: 'Half-life',
  storage: 'Storage',
  reconstitution: 'Reconstitution',
  studies: 'Study findings',
  safety: 'Safety',
};

/** Explains where `shelfLifeDays` comes from. Pass null for a compound outside the reference. */
export function describeShelfLife(compound: Compound | null): string {
  if (compound?.shelfLifeBasis !== 'label') {
    return `Drawline’s default shelf life is ${DEFAULT_SHELF_LIFE_DAYS} days, the convention for an opened vial with a preservative. It says nothing about potency.`;
  }
  const { shelfLifeDays } = compound;
  const periodText = shelfLifeDays === 1 ? '1 day' : `${shelfLifeDays} days`;
  return `${shelfLifeDays === 0 ? 'Under a day' : periodText} is the limit on a product label. Check the label of your own product.`;
}
