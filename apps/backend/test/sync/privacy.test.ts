import { afterAll, expect, it, vi } from 'vitest';
import { createHttpSyncClient } from '../../../mobile/src/services/http-sync-client';
import {
  buildCourse,
  buildDoseLog,
  DEFAULT_NOW,
} from '../../../mobile/test/support/record-builders';
import { createPairedDevices, syncDevices } from '../../../mobile/test/support/sync-device';
import { startTestBackend } from '../support/backend';
import { dumpTables } from '../support/backup';
import { buildSealedRecord, createToken } from '../support/sync-requests';

const backend = await startTestBackend();
afterAll(backend.close);
const client = createHttpSyncClient(backend.url);

it('shows no compound, note, dose, key or token in a dump of the database', async () => {
  const [device] = await createPairedDevices(client, 1);
  const { vial } = buildCourse({ vial: { compoundId: 'semaglutide', doseMcg: 237.5 } });
  await device.saveRecords('vial', vial);
  await device.saveRecords('doseLog', buildDoseLog(vial, DEFAULT_NOW, { note: 'Felt dizzy' }));
  await syncDevices(device);
  const { token } = await device.getCredentials();
  const secrets = [
    'semaglutide',
    'Felt dizzy',
    '237.5',
    'doseLog',
    token,
    await device.engine.findGroupKey(),
  ];

  const dump = await dumpTables(backend.database);
  const decodedData = JSON.parse(dump.sync_records).map(({ data }) => atob(data));
  const dumpText = [...Object.values(dump), ...decodedData].join('\n');

  expect(dumpText).toContain(vial.id);
  expect(secrets.filter((secret) => dumpText.includes(secret))).toEqual([]);
});

it('logs no token or record when a query fails', async () => {
  const token = createToken();
  const record = buildSealedRecord({ updatedAt: 7 });
  await backend.database.query('ALTER TABLE sync_records ADD CHECK (updated_at <> 7)');

  await expect(client.pushRecords(token, [record])).rejects.toMatchObject({ status: 500 });

  const CHECK_VIOLATION_CODE = '23514';
  await vi.waitFor(() => expect(backend.getOutput()).toContain(CHECK_VIOLATION_CODE), 10_000);
  expect(
    [token, record.id, record.data.slice(0, 16)].filter((text) =>
      backend.getOutput().includes(text),
    ),
  ).toEqual([]);
});
