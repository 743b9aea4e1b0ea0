import { delay } from 'es-toolkit/promise';
import { randomUUID } from 'expo-crypto';
import type { SyncClient } from '../../src/services/sync-client';
import { useDevState } from '../dev-state';
import { createInMemorySyncServer } from './sync-server';

const SLOW_REPLY_DELAY_MS = 3000;

const server = createInMemorySyncServer(randomUUID);

async function callServer<Reply>(
  sendRequest: () => Promise<Reply>,
  signal?: AbortSignal,
): Promise<Reply> {
  const { syncMode, isAirplaneMode } = useDevState.getState();
  await delay(syncMode === 'slow' ? SLOW_REPLY_DELAY_MS : 0, { signal });
  if (isAirplaneMode) throw new Error('isAirplaneMode is set');
  if (syncMode === 'fail') throw new Error('syncMode is "fail"');
  return sendRequest();
}

export const syncStandIn: SyncClient = {
  pushRecords: (token, records, signal) =>
    callServer(() => server.pushRecords(token, records), signal),
  pullRecords: (token, since, signal) => callServer(() => server.pullRecords(token, since), signal),
  eraseGroup: (token) => callServer(() => server.eraseGroup(token)),
};
