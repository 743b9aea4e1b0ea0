import { omit } from 'es-toolkit/object';
import { expect, test } from 'vitest';
import { saveRecordSets } from '../dev/sample-data/record-set';
import { resumeCourse, skipOccurrence } from '../src/data/courses/course-commands';
import { Database, type Transaction } from '../src/data/database/database';
import { deleteDoseLog, saveDoseLog } from '../src/data/dose-logs/commands';
import { mergeRecords } from '../src/data/sync/merge-records';
import { startMembership } from '../src/data/sync/sync-state';
import {
  archiveVial,
  correctLevel,
  createVial,
  replaceVial,
  updateVial,
} from '../src/data/vials/vial-commands';
import type { SqliteConnection } from '../src/services/sqlite';
import { buildSideEffect } from './support/progress-builders';
import { buildCourse, buildDoseLog, DEFAULT_NOW } from './support/record-builders';
import { createTestDatabase, readAllRows } from './support/test-database';

// The vial is expired, so that the free tier allows `createVial`.
const { course, vial, schedule, records } = buildCourse({
  vial: { reconstitutedAt: '2026-12-01' },
});
const log = buildDoseLog(vial, DEFAULT_NOW);
const initialRecords = {
  ...records,
  doseLog: [log],
  sideEffect: [buildSideEffect(DEFAULT_NOW, { doseLogId: log.id })],
  pause: [{ id: crypto.randomUUID(), courseId: course.id, from: course.setUpAt, until: null }],
};
const rule = omit(schedule, ['id', 'courseId', 'createdAt', 'from']);
const scheduleChange = {
  initialRule: rule,
  rule: { ...rule, times: ['09:00'] },
  correctsStartDate: false,
};
const updatedAt = Date.parse(DEFAULT_NOW) + 1;
const pulledStates = [
  {
    id: vial.id,
    updatedAt,
    kind: 'vial',
    record: { ...vial, doseMcg: 500, updatedAt },
    unknownFields: {},
  },
  { id: log.id, updatedAt, kind: 'doseLog', record: null, unknownFields: {} },
];

const COMMANDS: Record<string, (transaction: Transaction) => Promise<unknown>> = {
  createVial: (transaction) => createVial(transaction, vial, rule),
  updateVial: (transaction) => updateVial(transaction, vial.id, { doseMcg: 500 }, scheduleChange),
  replaceVial: (transaction) => replaceVial(transaction, vial.id, vial, scheduleChange),
  archiveVial: (transaction) => archiveVial(transaction, vial.id),
  correctLevel: (transaction) => correctLevel(transaction, vial.id, 1),
  saveDoseLog: (transaction) => saveDoseLog(transaction, buildDoseLog(vial, DEFAULT_NOW)),
  deleteDoseLog: (transaction) => deleteDoseLog(transaction, log.id),
  resumeCourse: (transaction) => resumeCourse(transaction, course.id),
  skipOccurrence: (transaction) => skipOccurrence(transaction, course.id, log.takenAt),
  startMembership,
  mergeRecords: (transaction) =>
    mergeRecords(transaction, { states: pulledStates, unreadable: [] }),
};

/** Rejects the call with the zero-based `failingCallIndex` and forwards all others. */
function injectFailure(connection: SqliteConnection, failingCallIndex: number): SqliteConnection {
  let callIndex = 0;
  function wrapMethod(method) {
    return (...args) =>
      callIndex++ === failingCallIndex
        ? Promise.reject(new Error('injected failure'))
        : method(...args);
  }
  return {
    executeScript: wrapMethod(connection.executeScript),
    executeStatement: wrapMethod(connection.executeStatement),
  };
}

test.each(Object.entries(COMMANDS))(
  '%s changes nothing when any one statement fails',
  async (_name, runCommand) => {
    const { database, ...services } = await createTestDatabase();
    const connection = await services.sqlite.openConnection();
    await saveRecordSets(database, [initialRecords]);
    const initialRows = await readAllRows(database);

    let isCommitted = false;
    for (let callIndex = 0; !isCommitted; callIndex++) {
      try {
        await new Database(injectFailure(connection, callIndex), services).write(runCommand);
        isCommitted = true;
      } catch (error) {
        expect((error.cause ?? error).message).toBe('injected failure');
        expect(await readAllRows(database), `call ${callIndex}`).toEqual(initialRows);
      }
    }
    expect(await readAllRows(database)).not.toEqual(initialRows);
  },
);
