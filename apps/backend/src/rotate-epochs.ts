import { createDatabase } from './infrastructure/database/database';
import { migrateDatabase } from './infrastructure/database/migrate';
import { PostgresSyncStore } from './infrastructure/sync/postgres-sync-store';
import { runCommand } from './run-command';
import { databaseSettingsSchema, parseSettings } from './settings';

runCommand(async () => {
  const { DATABASE_URL } = parseSettings(databaseSettingsSchema, process.env);
  await migrateDatabase(DATABASE_URL);
  const database = createDatabase(DATABASE_URL);
  const groupCount = await new PostgresSyncStore(database).rotateEpochs();
  await database.$client.end();
  console.log(`Groups with a new epoch: ${groupCount}`);
});
