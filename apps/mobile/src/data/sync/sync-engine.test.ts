import { randomUUID } from 'node:crypto';
import { SyncRefusalError } from '@drawline/core/sync';
import { HOUR_MS } from '@drawline/core/time';
import { delay } from 'es-toolkit/promise';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { createInMemorySyncServer } from '../../../dev/stand-ins/sync-server';
import { buildCourse } from '../../../test/support/record-builders';
import {
  createPairedDevices,
  createSyncDevice,
  type SyncDevice,
  syncDevices,
} from '../../../test/support/sync-device';

const { vial } = buildCourse();
let first: SyncDevice;
let second: SyncDevice;
let unpaired: SyncDevice;
let syncKey: string;

const failRequest = () => Promise.reject(new Error('Network error'));

beforeEach(async () => {
  const server = createInMemorySyncServer(randomUUID);
  [first, second] = await createPairedDevices(server);
  unpaired = await createSyncDevice(server);
  syncKey = await first.engine.findGroupKey();
  await first.saveRecords('vial', vial);
  await syncDevices(first, second);
});

describe('turning sync on and off', () => {
  it('uploads the records that were already there', async () => {
    await unpaired.saveRecords('vial', vial);
    await unpaired.engine.enableSync();
    await syncDevices(unpaired);
    const { token } = await unpaired.getCredentials();
    expect(await unpaired.client.pullRecords(token, null)).toMatchObject({
      records: [{ id: vial.id }],
    });
  });

  it('keeps changes queued while it is off', async () => {
    await first.engine.disableSync();
    await first.deleteRecord('vial', vial.id);
    await syncDevices(first);
    expect(await first.readStatus()).toMatchObject({ queuedCount: 1 });
  });

  it('resumes with the same group', async () => {
    await first.engine.disableSync();
    await first.engine.enableSync();
    expect(await first.engine.findGroupKey()).toBe(syncKey);
  });

  it('aborts a request in flight without reporting a failure', async () => {
    first.client.pullRecords = vi.fn((_token, _since, signal) => delay(HOUR_MS, { signal }));
    void first.engine.syncRecords();
    await vi.waitFor(() => expect(first.client.pullRecords).toHaveBeenCalled());
    await first.engine.disableSync();
    expect(first.engine.activity.getState()).toEqual({ isRunning: false, failure: null });
  });
});

describe('joining', () => {
  it('merges the records of both devices', async () => {
    await unpaired.saveRecords('vial', buildCourse().vial);
    await unpaired.engine.joinGroup(syncKey);
    await syncDevices(unpaired, first);
    expect((await first.readSnapshot()).vial).toHaveLength(2);
    expect(await unpaired.readSnapshot()).toEqual(await first.readSnapshot());
  });

  it('brings along the records that the previous group had acknowledged', async () => {
    await unpaired.engine.enableSync();
    await syncDevices(unpaired);
    await first.engine.joinGroup(await unpaired.engine.findGroupKey());
    await syncDevices(first, unpaired);
    expect(await unpaired.findRecord('vial', vial.id)).toMatchObject(vial);
  });

  it('never creates an unknown group', async () => {
    const unknownKey = unpaired.cipher.createRandomKey();
    await unpaired.engine.joinGroup(unknownKey);
    await syncDevices(unpaired);
    expect(await unpaired.engine.joinGroup(unknownKey)).toBe('group-unknown');
  });

  it('keeps the current group when the server is unreachable', async () => {
    first.client.pullRecords = failRequest;
    expect(await first.engine.joinGroup(first.cipher.createRandomKey())).toBe('unreachable');
    expect(await first.engine.findGroupKey()).toBe(syncKey);
  });

  it('is refused for an erased group', async () => {
    await first.engine.eraseGroup();
    expect(await unpaired.engine.joinGroup(syncKey)).toBe('group-erased');
  });
});

describe('erasing the group', () => {
  it('turns sync off on the other device, with the reason', async () => {
    await first.engine.eraseGroup();
    await syncDevices(second);
    expect(await second.readStatus()).toMatchObject({
      isEnabled: false,
      membership: 'group-erased',
    });
  });

  it('leaves the records on the other device', async () => {
    await first.engine.eraseGroup();
    await first.database.eraseAllRows();
    await syncDevices(first, second);
    expect(await second.findRecord('vial', vial.id)).toMatchObject(vial);
  });

  it('lets the other device upload its records to a new group', async () => {
    await first.engine.eraseGroup();
    await syncDevices(second);
    await second.engine.enableSync();
    await syncDevices(second);
    await unpaired.engine.joinGroup(await second.engine.findGroupKey());
    await syncDevices(unpaired);
    expect(await unpaired.findRecord('vial', vial.id)).toMatchObject(vial);
  });

  it('keeps sync on when the server is unreachable', async () => {
    first.client.eraseGroup = failRequest;
    expect(await first.engine.eraseGroup()).toBe('failed');
    expect(await first.readStatus()).toMatchObject({ isEnabled: true, membership: 'member' });
  });
});

describe('key store', () => {
  it('does not resume sync from a key that outlived an uninstall', async () => {
    await unpaired.keyStore.saveSyncKey(syncKey);
    await syncDevices(unpaired);
    expect(await unpaired.findRecord('vial', vial.id)).toBeNull();
  });

  it('turns sync off when the database was transferred without the key', async () => {
    await first.keyStore.deleteSyncKey();
    await syncDevices(first);
    expect(await first.readStatus()).toMatchObject({ isEnabled: false, membership: 'key-missing' });
  });

  it('keeps sync on when the key cannot be read', async () => {
    first.keyStore.readSyncKey = () => Promise.reject(new Error('The device is locked'));
    await first.engine.syncRecords();
    expect(await first.readStatus()).toMatchObject({ isEnabled: true });
  });
});

it('reports a full group as its own failure', async () => {
  await first.saveRecords('vial', buildCourse().vial);
  first.client.pushRecords = () => Promise.reject(new SyncRefusalError('group-full'));
  await first.engine.syncRecords();
  expect(first.engine.activity.getState().failure).toBe('group-full');
});
