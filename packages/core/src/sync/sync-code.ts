import { bech32m, hex } from '@scure/base';
import { chunk } from 'es-toolkit/array';
import { z } from 'zod';

const CODE_PREFIX = 'd';
const GROUP_LENGTH = 5;
/** The prefix, a separator, 52 characters for the 256-bit key and a 6-character checksum. */
export const SYNC_CODE_LENGTH = 60;

/** Encodes a hex key as Bech32m, whose checksum detects any four wrong characters. */
export function formatSyncCode(syncKey: string): string {
  const code = bech32m.encodeFromBytes(CODE_PREFIX, hex.decode(syncKey)).toUpperCase();
  return chunk([...code], GROUP_LENGTH)
    .map((group) => group.join(''))
    .join(' ');
}

/** Bech32m has no "b", "i" or "o", so each is read as the digit that it resembles. */
function normalizeCode(text: string): string {
  return text
    .toLowerCase()
    .replace(/[\s-]/g, '')
    .replace(/b/g, '8')
    .replace(/i/g, '1')
    .replace(/o/g, '0');
}

function decodeSyncKey(code: string): string | null {
  const decoded = bech32m.decodeUnsafe(code);
  if (!decoded || decoded.prefix !== CODE_PREFIX) return null;
  const keyBytes = bech32m.fromWordsUnsafe(decoded.words);
  return keyBytes ? hex.encode(keyBytes) : null;
}

function describeInvalidCode(code: string): string {
  if (code === '') return 'Enter the code from your other phone.';
  if (code.length !== SYNC_CODE_LENGTH) {
    return `A sync code has ${SYNC_CODE_LENGTH} characters. This one has ${code.length}.`;
  }
  return 'This code has a typing mistake. Compare it with your other phone.';
}

/** Parses a typed sync code into its hex key. */
export const syncCodeSchema = z.string().transform((text, context) => {
  const code = normalizeCode(text);
  const syncKey = code.length === SYNC_CODE_LENGTH ? decodeSyncKey(code) : null;
  if (syncKey !== null) return syncKey;
  context.addIssue(describeInvalidCode(code));
  return z.NEVER;
});
