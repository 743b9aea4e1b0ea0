import { addDays } from '@drawline/core/time';
import type { Page } from '@playwright/test';
import {
  buildCourse,
  buildDoseLog,
  DEFAULT_DATE,
} from '../apps/mobile/test/support/record-builders';
import type { AppDriver } from './support/app-driver';
import { expect, test } from './support/fixtures';

const NOW = '2027-02-03T09:00-05:00';

function getFigures(page: Page) {
  return page.getByRole('group', { name: /^Streak:/ });
}

function getDay(page: Page, dayAndMonth: string) {
  return page.getByRole('radio', { name: new RegExp(` ${dayAndMonth} `) });
}

/** Builds a daily 08:00 course whose first `loggedDayCount` doses were taken on time. */
function buildLoggedCourse(customName: string, startDate: string, loggedDayCount: number) {
  const { vial, records } = buildCourse({
    vial: { customName, vialMg: 50, waterMl: 10, shelfLifeDays: 365 },
    schedule: { startDate },
  });
  const doseLog = Array.from({ length: loggedDayCount }, (_, dayIndex) =>
    buildDoseLog(vial, `${addDays(startDate, dayIndex)}T08:00-05:00`),
  );
  return { ...records, doseLog };
}

/** Opens Adherence with the doses of 1 and 3 February taken and that of 2 February missed. */
async function launchWithMissedDose(app: AppDriver) {
  const records = buildLoggedCourse('Peptide A', DEFAULT_DATE, 3);
  records.doseLog.splice(1, 1);
  await app.launchApp({ now: NOW, records: [records], route: '/adherence' });
}

async function openDose(app: AppDriver, dayAndMonth: string) {
  await getDay(app.page, dayAndMonth).click();
  await app.pressButton(/^Peptide A 08:00/);
}

test('check 9: every 3 days for 12 days gives a streak of 4 and 100%, and rest days reset nothing', async ({
  app,
  page,
}) => {
  const { records } = buildCourse({ schedule: { type: 'everyNDays', intervalDays: 3 } });
  await app.launchApp({ records: [records] });
  const expectedStreaks = [1, 1, 1, 2, 2, 2, 3, 3, 3, 4, 4, 4];

  for (const [dayIndex, expectedStreak] of expectedStreaks.entries()) {
    const date = addDays(DEFAULT_DATE, dayIndex);
    const expectedName = new RegExp(`Streak: ${expectedStreak},.* 7 days: 100%.* 30 days: 100%`);
    if (dayIndex % 3 === 0) {
      await app.setTime(`${date}T08:05-05:00`);
      await app.pressButton(dayIndex === 0 ? 'Log now' : 'Log 08:00 dose of Peptide A');
      await expect(app.getButton(/^Adherence/)).toHaveAccessibleName(expectedName);
    }
    await app.setTime(`${date}T21:00-05:00`);
    await expect(app.getButton(/^Adherence/)).toHaveAccessibleName(expectedName);
  }

  await app.pressButton(/^Adherence/);
  await expect(getFigures(page)).toHaveAccessibleName(
    'Streak: 4, best 4. 7 days: 100%, 2 of 2. 30 days: 100%, 4 of 4.',
  );
  await expect(getDay(page, '12 February')).toHaveAccessibleName(/today: Rest day$/);
});

test('logging a forgotten dose at its time repairs the streak', async ({ app, page }) => {
  await launchWithMissedDose(app);
  await expect(getFigures(page)).toHaveAccessibleName(/^Streak: 1,/);
  await openDose(app, '2 February');
  await app.pressButton('Log this dose');
  await app.pressButton('Save dose');
  await expect(getFigures(page)).toHaveAccessibleName(/^Streak: 3,/);
  await expect(getDay(page, '2 February')).toHaveAccessibleName(/On time$/);
});

test('a dose can be skipped and unskipped', async ({ app, page }) => {
  await launchWithMissedDose(app);
  await openDose(app, '2 February');
  await app.pressButton('Skip dose');
  await expect(getDay(page, '2 February')).toHaveAccessibleName(/Skipped$/);
  await openDose(app, '2 February');
  await app.pressButton('Unskip dose');
  await expect(getDay(page, '2 February')).toHaveAccessibleName(/Missed$/);
});

test('deleting a dose makes its day missed', async ({ app, page }) => {
  await launchWithMissedDose(app);
  await openDose(app, '1 February');
  await app.pressButton('Delete dose');
  await app.pressButton('Delete');
  await expect(getDay(page, '1 February')).toHaveAccessibleName(/Missed$/);
});

test('a delay ignores the seconds of the log', async ({ app }) => {
  const records = buildLoggedCourse('Peptide A', DEFAULT_DATE, 1);
  const doseLog = [
    {
      ...records.doseLog[0],
      scheduledFor: Date.parse('2027-02-01T08:00:00-05:00'),
      takenAt: Date.parse('2027-02-01T15:00:30-05:00'),
    },
  ];
  await app.launchApp({ now: NOW, records: [{ ...records, doseLog }], route: '/adherence' });
  await getDay(app.page, '1 February').click();
  await expect(app.getButton(/^Peptide A 08:00 7 h late/)).toBeVisible();
});

test('editing a dose to 7 h after its time makes it late', async ({ app }) => {
  await launchWithMissedDose(app);
  await openDose(app, '1 February');
  await app.pressButton('Edit dose');
  await app.selectTime('Time', '15:00');
  await app.pressButton('Save dose');
  await expect(app.getButton(/^Peptide A 08:00 7 h late/)).toBeVisible();
});

test('each course has its own figures', async ({ app, page }) => {
  const records = [
    buildLoggedCourse('Peptide A', DEFAULT_DATE, 3),
    buildLoggedCourse('Peptide B', DEFAULT_DATE, 1),
  ];
  await app.launchApp({ now: NOW, plan: 'lifetime', records, route: '/adherence' });
  await expect(getFigures(page)).toHaveAccessibleName(/^Streak: 1, best 3. 7 days: 80%, 4 of 5/);
  await app.pressButton('Showing: Whole stack');
  await app.selectOption(/^Peptide B/);
  await expect(getFigures(page)).toHaveAccessibleName(/^Streak: 0, best 1. 7 days: 50%, 1 of 2/);
});

test('a locked course leaves the totals', async ({ app, page }) => {
  const records = [
    buildLoggedCourse('Peptide A', '2027-01-31', 4),
    buildLoggedCourse('Peptide B', DEFAULT_DATE, 0),
  ];
  await app.launchApp({ now: NOW, records });
  await app.pressButton(/^Adherence. Streak: 4,/);
  await expect(getFigures(page)).toHaveAccessibleName(/7 days: 100%, 4 of 4/);
  await expect(app.getText('Leaves out 1 locked vial.')).toBeVisible();
});

test.describe('with 60 days of history on the free tier', () => {
  test.beforeEach(async ({ app }) => {
    await app.launchApp({
      now: NOW,
      records: [buildLoggedCourse('Peptide A', '2026-12-06', 60)],
      route: '/adherence',
    });
  });

  test('the trend stops at 30 days and the streak does not', async ({ page }) => {
    await expect(getFigures(page)).toHaveAccessibleName(/^Streak: 60,/);
    await expect(page.getByRole('group', { name: /^\d+ \w+ – / }).last()).toHaveAccessibleName(
      '5 Jan – 10 Jan: 100%, 6 of 6',
    );
  });

  test('a day older than 30 days opens the Paywall', async ({ app, page }) => {
    await app.pressButton('Previous month');
    await expect(getDay(page, '5 January')).toHaveAccessibleName(/On time$/);
    await getDay(page, '4 January').click();
    await expect(app.getButton('Restore purchases')).toBeVisible();
  });
});

test('a link to an unknown course offers the whole stack', async ({ app, page }) => {
  await app.launchApp({ records: [buildCourse().records], route: '/adherence?courseId=unknown' });
  await app.pressButton('Show the whole stack');
  await expect(getFigures(page)).toBeVisible();
});
