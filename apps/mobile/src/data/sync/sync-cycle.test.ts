import { randomUUID } from 'node:crypto';
import { MAX_BATCH_RECORD_COUNT, SyncRefusalError } from '@drawline/core/sync';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { createInMemorySyncServer } from '../../../dev/stand-ins/sync-server';
import { buildCourse, buildDoseLog, DEFAULT_NOW } from '../../../test/support/record-builders';
import {
  createPairedDevices,
  type SyncDevice,
  syncDevices,
} from '../../../test/support/sync-device';
import type { SyncClient } from '../../services/sync-client';

const { vial } = buildCourse();
const log = buildDoseLog(vial, DEFAULT_NOW);
let server: SyncClient;
let first: SyncDevice;
let second: SyncDevice;

beforeEach(async () => {
  server = createInMemorySyncServer(randomUUID);
  [first, second] = await createPairedDevices(server);
});

describe('push', () => {
  it('sends each queued record once, in the order of its first change', async () => {
    const pushRecords = vi.spyOn(first.client, 'pushRecords');
    await first.saveRecords('doseLog', log);
    await first.saveRecords('vial', vial);
    await first.saveRecords('doseLog', { ...log, doseMcg: 300 });
    await syncDevices(first);
    expect(pushRecords.mock.calls.flatMap(([, records]) => records)).toMatchObject([
      { id: log.id },
      { id: vial.id },
    ]);
  });

  it('keeps an entry whose record changes while its push is in flight', async () => {
    await first.saveRecords('vial', vial);
    first.client.pushRecords = async (token, records) => {
      await first.saveRecords('vial', { ...vial, doseMcg: 500 });
      return server.pushRecords(token, records);
    };
    await syncDevices(first);
    expect(await first.readStatus()).toMatchObject({ queuedCount: 1 });
  });

  it('keeps the queue when the request fails', async () => {
    await first.saveRecords('vial', vial);
    first.client.pushRecords = () => Promise.reject(new Error('Network error'));
    await first.engine.syncRecords();
    expect(await first.readStatus()).toMatchObject({ queuedCount: 1 });
  });

  it('continues past a record that the server would refuse', async () => {
    await first.saveRecords('doseLog', { ...log, id: `ABCDEF${randomUUID().slice(6)}` }, log);
    await syncDevices(first, second);
    expect(await second.findRecord('doseLog', log.id)).toMatchObject(log);
    expect(await first.readStatus()).toMatchObject({ queuedCount: 1 });
  });
});

describe('pull', () => {
  it('runs after a refused push', async () => {
    await first.saveRecords('doseLog', log);
    await syncDevices(first);
    await second.saveRecords('vial', vial);
    second.client.pushRecords = () => Promise.reject(new SyncRefusalError('group-full'));
    await second.engine.syncRecords();
    expect(await second.findRecord('doseLog', log.id)).toMatchObject(log);
  });

  it('reads every page', async () => {
    const logs = Array.from({ length: MAX_BATCH_RECORD_COUNT + 1 }, () =>
      buildDoseLog(vial, DEFAULT_NOW),
    );
    await first.saveRecords('doseLog', ...logs);
    await syncDevices(first, second);
    expect((await second.readSnapshot()).doseLog).toHaveLength(logs.length);
  });

  it('is marked as incomplete from its first page until its last', async () => {
    const logs = Array.from({ length: MAX_BATCH_RECORD_COUNT + 1 }, () => ({
      ...log,
      id: randomUUID(),
    }));
    await first.saveRecords('doseLog', ...logs);
    await syncDevices(first);
    vi.spyOn(second.client, 'pullRecords')
      .mockImplementationOnce(server.pullRecords)
      .mockRejectedValueOnce(new Error('Network error'));
    await second.engine.syncRecords();
    expect(await second.readStatus()).toMatchObject({ hasMorePages: true });
    await syncDevices(second);
    expect(await second.readStatus()).toMatchObject({ hasMorePages: false });
  });

  describe('when a write fails in the middle of a page', () => {
    const runStatement = (statement: string) =>
      second.database.write(async ({ orm }) => orm.run(statement));

    beforeEach(async () => {
      await first.saveRecords('vial', vial);
      await first.saveRecords('doseLog', log);
      await syncDevices(first);
      await runStatement(
        `CREATE TRIGGER fail_insert BEFORE INSERT ON dose_logs BEGIN SELECT RAISE(FAIL, 'full'); END`,
      );
      await second.engine.syncRecords();
      await runStatement('DROP TRIGGER fail_insert');
    });

    it('applies none of the page', async () => {
      expect(await second.findRecord('vial', vial.id)).toBeNull();
    });

    it('reads the page again in the next cycle', async () => {
      await syncDevices(second);
      expect(await second.readSnapshot()).toEqual(await first.readSnapshot());
    });
  });
});

describe('epoch', () => {
  function replaceServer() {
    const emptyServer = createInMemorySyncServer(randomUUID);
    for (const device of [first, second]) Object.assign(device.client, emptyServer);
  }

  it('pushes acknowledged records again to a server that lost them', async () => {
    await first.saveRecords('doseLog', log);
    await syncDevices(first);
    replaceServer();
    await syncDevices(first, second);
    expect(await second.findRecord('doseLog', log.id)).toMatchObject(log);
  });

  it('pushes acknowledged deletions again to a server that lost them', async () => {
    await first.saveRecords('doseLog', log);
    await syncDevices(first, second);
    await first.deleteRecord('doseLog', log.id);
    await syncDevices(first);
    replaceServer();
    await syncDevices(first, second);
    expect(await second.findRecord('doseLog', log.id)).toBeNull();
  });

  it('fails the cycle when every reply has a new epoch', async () => {
    first.client.pushRecords = async () => ({ epoch: randomUUID() });
    await first.saveRecords('vial', vial);
    expect(await first.engine.syncRecords()).toBe(false);
  });
});

it('writes nothing from a reply that arrives after all data was deleted', async () => {
  await first.saveRecords('vial', vial);
  await syncDevices(first);
  second.client.pullRecords = async (token, since) => {
    await second.database.eraseAllRows();
    return server.pullRecords(token, since);
  };
  await second.engine.syncRecords();
  expect(await second.findRecord('vial', vial.id)).toBeNull();
});
