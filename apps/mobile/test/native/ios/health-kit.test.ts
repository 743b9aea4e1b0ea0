import { expect, it, jest } from '@jest/globals';
import { NativeModules } from 'react-native';

const WEIGHED_AT = Date.parse('2027-02-01T07:30:00Z');
const ENTRY = { id: 'entry', at: WEIGHED_AT, kg: 80, source: 'manual', updatedAt: 1 };
const NATIVE_SAMPLE = {
  value: 80_000,
  startDate: '2027-02-01T08:30:00.000+0100',
  sourceId: 'com.example.scale',
};

/** The native methods take a Node-style callback as their last argument. */
function createResponder(result: unknown, error: unknown = null) {
  return (...args) => args.at(-1)(error, result);
}

const healthKit = {
  isAvailable: jest.fn(createResponder(true)),
  initHealthKit: jest.fn(createResponder(true)),
  getAuthStatus: jest.fn(),
  getWeightSamples: jest.fn(),
  saveWeight: jest.fn(createResponder(80_000)),
};
NativeModules.AppleHealthKit = healthKit;
const { healthStore } = jest.requireActual('../../../src/services/health-store');

function readSamples(nativeSamples: object[]) {
  healthKit.getWeightSamples.mockImplementationOnce(createResponder(nativeSamples));
  return healthStore.readWeights(0, WEIGHED_AT);
}

it('writes 80 kg as 80000 g', async () => {
  await healthStore.addWeights([ENTRY]);
  expect(healthKit.saveWeight.mock.calls[0][0]).toEqual({
    unit: 'gram',
    value: 80_000,
    startDate: '2027-02-01T07:30:00.000Z',
  });
});

it('reads 80000 g as 80 kg', async () => {
  expect(await readSamples([NATIVE_SAMPLE])).toEqual([{ at: WEIGHED_AT, kg: 80, isOwn: false }]);
});

it('queries in grams without a limit', async () => {
  await readSamples([]);
  expect(healthKit.getWeightSamples.mock.calls[0][0]).toEqual({
    unit: 'gram',
    startDate: '1970-01-01T00:00:00.000Z',
    endDate: '2027-02-01T07:30:00.000Z',
  });
});

it("recognizes the app's own samples by bundle identifier", async () => {
  expect(await readSamples([{ ...NATIVE_SAMPLE, sourceId: 'app.drawline.mobile' }])).toMatchObject([
    { isOwn: true },
  ]);
});

it.each([
  [2, 'granted'],
  [1, 'denied'],
])('maps write authorization status %d to %s', async (status, expected) => {
  healthKit.getAuthStatus.mockImplementationOnce(
    createResponder({ permissions: { write: [status] } }),
  );
  expect(await healthStore.requestAccess()).toBe(expected);
  expect(healthKit.initHealthKit.mock.calls[0][0]).toEqual({
    permissions: { read: ['Weight'], write: ['Weight'] },
  });
});

it('reports a device without HealthKit as unavailable', async () => {
  healthKit.isAvailable.mockImplementationOnce(createResponder(false));
  expect(await healthStore.requestAccess()).toBe('unavailable');
});

it('rejects when a write fails', async () => {
  healthKit.saveWeight.mockImplementationOnce(
    createResponder(undefined, { message: 'Not authorized' }),
  );
  await expect(healthStore.addWeights([ENTRY])).rejects.toThrow('HealthKit call failed');
});
