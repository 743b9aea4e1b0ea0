import { buildCourse } from '../apps/mobile/test/support/record-builders';
import { openCalculator } from './support/calculator';
import { expect, test } from './support/fixtures';
import { fillVialForm, saveNewVial, waitForHome } from './support/vial-steps';

test.describe('a new vial', () => {
  test.beforeEach(({ app }) => app.launchApp({ route: '/vial/new' }));

  test('takes the shelf life of a locked compound, and no dose', async ({ app }) => {
    await fillVialForm(app, { compound: 'sandost' });
    await app.pressButton('Octreotide');
    await expect(app.getField('Shelf life (days)')).toHaveValue('14');
    await expect(app.getField('Dose (mcg)')).toHaveValue('');
  });

  test('keeps a typed shelf life when the compound changes', async ({ app }) => {
    await fillVialForm(app, { shelfLife: '10' });
    await fillVialForm(app, { compound: 'Octreotide' });
    await expect(app.getField('Shelf life (days)')).toHaveValue('10');
  });

  test('scrolls to the first error on save', async ({ app }) => {
    await saveNewVial(app, { scheduleType: undefined });
    await expect(app.getText('Choose how often.')).toBeInViewport();
  });

  test('drops the error of a dose above the vial once the vial amount is corrected', async ({
    app,
  }) => {
    await saveNewVial(app, { vial: '0.1' });
    await expect(app.getText('This is more than the whole vial.')).toBeVisible();
    await fillVialForm(app, { vial: '10' });
    await expect(app.getText('This is more than the whole vial.')).toBeHidden();
  });

  test('keeps its input after a failed save', async ({ app }) => {
    await app.callApi('setDevState', { failsDatabaseWrites: true });
    await saveNewVial(app);
    await expect(app.getHeading('Could not save')).toBeVisible();
    await app.pressButton('OK');

    await app.callApi('setDevState', { failsDatabaseWrites: false });
    await app.pressButton('Save vial');
    await expect(app.getText('2 mL · 20 doses left')).toBeVisible();
  });

  test('asks before its input is discarded', async ({ app }) => {
    await fillVialForm(app, { scheduleType: 'Weekly' });
    await app.pressButton('Close');
    await app.pressButton('Keep editing');
    await expect(app.page.getByRole('radio', { name: 'Weekly' })).toBeChecked();
  });
});

test('"Save as vial" carries the amounts to the editor and ends on Home', async ({ app }) => {
  await openCalculator(app, { vial: '10', water: '2,5', dose: '0.5', doseUnit: 'mg' });
  await app.pressButton('Save as vial');
  await fillVialForm(app, { compound: 'Peptide A', scheduleType: 'Daily' });
  await app.pressButton('Save vial');
  await waitForHome(app);
  expect(await app.callApi('readRecords', 'vial')).toMatchObject([
    { vialMg: 10, waterMl: 2.5, doseMcg: 500, doseUnit: 'mg' },
  ]);
});

test.describe('a saved vial', () => {
  const { vial, records } = buildCourse();

  test.beforeEach(({ app }) =>
    app.launchApp({ records: [records], route: `/vial/${vial.id}/edit` }),
  );

  test('shows the old and new units before its water changes', async ({ app }) => {
    await fillVialForm(app, { water: '4' });
    await app.pressButton('Save changes');
    await expect(app.page.getByRole('alertdialog')).toContainText(
      /Before: 10 units.*After: 20 units/s,
    );
    await app.pressButton('Keep editing');
    expect(await app.callApi('readRecords', 'vial')).toMatchObject([{ waterMl: 2 }]);
  });

  test('keeps an added blend compound', async ({ app }) => {
    await app.pressButton('Add a blend compound');
    await app.getField('Compound 2').fill('Peptide B');
    await app.getField('Compound 2 amount (mg)').fill('10');
    await app.pressButton('Save changes');
    await waitForHome(app);
    expect(await app.callApi('readRecords', 'vial')).toMatchObject([
      { vialMg: 5, blend: [{ name: 'Peptide B', vialMg: 10 }] },
    ]);
  });

  test('keeps its shelf life when it is renamed', async ({ app }) => {
    await fillVialForm(app, { compound: 'Octreotide' });
    await expect(app.getField('Shelf life (days)')).toHaveValue('28');
  });

  test('keeps an edit that arrives while the form is open', async ({ app }) => {
    await fillVialForm(app, { shelfLife: '21' });
    await app.callApi('saveRecordSets', [{ vial: [{ ...vial, doseMcg: 500 }] }]);
    await app.pressButton('Save changes');
    await waitForHome(app);
    expect(await app.callApi('readRecords', 'vial')).toMatchObject([
      { doseMcg: 500, shelfLifeDays: 21 },
    ]);
  });

  test('says so if it was replaced while the form was open', async ({ app }) => {
    await fillVialForm(app, { dose: '500' });
    const successor = { ...buildCourse().vial, courseId: vial.courseId, previousVialId: vial.id };
    await app.callApi('saveRecordSets', [{ vial: [successor] }]);
    await app.pressButton('Save changes');
    await expect(app.getHeading('Nothing was saved')).toBeVisible();
  });

  test('closes without a question when nothing changed', async ({ app }) => {
    await app.pressButton('Close');
    await expect(app.getText('2 mL · 20 doses left')).toBeVisible();
  });
});
