import { sql } from 'drizzle-orm';
import { delay } from 'es-toolkit/promise';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { saveRecordSets } from '../../../dev/sample-data/record-set';
import { buildCourse } from '../../../test/support/record-builders';
import { createTestServices, type TestServices } from '../../../test/support/test-services';
import { deleteRecord } from '../database/record-store';
import { saveExportArchive } from '../export/export-archive';
import { addPhoto } from '../photos/photo-store';
import { readSettings, updateSettings } from '../settings/settings-store';
import { eraseDeviceData } from './erase-device-data';
import { eraseLock } from './erase-lock';

const EMPTY_DEVICE_STATE = {
  rows: [],
  fileUris: [],
  syncKey: null,
  flagNames: [],
  pendingIds: [],
  deliveredIds: [],
};

let services: TestServices;

beforeEach(async () => {
  services = await createTestServices();
});

async function writeToEveryStore() {
  const { database, files, keyStore, flags, notifier, clock } = services;
  const { records, schedule } = buildCourse();
  await saveRecordSets(database, [records]);
  await database.write(async (transaction) => {
    await deleteRecord(transaction, 'scheduleVersion', schedule.id);
    await updateSettings(transaction, { onboardingCompleted: true });
  });
  await files.savePhoto('file:///cache/picked.jpg', 'photo.jpg');
  await keyStore.saveSyncKey('ab'.repeat(32));
  await flags.setFlag('flag');
  await notifier.present({ id: 'delivered', title: 'Title', body: 'Body' });
  await notifier.schedule({
    id: 'pending',
    title: 'Title',
    body: 'Body',
    fireAt: clock.getNow() + 1,
  });
}

async function readDeviceState() {
  const { database, files, keyStore, flags, notifier } = services;
  const rowsByTable = await database.read(async (orm) => {
    const tables = await orm.values<[string]>(
      sql`select name from sqlite_master where type = 'table'`,
    );
    return Promise.all(
      tables.map(([name]) => orm.values(sql`select * from ${sql.identifier(name)}`)),
    );
  });
  return {
    rows: rowsByTable.flat(),
    fileUris: [...files.bytesByUri.keys()],
    syncKey: await keyStore.readSyncKey(),
    flagNames: [...flags.names],
    pendingIds: await notifier.listPendingIds(),
    deliveredIds: await notifier.listDeliveredIds(),
  };
}

describe('eraseDeviceData', () => {
  it('leaves no row, file, key, flag or notification', async () => {
    await writeToEveryStore();
    await eraseDeviceData(services.database, services);
    expect(await readDeviceState()).toEqual(EMPTY_DEVICE_STATE);
  });

  it.each([
    ['background task', () => eraseLock.runShared(() => delay(20).then(writeToEveryStore))],
    ['export', () => saveExportArchive(services.database, services)],
    ['photo import', () => addPhoto(services.database, services, 'file:///cache/picked.jpg')],
  ])('also removes what a running %s writes', async (_, startTask) => {
    await Promise.all([startTask(), eraseDeviceData(services.database, services)]);
    expect(await readDeviceState()).toEqual(EMPTY_DEVICE_STATE);
  });

  it('does not reset onboarding when a file cannot be deleted', async () => {
    await writeToEveryStore();
    vi.spyOn(services.files, 'deleteAllFiles').mockRejectedValue(new Error('EIO'));
    await expect(eraseDeviceData(services.database, services)).rejects.toThrow('EIO');
    expect((await services.database.read(readSettings)).onboardingCompleted).toBe(true);
  });
});
