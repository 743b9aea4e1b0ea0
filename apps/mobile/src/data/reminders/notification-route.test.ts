import { FREE_ENTITLEMENT } from '@drawline/core/plans';
import { createNotificationId } from '@drawline/core/reminders';
import { expect, it } from 'vitest';
import { type RecordSet, saveRecordSets } from '../../../dev/sample-data/record-set';
import {
  buildCourse,
  buildDoseLog,
  DEFAULT_NOW,
  DEFAULT_TIME_ZONE,
} from '../../../test/support/record-builders';
import { createTestDatabase } from '../../../test/support/test-database';
import { updateSettings } from '../settings/settings-store';
import { readNotificationRoute } from './notification-route';

const DOSE_AT = Date.parse('2027-02-01T08:00-05:00');
const REMINDER_ID = createNotificationId('dose', DOSE_AT);
const courseA = buildCourse();
const courseB = buildCourse({ setUpAt: '2027-01-31T23:00Z' });

async function resolveTap(notificationId: string, records: RecordSet = {}, now = DEFAULT_NOW) {
  const { database } = await createTestDatabase();
  await saveRecordSets(database, [courseA.records, courseB.records, records]);
  await database.write((transaction) =>
    updateSettings(transaction, { entitlement: { ...FREE_ENTITLEMENT, plan: 'lifetime' } }),
  );
  const deviceTime = { now: Date.parse(now), timeZone: DEFAULT_TIME_ZONE };
  return database.read((orm) => readNotificationRoute(orm, notificationId, deviceTime));
}

it('opens Log dose for the course whose dose is not logged yet', async () => {
  const doseLog = [buildDoseLog(courseA.vial, DEFAULT_NOW)];
  expect(await resolveTap(REMINDER_ID, { doseLog })).toBe(
    `/dose/new?courseId=${courseB.course.id}&scheduledFor=${DOSE_AT}`,
  );
});

it('opens Home when every dose of the reminder is logged', async () => {
  const doseLog = [courseA, courseB].map(({ vial }) => buildDoseLog(vial, DEFAULT_NOW));
  expect(await resolveTap(REMINDER_ID, { doseLog })).toBe('/');
});

it('does not preselect the occurrence of a reminder from the previous day', async () => {
  expect(await resolveTap(REMINDER_ID, {}, '2027-02-02T08:05-05:00')).toBe(
    `/dose/new?courseId=${courseA.course.id}`,
  );
});

it('opens the vial of a low-supply alert', async () => {
  const { id } = courseA.vial;
  expect(await resolveTap(createNotificationId('low-supply', id))).toBe(`/vial/${id}`);
});

it('opens Home for an unknown id', async () => {
  expect(await resolveTap('unknown')).toBe('/');
});
