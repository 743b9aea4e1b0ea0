import { createGrader, listOccurrences } from '@drawline/core/schedule';
import { range } from 'es-toolkit/math';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { readCourseWindow } from '../../../../mobile/src/data/courses/course-reads';
import { readCurrentVials } from '../../../../mobile/src/data/vials/vial-summary';
import type { SyncDevice } from '../../../../mobile/test/support/sync-device';
import { startTestBackend } from '../../support/backend';
import { runSimulation } from './run-simulation';

const SEED_COUNT = Number(process.env.SYNC_SIMULATION_SEED_COUNT ?? 6);

const backend = await startTestBackend();
afterAll(backend.close);

describe.each(range(SEED_COUNT))('three phones with seed %i', (seed) => {
  let result: Awaited<ReturnType<typeof runSimulation>>;
  let device: SyncDevice;

  beforeAll(async () => {
    result = await runSimulation(backend, seed);
    [device] = result.devices;
  });

  it('converge on the same records', async () => {
    const [first, ...others] = await Promise.all(result.devices.map((each) => each.readSnapshot()));
    expect(others).toEqual([first, first]);
  });

  it('keep the latest version of every record', async () => {
    const rows = Object.values(await device.readSnapshot()).flat();
    expect(new Map(rows.map(({ id, updatedAt }) => [id, updatedAt]))).toEqual(
      result.latestUpdatedAtById,
    );
  });

  it('keep every log that was not deleted', async () => {
    const { doseLog: logs } = await device.readSnapshot();
    expect(result.keptLogDates.size).toBeGreaterThan(0);
    expect(logs.map((log) => log.id)).toEqual(
      expect.arrayContaining([...result.keptLogDates.keys()]),
    );
  });

  it('have one current vial per course', async () => {
    const { course: courses } = await device.readSnapshot();
    const currentVials = await device.database.read(readCurrentVials);
    expect(currentVials.map(({ vial }) => vial.courseId).sort()).toEqual(
      courses.map((course) => course.id),
    );
  });

  it('show no taken dose as due', async () => {
    for (const [logId, date] of result.keptLogDates) {
      const { courseId, takenAt } = await device.findRecord('doseLog', logId);
      const courseWindow = await device.database.read((orm) =>
        readCourseWindow(orm, courseId, takenAt),
      );
      const occurrences = listOccurrences(courseWindow.versions, date, date).map(
        createGrader(courseWindow, takenAt),
      );
      expect(occurrences).toMatchObject([{ date, log: expect.anything() }]);
    }
  });
});
