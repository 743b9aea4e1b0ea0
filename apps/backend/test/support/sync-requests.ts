import { randomBytes, randomUUID } from 'node:crypto';
import { type SealedRecord, splitIntoPushBatches } from '@drawline/core/sync';
import type { SyncClient } from '../../../mobile/src/services/sync-client';

export function createToken() {
  return randomBytes(32).toString('hex');
}

/** The default `data` has the size of a sealed dose log. */
export function buildSealedRecord(overrides: Partial<SealedRecord> = {}): SealedRecord {
  return {
    id: randomUUID(),
    updatedAt: 1000,
    data: randomBytes(412).toString('base64'),
    ...overrides,
  };
}

export function buildSealedRecords(count: number, overrides?: Partial<SealedRecord>) {
  return Array.from({ length: count }, () => buildSealedRecord(overrides));
}

export async function pushAllRecords(client: SyncClient, token: string, records: SealedRecord[]) {
  for (const batch of splitIntoPushBatches(records)) await client.pushRecords(token, batch);
}

export async function pullAllRecords(
  client: SyncClient,
  token: string,
  since: string | null = null,
) {
  let page = await client.pullRecords(token, since);
  const records = [...page.records];
  while (page.hasMore) {
    page = await client.pullRecords(token, page.cursor);
    records.push(...page.records);
  }
  return records;
}
