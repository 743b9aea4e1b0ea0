import { describe, expect, it } from 'vitest';
import { saveRecordSets } from '../../../dev/sample-data/record-set';
import { buildCourse, buildDoseLog, DEFAULT_DATE } from '../../../test/support/record-builders';
import { createTestDatabase } from '../../../test/support/test-database';
import { readCourseTimeline } from '../courses/course-reads';
import { archiveVial, correctLevel, createVial, replaceVial, updateVial } from './vial-commands';
import { readAllVialSummaries } from './vial-summary';

const { vial, schedule, records } = buildCourse();
const NO_SCHEDULE_CHANGE = { initialRule: schedule, rule: schedule, correctsStartDate: false };

async function createDevice(...recordSets) {
  const { database, clock } = await createTestDatabase();
  await saveRecordSets(database, recordSets);
  return {
    clock,
    runCommand: (command, ...args) =>
      database.write((transaction) => command(transaction, ...args)),
    readVials: () => database.read((orm) => readAllVialSummaries(orm, DEFAULT_DATE)),
    readTimeline: () => database.read((orm) => readCourseTimeline(orm, vial.courseId)),
  };
}

describe('createVial', () => {
  it('refuses a second active vial on the free tier', async () => {
    const device = await createDevice(records);
    expect(await device.runCommand(createVial, vial, schedule)).toBe('limit-reached');
    expect(await device.readVials()).toHaveLength(1);
  });

  it('does not count an empty vial toward the limit', async () => {
    const device = await createDevice(records);
    await device.runCommand(correctLevel, vial.id, 0);
    expect(await device.runCommand(createVial, vial, schedule)).toBe('saved');
  });
});

describe('updateVial', () => {
  it('writes no record when nothing changed', async () => {
    const device = await createDevice(records);
    const before = [await device.readVials(), await device.readTimeline()];
    await device.runCommand(updateVial, vial.id, {}, NO_SCHEDULE_CHANGE);
    expect([await device.readVials(), await device.readTimeline()]).toEqual(before);
  });

  it('keeps the volumes already drawn when the water changes', async () => {
    const doseLog = [buildDoseLog(vial, '2027-02-01T08:00:00-05:00')];
    const device = await createDevice(records, { doseLog });
    await device.runCommand(updateVial, vial.id, { waterMl: 3 }, NO_SCHEDULE_CHANGE);
    const [{ remainingMl }] = await device.readVials();
    expect(remainingMl.toString()).toBe('2.9');
  });

  it('refuses an archived vial', async () => {
    const device = await createDevice(records);
    await device.runCommand(archiveVial, vial.id);
    const result = await device.runCommand(updateVial, vial.id, { waterMl: 3 }, NO_SCHEDULE_CHANGE);
    expect(result).toBe('archived');
  });
});

describe('replaceVial', () => {
  async function createDeviceWithSuccessor() {
    const device = await createDevice(records);
    await device.runCommand(replaceVial, vial.id, vial, NO_SCHEDULE_CHANGE);
    return device;
  }

  it('archives the vial and continues its course', async () => {
    const device = await createDeviceWithSuccessor();
    expect(await device.readVials()).toMatchObject([
      { status: 'archived', vial: { id: vial.id } },
      { status: 'active', vial: { courseId: vial.courseId, previousVialId: vial.id } },
    ]);
  });

  it('leaves the schedule running', async () => {
    const device = await createDeviceWithSuccessor();
    expect(await device.readTimeline()).toMatchObject({ versions: [schedule], archivedAt: null });
  });

  it('writes the same id on two devices', async () => {
    const firstDevice = await createDeviceWithSuccessor();
    const secondDevice = await createDeviceWithSuccessor();
    expect(await firstDevice.readVials()).toEqual(await secondDevice.readVials());
  });

  it('refuses to overwrite a successor', async () => {
    const device = await createDeviceWithSuccessor();
    const result = await device.runCommand(replaceVial, vial.id, vial, NO_SCHEDULE_CHANGE);
    expect(result).toBe('archived');
  });
});

describe('archiveVial', () => {
  it('pauses the course from that moment', async () => {
    const device = await createDevice(records);
    await device.runCommand(archiveVial, vial.id);
    expect((await device.readTimeline()).archivedAt).toBe(device.clock.getNow());
  });
});

describe('correctLevel', () => {
  it('rejects more than the water', async () => {
    const device = await createDevice(records);
    await expect(device.runCommand(correctLevel, vial.id, 2.01)).rejects.toThrow(RangeError);
  });

  it('overrides a reading from a clock that was ahead', async () => {
    const device = await createDevice(records);
    device.clock.setTime('2027-03-01T00:00:00Z');
    await device.runCommand(correctLevel, vial.id, 1);
    device.clock.setTime('2027-02-02T00:00:00Z');
    await device.runCommand(correctLevel, vial.id, 0.35);
    const [{ remainingMl }] = await device.readVials();
    expect(remainingMl.toString()).toBe('0.35');
  });
});
