import {
  eraseReplySchema,
  pullReplySchema,
  pushReplySchema,
  SyncRefusalError,
  syncRefusalSchema,
} from '@drawline/core/sync';
import { HttpStatusError, type JsonRequest, requestJson } from './http';
import type { SyncClient } from './sync-client';

const REQUEST_TIMEOUT_MS = 30_000;

export function createHttpSyncClient(baseUrl: string): SyncClient {
  async function sendRequest<Reply>(
    request: Omit<JsonRequest<Reply>, 'baseUrl' | 'timeoutMs'>,
  ): Promise<Reply> {
    try {
      return await requestJson({ ...request, baseUrl, timeoutMs: REQUEST_TIMEOUT_MS });
    } catch (error) {
      if (!(error instanceof HttpStatusError)) throw error;
      // Only the body identifies a refusal, because a proxy can also reply with 404 or 410.
      const refusal = syncRefusalSchema.safeParse(error.body);
      throw refusal.success ? new SyncRefusalError(refusal.data.code) : error;
    }
  }

  return {
    pushRecords: (bearerToken, records, signal) =>
      sendRequest({
        method: 'POST',
        path: '/sync/push',
        bearerToken,
        body: { records },
        replySchema: pushReplySchema,
        signal,
      }),
    pullRecords: (bearerToken, since, signal) =>
      sendRequest({
        method: 'GET',
        path: since === null ? '/sync/pull' : `/sync/pull?since=${encodeURIComponent(since)}`,
        bearerToken,
        replySchema: pullReplySchema,
        signal,
      }),
    async eraseGroup(bearerToken) {
      await sendRequest({
        method: 'DELETE',
        path: '/sync/group',
        bearerToken,
        replySchema: eraseReplySchema,
      });
    },
  };
}
