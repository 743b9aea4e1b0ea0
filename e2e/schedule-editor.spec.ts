import { buildCourse, buildDoseLog } from '../apps/mobile/test/support/record-builders';
import type { AppDriver } from './support/app-driver';
import { expect, test } from './support/fixtures';
import { fillVialForm, waitForHome } from './support/vial-steps';

function getNextDoses(app: AppDriver) {
  return app.page.getByRole('list', { name: 'Next doses' }).getByRole('listitem');
}

test.describe('a new schedule', () => {
  test.beforeEach(({ app }) => app.launchApp({ route: '/vial/new' }));

  test('is read back in one sentence', async ({ app }) => {
    await fillVialForm(app, {
      scheduleType: 'Weekly',
      weekdays: ['Friday', 'Monday', 'Wednesday'],
      times: ['21:30', '07:00'],
      lastDay: [26],
    });
    const sentence =
      'Every Monday, Wednesday and Friday at 07:00 and 21:30, from 1 Feb 2027 to 26 Feb 2027.';
    await expect(app.getText(sentence)).toBeVisible();
  });

  test('previews days on and days off', async ({ app }) => {
    await fillVialForm(app, { scheduleType: 'Custom' });
    await app.page.getByRole('switch', { name: 'Days on and days off' }).click();
    await app.getField('Days on (days)').fill('2');
    await app.getField('Days off (days)').fill('3');
    await expect(getNextDoses(app)).toContainText(['Today', 'Tomorrow', '6 Feb', '7 Feb']);
  });

  test('shows an error and no preview for an interval of 3.5', async ({ app }) => {
    await fillVialForm(app, { scheduleType: 'Every few days', intervalDays: '3.5' });
    await expect(app.getText('Enter a whole number from 1 to 365.')).toBeVisible();
    await expect(getNextDoses(app)).toHaveCount(0);
  });

  test('counts the doses that a past start has missed', async ({ app }) => {
    await fillVialForm(app, { scheduleType: 'Daily', firstDay: [29, -1] });
    await expect(app.getText('3 past doses will count as missed')).toBeVisible();
  });
});

test.describe("an edit after today's dose", () => {
  const { vial, records } = buildCourse();
  const doseLog = [buildDoseLog(vial, '2027-02-01T08:00:00-05:00')];

  test.beforeEach(({ app }) =>
    app.launchApp({ records: [records, { doseLog }], route: `/vial/${vial.id}/edit` }),
  );

  test('applies from the date that it names', async ({ app }) => {
    await fillVialForm(app, { times: ['20:00'] });
    await expect(app.getText(/Applies from Tuesday,? 2 February 2027/)).toBeVisible();
    await app.pressButton('Save changes');
    await waitForHome(app);
    expect(await app.callApi('readRecords', 'scheduleVersion')).toMatchObject([
      { from: '2027-02-01', times: ['08:00'] },
      { from: '2027-02-02', times: ['20:00'] },
    ]);
  });

  test('shows a short gap before saving', async ({ app }) => {
    await fillVialForm(app, { times: ['02:00'] });
    await app.pressButton('Save changes');
    await expect(app.page.getByRole('alertdialog')).toContainText('18 h apart');
  });

  test('says what a corrected first day regrades', async ({ app }) => {
    await fillVialForm(app, { firstDay: [30, -1] });
    await app.pressButton('Save changes');
    await expect(app.page.getByRole('alertdialog')).toContainText(
      '2 past doses will count as missed',
    );
    await app.pressButton('Correct the first day');
    await expect(app.getText('33%').first()).toBeVisible();
  });
});

test("a schedule in another zone is previewed in the phone's time", async ({ app }) => {
  const { vial, records } = buildCourse({ schedule: { timeZone: 'Asia/Tokyo' } });
  await app.launchApp({ records: [records], route: `/vial/${vial.id}/edit` });
  await expect(app.getText('This schedule is in Tokyo time.')).toBeVisible();
  await expect(getNextDoses(app).first()).toHaveText('Today18:00');
});

test.describe('in a German locale', () => {
  test.use({ locale: 'de-DE' });

  test('the schedule’s sentence has English weekdays', async ({ app }) => {
    await app.launchApp({ route: '/vial/new' });
    await fillVialForm(app, { scheduleType: 'Weekly', weekdays: ['Monday', 'Thursday'] });
    await expect(app.getText('Every Monday and Thursday at 08:00')).toBeVisible();
  });
});
