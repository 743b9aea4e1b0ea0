import { randomUUID } from 'node:crypto';
import { addDays } from '@drawline/core/time';
import { range } from 'es-toolkit/math';
import {
  buildCourse,
  buildDoseLog,
  DEFAULT_NOW,
} from '../apps/mobile/test/support/record-builders';
import type { AppDriver } from './support/app-driver';
import { expect, test } from './support/fixtures';
import { getHomeCard, scrollUntilVisible } from './support/home-steps';

async function openLoggedDose(app: AppDriver) {
  const { vial, records } = buildCourse();
  await app.launchApp({ records: [records, { doseLog: [buildDoseLog(vial, DEFAULT_NOW)] }] });
  await app.pressButton('Dose history');
  await app.pressButton(/^Peptide A 08:05/);
}

test('the history lists the logs of an archived vial', async ({ app }) => {
  const { course, vial, records } = buildCourse();
  const archive = {
    id: randomUUID(),
    courseId: course.id,
    vialId: vial.id,
    archivedAt: Date.parse(DEFAULT_NOW),
  };
  const log = buildDoseLog(vial, DEFAULT_NOW, { siteId: 'thigh-left' });
  await app.launchApp({ records: [records, { vialArchive: [archive], doseLog: [log] }] });
  await app.pressButton('Dose history');
  await expect(
    app.getButton('Peptide A 08:05 250 mcg · 10 units on time Thigh, left'),
  ).toBeVisible();
});

test('an edited dose shows in the history', async ({ app }) => {
  await openLoggedDose(app);
  await app.getField('Dose (mcg)').fill('500');
  await app.pressButton('Save dose');
  await expect(app.getButton(/^Peptide A 08:05/)).toContainText('500 mcg · 20 units');
});

test('deleting a dose restores the level', async ({ app }) => {
  await openLoggedDose(app);
  await app.pressButton('Delete dose');
  await app.pressButton('Delete');
  await expect(app.getHeading('No doses to show')).toBeVisible();
  await app.pressButton('Back');
  await expect(getHomeCard(app)).toContainText('2 mL · 20 doses left');
});

test('the free plan’s history ends at the thirtieth day', async ({ app }) => {
  const { vial, records } = buildCourse({ schedule: { startDate: '2027-01-01' } });
  const logs = range(32).map((dayIndex) =>
    buildDoseLog(vial, `${addDays('2027-01-01', dayIndex)}T08:00:00-05:00`),
  );
  await app.launchApp({ records: [records, { doseLog: logs }], route: '/history' });
  await scrollUntilVisible(app, app.getHeading('Sun 3 Jan'));
  await expect(app.getHeading('Sat 2 Jan')).toBeHidden();
  await expect(app.getButton('See your whole history')).toBeVisible();
});

test('an unknown dose id shows a message', async ({ app }) => {
  await app.launchApp({ route: '/dose/unknown' });
  await expect(app.getHeading('This dose is not in your history')).toBeVisible();
});
