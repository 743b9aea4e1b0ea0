import { randomUUID } from 'node:crypto';
import { sealedRecordSchema } from '@drawline/core/sync';
import { MAX_NOTE_LENGTH } from '@drawline/core/records';
import { describe, expect, it } from 'vitest';
import { nodeCipher } from '../../../test/support/node-cipher';
import { buildCourse, buildDoseLog, DEFAULT_NOW } from '../../../test/support/record-builders';
import { deriveCredentials } from './credentials';

function buildState(note: string | null = null) {
  const record = { ...buildDoseLog(buildCourse().vial, DEFAULT_NOW, { note }), updatedAt: 1000 };
  return { id: record.id, updatedAt: 1000, kind: 'doseLog' as const, record, unknownFields: {} };
}

const syncKey = nodeCipher.createRandomKey();
const credentials = await deriveCredentials(nodeCipher, syncKey);
const state = buildState();
const sealedRecord = await credentials.sealRecord(state);

describe('sync credentials', () => {
  it('open a record that they sealed', async () => {
    expect(await credentials.openRecord(sealedRecord)).toEqual(state);
  });

  it.each([
    ['id', { id: randomUUID() }],
    ['updatedAt', { updatedAt: 1001 }],
    ['data', { data: sealedRecord.data.slice(4) }],
  ])('do not open a record whose %s was changed', async (_, patch) => {
    expect(await credentials.openRecord({ ...sealedRecord, ...patch })).toBeNull();
  });

  it('do not open a record of another group', async () => {
    const otherCredentials = await deriveCredentials(nodeCipher, nodeCipher.createRandomKey());
    expect(await otherCredentials.openRecord(sealedRecord)).toBeNull();
  });

  it('have a token that differs from the sync key', () => {
    expect(credentials.token).not.toBe(syncKey);
  });

  it('have a token that is not the sealing key', async () => {
    const key = await nodeCipher.importSealingKey(credentials.token);
    await expect(key.openText(sealedRecord.data, `${state.id}:1000`)).rejects.toThrow(
      'authenticate',
    );
  });

  it('seal the longest possible note within the record limit', async () => {
    const record = await credentials.sealRecord(buildState('\u0001'.repeat(MAX_NOTE_LENGTH)));
    expect(sealedRecordSchema.safeParse(record).success).toBe(true);
  });
});
