import type { Vial } from '@drawline/core/records';
import { findCompound } from '@drawline/reference';

/** Falls back to the id of a compound that only a newer release's reference contains. */
export function getVialName({
  compoundId,
  customName,
}: Pick<Vial, 'compoundId' | 'customName'>): string {
  return findCompound(compoundId)?.name ?? customName ?? compoundId ?? 'Unnamed compound';
}
