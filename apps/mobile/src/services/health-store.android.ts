import type { HealthSample } from '@drawline/core/health';
import type { WeightEntry } from '@drawline/core/records';
import { chunk } from 'es-toolkit/array';
import Constants from 'expo-constants';
import * as HealthConnect from 'react-native-health-connect';
import type { Health, HealthAccess } from './health';

const PERMISSIONS: HealthConnect.Permission[] = [
  { accessType: 'read', recordType: 'Weight' },
  { accessType: 'write', recordType: 'Weight' },
];
const MAX_RECORDS_PER_REQUEST = 1000;

async function getAccess(): Promise<HealthAccess> {
  const sdkStatus = await HealthConnect.getSdkStatus();
  if (sdkStatus !== HealthConnect.SdkAvailabilityStatus.SDK_AVAILABLE) return 'unavailable';
  await HealthConnect.initialize();
  const grantedPermissions = await HealthConnect.getGrantedPermissions();
  const hasAllPermissions = PERMISSIONS.every(({ accessType, recordType }) =>
    grantedPermissions.some(
      (granted) => granted.accessType === accessType && granted.recordType === recordType,
    ),
  );
  return hasAllPermissions ? 'granted' : 'denied';
}

/** Health Connect replaces the record that has the same `clientRecordId` and a lower version. */
async function upsertWeights(entries: WeightEntry[]): Promise<void> {
  for (const batch of chunk(entries, MAX_RECORDS_PER_REQUEST)) {
    await HealthConnect.insertRecords(
      batch.map(({ id, at, kg, updatedAt }) => ({
        recordType: 'Weight',
        time: new Date(at).toISOString(),
        weight: { value: kg, unit: 'kilograms' },
        metadata: {
          clientRecordId: id,
          clientRecordVersion: updatedAt,
          recordingMethod: HealthConnect.RecordingMethod.RECORDING_METHOD_MANUAL_ENTRY,
        },
      })),
    );
  }
}

export const healthStore: Health = {
  storeName: 'Health Connect',
  canReadFullHistory: false,
  getAccess,
  async requestAccess() {
    const access = await getAccess();
    if (access !== 'denied') return access;
    await HealthConnect.requestPermission(PERMISSIONS);
    return getAccess();
  },
  async readWeights(from, until) {
    const samples: HealthSample[] = [];
    let pageToken: string | undefined;
    do {
      const page = await HealthConnect.readRecords('Weight', {
        timeRangeFilter: {
          operator: 'between',
          startTime: new Date(from).toISOString(),
          endTime: new Date(until).toISOString(),
        },
        pageSize: MAX_RECORDS_PER_REQUEST,
        pageToken,
      });
      for (const { time, weight, metadata } of page.records) {
        samples.push({
          at: Date.parse(time),
          kg: weight.inKilograms,
          isOwn: metadata?.dataOrigin === Constants.expoConfig?.android?.package,
        });
      }
      pageToken = page.pageToken;
    } while (pageToken);
    return samples;
  },
  addWeights: upsertWeights,
  updateWeights: upsertWeights,
  async deleteWeights(entryIds) {
    for (const batch of chunk(entryIds, MAX_RECORDS_PER_REQUEST)) {
      await HealthConnect.deleteRecordsByUuids('Weight', [], batch);
    }
  },
};
