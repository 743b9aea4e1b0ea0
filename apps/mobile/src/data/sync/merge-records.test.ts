import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { createInMemorySyncServer } from '../../../dev/stand-ins/sync-server';
import { buildCourse, buildDoseLog, DEFAULT_NOW } from '../../../test/support/record-builders';
import {
  createPairedDevices,
  type SyncDevice,
  syncDevices,
} from '../../../test/support/sync-device';
import { unreadableRecords } from '../schema';
import { SyncEngine } from './sync-engine';

const LATER = Date.parse(DEFAULT_NOW) + 60_000;
const { vial } = buildCourse();
const log = buildDoseLog(vial, DEFAULT_NOW);
let first: SyncDevice;
let second: SyncDevice;

beforeEach(async () => {
  [first, second] = await createPairedDevices(createInMemorySyncServer(randomUUID));
  await first.saveRecords('vial', vial);
  await syncDevices(first, second);
});

async function readDoses() {
  const vials = await Promise.all(
    [first, second].map((device) => device.findRecord('vial', vial.id)),
  );
  return vials.map((storedVial) => storedVial?.doseMcg);
}

async function sealLaterVial(overrides: object) {
  const { sealRecord } = await first.getCredentials();
  return sealRecord({
    id: vial.id,
    updatedAt: LATER,
    kind: 'vial',
    record: vial,
    unknownFields: {},
    ...overrides,
  });
}

async function pushFromNewerRelease(overrides: object) {
  const { token } = await first.getCredentials();
  await first.client.pushRecords(token, [await sealLaterVial(overrides)]);
}

describe('conflicts', () => {
  it('keep the later edit, also when it is pushed first', async () => {
    second.clock.setTime(LATER);
    await first.saveRecords('vial', { ...vial, doseMcg: 300 });
    await second.saveRecords('vial', { ...vial, doseMcg: 400 });
    await syncDevices(second, first, second);
    expect(await readDoses()).toEqual([400, 400]);
  });

  it("keep the server's copy on equal updatedAt", async () => {
    await first.saveRecords('vial', { ...vial, doseMcg: 300 });
    await second.saveRecords('vial', { ...vial, doseMcg: 400 });
    await syncDevices(first, second, first);
    expect(await readDoses()).toEqual([300, 300]);
  });

  it('keep an edit from a device whose clock is behind', async () => {
    second.clock.setTime('2020-01-01T00:00:00Z');
    await second.saveRecords('vial', { ...vial, doseMcg: 400 });
    await syncDevices(second, first);
    expect(await readDoses()).toEqual([400, 400]);
  });

  it('keep a deletion against an earlier edit', async () => {
    await first.saveRecords('vial', { ...vial, doseMcg: 300 });
    second.clock.setTime(LATER);
    await second.deleteRecord('vial', vial.id);
    await syncDevices(second, first, second);
    expect(await readDoses()).toEqual([undefined, undefined]);
  });

  it('keep an edit against an earlier deletion', async () => {
    await first.deleteRecord('vial', vial.id);
    second.clock.setTime(LATER);
    await second.saveRecords('vial', { ...vial, doseMcg: 400 });
    await syncDevices(first, second, first);
    expect(await readDoses()).toEqual([400, 400]);
  });
});

it('stores a child whose parent has not arrived', async () => {
  await first.saveRecords('doseLog', { ...log, vialId: randomUUID() });
  await syncDevices(first, second);
  expect(await second.findRecord('doseLog', log.id)).not.toBeNull();
});

it("publishes no record change for a device's own push", async () => {
  await first.saveRecords('doseLog', log);
  const listener = vi.fn();
  first.database.subscribe(listener);
  await syncDevices(first);
  expect(
    listener.mock.calls.some(([changes]) => changes.hasAnyTopic(['doseLog', 'syncQueue'])),
  ).toBe(false);
});

it('keeps unknown fields through an edit', async () => {
  await pushFromNewerRelease({ unknownFields: { lotNumber: 'A17' } });
  await syncDevices(first);
  await first.saveRecords('vial', { ...vial, doseMcg: 300 });
  await syncDevices(first);
  const { token, openRecord } = await first.getCredentials();
  const { records } = await first.client.pullRecords(token, null);
  expect(await openRecord(records[0])).toMatchObject({
    record: { doseMcg: 300 },
    unknownFields: { lotNumber: 'A17' },
  });
});

describe('an unreadable record', () => {
  it('is kept and counted', async () => {
    await pushFromNewerRelease({ kind: 'labResult' });
    await syncDevices(second);
    expect(await second.readStatus()).toMatchObject({ unreadableCount: 1 });
  });

  it('does not block the records after it', async () => {
    await pushFromNewerRelease({ kind: 'labResult' });
    await first.saveRecords('doseLog', log);
    await syncDevices(first, second);
    expect(await second.findRecord('doseLog', log.id)).toMatchObject(log);
  });

  it('is dropped when a later readable version arrives', async () => {
    await pushFromNewerRelease({ kind: 'labResult' });
    await syncDevices(second);
    await pushFromNewerRelease({ updatedAt: LATER + 1 });
    await syncDevices(second);
    expect(await second.readStatus()).toMatchObject({ unreadableCount: 0 });
  });

  it('is merged and pushed by the first release that can read it', async () => {
    const { id, updatedAt, data } = await sealLaterVial({ record: { ...vial, doseMcg: 400 } });
    await first.database.write(async ({ orm }) =>
      orm.insert(unreadableRecords).values({ id, updatedAt, sealedData: data }),
    );
    const restartedEngine = new SyncEngine(first.database, first.client, first);
    await restartedEngine.syncRecords();
    await syncDevices(second);
    expect(await readDoses()).toEqual([400, 400]);
  });
});
