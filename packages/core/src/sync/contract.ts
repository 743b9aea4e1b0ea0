import { z } from 'zod';
import { MAX_RECORD_DATE } from '../records';

export const MAX_BODY_BYTES = 1024 * 1024;
/** The most records in one push request or one pulled page. */
export const MAX_BATCH_RECORD_COUNT = 500;
/** In base64 characters. */
export const MAX_SEALED_DATA_LENGTH = 32 * 1024;
/** Includes deletion markers. Four vials dosed twice a day write about 3,500 records a year. */
export const DEFAULT_MAX_GROUP_RECORD_COUNT = 200_000;

export const syncTokenSchema = z.string().regex(/^[0-9a-f]{64}$/);

/** A stamp that the server assigned. It is unrelated to any device clock. */
const cursorSchema = z.iso.datetime();
/** Identifies one history of a group. Cursors and acknowledgements are valid only within it. */
const epochSchema = z.uuid();

export const sealedRecordSchema = z.object({
  // PostgreSQL returns a UUID in lowercase, and `data` is bound to the exact id.
  id: z.uuid().lowercase(),
  updatedAt: z.int().min(0).max(Date.parse(MAX_RECORD_DATE)),
  data: z
    .string()
    .max(MAX_SEALED_DATA_LENGTH)
    .regex(/^[A-Za-z0-9+/]+={0,2}$/, 'Invalid base64'),
});

export const pushRequestSchema = z.object({
  records: z
    .array(sealedRecordSchema)
    .max(MAX_BATCH_RECORD_COUNT)
    .refine(
      (records) => new Set(records.map((record) => record.id)).size === records.length,
      'Record ids must be distinct',
    ),
});

export const pushReplySchema = z.object({ epoch: epochSchema });

export const pullQuerySchema = z.object({ since: cursorSchema.optional() });

export const pullReplySchema = z.object({
  epoch: epochSchema,
  // The limits of a push are not checked here, so that one bad record cannot invalidate its page.
  records: z.array(z.object({ id: z.string(), updatedAt: z.int(), data: z.string() })),
  /** The `since` of the next pull. */
  cursor: cursorSchema,
  hasMore: z.boolean(),
});

/** Has a body, so that another server's empty reply cannot pass for an erasure. */
export const eraseReplySchema = z.object({ isErased: z.literal(true) });

export const syncRefusalSchema = z.object({
  code: z.enum(['group-unknown', 'group-erased', 'group-full']),
});

export type SealedRecord = z.infer<typeof sealedRecordSchema>;
export type PushRequest = z.infer<typeof pushRequestSchema>;
export type PushReply = z.infer<typeof pushReplySchema>;
export type PullQuery = z.infer<typeof pullQuerySchema>;
export type PullReply = z.infer<typeof pullReplySchema>;
export type EraseReply = z.infer<typeof eraseReplySchema>;
export type SyncRefusalCode = z.infer<typeof syncRefusalSchema>['code'];

const REFUSAL_MESSAGES: Record<SyncRefusalCode, string> = {
  'group-unknown': 'No group has this token',
  'group-erased': 'The group of this token was erased',
  'group-full': 'The batch would exceed the record limit of the group',
};

/** A valid request that the state of the group does not allow. */
export class SyncRefusalError extends Error {
  constructor(readonly code: SyncRefusalCode) {
    super(REFUSAL_MESSAGES[code]);
    this.name = 'SyncRefusalError';
  }
}

export function isSyncRefusal(error: unknown, code: SyncRefusalCode): boolean {
  return error instanceof SyncRefusalError && error.code === code;
}
