import { buildCourse, buildDoseLog } from '../apps/mobile/test/support/record-builders';
import { expect, test } from './support/fixtures';
import {
  correctLevel,
  editVial,
  fillVialForm,
  openVial,
  pauseSchedule,
  replaceVial,
  resumeSchedule,
  saveNewVial,
  waitForHome,
} from './support/vial-steps';

const VIAL_NAME = 'Peptide A';
const { vial, records } = buildCourse();
const doseLog = [buildDoseLog(vial, '2027-02-01T08:00:00-05:00')];

test.beforeEach(({ app }) => app.launchApp({ records: [records, { doseLog }] }));

test('check 10: a free user who adds a second active vial meets the Paywall', async ({ app }) => {
  await app.pressButton('Add vial');
  await expect(app.getHeading('Drawline Premium')).toBeVisible();
});

test('a second vial entered through a link survives the Paywall', async ({ app }) => {
  await app.callApi('openRoute', '/vial/new');
  await saveNewVial(app, { compound: 'Peptide B' });
  await expect(app.getHeading('Drawline Premium')).toBeVisible();
  expect(await app.callApi('readRecords', 'vial')).toHaveLength(1);

  await app.callApi('grantPlan', 'monthly');
  await app.pressButton('Close');
  await app.pressButton('Save vial');
  await expect(app.page.getByRole('group', { name: 'Peptide B' })).toBeVisible();
});

test('an edit that makes a second vial active locks it on the free tier', async ({ app }) => {
  const expired = buildCourse({
    setUpAt: '2027-02-01T00:00:00Z',
    vial: { customName: 'Peptide B', reconstitutedAt: '2027-01-01' },
  });
  await app.callApi('saveRecordSets', [expired.records]);
  await editVial(app, 'Peptide B', { shelfLife: '90' });
  await app.callApi('openRoute', `/vial/${expired.vial.id}`);
  await expect(app.getText('This vial is locked')).toBeVisible();
});

test('"Replace vial" opens a full vial on the free tier and shows the changed units', async ({
  app,
}) => {
  await replaceVial(app, VIAL_NAME, { water: '1' });
  await expect(app.getText('1 mL · 20 doses left')).toBeVisible();
  await expect(app.getText('(was 10)')).toBeVisible();
});

test('"Correct level" sets what is left', async ({ app }) => {
  await correctLevel(app, VIAL_NAME, '0,35');
  await expect(app.getText('0.35 mL · 3 doses left')).toBeVisible();
});

test('"Correct level" rejects more than the water', async ({ app }) => {
  await openVial(app, VIAL_NAME);
  await app.pressButton('Correct level');
  await app.getField('Liquid left (mL)').fill('2.1');
  await app.pressButton('Save level');
  await expect(app.getText('Enter 0 to 2 mL.')).toBeVisible();
});

test('a pause lasts until it is resumed', async ({ app }) => {
  await pauseSchedule(app, VIAL_NAME);
  await expect(app.getText('Paused', { exact: true })).toBeVisible();
  await resumeSchedule(app, VIAL_NAME);
  await expect(app.getText('Tomorrow, 08:00')).toBeVisible();
});

test('"Delete vial" archives the vial and keeps its logs, also from an edited form', async ({
  app,
}) => {
  await openVial(app, VIAL_NAME);
  await app.pressButton('Edit vial and schedule');
  await fillVialForm(app, { dose: '300' });
  await app.pressButton('Delete vial');
  await app.pressButton('Delete');
  await waitForHome(app);
  await expect(app.page.getByRole('group', { name: VIAL_NAME })).toBeHidden();
  expect(await app.callApi('readRecords', 'doseLog')).toHaveLength(1);
});
