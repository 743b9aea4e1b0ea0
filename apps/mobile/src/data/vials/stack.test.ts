import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { saveRecordSets } from '../../../dev/sample-data/record-set';
import { buildCourse, buildDoseLog } from '../../../test/support/record-builders';
import { createTestDatabase } from '../../../test/support/test-database';
import { readStack } from './stack';

async function readStackOf(...recordSets) {
  const { database, clock } = await createTestDatabase();
  await saveRecordSets(database, recordSets);
  const deviceTime = { now: clock.getNow(), timeZone: clock.getTimeZone() };
  return database.read((orm) => readStack(orm, deviceTime));
}

function buildSuccessor(vial) {
  return { ...vial, id: randomUUID(), previousVialId: vial.id, createdAt: vial.createdAt + 1 };
}

describe('readStack', () => {
  it('derives the level from the logs', async () => {
    const { vial, records } = buildCourse();
    const doseLog = [buildDoseLog(vial, '2027-02-01T08:00:00-05:00')];
    const { entries } = await readStackOf(records, { doseLog });
    expect(entries[0].remainingMl.toFraction()).toBe('19/10');
  });

  it('omits a vial with an archive record', async () => {
    const { vial, records } = buildCourse();
    const archive = { id: randomUUID(), courseId: vial.courseId, vialId: vial.id, archivedAt: 1 };
    const { entries } = await readStackOf(records, { vialArchive: [archive] });
    expect(entries).toEqual([]);
  });

  it('gives a successor its own level and the last log of the course', async () => {
    const { vial, records } = buildCourse();
    const log = buildDoseLog(vial, '2027-02-01T08:00:00-05:00');
    const successor = buildSuccessor(vial);
    const { entries } = await readStackOf(records, { vial: [successor], doseLog: [log] });
    expect(entries).toMatchObject([{ vial: successor, dosesLeft: 20, lastLog: log }]);
  });

  it('lists a course once while a vial in its middle is missing', async () => {
    const { vial, records } = buildCourse();
    const thirdVial = buildSuccessor(buildSuccessor(vial));
    const { entries } = await readStackOf(records, { vial: [thirdVial] });
    expect(entries).toMatchObject([{ vial: thirdVial }]);
  });

  it('lists a vial whose course and schedule have not arrived', async () => {
    const { entries } = await readStackOf({ vial: [buildCourse().vial] });
    expect(entries).toMatchObject([{ status: 'active', isLowSupply: false }]);
  });

  it('locks all active vials but the oldest on the free tier', async () => {
    const older = buildCourse({ setUpAt: '2027-01-01T00:00:00Z' });
    const stack = await readStackOf(buildCourse().records, older.records);
    expect(stack).toMatchObject({
      entries: [{ vial: older.vial, isLocked: false }, { isLocked: true }],
      needsSelection: true,
    });
  });

  it('does not count an expired vial toward the limit', async () => {
    const expired = buildCourse({ vial: { reconstitutedAt: '2026-01-01' } });
    const { entries } = await readStackOf(buildCourse().records, expired.records);
    expect(entries).toMatchObject([{ isLocked: false }, { isLocked: false }]);
  });
});
