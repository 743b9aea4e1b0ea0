import { omit } from 'es-toolkit/object';
import { z } from 'zod';
import { RECORD_KINDS, type RecordKind, type SyncedRecord, syncedRecordSchemas } from '../records';
import type { EpochMs } from '../time';

/** Raise it only for a change that an older release would misread. An added field needs none. */
const PAYLOAD_VERSION = 1;
/** Padding to a multiple of this hides the exact length of names and notes from the server. */
const PADDING_BLOCK_LENGTH = 128;

const payloadSchema = z.object({
  version: z.literal(PAYLOAD_VERSION),
  kind: z.enum(RECORD_KINDS),
  fields: z.record(z.string(), z.unknown()).nullable(),
});

/** One version of a synced record. */
export interface RecordState {
  id: string;
  updatedAt: EpochMs;
  kind: RecordKind;
  /** Null for a deletion marker. */
  record: SyncedRecord<RecordKind> | null;
  /** The fields that a newer release added. */
  unknownFields: Record<string, unknown>;
}

/** Returns the plaintext to seal. It omits `id` and `updatedAt`, which travel beside it. */
export function encodePayload({ kind, record, unknownFields }: RecordState): string {
  const fields = record && { ...unknownFields, ...omit(record, ['id', 'updatedAt']) };
  const json = JSON.stringify({ version: PAYLOAD_VERSION, kind, fields });
  return json.padEnd(Math.ceil(json.length / PADDING_BLOCK_LENGTH) * PADDING_BLOCK_LENGTH);
}

/** Throws when the version, the kind or a field value is not valid in this release. */
export function decodePayload(
  { id, updatedAt }: Pick<RecordState, 'id' | 'updatedAt'>,
  plaintext: string,
): RecordState {
  const { kind, fields } = payloadSchema.parse(JSON.parse(plaintext));
  if (fields === null) return { id, updatedAt, kind, record: null, unknownFields: {} };
  const record = syncedRecordSchemas[kind].parse({ ...fields, id, updatedAt });
  return { id, updatedAt, kind, record, unknownFields: omit(fields, Object.keys(record)) };
}
