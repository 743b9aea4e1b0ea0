import { randomUUID } from 'node:crypto';
import { buildCourse, buildDoseLog } from '../apps/mobile/test/support/record-builders';
import type { AppDriver, LaunchOptions } from './support/app-driver';
import { expect, test } from './support/fixtures';
import { getHomeCard, readDoseLogs } from './support/home-steps';

function openLogDose(
  app: AppDriver,
  { course, records } = buildCourse(),
  options: LaunchOptions = {},
) {
  return app.launchApp({
    ...options,
    records: [records, ...(options.records ?? [])],
    route: `/dose/new?courseId=${course.id}`,
  });
}

test('the form saves the entered amount, time, site and note', async ({ app, page }) => {
  await openLogDose(app);
  await app.getField('Dose (mcg)').fill('300');
  await app.selectTime('Time', '07:30');
  await app.pressButton('Site: Abdomen, upper left');
  await page
    .getByRole('dialog')
    .getByLabel(/^Thigh, left/)
    .click();
  await app.pressButton('Done');
  await app.getField('Note').fill('After breakfast');
  await app.pressButton('Save dose');

  await expect(getHomeCard(app)).toContainText(/08:00 taken.*1\.88 mL/);
  expect(await readDoseLogs(app)).toMatchObject([
    {
      doseMcg: 300,
      takenAt: Date.parse('2027-02-01T07:30-05:00'),
      siteId: 'thigh-left',
      note: 'After breakfast',
    },
  ]);
});

test('a time in the future is refused', async ({ app }) => {
  await openLogDose(app);
  await app.selectTime('Time', '09:00');
  await app.pressButton('Save dose');
  await expect(app.getText(/^Not saved/)).toBeVisible();
  await expect(app.getText(/^This time is in the future/)).toBeVisible();
  expect(await readDoseLogs(app)).toEqual([]);
});

test('an empty dose is refused', async ({ app }) => {
  await openLogDose(app);
  await app.getField('Dose (mcg)').fill('');
  await expect(app.getText('Enter an amount in mcg.')).toBeHidden();
  await app.pressButton('Save dose');
  await expect(app.getText('Enter an amount in mcg.')).toBeVisible();
});

test('a dose larger than the vial is refused until its unit is corrected', async ({ app }) => {
  await openLogDose(app);
  await app.getField('Dose (mcg)').fill('50');
  await app.selectOption('mg');
  await app.pressButton('Save dose');
  await expect(app.getText('More than the whole vial.')).toBeVisible();
  await app.selectOption('mcg');
  await expect(app.getText('More than the whole vial.')).toBeHidden();
  await app.pressButton('Save dose');
  await expect.poll(() => readDoseLogs(app)).toMatchObject([{ doseMcg: 50 }]);
});

test('a second dose within six hours is not logged after Cancel', async ({ app, page }) => {
  const course = buildCourse();
  await openLogDose(app, course, {
    records: [{ doseLog: [buildDoseLog(course.vial, '2027-02-01T07:45:00-05:00')] }],
  });
  await app.pressButton('Save dose');
  await expect(page.getByRole('alertdialog', { name: 'Log another?' })).toContainText(
    'Already logged at 07:45.',
  );
  await app.pressButton('Cancel');
  await expect(app.getButton('Save dose')).toBeEnabled();
  expect(await readDoseLogs(app)).toHaveLength(1);
});

test('between two weekly doses the form warns before Save is pressed', async ({ app, page }) => {
  const course = buildCourse({ schedule: { type: 'weekly', weekdays: [1] } });
  await openLogDose(app, course, {
    now: '2027-02-05T08:00:00-05:00',
    records: [{ doseLog: [buildDoseLog(course.vial, '2027-02-01T08:00:00-05:00')] }],
  });
  await expect(
    page.getByRole('alert').filter({ hasText: 'No scheduled dose is due' }),
  ).toContainText('Last dose: Mon 1 Feb, 08:00');
});

test('a dose logged as the next one, early, is not due the next morning', async ({ app, page }) => {
  await openLogDose(app, buildCourse(), { now: '2027-02-01T23:30:00-05:00' });
  await app.selectTime('Time', '23:00');
  await app.pressButton('Save dose');
  await expect(page.getByRole('alertdialog').getByRole('button')).toHaveText([
    'Today, 08:00 (15 h late)',
    'Tomorrow, 08:00 (9 h early)',
    'Extra dose',
    'Cancel',
  ]);
  await app.pressButton('Tomorrow, 08:00 (9 h early)');
  await app.getButton('Undo').waitFor();
  await app.setTime('2027-02-02T08:00:00-05:00');
  await expect(getHomeCard(app)).toContainText('08:00 taken early');
});

test('a late dose changed to extra leaves the scheduled dose missed', async ({ app }) => {
  await openLogDose(app, buildCourse(), { now: '2027-02-01T15:00:00-05:00' });
  await app.pressButton(/^Counts as: Today, 08:00 \(7 h.* late\)/);
  await app.selectOption('Extra dose');
  await app.pressButton('Save dose');
  await app.pressButton('Log anyway');
  await expect(getHomeCard(app)).toContainText(/08:00 missed.*1\.9 mL/);
});

test('a late every-3-days dose offers to count from its day', async ({ app }) => {
  const course = buildCourse({ schedule: { type: 'everyNDays', intervalDays: 3 } });
  await openLogDose(app, course, { now: '2027-02-02T09:00:00-05:00' });
  await app.pressButton('Save dose');
  await app.pressButton('Log anyway');
  await app.pressButton('Count from this dose');
  await expect(getHomeCard(app)).toContainText(/Next dose\s*Fri 5 Feb, 08:00/);
});

test('back-dating a dose selects the vial that was then in use', async ({ app }) => {
  const course = buildCourse();
  const successor = {
    ...course.vial,
    id: randomUUID(),
    previousVialId: course.vial.id,
    waterMl: 1,
    createdAt: Date.parse('2027-02-02T07:00:00-05:00'),
  };
  await openLogDose(app, course, {
    now: '2027-02-02T08:05:00-05:00',
    records: [{ vial: [successor] }],
  });
  await expect(app.getText(/^5 mg in 1 mL, mixed/)).toBeVisible();
  await app.selectDate('Date', 1);
  await app.pressButton('Save dose');
  await expect
    .poll(() => readDoseLogs(app))
    .toMatchObject([{ vialId: course.vial.id, waterMl: 2 }]);
});

test('choosing another compound replaces the typed amount with its saved dose', async ({ app }) => {
  const otherCourse = buildCourse({
    vial: { customName: 'Peptide B', doseMcg: 1000, doseUnit: 'mg' },
  });
  await openLogDose(app, buildCourse(), { plan: 'lifetime', records: [otherCourse.records] });
  await app.getField('Dose (mcg)').fill('300');
  await app.pressButton('Vial: Peptide A');
  await app.selectOption(/^Peptide B/);
  await expect(app.getField('Dose (mg)')).toHaveValue('1');
});

test('a failed save keeps the form', async ({ app }) => {
  await openLogDose(app);
  await app.getField('Note').fill('After breakfast');
  await app.callApi('setDevState', { failsDatabaseWrites: true });
  await app.pressButton('Save dose');
  await expect(app.getHeading('Could not save')).toBeVisible();
  await app.pressButton('OK');
  await expect(app.getField('Note')).toHaveValue('After breakfast');
});

test('closing the form with a typed note asks first', async ({ app }) => {
  await openLogDose(app);
  await app.getField('Note').fill('After breakfast');
  await app.pressButton('Close');
  await expect(app.getHeading('Discard your changes?')).toBeVisible();
});

test('a malformed link leads to the choice of a vial', async ({ app }) => {
  await app.launchApp({ records: [buildCourse().records], route: '/dose/new?takenAt=soon' });
  await app.pressButton('Choose a vial');
  await app.pressButton(/^Peptide A/);
  await expect(app.getField('Dose (mcg)')).toHaveValue('250');
});
