import Constants from 'expo-constants';
import { NativeModules } from 'react-native';
import type { Health, HealthAccess } from './health';

type Callback<Result> = (error: unknown, result: Result) => void;

interface HealthKitSample {
  value: number;
  startDate: string;
  sourceId: string;
}

interface HealthKitModule {
  isAvailable: (callback: Callback<boolean>) => void;
  initHealthKit: (options: typeof PERMISSION_OPTIONS, callback: Callback<unknown>) => void;
  getAuthStatus: (
    options: typeof PERMISSION_OPTIONS,
    callback: Callback<{ permissions: { write: number[] } }>,
  ) => void;
  getWeightSamples: (
    options: { unit: 'gram'; startDate: string; endDate: string },
    callback: Callback<HealthKitSample[]>,
  ) => void;
  saveWeight: (
    options: { unit: 'gram'; value: number; startDate: string },
    callback: Callback<unknown>,
  ) => void;
}

const PERMISSION_OPTIONS = { permissions: { read: ['Weight'], write: ['Weight'] } };
/** `HKAuthorizationStatusSharingAuthorized`. */
const SHARING_AUTHORIZED = 2;
/** The native module defaults to pounds, so every call passes `unit: 'gram'`. */
const GRAMS_PER_KG = 1000;

// react-native-health's JavaScript entry copies the module with `Object.assign`, which loses its methods.
const healthKit = NativeModules.AppleHealthKit as HealthKitModule;

function callHealthKit<Result>(invoke: (callback: Callback<Result>) => void): Promise<Result> {
  return new Promise((resolve, reject) => {
    invoke((error, result) => {
      if (error) reject(new Error('HealthKit call failed', { cause: error }));
      else resolve(result);
    });
  });
}

function checkAvailability(): Promise<boolean> {
  return callHealthKit((callback) => healthKit.isAvailable(callback));
}

/** HealthKit hides a denied read, so only the write permission can be checked. */
async function getAccess(): Promise<HealthAccess> {
  if (!(await checkAvailability())) return 'unavailable';
  const { permissions } = await callHealthKit<{ permissions: { write: number[] } }>((callback) =>
    healthKit.getAuthStatus(PERMISSION_OPTIONS, callback),
  );
  return permissions.write[0] === SHARING_AUTHORIZED ? 'granted' : 'denied';
}

/** The native module writes offsets as `+0100`, whereas ECMAScript specifies `+01:00`. */
function parseSampleDate(text: string): number {
  return Date.parse(text.replace(/([+-]\d\d)(\d\d)$/, '$1:$2'));
}

export const healthStore: Health = {
  storeName: 'Apple Health',
  canReadFullHistory: true,
  getAccess,
  async requestAccess() {
    if (!(await checkAvailability())) return 'unavailable';
    await callHealthKit((callback) => healthKit.initHealthKit(PERMISSION_OPTIONS, callback));
    return getAccess();
  },
  async readWeights(from, until) {
    const range = {
      startDate: new Date(from).toISOString(),
      endDate: new Date(until).toISOString(),
    };
    const samples = await callHealthKit<HealthKitSample[]>((callback) =>
      healthKit.getWeightSamples({ unit: 'gram', ...range }, callback),
    );
    return samples.map(({ startDate, value, sourceId }) => ({
      at: parseSampleDate(startDate),
      kg: value / GRAMS_PER_KG,
      isOwn: sourceId === Constants.expoConfig?.ios?.bundleIdentifier,
    }));
  },
  async addWeights(entries) {
    for (const { at, kg } of entries) {
      const sample = { value: kg * GRAMS_PER_KG, startDate: new Date(at).toISOString() };
      await callHealthKit((callback) =>
        healthKit.saveWeight({ unit: 'gram', ...sample }, callback),
      );
    }
  },
  // The native module cannot replace or delete a weight sample.
  updateWeights: () => Promise.resolve(),
  deleteWeights: () => Promise.resolve(),
};
