import { DAY_MS, HOUR_MS } from '@drawline/core/time';
import { saveRecordSets } from '../../../../mobile/dev/sample-data/record-set';
import { SeededRandom } from '../../../../mobile/dev/sample-data/seeded-random';
import { createHttpSyncClient } from '../../../../mobile/src/services/http-sync-client';
import { buildCourse, DEFAULT_NOW } from '../../../../mobile/test/support/record-builders';
import {
  createPairedDevices,
  type SyncDevice,
  syncDevices,
} from '../../../../mobile/test/support/sync-device';
import type { TestBackend } from '../../support/backend';
import { dumpTables, restoreTables } from '../../support/backup';
import { type KeptLogDates, runRandomUserAction } from './user-actions';

const COURSE_COUNT = 2;
const DEVICE_COUNT = 3;
const RESTORE_COUNT = 2;
const STEPS_PER_PHASE = 25;
const FAULT_PROBABILITY = 0.1;
const CLOCK_OFFSETS_MS = [-3 * DAY_MS, -HOUR_MS, 0, 0, HOUR_MS, 2 * DAY_MS];

function buildSeededCourse(random: SeededRandom, index: number) {
  const courseId = random.createUuid();
  const { course, vial, schedule } = buildCourse({
    vial: { id: random.createUuid(), courseId },
    schedule: { id: random.createUuid(), courseId, startDate: `2027-01-0${index + 1}` },
  });
  return { course: [{ ...course, id: courseId }], vial: [vial], scheduleVersion: [schedule] };
}

/** Runs three devices through random edits and faults, then lets them sync without faults. */
export async function runSimulation(backend: TestBackend, seed: number) {
  const random = new SeededRandom(seed);
  const server = createHttpSyncClient(backend.url);
  const devices = await createPairedDevices(server, DEVICE_COUNT);
  const keptLogDates: KeptLogDates = new Map();
  const latestUpdatedAtById = new Map<string, number>();
  const sentRequests: (() => Promise<unknown>)[] = [];
  let trueNow = Date.parse(DEFAULT_NOW);

  async function editRecords(device: SyncDevice) {
    device.clock.setTime(trueNow + random.pickItem(CLOCK_OFFSETS_MS));
    await device.database.write((transaction) =>
      runRandomUserAction(transaction, random, keptLogDates),
    );
    for (const { id, updatedAt } of Object.values(await device.readSnapshot()).flat()) {
      latestUpdatedAtById.set(id, Math.max(updatedAt, latestUpdatedAtById.get(id) ?? 0));
    }
  }

  async function sendWithFaults<Reply>(device: SyncDevice, sendRequest: () => Promise<Reply>) {
    sentRequests.push(sendRequest);
    if (random.getBoolean(FAULT_PROBABILITY)) throw new Error('The request was lost');
    const reply = await sendRequest();
    const repeatRequest = random.pickItem(sentRequests);
    if (random.getBoolean(2 * FAULT_PROBABILITY)) await repeatRequest();
    if (random.getBoolean(2 * FAULT_PROBABILITY)) await editRecords(device);
    if (random.getBoolean(FAULT_PROBABILITY)) throw new Error('The reply was lost');
    return reply;
  }

  async function runPhase() {
    for (let step = 0; step < STEPS_PER_PHASE; step++) {
      // Time often stands still, so that two devices write equal `updatedAt` values.
      trueNow += random.pickItem([0, 0, 0, HOUR_MS, 9 * HOUR_MS]);
      const device = random.pickItem(devices);
      if (random.getBoolean(0.6)) await editRecords(device);
      else await device.engine.syncRecords();
    }
  }

  const courses = Array.from({ length: COURSE_COUNT }, (_, index) =>
    buildSeededCourse(random, index),
  );
  await saveRecordSets(devices[0].database, courses);
  await syncDevices(...devices);
  for (const device of devices) {
    device.client.pushRecords = (token, records) =>
      sendWithFaults(device, () => server.pushRecords(token, records));
    device.client.pullRecords = (token, since) =>
      sendWithFaults(device, () => server.pullRecords(token, since));
  }

  await runPhase();
  for (let restoreIndex = 0; restoreIndex < RESTORE_COUNT; restoreIndex++) {
    const backup = await dumpTables(backend.database);
    await runPhase();
    await restoreTables(backend.database, backup);
    await backend.database.query('UPDATE sync_groups SET epoch = gen_random_uuid()');
    await runPhase();
  }

  for (const device of devices) Object.assign(device.client, server);
  await syncDevices(...devices, ...devices);
  return { devices, keptLogDates, latestUpdatedAtById };
}
