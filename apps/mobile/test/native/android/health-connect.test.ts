import { expect, it, jest } from '@jest/globals';
import { NativeModules } from 'react-native';

const WEIGHED_AT = Date.parse('2027-02-01T07:30:00Z');
const ENTRY = { id: 'entry', at: WEIGHED_AT, kg: 80, source: 'manual', updatedAt: 7 };
const READ_PERMISSION = { accessType: 'read', recordType: 'Weight' };
const WRITE_PERMISSION = { accessType: 'write', recordType: 'Weight' };
const SDK_STATUS = { unavailable: 1, updateRequired: 2, available: 3 };
const NATIVE_RECORD = {
  time: '2027-02-01T07:30:00Z',
  weight: { inGrams: 80_000, inKilograms: 80 },
  metadata: { dataOrigin: 'com.example.scale' },
};

const healthConnect = {
  getSdkStatus: jest.fn(async () => SDK_STATUS.available),
  initialize: jest.fn(async () => true),
  getGrantedPermissions: jest.fn(async () => [READ_PERMISSION]),
  requestPermission: jest.fn(),
  readRecords: jest.fn(),
  insertRecords: jest.fn(),
  deleteRecordsByUuids: jest.fn(),
};
NativeModules.HealthConnect = healthConnect;
const { healthStore } = jest.requireActual('../../../src/services/health-store');

function readSamples(nativeRecords: object[]) {
  healthConnect.readRecords.mockImplementation(async (_, { pageSize, pageToken = '0' }) => {
    const endIndex = Number(pageToken) + pageSize;
    return {
      records: nativeRecords.slice(Number(pageToken), endIndex),
      pageToken: endIndex < nativeRecords.length ? String(endIndex) : null,
    };
  });
  return healthStore.readWeights(0, WEIGHED_AT);
}

it('writes 80 kg as 80 kg', async () => {
  await healthStore.addWeights([ENTRY]);
  expect(healthConnect.insertRecords.mock.calls[0][0]).toMatchObject([
    {
      recordType: 'Weight',
      time: '2027-02-01T07:30:00.000Z',
      weight: { value: 80, unit: 'kilograms' },
    },
  ]);
});

it('reads 80 kg as 80 kg', async () => {
  expect(await readSamples([NATIVE_RECORD])).toEqual([{ at: WEIGHED_AT, kg: 80, isOwn: false }]);
});

it('reads all pages of 2,500 records', async () => {
  const instants = Array.from({ length: 2500 }, (_, index) => WEIGHED_AT - index * 60_000);
  const samples = await readSamples(
    instants.map((at) => ({ ...NATIVE_RECORD, time: new Date(at).toISOString() })),
  );
  expect(samples.map(({ at }) => at)).toEqual(instants);
});

it("recognizes the app's own records by package name", async () => {
  const record = { ...NATIVE_RECORD, metadata: { dataOrigin: 'app.drawline.mobile' } };
  expect(await readSamples([record])).toMatchObject([{ isOwn: true }]);
});

it('replaces a record through its client id and version', async () => {
  await healthStore.updateWeights([ENTRY]);
  expect(healthConnect.insertRecords.mock.calls[0][0]).toMatchObject([
    { metadata: { clientRecordId: 'entry', clientRecordVersion: 7 } },
  ]);
});

it('deletes a record through its client id', async () => {
  await healthStore.deleteWeights(['entry']);
  expect(healthConnect.deleteRecordsByUuids).toHaveBeenCalledWith('Weight', [], ['entry']);
});

it('accepts an empty list, which the library rejects', async () => {
  await expect(healthStore.addWeights([])).resolves.toBeUndefined();
});

it('requests only the two weight permissions', async () => {
  await healthStore.requestAccess();
  expect(healthConnect.requestPermission).toHaveBeenCalledWith([READ_PERMISSION, WRITE_PERMISSION]);
});

it('treats a read-only grant as denied', async () => {
  expect(await healthStore.requestAccess()).toBe('denied');
});

it('reports access with both permissions', async () => {
  healthConnect.getGrantedPermissions.mockResolvedValueOnce([WRITE_PERMISSION, READ_PERMISSION]);
  expect(await healthStore.getAccess()).toBe('granted');
});

it.each([SDK_STATUS.unavailable, SDK_STATUS.updateRequired])(
  'reports SDK status %d as unavailable',
  async (status) => {
    healthConnect.getSdkStatus.mockResolvedValueOnce(status);
    expect(await healthStore.requestAccess()).toBe('unavailable');
  },
);
