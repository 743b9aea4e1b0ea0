import { RECORD_KINDS, type RecordDraft, type RecordKind } from '@drawline/core/records';
import { deleteRecord, findRecord, saveRecords } from '../../src/data/database/record-store';
import { deletionMarkers, recordTables } from '../../src/data/schema';
import { readSettings } from '../../src/data/settings/settings-store';
import { deriveCredentials } from '../../src/data/sync/credentials';
import { SyncEngine } from '../../src/data/sync/sync-engine';
import { readSyncStatus } from '../../src/data/sync/sync-status';
import type { SyncClient } from '../../src/services/sync-client';
import { createTestServices } from './test-services';

/** One phone with sync off. Its `client` is its own copy of `server`, so a test can replace a method. */
export async function createSyncDevice(server: SyncClient) {
  const services = await createTestServices();
  const { database, cipher } = services;
  const client = { ...server };
  const engine = new SyncEngine(database, client, services);
  return {
    ...services,
    client,
    engine,
    saveRecords: <Kind extends RecordKind>(kind: Kind, ...drafts: RecordDraft<Kind>[]) =>
      database.write((transaction) => saveRecords(transaction, kind, drafts)),
    deleteRecord: (kind: RecordKind, id: string) =>
      database.write((transaction) => deleteRecord(transaction, kind, id)),
    findRecord: <Kind extends RecordKind>(kind: Kind, id: string) =>
      database.read((orm) => findRecord(orm, kind, id)),
    readStatus: () =>
      database.read(async (orm) => ({
        ...(await readSyncStatus(orm)),
        isEnabled: (await readSettings(orm)).cloudSync,
      })),
    getCredentials: async () => deriveCredentials(cipher, await engine.findGroupKey()),
    /** Returns the rows of every synced table, ordered by id. */
    readSnapshot: () =>
      database.read(async (orm) => {
        const snapshot = {
          deletionMarker: await orm.select().from(deletionMarkers).orderBy(deletionMarkers.id),
        };
        for (const kind of RECORD_KINDS) {
          snapshot[kind] = await orm
            .select()
            .from(recordTables[kind])
            .orderBy(recordTables[kind].id);
        }
        return snapshot;
      }),
  };
}

export type SyncDevice = Awaited<ReturnType<typeof createSyncDevice>>;

/** Runs one cycle on each device in turn, and throws if one fails. */
export async function syncDevices(...devices: SyncDevice[]) {
  for (const [index, device] of devices.entries()) {
    if (!(await device.engine.syncRecords()))
      throw new Error(`The cycle of devices[${index}] failed`);
  }
}

export async function createPairedDevices(server: SyncClient, deviceCount = 2) {
  const devices = await Promise.all(
    Array.from({ length: deviceCount }, () => createSyncDevice(server)),
  );
  const [firstDevice, ...otherDevices] = devices;
  await firstDevice.engine.enableSync();
  await syncDevices(firstDevice);
  for (const device of otherDevices)
    await device.engine.joinGroup(await firstDevice.engine.findGroupKey());
  await syncDevices(...otherDevices);
  return devices;
}
