import type { PullReply, PushReply, SealedRecord } from '@drawline/core/sync';

/**
 * The sync server. `token` selects the group. A method rejects with a `SyncRefusalError` when the
 * group is unknown, erased or full, and with another error when the server is unavailable.
 */
export interface SyncClient {
  /** Creates an unknown group. Once it resolves, the server has each record or a version that wins against it. */
  pushRecords: (token: string, records: SealedRecord[], signal?: AbortSignal) => Promise<PushReply>;
  /** Returns one page. A null `since` starts at the first record. */
  pullRecords: (token: string, since: string | null, signal?: AbortSignal) => Promise<PullReply>;
  eraseGroup: (token: string) => Promise<void>;
}
