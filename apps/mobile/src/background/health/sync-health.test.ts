import { randomUUID } from 'node:crypto';
import type { RecordDraft } from '@drawline/core/records';
import { DAY_MS, HOUR_MS } from '@drawline/core/time';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { DEFAULT_NOW } from '../../../test/support/record-builders';
import { createTestServices, type TestServices } from '../../../test/support/test-services';
import { deleteRecord, saveRecord } from '../../data/database/record-store';
import { enableHealthSync } from '../../data/health/health-sync-store';
import { weightEntries } from '../../data/schema';
import { readSettings, updateSettings } from '../../data/settings/settings-store';
import { syncHealth } from './sync-health';

const NOW = Date.parse(DEFAULT_NOW);
const WEIGHED_AT = NOW - HOUR_MS;
const MANUAL_ENTRY = { id: randomUUID(), at: WEIGHED_AT, kg: 80, source: 'manual' } as const;
const SCALE_SAMPLE = { at: WEIGHED_AT + 30_000, kg: 81 };

let services: TestServices;

const runSync = () => syncHealth(services.database, services);
const readEntries = () => services.database.read((orm) => orm.select().from(weightEntries));
const getSamples = () => services.health.store.getState().healthSamples;

function setSamples(healthSamples: { at: number; kg: number; entryId?: string }[]) {
  services.health.store.setState({ healthSamples });
}

function saveEntry(entry: RecordDraft<'weightEntry'>) {
  return services.database.write((transaction) => saveRecord(transaction, 'weightEntry', entry));
}

function deleteEntry(id: string) {
  return services.database.write((transaction) => deleteRecord(transaction, 'weightEntry', id));
}

async function setUpDevice() {
  services = await createTestServices();
  await services.database.write(enableHealthSync);
}

async function importScaleSample() {
  setSamples([SCALE_SAMPLE]);
  await runSync();
  return (await readEntries())[0];
}

beforeEach(setUpDevice);

describe('import', () => {
  it('stores 2,500 samples', async () => {
    setSamples(Array.from({ length: 2500 }, (_, index) => ({ at: NOW - index * DAY_MS, kg: 80 })));
    await runSync();
    expect(await readEntries()).toHaveLength(2500);
  });

  it('keeps the earliest sample of a minute', async () => {
    setSamples([SCALE_SAMPLE, { at: WEIGHED_AT, kg: 79 }]);
    await runSync();
    expect(await readEntries()).toMatchObject([{ at: WEIGHED_AT, kg: 79, source: 'health' }]);
  });

  it('gives a sample the same id on two devices', async () => {
    const firstEntry = await importScaleSample();
    await setUpDevice();
    expect((await importScaleSample()).id).toBe(firstEntry.id);
  });

  it('drops a sample in the minute of a manual entry', async () => {
    await saveEntry(MANUAL_ENTRY);
    await importScaleSample();
    expect(await readEntries()).toMatchObject([MANUAL_ENTRY]);
  });

  it('drops an imported entry when its minute receives a manual entry', async () => {
    await importScaleSample();
    await saveEntry(MANUAL_ENTRY);
    await runSync();
    expect(await readEntries()).toMatchObject([MANUAL_ENTRY]);
  });

  it('ignores samples that the app wrote', async () => {
    setSamples([{ ...SCALE_SAMPLE, entryId: randomUUID() }]);
    await runSync();
    expect(await readEntries()).toEqual([]);
  });

  it('ignores a sample of 0 kg and keeps the others', async () => {
    setSamples([{ at: NOW - DAY_MS, kg: 0 }, SCALE_SAMPLE]);
    await runSync();
    expect(await readEntries()).toMatchObject([SCALE_SAMPLE]);
  });

  it('leaves a deleted entry deleted', async () => {
    await deleteEntry((await importScaleSample()).id);
    await runSync();
    expect(await readEntries()).toEqual([]);
  });

  it('leaves an edited entry as edited', async () => {
    const edit = { at: NOW - DAY_MS, kg: 75 };
    await saveEntry({ ...(await importScaleSample()), ...edit });
    await runSync();
    expect(await readEntries()).toMatchObject([edit]);
  });

  it('catches up after more than 30 days without a sync', async () => {
    await runSync();
    setSamples([{ at: NOW + DAY_MS, kg: 80 }]);
    services.clock.setTime(NOW + 90 * DAY_MS);
    await runSync();
    expect(await readEntries()).toHaveLength(1);
  });

  it('reads only 30 days from a store with limited history', async () => {
    services.health.canReadFullHistory = false;
    const readWeights = vi.spyOn(services.health, 'readWeights');
    await runSync();
    expect(readWeights).toHaveBeenCalledWith(NOW - 30 * DAY_MS, NOW);
  });
});

describe('export', () => {
  beforeEach(() => saveEntry(MANUAL_ENTRY));

  it('replaces the sample of an edited entry', async () => {
    await runSync();
    await saveEntry({ ...MANUAL_ENTRY, kg: 79 });
    await runSync();
    expect(getSamples()).toMatchObject([{ at: WEIGHED_AT, kg: 79 }]);
  });

  it('deletes the sample of a deleted entry', async () => {
    await runSync();
    await deleteEntry(MANUAL_ENTRY.id);
    await runSync();
    expect(getSamples()).toEqual([]);
  });

  it('does not restore a sample that was deleted in the store', async () => {
    await runSync();
    setSamples([]);
    await runSync();
    expect(getSamples()).toEqual([]);
  });

  it.each(['addWeights', 'deleteWeights'] as const)(
    'writes one sample when a sync is repeated after %s failed',
    async (method) => {
      vi.spyOn(services.health, method).mockRejectedValueOnce(new Error('Store failure'));
      await expect(runSync()).rejects.toThrow('Store failure');
      await runSync();
      expect(getSamples()).toHaveLength(1);
    },
  );

  it('leaves the samples in the store when all data is deleted', async () => {
    await runSync();
    await services.database.eraseAllRows();
    await services.database.write(enableHealthSync);
    await runSync();
    expect(getSamples()).toHaveLength(1);
  });
});

it('adds nothing on either side when it syncs twice', async () => {
  await saveEntry(MANUAL_ENTRY);
  setSamples([{ at: NOW - DAY_MS, kg: 81 }]);
  await runSync();
  const expected = { entries: await readEntries(), samples: getSamples() };
  await runSync();
  expect({ entries: await readEntries(), samples: getSamples() }).toEqual(expected);
});

it('does not access the store while the setting is off', async () => {
  await services.database.write((transaction) =>
    updateSettings(transaction, { healthSync: false }),
  );
  const getAccess = vi.spyOn(services.health, 'getAccess');
  await runSync();
  expect(getAccess).not.toHaveBeenCalled();
});

it.each(['denied', 'unavailable'] as const)(
  'turns the setting off when access is %s',
  async (healthAccess) => {
    services.health.store.setState({ healthAccess });
    await runSync();
    expect(await services.database.read(readSettings)).toMatchObject({ healthSync: false });
  },
);
