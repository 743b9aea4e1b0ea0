import AsyncStorage from '@react-native-async-storage/async-storage';
import { sql } from 'drizzle-orm';
import { without } from 'es-toolkit/array';
import { router } from 'expo-router';
import { useEffect } from 'react';
import type { Database } from '../../src/data/database/database';
import { useDatabase } from '../../src/data/database/hooks';
import { recordTables } from '../../src/data/schema';
import { readSettings, updateSettings } from '../../src/data/settings/settings-store';
import { listFileNames } from '../browser/files';
import { useDevState } from '../dev-state';
import { saveRecordSets } from '../sample-data/record-set';
import { grantPlan } from '../stand-ins/billing';
import { setClockTime } from '../stand-ins/clock';
import { type AutomationApi, DEV_STATE_STORAGE_KEY } from './automation-api';

function createAutomationApi(database: Database): AutomationApi {
  return {
    getDevState: () => useDevState.getState(),
    setDevState: (patch) => void useDevState.setState(patch),
    setClockTime,
    grantPlan: (plan) => grantPlan(database, plan),
    readSettings: () => database.read(readSettings),
    updateSettings: (patch) => database.write((transaction) => updateSettings(transaction, patch)),
    readRecords: (kind) => database.read((orm) => orm.select().from(recordTables[kind])),
    saveRecordSets: (recordSets) => saveRecordSets(database, recordSets),
    readRows: (statement) => database.read((orm) => orm.values(sql.raw(statement))),
    listFileNames,
    listStorageKeys: async () => without(await AsyncStorage.getAllKeys(), DEV_STATE_STORAGE_KEY),
    openRoute: (href) => router.navigate(href),
  };
}

export function AutomationBridge(): null {
  const database = useDatabase();
  useEffect(() => {
    globalThis.drawlineAutomation = createAutomationApi(database);
  }, [database]);
  return null;
}
