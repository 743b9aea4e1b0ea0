import { buildCourse } from '../apps/mobile/test/support/record-builders';
import type { AppDriver } from './support/app-driver';
import { expect, test } from './support/fixtures';
import { correctLevel, saveNewVial } from './support/vial-steps';

const BEFORE_DOSE = '2027-02-01T07:55:00-05:00';
const DOSE_TIME = '2027-02-01T08:00:00-05:00';

async function expectNextReminder(app: AppDriver, isoTime: string) {
  await expect
    .poll(async () => (await app.callApi('getDevState')).pendingNotifications[0])
    .toMatchObject({ title: 'Dose reminder', fireAt: Date.parse(isoTime) });
}

async function saveFirstVial(app: AppDriver) {
  await app.launchApp({ devState: { notificationPermission: 'requestable' } });
  await app.pressButton('Add your first vial');
  await saveNewVial(app, { times: ['20:00'] });
}

test('check 4: the first vial prompts for notifications, and a grant schedules the next reminder', async ({
  app,
}) => {
  await saveFirstVial(app);
  await expect(app.getHeading('Allow notifications?')).toBeVisible();

  await app.pressButton('Allow');

  await expectNextReminder(app, '2027-02-01T20:00:00-05:00');
  await expect(app.getText('Reminders are off')).toBeHidden();
});

test('check 6: 0.35 mL left at 0.1 mL per dose gives a low-supply badge and one alert', async ({
  app,
}) => {
  await app.launchApp({ records: [buildCourse().records], devState: { showsPanelButton: true } });

  await correctLevel(app, 'Peptide A', '0.35');

  const card = app.page.getByRole('group', { name: 'Peptide A', exact: true });
  await expect(card.getByText('Low supply')).toBeVisible();
  await expect(app.getButton('Notification: Low supply')).toBeVisible();

  await app.pressButton('Dismiss notification');
  await app.loadUrl('/settings');
  await app.getText(/^Set through/).waitFor();
  expect((await app.callApi('getDevState')).deliveredNotifications).toEqual([]);
});

test('a denied prompt shows a banner on Home until notifications are allowed', async ({ app }) => {
  await saveFirstVial(app);
  await app.pressButton('Deny');
  await expect(app.getText('Reminders are off')).toBeVisible();

  await app.pressButton('Open system settings');
  await app.pressButton('Allow notifications');

  await expectNextReminder(app, '2027-02-01T20:00:00-05:00');
  await expect(app.getText('Reminders are off')).toBeHidden();
});

test('logging 08:00 at 07:55 cancels that reminder and leaves 20:00', async ({ app }) => {
  const { records } = buildCourse({ schedule: { times: ['08:00', '20:00'] } });
  await app.launchApp({ now: BEFORE_DOSE, records: [records] });
  await expectNextReminder(app, DOSE_TIME);

  await app.pressButton('Log now');

  await expectNextReminder(app, '2027-02-01T20:00:00-05:00');
});

test('a tap on a due reminder opens Log dose for that occurrence', async ({ app }) => {
  await app.launchApp({
    now: BEFORE_DOSE,
    records: [buildCourse().records],
    devState: { showsPanelButton: true },
  });
  await expectNextReminder(app, DOSE_TIME);
  await app.setTime(DOSE_TIME);

  await app.pressButton('Notification: Dose reminder');
  await app.pressButton('Save dose');

  await expect
    .poll(() => app.callApi('readRecords', 'doseLog'))
    .toMatchObject([{ scheduledFor: Date.parse(DOSE_TIME) }]);
});

test.describe('Settings', () => {
  test.beforeEach(({ app }) =>
    app.launchApp({
      route: '/settings',
      records: [buildCourse().records],
      devState: { showsPanelButton: true },
    }),
  );

  test('shows the date that reminders reach', async ({ app }) => {
    await expect(app.getText('Set through Mon 15 Feb, 08:00')).toBeVisible();
  });

  test('sends a test notification', async ({ app }) => {
    await app.pressButton('Send a test notification');
    await expect(app.getButton('Notification: Test notification')).toBeVisible();
  });

  test('adds compound names to the pending reminders', async ({ app }) => {
    await app.page.getByRole('switch', { name: 'Show compound names' }).click();
    await expect
      .poll(async () => (await app.callApi('getDevState')).pendingNotifications[0]?.body)
      .toBe('On your schedule: Peptide A.');
  });
});
