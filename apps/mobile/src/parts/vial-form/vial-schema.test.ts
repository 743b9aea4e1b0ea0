import { describe, expect, it } from 'vitest';
import { buildCourse } from '../../../test/support/record-builders';
import { getVialPatch, toVialFormValues, vialFormSchema } from './vial-schema';

const { vial, schedule } = buildCourse();

function parseForm(values, savedVial = vial) {
  return vialFormSchema.safeParse({ ...toVialFormValues(savedVial, schedule), ...values });
}

describe('vialFormSchema', () => {
  it('links a name of the reference in any letter case', () => {
    const { fields } = parseForm({ compoundName: ' bpc-157 ' }).data;
    expect(fields).toMatchObject({ compoundId: 'bpc-157', customName: null });
  });

  it('keeps a similar name as free text', () => {
    const { fields } = parseForm({ compoundName: 'BPC-158' }).data;
    expect(fields).toMatchObject({ compoundId: null, customName: 'BPC-158' });
  });

  it('converts a dose in mg exactly', () => {
    const { fields } = parseForm({ dose: { amount: '1,005', unit: 'mg' } }).data;
    expect(fields).toMatchObject({ doseMcg: 1005, doseUnit: 'mg' });
  });

  it('rejects a dose that exceeds the vial', () => {
    const { error } = parseForm({ dose: { amount: '5001', unit: 'mcg' } });
    expect(error.issues).toMatchObject([{ path: ['dose', 'amount'] }]);
  });

  it('accepts a dose of the whole vial, although it overflows the syringe', () => {
    expect(parseForm({ dose: { amount: '5', unit: 'mg' } }).success).toBe(true);
  });
});

describe('getVialPatch', () => {
  it('contains only the changed field', () => {
    expect(getVialPatch(vial, parseForm({ waterMl: '3' }).data.fields)).toEqual({ waterMl: 3 });
  });

  it('contains both name fields after a rename', () => {
    const { fields } = parseForm({ compoundName: 'Peptide B' }).data;
    expect(getVialPatch(vial, fields)).toEqual({ compoundId: null, customName: 'Peptide B' });
  });

  it.each([
    ['a compound of a newer release', { compoundId: 'future-compound', customName: null }],
    ['a blend field of a newer release', { blend: [{ name: 'B', vialMg: 1, lot: 'x' }] }],
    ['a dose whose digits could be read as thousands', { doseMcg: 1.125 }],
  ])('is empty for an untouched vial with %s', (_name, overrides) => {
    const savedVial = { ...vial, ...overrides };
    expect(getVialPatch(savedVial, parseForm({}, savedVial).data.fields)).toEqual({});
  });
});
