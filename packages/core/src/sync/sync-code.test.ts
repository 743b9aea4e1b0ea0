import { hex } from '@scure/base';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { formatSyncCode, SYNC_CODE_LENGTH, syncCodeSchema } from './sync-code';

const KEY = '000102030405060708090a0b0c0d0e0f101112131415161718191a1b1c1d1e1f';
const CODE = formatSyncCode(KEY);
const keys = fc.uint8Array({ minLength: 32, maxLength: 32 }).map(hex.encode);

const getErrorMessage = (text: string) => syncCodeSchema.safeParse(text).error?.issues[0].message;

describe('sync code', () => {
  it('has twelve groups of five characters', () => {
    expect(CODE).toMatch(/^[A-Z0-9]{5}( [A-Z0-9]{5}){11}$/);
  });

  it('parses back to its key', () => {
    fc.assert(
      fc.property(keys, (key) => void expect(syncCodeSchema.parse(formatSyncCode(key))).toBe(key)),
    );
  });

  it.each([
    ['in mixed case', CODE.slice(0, 30).toLowerCase() + CODE.slice(30)],
    ['without spaces', CODE.replaceAll(' ', '')],
    ['with line breaks', ` ${CODE.replaceAll(' ', ' \n')}\n`],
    ['with hyphens', CODE.replaceAll(' ', '-')],
    [
      'with letters in place of similar digits',
      CODE.replaceAll('0', 'O').replaceAll('1', 'I').replaceAll('8', 'B'),
    ],
  ])('is accepted %s', (_, text) => {
    expect(syncCodeSchema.parse(text)).toBe(KEY);
  });

  it('is rejected with one to four wrong characters', () => {
    const typo = fc.tuple(
      fc.nat(SYNC_CODE_LENGTH - 1),
      fc.constantFrom(...'0123456789ACDEFGHJKLMNPQRSTUVWXYZ?'),
    );
    fc.assert(
      fc.property(keys, fc.array(typo, { minLength: 1, maxLength: 4 }), (key, typos) => {
        const code = formatSyncCode(key).replaceAll(' ', '');
        const characters = [...code];
        for (const [index, character] of typos) characters[index] = character;
        fc.pre(characters.join('') !== code);
        expect(getErrorMessage(characters.join(''))).toContain('typing mistake');
      }),
      { numRuns: 1000 },
    );
  });

  it('reports the length of an incomplete code', () => {
    expect(getErrorMessage(CODE.slice(0, -1))).toBe(
      'A sync code has 60 characters. This one has 59.',
    );
  });

  it('asks for the code when the text is blank', () => {
    expect(getErrorMessage('  ')).toBe('Enter the code from your other phone.');
  });
});
