import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { afterAll, expect, it } from 'vitest';
import { createHttpSyncClient } from '../../../mobile/src/services/http-sync-client';
import { buildCourse } from '../../../mobile/test/support/record-builders';
import { createPairedDevices, syncDevices } from '../../../mobile/test/support/sync-device';
import { startTestBackend } from '../support/backend';
import { dumpTables, restoreTables } from '../support/backup';

const backend = await startTestBackend();
afterAll(backend.close);

it('recovers a record that a restored backup lacks, after the rotate-epochs command', async () => {
  const [first, second] = await createPairedDevices(createHttpSyncClient(backend.url));
  const backup = await dumpTables(backend.database);
  const { vial } = buildCourse();
  await first.saveRecords('vial', vial);
  await syncDevices(first);

  await restoreTables(backend.database, backup);
  await promisify(execFile)('npm', ['run', 'rotate-epochs', '--no-update-notifier'], {
    env: { ...process.env, DATABASE_URL: backend.database.url },
  });
  await syncDevices(first, second);

  expect(await second.findRecord('vial', vial.id)).toMatchObject(vial);
});
