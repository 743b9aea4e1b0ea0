import { describe, expect, it } from 'vitest';
import { decodePayload, encodePayload } from './record-payload';

const VERSION = { id: crypto.randomUUID(), updatedAt: 1000 };
const FIELDS = { at: 500, symptom: 'Übelkeit 🤢', severity: 2, doseLogId: null, note: null };
const STATE = {
  ...VERSION,
  kind: 'sideEffect',
  record: { ...VERSION, ...FIELDS },
  unknownFields: {},
} as const;

describe('record payload', () => {
  it.each([
    ['a record', STATE],
    ['a deletion marker', { ...STATE, record: null }],
    ['unknown fields', { ...STATE, unknownFields: { durationMinutes: 20 } }],
  ])('round-trips %s', (_, state) => {
    expect(decodePayload(VERSION, encodePayload(state))).toEqual(state);
  });

  it('has the same length for names of different lengths', () => {
    const getLength = (symptom: string) =>
      encodePayload({ ...STATE, record: { ...STATE.record, symptom } }).length;
    expect(getLength('Rash')).toBe(getLength('Headache'));
  });

  it.each([
    ['a newer version', { version: 2, kind: 'sideEffect', fields: FIELDS }],
    ['an unknown kind', { version: 1, kind: 'labResult', fields: FIELDS }],
    [
      'an invalid field value',
      { version: 1, kind: 'sideEffect', fields: { ...FIELDS, severity: 9 } },
    ],
  ])('rejects %s', (_, payload) => {
    expect(() => decodePayload(VERSION, JSON.stringify(payload))).toThrow();
  });
});
