import { syncCodeSchema } from '@drawline/core/sync';
import { expect, test } from 'vitest';
import { deriveCredentials } from '../src/data/sync/credentials';
// Release 1.0.0 sealed these records of every kind with a test key. They must never be regenerated.
import { pullReply, states, syncCode, token } from './fixtures/sealed-records-1.json';
import { nodeCipher } from './support/node-cipher';

const credentials = await deriveCredentials(nodeCipher, syncCodeSchema.parse(syncCode));

test('a format 1 sync code derives the same token', () => {
  expect(credentials.token).toBe(token);
});

test('format 1 sealed records open with every field intact', async () => {
  expect(await Promise.all(pullReply.records.map(credentials.openRecord))).toMatchObject(states);
});
