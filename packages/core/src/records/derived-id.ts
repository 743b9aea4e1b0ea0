import { v5 as createNameBasedUuid } from 'uuid';

// Part of the stored format: every device must derive the same id from the same input.
const ID_NAMESPACE = '8f1d6c0e-5b7a-4c39-9a52-3e64d0b1f7a8';

export type DerivedIdPurpose = 'successor-vial' | 'vial-archive' | 'skip' | 'health-weight';

/** Returns a deterministic UUID, so that the same action on two devices writes one record. */
export function deriveRecordId(purpose: DerivedIdPurpose, sourceKey: string): string {
  return createNameBasedUuid(`${purpose}:${sourceKey}`, ID_NAMESPACE);
}
