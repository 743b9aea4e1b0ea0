import { buildCourse, buildDoseLog } from '../apps/mobile/test/support/record-builders';
import { expect, test } from './support/fixtures';
import { getHomeCard } from './support/home-steps';
import { saveNewVial } from './support/vial-steps';

const { vial, records } = buildCourse();
const doseLog = [buildDoseLog(vial, '2027-02-01T08:00:00-05:00')];

test.beforeEach(({ app }) =>
  app.launchApp({ route: '/vial/new', plan: 'monthly', records: [records, { doseLog }] }),
);

test('a new vial that replaces one of the same compound keeps today’s dose taken', async ({
  app,
}) => {
  await saveNewVial(app, { water: '1' });
  await app.pressButton('Replace vial mixed 1 Feb');
  await expect(getHomeCard(app)).toContainText([
    /5 units \(was 10\).*08:00 taken.*1 mL · 20 doses left/,
  ]);
  expect(await app.callApi('readRecords', 'course')).toHaveLength(1);
});

test('the schedule of the replacing vial applies from the next day', async ({ app }) => {
  await saveNewVial(app, { times: ['20:00'] });
  await app.pressButton('Replace vial mixed 1 Feb');
  await expect(getHomeCard(app)).toContainText('Next doseTomorrow, 20:00');
});

test('"Keep both" starts a second course', async ({ app }) => {
  await saveNewVial(app);
  await app.pressButton('Keep both');
  await expect(getHomeCard(app)).toHaveCount(2);
});

test('the name is matched in any letter case', async ({ app }) => {
  await saveNewVial(app, { compound: 'peptide a' });
  await expect(app.getHeading('You already track peptide a')).toBeVisible();
});
