import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { type RecordSet, saveRecordSets } from '../../../dev/sample-data/record-set';
import { buildCourse, buildDoseLog, DEFAULT_NOW } from '../../../test/support/record-builders';
import { createTestDatabase } from '../../../test/support/test-database';
import type { ChangeSet } from '../database/change-set';
import { findRecord } from '../database/record-store';
import { deleteDoseLog, saveDoseLog } from './commands';
import { readDoseContext } from './dose-context';

const { vial, records } = buildCourse({ schedule: { startDate: '2027-01-29' } });
const log = buildDoseLog(vial, '2027-01-30T08:10:00-05:00');

/** The database holds `vial` and `log`, then `recordSets`. */
async function createDatabase(...recordSets: RecordSet[]) {
  const { database } = await createTestDatabase();
  await saveRecordSets(database, [records, { doseLog: [log] }, ...recordSets]);
  return database;
}

describe('saveDoseLog', () => {
  it('rejects a takenAt in the future', async () => {
    const database = await createDatabase();
    const input = { ...log, takenAt: Date.parse(DEFAULT_NOW) + 1 };
    await expect(database.write((transaction) => saveDoseLog(transaction, input))).rejects.toThrow(
      RangeError,
    );
  });

  it('keeps the log’s waterMl after an edit of the vial', async () => {
    const database = await createDatabase({ vial: [{ ...vial, waterMl: 3 }] });
    await database.write((transaction) => saveDoseLog(transaction, { ...log, doseMcg: 300 }));
    const savedLog = await database.read((orm) => findRecord(orm, 'doseLog', log.id));
    expect(savedLog).toMatchObject({ doseMcg: 300, waterMl: 2 });
  });

  describe('with the vial of another course', () => {
    const other = buildCourse({ vial: { vialMg: 10, waterMl: 1 } });
    const movedLog = { ...log, courseId: other.course.id, vialId: other.vial.id };

    it('copies that vial’s solution', async () => {
      const database = await createDatabase(other.records);
      await database.write((transaction) => saveDoseLog(transaction, movedLog));
      const savedLog = await database.read((orm) => findRecord(orm, 'doseLog', log.id));
      expect(savedLog).toMatchObject({ vialMg: 10, waterMl: 1 });
    });

    it('publishes a change for the previous course', async () => {
      const database = await createDatabase(other.records);
      const changes = new Promise<ChangeSet>((resolve) => database.subscribe(resolve));
      await database.write((transaction) => saveDoseLog(transaction, movedLog));
      expect((await changes).hasAnyTopic(['doseLog'], log.courseId)).toBe(true);
    });
  });
});

describe('deleteDoseLog', () => {
  it('keeps a linked side effect and clears its link', async () => {
    const sideEffect = {
      id: randomUUID(),
      at: log.takenAt,
      symptom: 'Nausea',
      severity: 2,
      doseLogId: log.id,
      note: null,
    };
    const database = await createDatabase({ sideEffect: [sideEffect] });
    await database.write((transaction) => deleteDoseLog(transaction, log.id));
    const savedSideEffect = await database.read((orm) =>
      findRecord(orm, 'sideEffect', sideEffect.id),
    );
    expect(savedSideEffect).toMatchObject({ symptom: 'Nausea', doseLogId: null });
  });
});

describe('readDoseContext', () => {
  const earlierLog = buildDoseLog(vial, '2027-01-29T08:00:00-05:00');
  const laterLog = buildDoseLog(vial, '2027-01-31T08:00:00-05:00');

  it('returns the level before the log, ignoring later logs and readings', async () => {
    const reading = { id: randomUUID(), vialId: vial.id, at: laterLog.takenAt, remainingMl: 0 };
    const database = await createDatabase({
      doseLog: [earlierLog, laterLog],
      levelReading: [reading],
    });
    const { remainingMl } = await database.read((orm) => readDoseContext(orm, log));
    expect(remainingMl.toString()).toBe('1.9');
  });

  it('returns the draw before the log as previousLog', async () => {
    const database = await createDatabase({ doseLog: [earlierLog, laterLog] });
    const { previousLog } = await database.read((orm) => readDoseContext(orm, log));
    expect(previousLog?.id).toBe(earlierLog.id);
  });

  it('returns the occurrence that the saved log answers', async () => {
    const database = await createDatabase();
    const { savedCountsAs } = await database.read((orm) => readDoseContext(orm, log));
    expect(savedCountsAs).toBe(Date.parse('2027-01-30T08:00:00-05:00'));
  });

  it('has no savedCountsAs once takenAt changes', async () => {
    const database = await createDatabase();
    const key = { ...log, takenAt: laterLog.takenAt };
    const { savedCountsAs } = await database.read((orm) => readDoseContext(orm, key));
    expect(savedCountsAs).toBeNull();
  });
});
