import type { Vial } from '@drawline/core/records';
import { listOccurrences } from '@drawline/core/schedule';
import { getToday } from '@drawline/core/time';
import type { SeededRandom } from '../../../../mobile/dev/sample-data/seeded-random';
import {
  pauseCourse,
  resumeCourse,
  skipOccurrence,
  unskipOccurrence,
} from '../../../../mobile/src/data/courses/course-commands';
import { readCourseSchedule } from '../../../../mobile/src/data/courses/course-reads';
import type { Transaction } from '../../../../mobile/src/data/database/database';
import { deleteDoseLog, saveDoseLog } from '../../../../mobile/src/data/dose-logs/commands';
import { doseLogs } from '../../../../mobile/src/data/schema';
import {
  correctLevel,
  replaceVial,
  updateVial,
} from '../../../../mobile/src/data/vials/vial-commands';
import { readCurrentVials } from '../../../../mobile/src/data/vials/vial-summary';
import { buildDoseLog } from '../../../../mobile/test/support/record-builders';

/** The date that each log names, by log id, for the logs that no device has deleted. */
export type KeptLogDates = Map<string, string>;

async function listVialActions(
  transaction: Transaction,
  vial: Vial,
  random: SeededRandom,
  keptLogDates: KeptLogDates,
) {
  const { now } = transaction;
  const { courseId } = vial;
  const today = getToday(transaction);
  const { versions } = await readCourseSchedule(transaction.orm, courseId);
  const [{ at: scheduledFor }] = listOccurrences(versions, today, today);
  const rule = versions.at(-1);
  const noChange = { initialRule: rule, rule, correctsStartDate: false };
  const timeChange = {
    ...noChange,
    rule: { ...rule, times: [random.pickItem(['06:00', '13:00', '22:00'])] },
  };

  async function logDose() {
    const log = buildDoseLog(vial, new Date(now).toISOString(), {
      id: random.createUuid(),
      scheduledFor,
    });
    await saveDoseLog(transaction, log);
    keptLogDates.set(log.id, today);
  }

  return [
    logDose,
    logDose,
    logDose,
    () => updateVial(transaction, vial.id, { doseMcg: random.getInteger(100, 500) }, noChange),
    () =>
      replaceVial(transaction, vial.id, { ...vial, waterMl: random.getInteger(2, 4) }, noChange),
    () => correctLevel(transaction, vial.id, random.getInteger(1, 2)),
    () => pauseCourse(transaction, courseId, { from: now, until: null }),
    () => resumeCourse(transaction, courseId),
    () => skipOccurrence(transaction, courseId, scheduledFor),
    () => unskipOccurrence(transaction, courseId, scheduledFor),
    () => updateVial(transaction, vial.id, {}, timeChange),
  ];
}

async function listLogActions(
  transaction: Transaction,
  random: SeededRandom,
  keptLogDates: KeptLogDates,
) {
  const log = random.pickItem(await transaction.orm.select().from(doseLogs).orderBy(doseLogs.id));
  if (!log || log.takenAt > transaction.now) return [];
  return [
    () => saveDoseLog(transaction, { ...log, note: `Note ${random.getInteger(0, 999)}` }),
    () => {
      keptLogDates.delete(log.id);
      return deleteDoseLog(transaction, log.id);
    },
  ];
}

/** Runs one of the app's own commands on what the device currently has. */
export async function runRandomUserAction(
  transaction: Transaction,
  random: SeededRandom,
  keptLogDates: KeptLogDates,
) {
  const seededTransaction = { ...transaction, createUuid: () => random.createUuid() };
  const { vial } = random.pickItem(await readCurrentVials(transaction.orm));
  const runAction = random.pickItem([
    ...(await listVialActions(seededTransaction, vial, random, keptLogDates)),
    ...(await listLogActions(seededTransaction, random, keptLogDates)),
  ]);
  await runAction();
}
