import type { AppDriver } from './support/app-driver';
import { expect, test } from './support/fixtures';
import { getHomeCard } from './support/home-steps';
import {
  editVial,
  pauseSchedule,
  replaceVial,
  resumeSchedule,
  saveNewVial,
} from './support/vial-steps';

/** `scheduledAt` is an ISO time with the offset of the device's zone. */
async function logDueDose(app: AppDriver, scheduledAt: string) {
  const clockTime = scheduledAt.slice(11, 16);
  await app.setTime(scheduledAt);
  await app.pressButton(`Log ${clockTime} dose of Peptide A`);
  await expect(getHomeCard(app)).toContainText(`${clockTime} taken`);
}

test('a weekly course keeps its streak through twelve weeks of changes', async ({ app }) => {
  test.slow();

  await test.step('weeks 1 and 2: set-up', async () => {
    await app.launchApp({ now: '2027-02-01T07:50-05:00' });
    await app.pressButton('Add your first vial');
    await saveNewVial(app, {
      vial: '10',
      doseUnit: 'mg',
      dose: '1',
      scheduleType: 'Weekly',
      weekdays: ['Monday'],
    });
    await app.pressButton('Log now');
    await expect(getHomeCard(app)).toContainText('08:00 taken');
    await logDueDose(app, '2027-02-08T08:00-05:00');
  });

  await test.step('weeks 3 and 4: a dose increase', async () => {
    await editVial(app, 'Peptide A', { dose: '2' });
    await expect(getHomeCard(app)).toContainText('40 units (was 20)');
    await logDueDose(app, '2027-02-15T08:00-05:00');
    await logDueDose(app, '2027-02-22T08:00-05:00');
  });

  await test.step('week 5: a second vial with less water', async () => {
    await app.setTime('2027-02-27T12:00-05:00');
    await replaceVial(app, 'Peptide A', { water: '1' });
    await expect(getHomeCard(app)).toContainText('20 units (was 40)');
    await logDueDose(app, '2027-03-01T08:00-05:00');
  });

  await test.step('week 6: a changed hour', async () => {
    await editVial(app, 'Peptide A', { times: ['19:00'] });
    await expect(getHomeCard(app)).toContainText('Mon 8 Mar, 19:00');
    await logDueDose(app, '2027-03-08T19:00-05:00');
  });

  await test.step('week 7: daylight saving time', () => logDueDose(app, '2027-03-15T19:00-04:00'));

  await test.step('week 8: a pause', async () => {
    await app.setTime('2027-03-20T12:00-04:00');
    await pauseSchedule(app, 'Peptide A');
    await app.setTime('2027-03-24T12:00-04:00');
    await resumeSchedule(app, 'Peptide A');
  });

  await test.step('week 9: a third vial', async () => {
    await replaceVial(app, 'Peptide A');
    await expect(getHomeCard(app)).toContainText('Expires 21 Apr');
    await logDueDose(app, '2027-03-29T19:00-04:00');
  });

  await test.step('weeks 10 to 12: a move to Tokyo', async () => {
    await app.setTime('2027-04-01T12:00+09:00');
    await app.callApi('setDevState', { timeZone: 'Asia/Tokyo' });
    await expect(app.getText(/^Two doses would be 6 days 11 h apart/)).toBeVisible();
    await app.pressButton('Move to local time');
    await expect(getHomeCard(app)).toContainText('Mon 5 Apr, 19:00');
    await logDueDose(app, '2027-04-05T19:00+09:00');
    await logDueDose(app, '2027-04-12T19:00+09:00');
    await logDueDose(app, '2027-04-19T19:00+09:00');
  });

  await expect(app.getButton(/^Adherence/)).toHaveAccessibleName(
    'Adherence. Streak: 11, best 11. 7 days: 100%, 1 of 1. 30 days: 100%, 4 of 4.',
  );
});
