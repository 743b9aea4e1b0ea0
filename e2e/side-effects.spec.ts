import { buildSideEffect } from '../apps/mobile/test/support/progress-builders';
import { buildCourse, buildDoseLog } from '../apps/mobile/test/support/record-builders';
import type { AppDriver } from './support/app-driver';
import { expect, test } from './support/fixtures';

const courseA = buildCourse();
const courseB = buildCourse({ vial: { customName: 'Peptide B' } });
const recentLog = buildDoseLog(courseA.vial, '2027-02-01T06:00:00-05:00');
const earlierLog = buildDoseLog(courseB.vial, '2027-01-28T06:00:00-05:00');
const sideEffect = buildSideEffect('2027-02-01T07:30:00-05:00', { doseLogId: recentLog.id });

test.beforeEach(async ({ app }) => {
  await app.launchApp({
    route: '/progress',
    plan: 'lifetime',
    records: [
      courseA.records,
      courseB.records,
      { doseLog: [recentLog, earlierLog], sideEffect: [sideEffect] },
    ],
  });
  await app.selectOption('Side effects');
});

async function selectLinkedDose(app: AppDriver, name: string | RegExp) {
  await app.pressButton(/^Linked dose:/);
  await app.selectOption(name);
}

test('a new side effect is linked to the last dose', async ({ app }) => {
  await app.pressButton('Add side effect');
  await app.getField('Symptom').fill('Headache');
  await app.selectOption('3');
  await app.pressButton('Save');
  await expect(app.getButton(/^Headache.*Severity 3\/5.*after Peptide A, 250 mcg/)).toBeVisible();
});

test('the default link follows an edited time', async ({ app }) => {
  await app.pressButton(/^Nausea/);
  await app.selectDate('Date', 29, -1);
  await app.pressButton('Save');
  await expect(app.getButton(/^Nausea.*25 h 30 min after Peptide B/)).toBeVisible();
});

test('the link can be changed to an earlier dose', async ({ app }) => {
  await app.pressButton(/^Nausea/);
  await selectLinkedDose(app, /^Peptide B/);
  await app.pressButton('Save');
  await expect(app.getButton(/^Nausea.*4 days 1 h after Peptide B/)).toBeVisible();
});

test('a cleared link stays cleared when the time is edited', async ({ app }) => {
  await app.pressButton(/^Nausea/);
  await selectLinkedDose(app, 'None');
  await app.selectTime('Time', '07:00');
  await app.pressButton('Save');
  await expect(app.getButton('Nausea Today, 07:00 Severity 2/5')).toBeVisible();
});

test('a link to a later dose is refused', async ({ app }) => {
  await app.pressButton(/^Nausea/);
  await selectLinkedDose(app, /^Peptide B/);
  await app.selectDate('Date', 20, -1);
  await app.pressButton('Save');
  await expect(app.getText('This dose was taken after the side effect.')).toBeVisible();
});

test('an incomplete form shows an error beside each field', async ({ app }) => {
  await app.pressButton('Add side effect');
  await app.getField('Note').fill('x'.repeat(2001));
  await app.pressButton('Save');
  await expect(app.page.getByRole('dialog').getByRole('alert')).toHaveText([
    'Enter a symptom.',
    'Choose a severity.',
    'Use at most 2000 characters.',
  ]);
});

test('deleting the last side effect shows the empty state', async ({ app }) => {
  await app.pressButton(/^Nausea/);
  await app.pressButton('Delete side effect');
  await app.pressButton('Delete');
  await expect(app.getHeading('No side effects to show')).toBeVisible();
});
