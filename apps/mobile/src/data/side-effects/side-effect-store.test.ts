import { beforeEach, describe, expect, it } from 'vitest';
import { saveRecordSets } from '../../../dev/sample-data/record-set';
import { buildSideEffect } from '../../../test/support/progress-builders';
import { buildCourse, buildDoseLog } from '../../../test/support/record-builders';
import { createTestDatabase } from '../../../test/support/test-database';
import type { Database } from '../database/database';
import {
  type DoseLink,
  readDoseLinkOptions,
  readSideEffectEntries,
  saveSideEffect,
} from './side-effect-store';

const { vial, records } = buildCourse();
const earlierLog = buildDoseLog(vial, '2027-01-10T08:00:00Z');
const laterLog = buildDoseLog(vial, '2027-01-15T08:00:30Z');

let database: Database;

beforeEach(async () => {
  ({ database } = await createTestDatabase());
  await saveRecordSets(database, [{ ...records, doseLog: [earlierLog, laterLog] }]);
});

function readEntries() {
  return database.read((orm) => readSideEffectEntries(orm, 0, 10));
}

function addSideEffect(time: string, link: DoseLink) {
  const input = { at: Date.parse(time), symptom: 'Nausea', severity: 2, note: null, link };
  return database.write((transaction) => saveSideEffect(transaction, null, input));
}

describe('saveSideEffect', () => {
  it.each([
    ['the dose before a back-dated time', '2027-01-11T08:00:00Z', earlierLog.id],
    ['a dose in the same minute', '2027-01-15T08:00:00Z', laterLog.id],
    ['nothing after more than 48 h', '2027-01-13T08:00:00Z', null],
  ])('links %s by default', async (_, time, expectedLogId) => {
    await addSideEffect(time, 'default');
    expect(await readEntries()).toMatchObject([{ doseLogId: expectedLogId }]);
  });

  it('stores a cleared link', async () => {
    await addSideEffect('2027-01-11T08:00:00Z', null);
    expect(await readEntries()).toMatchObject([{ doseLogId: null }]);
  });
});

describe('readDoseLinkOptions', () => {
  it('offers an earlier dose outside the 48 h, and no later dose', async () => {
    const at = Date.parse('2027-01-14T08:00:00Z');
    expect(await database.read((orm) => readDoseLinkOptions(orm, at))).toMatchObject({
      doses: [{ log: earlierLog }],
      defaultDose: null,
    });
  });
});

describe('readSideEffectEntries', () => {
  it('joins the linked log and its vial', async () => {
    await addSideEffect('2027-01-11T08:00:00Z', 'default');
    expect(await readEntries()).toMatchObject([{ linkedDose: { log: earlierLog, vial } }]);
  });

  it('lists a side effect whose log has not been synced', async () => {
    const sideEffect = buildSideEffect('2027-01-11T08:00:00Z', { doseLogId: crypto.randomUUID() });
    await saveRecordSets(database, [{ sideEffect: [sideEffect] }]);
    expect(await readEntries()).toMatchObject([{ id: sideEffect.id, linkedDose: null }]);
  });
});
