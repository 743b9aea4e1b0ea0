import { buildCourse, buildDoseLog } from '../apps/mobile/test/support/record-builders';
import { expect, test } from './support/fixtures';
import { getHomeCard, readDoseLogs } from './support/home-steps';
import { buildMixedStack } from './support/mixed-stack';

const LOG_BUTTON_NAME = 'Log 08:00 dose of Peptide A';

/** Builds a course with one log on 31 January, so that Home has no first-dose card. */
function buildStartedCourse({ vial, schedule }: Parameters<typeof buildCourse>[0] = {}) {
  const course = buildCourse({ vial, schedule: { startDate: '2027-01-31', ...schedule } });
  const log = buildDoseLog(course.vial, '2027-01-31T08:00:00-05:00', { doseMcg: 250 });
  return { ...course.records, doseLog: [log] };
}

test('check 5: "Log now" creates a log, lowers the level and removes the card', async ({ app }) => {
  await app.launchApp({ records: [buildCourse().records] });
  await expect(getHomeCard(app, 'First dose')).toContainText(
    /Peptide A.*10 units.*250 mcg.*Abdomen, upper left.*Today, 08:00/,
  );
  await expect(getHomeCard(app)).toContainText('2 mL · 20 doses left');

  await app.pressButton('Log now');

  await expect(getHomeCard(app)).toContainText('1.9 mL · 19 doses left');
  await expect(getHomeCard(app, 'First dose')).toBeHidden();
  expect(await readDoseLogs(app)).toMatchObject([
    { doseMcg: 250, siteId: 'abd-left-upper', scheduledFor: Date.parse('2027-02-01T08:00-05:00') },
  ]);
});

test('"Log now" stays one tap when its card shows a short gap', async ({ app }) => {
  const now = '2027-02-01T15:00:00-05:00';
  await app.launchApp({ now, records: [buildCourse({ setUpAt: now }).records] });
  await expect(getHomeCard(app, 'First dose')).toContainText(
    '17 h apart: Today, 15:00 and Tomorrow, 08:00',
  );
  await app.pressButton('Log now');
  await expect(getHomeCard(app)).toContainText('08:00 taken');
});

test('check 7: a vial past its shelf life shows as expired and logging asks first', async ({
  app,
  page,
}) => {
  await app.launchApp({
    records: [buildStartedCourse({ vial: { reconstitutedAt: '2027-01-03' } })],
  });
  await expect(getHomeCard(app).getByText('Expired', { exact: true })).toBeVisible();

  await app.pressButton(LOG_BUTTON_NAME);
  await expect(page.getByRole('alertdialog')).toContainText('This vial expired on 31 Jan 2027.');
  expect(await readDoseLogs(app)).toHaveLength(1);

  await app.pressButton('Log anyway');
  await expect(getHomeCard(app)).toContainText('08:00 taken');
});

test('the card of an empty vial opens Replace vial', async ({ app }) => {
  await app.launchApp({ records: [buildStartedCourse({ vial: { vialMg: 0.25, waterMl: 0.5 } })] });
  await app.pressButton('Replace vial');
  await expect(app.getButton('Start new vial')).toBeVisible();
});

test('one tap logs a due dose at the site that the card shows', async ({ app }) => {
  await app.launchApp({ plan: 'lifetime', records: buildMixedStack() });
  await expect(getHomeCard(app)).toContainText('Site: Abdomen, lower right');
  await app.pressButton(LOG_BUTTON_NAME);
  await expect(getHomeCard(app)).toContainText(/08:00 taken.*20:00 upcoming/);
  expect((await readDoseLogs(app)).at(-1)).toMatchObject({ siteId: 'abd-right-lower' });
});

test('Undo restores the level and the due dose', async ({ app }) => {
  await app.launchApp({ records: [buildStartedCourse()] });
  await app.pressButton(LOG_BUTTON_NAME);
  await expect(getHomeCard(app)).toContainText('1.8 mL');
  await app.pressButton('Undo');
  await expect(app.getText('Dose of Peptide A removed')).toBeVisible();
  await expect(getHomeCard(app)).toContainText(/08:00 due.*1\.9 mL/);
});

test('a double tap logs once', async ({ app, page }) => {
  await app.launchApp({
    records: [buildStartedCourse({ schedule: { times: ['08:00', '12:00'] } })],
  });
  await app.getButton(LOG_BUTTON_NAME).dblclick();
  await expect(getHomeCard(app)).toContainText(/08:00 taken.*12:00 due/);
  await expect(page.getByRole('alertdialog')).toBeHidden();
  expect(await readDoseLogs(app)).toHaveLength(2);
});

test('the units show the last draw when it differs', async ({ app }) => {
  await app.launchApp({ records: [buildStartedCourse({ vial: { doseMcg: 500 } })] });
  await expect(getHomeCard(app)).toContainText('20 units (was 10)');
});

test('a draw that rounds to a full syringe shows as not fitting', async ({ app }) => {
  await app.launchApp({
    records: [buildStartedCourse({ vial: { doseMcg: 755, syringeMl: 0.3 } })],
  });
  await expect(getHomeCard(app).getByRole('alert')).toContainText('Does not fit');
  await expect(getHomeCard(app)).toContainText('30.2 units (was 10)');
});

test('last night’s dose stays after midnight until its six hours end', async ({ app }) => {
  await app.launchApp({
    now: '2027-02-01T23:55:00-05:00',
    records: [buildStartedCourse({ schedule: { times: ['22:00'] } })],
  });
  await app.setTime('2027-02-02T00:05:00-05:00');
  await expect(getHomeCard(app)).toContainText(/Yesterday\s*22:00 due\s*Today\s*22:00 upcoming/);
  await app.setTime('2027-02-02T04:01:00-05:00');
  await expect(getHomeCard(app).getByText('22:00 due')).toBeHidden();
});

test('logging last night’s dose does not reorder the cards', async ({ app, page }) => {
  const schedule = { times: ['22:00'] };
  await app.launchApp({
    now: '2027-02-02T00:05:00-05:00',
    plan: 'lifetime',
    records: ['Peptide A', 'Peptide B'].map((customName) =>
      buildStartedCourse({ vial: { customName }, schedule }),
    ),
  });
  const firstCard = page.getByRole('group', { name: /^Peptide/ }).first();
  await firstCard.getByRole('button', { name: /^Log yesterday’s 22:00/ }).click();
  await expect(firstCard).toContainText('Last doseToday, 00:05');
});

test('Resume makes the dose of a paused course due again', async ({ app }) => {
  await app.launchApp({
    now: '2027-02-01T07:00:00-05:00',
    plan: 'lifetime',
    records: buildMixedStack(),
  });
  await expect(getHomeCard(app, 'Peptide C')).toContainText('Paused');
  await app.pressButton('Resume');
  await expect(getHomeCard(app, 'Peptide C')).toContainText('08:00 due');
});

test('a course after its last day shows as ended', async ({ app }) => {
  await app.launchApp({ records: [buildStartedCourse({ schedule: { endDate: '2027-01-31' } })] });
  await expect(getHomeCard(app)).toContainText(/Schedule\s*Ended/);
});

test('the last row scrolls clear of the add button', async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await app.launchApp({ plan: 'lifetime', records: buildMixedStack() });
  await app.getButton('Body map').evaluate((element) => element.scrollIntoView());
  const rowBox = await app.getButton('Body map').boundingBox();
  const buttonBox = await app.getButton('Add vial').boundingBox();
  expect(rowBox.y + rowBox.height).toBeLessThan(buttonBox.y);
});

test('keeping home time is not asked again after a restart', async ({ app }) => {
  await app.launchApp({ records: [buildStartedCourse()], devState: { timeZone: 'Asia/Tokyo' } });
  await app.pressButton('Keep home time');
  await expect(app.getHeading('Your time zone changed')).toBeHidden();

  await app.loadUrl('/');

  await app.getButton(/^Adherence\. /).waitFor();
  await expect(getHomeCard(app)).toContainText(/22:00 due.*Follows New York time/);
  await expect(app.getHeading('Your time zone changed')).toBeHidden();
});
