import { buildCourse, buildDoseLog } from '../../apps/mobile/test/support/record-builders';
import type { AppDriver } from '../support/app-driver';
import { defineScreenTest } from '../support/screen-test';
import { DEFAULT_VIAL_ENTRY, fillVialForm } from '../support/vial-steps';

function launchSavedVial(app: AppDriver, path = '', vialOverrides = {}) {
  const { vial, records } = buildCourse({
    vial: { compoundId: 'bpc-157', customName: null, shelfLifeDays: 14, ...vialOverrides },
  });
  const doseLog = [buildDoseLog(vial, '2027-02-01T08:00:00-05:00')];
  return app.launchApp({ records: [records, { doseLog }], route: `/vial/${vial.id}${path}` });
}

defineScreenTest('vial-editor-search', async (app) => {
  await app.launchApp({ route: '/vial/new' });
  await fillVialForm(app, { compound: 'te' });
});

defineScreenTest('vial-editor-filled', async (app) => {
  await app.launchApp({ route: '/vial/new' });
  await fillVialForm(app, {
    ...DEFAULT_VIAL_ENTRY,
    compound: 'Tesamorelin',
    scheduleType: 'Weekly',
    weekdays: ['Monday', 'Thursday'],
    firstDay: [25, -1],
  });
});

defineScreenTest('vial-editor-errors', async (app) => {
  await app.launchApp({ route: '/vial/new' });
  await fillVialForm(app, {
    compound: 'hCG',
    vial: '5000 IU',
    shelfLife: '400',
    scheduleType: 'Custom',
    lastDay: [25, -1],
  });
  await app.page.getByRole('switch').click();
  await app.pressButton('Save vial');
});

defineScreenTest('vial-editor-schedule-change', async (app) => {
  await launchSavedVial(app, '/edit');
  await fillVialForm(app, { times: ['02:00'], firstDay: [29, -1] });
  await app.getButton('Delete vial').scrollIntoViewIfNeeded();
});

defineScreenTest('vial-editor-water-change', async (app) => {
  await launchSavedVial(app, '/edit');
  await fillVialForm(app, { water: '4' });
  await app.pressButton('Save changes');
});

defineScreenTest('vial-replace', async (app) => {
  await launchSavedVial(app, '/replace');
  await fillVialForm(app, { vial: '10' });
});

defineScreenTest('vial', async (app) => {
  await launchSavedVial(app);
  await app.getHeading('BPC-157').waitFor();
});

defineScreenTest('vial-expired-and-paused', async (app) => {
  await launchSavedVial(app, '', {
    compoundId: null,
    customName: 'Evening recovery blend from the second batch',
    doseMcg: 1500,
    blend: [{ name: 'TB-500', vialMg: 10 }],
    reconstitutedAt: '2027-01-01',
  });
  await app.pressButton('Pause schedule');
  await app.pressButton('Pause');
  await app.getButton('Resume schedule').waitFor();
});

defineScreenTest('vial-correct-level', async (app) => {
  await launchSavedVial(app);
  await app.pressButton('Correct level');
});

defineScreenTest('vial-pause', async (app) => {
  await launchSavedVial(app);
  await app.pressButton('Pause schedule');
});

defineScreenTest('vial-missing', async (app) => {
  await app.launchApp({ route: '/vial/unknown' });
  await app.getHeading('This vial is not in your stack').waitFor();
});
