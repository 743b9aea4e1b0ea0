import { randomUUID } from 'node:crypto';
import { getTableName } from 'drizzle-orm';
import { ALL_TABLES, type Database, openDatabase } from '../../src/data/database/database';
import { DEFAULT_NOW, DEFAULT_TIME_ZONE } from './record-builders';
import { createInMemorySqlite } from './sql-js';

function createManualClock(initialTime = DEFAULT_NOW, initialTimeZone = DEFAULT_TIME_ZONE) {
  const listeners = new Set<() => void>();
  let now = Date.parse(initialTime);
  let timeZone = initialTimeZone;
  return {
    getNow: () => now,
    getTimeZone: () => timeZone,
    subscribe(listener: () => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    setTime(time: string | number, nextTimeZone = timeZone) {
      now = new Date(time).getTime();
      timeZone = nextTimeZone;
      for (const listener of listeners) listener();
    },
  };
}

export async function createTestDatabase(fileBytes?: Uint8Array) {
  const services = {
    sqlite: await createInMemorySqlite(fileBytes),
    clock: createManualClock(),
    createUuid: () => randomUUID(),
  };
  return { ...services, database: await openDatabase(services) };
}

/** Returns the rows of every table, keyed by table name. */
export function readAllRows(database: Database) {
  return database.read(async (orm) => {
    const rowsByTable = {};
    for (const table of ALL_TABLES)
      rowsByTable[getTableName(table)] = await orm.select().from(table);
    return rowsByTable;
  });
}
