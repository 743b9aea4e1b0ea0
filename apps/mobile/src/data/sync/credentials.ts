import {
  decodePayload,
  encodePayload,
  type RecordState,
  type SealedRecord,
} from '@drawline/core/sync';
import type { Cipher } from '../../services/cipher';

export interface SyncCredentials {
  /** Identifies the group to the server. Neither the sync key nor the sealing key follows from it. */
  token: string;
  sealRecord: (state: RecordState) => Promise<SealedRecord>;
  /** Resolves to null when the record fails authentication or this release cannot decode it. */
  openRecord: (sealedRecord: SealedRecord) => Promise<RecordState | null>;
}

/** Binds sealed data to one version of one record, so that the server cannot move or replay it. */
function getAdditionalData({ id, updatedAt }: RecordState | SealedRecord): string {
  return `${id}:${updatedAt}`;
}

/** The derivation labels are part of the stored format. */
export async function deriveCredentials(cipher: Cipher, syncKey: string): Promise<SyncCredentials> {
  const token = await cipher.computeSha256(`drawline-sync-token:${syncKey}`);
  const sealingKey = await cipher.importSealingKey(
    await cipher.computeSha256(`drawline-sync-sealing-key:${syncKey}`),
  );
  return {
    token,
    async sealRecord(state) {
      const data = await sealingKey.sealText(encodePayload(state), getAdditionalData(state));
      return { id: state.id, updatedAt: state.updatedAt, data };
    },
    openRecord: (sealedRecord) =>
      sealingKey
        .openText(sealedRecord.data, getAdditionalData(sealedRecord))
        .then((plaintext) => decodePayload(sealedRecord, plaintext))
        .catch(() => null),
  };
}
