import {
  buildCourse,
  buildDoseLog,
  DEFAULT_NOW,
} from '../apps/mobile/test/support/record-builders';
import type { AppDriver } from './support/app-driver';
import { fillCalculator, getFigure, openCalculator } from './support/calculator';
import { expect, test } from './support/fixtures';

const EVERYDAY_ENTRY = { vial: '5', water: '2', dose: '250' };
const PREMIUM = { plan: 'lifetime' } as const;

test('check 3: 10 mg, 1 mL and 5 mg on a 0.3 mL syringe is 50 units and suggests 0.5 mL', async ({
  app,
  page,
}) => {
  await openCalculator(
    app,
    { vial: '10', water: '1', dose: '5', doseUnit: 'mg', syringe: '0.3 mL' },
    PREMIUM,
  );
  await expect(getFigure(app)).toHaveText('50 units');
  await expect(page.getByRole('alert')).toHaveText('50 units; this syringe holds 30.');

  await app.pressButton('Use the 0.5 mL syringe');

  await expect(
    page.getByRole('img', { name: 'Draw to 50 units on a 0.5 mL syringe' }),
  ).toBeVisible();
  await expect(page.getByRole('alert')).toHaveCount(0);
});

test('5 mg, "2,5" mL and 250 mcg is 12.5 units, just past a line', async ({ app }) => {
  await openCalculator(app, { ...EVERYDAY_ENTRY, water: '2,5' });
  await expect(getFigure(app)).toHaveText('12.5 units');
  await expect(app.getText('just past the 12 line')).toBeVisible();
});

test('one tap on the unit switch corrects a dose that is more than the vial', async ({ app }) => {
  await openCalculator(app, { ...EVERYDAY_ENTRY, dose: '50', doseUnit: 'mg' });
  await expect(app.getText('Check the mcg/mg switch')).toBeVisible();
  await app.selectOption('mcg');
  await expect(getFigure(app)).toHaveText('2 units');
});

test('an ambiguous dose has no result until a reading is chosen', async ({ app }) => {
  await openCalculator(app, { ...EVERYDAY_ENTRY, dose: '1,000' });
  await expect(getFigure(app)).toHaveText('– units');
  await app.pressButton('1000 mcg');
  await expect(getFigure(app)).toHaveText('40 units');
});

test('both readings of an ambiguous dose share one row', async ({ app }) => {
  await openCalculator(app, { ...EVERYDAY_ENTRY, dose: '1.500' });
  const thousandsBounds = await app.getButton('1500 mcg').boundingBox();
  const decimalBounds = await app.getButton('1.5 mcg').boundingBox();
  expect(decimalBounds.y).toBe(thousandsBounds.y);
});

test('a free user can apply the water offer of a draw that is too small', async ({ app, page }) => {
  await openCalculator(app, { vial: '10', water: '1.5', dose: '125' });
  await app.pressButton('Use 1.6 mL of water when you mix a new vial');
  await expect(app.getField('Water (mL)')).toHaveValue('1.6');
  await expect(page.getByRole('alert')).toHaveCount(0);
});

test('a combined offer changes the syringe and the water together', async ({ app, page }) => {
  await openCalculator(app, { vial: '5', water: '3', dose: '2500', syringe: '0.3 mL' }, PREMIUM);
  await app.pressButton('Use the 0.5 mL syringe and 0.8 mL of water when you mix a new vial');
  await expect(
    page.getByRole('img', { name: 'Draw to 40 units on a 0.5 mL syringe' }),
  ).toBeVisible();
});

test('a volume chosen in "Water to add" becomes the water', async ({ app }) => {
  await openCalculator(app, { mode: 'Water to add', vial: '5', dose: '250' });
  await app.selectOption('4 mL of water, 20 units, on a line');
  await app.selectOption('Units to draw');
  await expect(app.getField('Water (mL)')).toHaveValue('4');
});

test('the inputs survive every mode, another tab and the Paywall', async ({ app, page }) => {
  await openCalculator(app, { ...EVERYDAY_ENTRY, water: '2.2' });
  for (const mode of ['Water to add', 'Dose from units', 'Units to draw'])
    await app.selectOption(mode);
  await app.openTab('Home');
  await app.openTab('Calculator');
  await app.selectOption('0.3 mL, Premium');
  await app.pressButton('Close');
  await expect(page.getByRole('img', { name: 'Draw to 11 units on a 1 mL syringe' })).toBeVisible();
});

test('a purchase returns to the draw on the syringe that was locked', async ({ app, page }) => {
  await openCalculator(app, EVERYDAY_ENTRY);
  await app.selectOption('0.5 mL, Premium');
  await app.selectOption(/^Lifetime/);
  await app.pressButton('Get Premium');
  await expect(
    page.getByRole('img', { name: 'Draw to 10 units on a 0.5 mL syringe' }),
  ).toBeVisible();
});

test('the working uses the typed amounts', async ({ app }) => {
  await openCalculator(app, EVERYDAY_ENTRY);
  await app.pressButton('Show the working');
  await expect(app.getText('0.25 mg ÷ 2.5 mg/mL = 0.1 mL')).toBeVisible();
});

test('a blend shows what the draw delivers of each compound', async ({ app, page }) => {
  await openCalculator(app, EVERYDAY_ENTRY);
  await app.pressButton('Add a blend compound');
  await app.getField('Compound that you dose').fill('Peptide A');
  await app.getField('Compound 2').fill('Peptide B');
  await app.getField('Compound 2 amount (mg)').fill('10');
  await expect(page.getByTestId('blend-deliveries')).toHaveText(
    /Peptide A\s*250 mcg\s*Peptide B\s*500 mcg/,
  );
});

test('"Save as vial" carries the volume that "Water to add" shows', async ({ app }) => {
  await openCalculator(app, { mode: 'Water to add', vial: '5', dose: '250' });
  await app.pressButton('Save as vial');
  await expect(app.getField('Water (mL)')).toHaveValue('2');
});

test.describe('a saved vial with 1 mL left and a 0.3 mL syringe', () => {
  async function openSavedVial(app: AppDriver, dose: string) {
    const { vial, records } = buildCourse({ vial: { syringeMl: 0.3 } });
    const doseLog = [buildDoseLog(vial, DEFAULT_NOW, { doseMcg: 2500 })];
    await openCalculator(
      app,
      { dose },
      { route: `/vial/${vial.id}/calculator`, records: [records, { doseLog }] },
    );
  }

  test('has fixed mg and water', async ({ app }) => {
    await openSavedVial(app, '250');
    await expect(app.getField('Vial (mg)')).not.toBeEditable();
    await expect(app.getField('Water (mL)')).not.toBeEditable();
  });

  test('warns when the draw is more than what is left', async ({ app }) => {
    await openSavedVial(app, '2501');
    await expect(app.getText('This draw is 1.0004 mL, and the vial has 1 mL.')).toBeVisible();
  });

  test('gets water advice without a button', async ({ app }) => {
    await openSavedVial(app, '25');
    await expect(app.getText('Use 4 mL of water when you mix a new vial.')).toBeVisible();
    await expect(app.getButton(/water/)).toHaveCount(0);
  });

  test('warns a free user of a draw that overflows the vial’s own syringe', async ({ app }) => {
    await openSavedVial(app, '1000');
    await expect(app.getText('Too much for this vial’s 0.3 mL syringe')).toBeVisible();
  });
});

test('an unknown vial id shows "Vial not found"', async ({ app }) => {
  await app.launchApp({ route: '/vial/unknown/calculator' });
  await expect(app.getHeading('Vial not found')).toBeVisible();
});

test.describe('on a 320 x 568 phone', () => {
  // 568 less the status bar (20) and the keypad with its toolbar (260), plus the tab bar (64),
  // which a real keyboard covers.
  const KEYBOARD_OPEN_VIEWPORT = { width: 320, height: 352 };
  test.use({ viewport: { width: 320, height: 568 } });

  test('the units, the syringe and the focused field stay in view above the keyboard', async ({
    app,
    page,
  }) => {
    await openCalculator(app, EVERYDAY_ENTRY);
    await app.pressButton('Add a blend compound');
    await app.getField('Dose (mcg)').focus();
    await page.setViewportSize(KEYBOARD_OPEN_VIEWPORT);

    for (const name of ['Dose (mcg)', 'Compound 2 amount (mg)', 'Vial (mg)']) {
      await app.getField(name).focus();
      await expect(async () => {
        const syringe = await page.getByTestId('syringe').boundingBox();
        const field = await app.getField(name).boundingBox();
        const tabBar = await page.getByRole('tablist').boundingBox();
        expect(field.y).toBeGreaterThan(syringe.y + syringe.height);
        expect(field.y + field.height).toBeLessThan(tabBar.y);
      }).toPass({ timeout: 10_000 });
      await expect(getFigure(app)).toBeInViewport({ ratio: 1 });
      await expect(page.getByTestId('syringe')).toBeInViewport({ ratio: 1 });
    }
  });

  test('no verdict moves the dose field', async ({ app, page }) => {
    // The viewport is tall enough that scroll anchoring cannot mask a shift.
    await page.setViewportSize({ width: 320, height: 1400 });
    await openCalculator(app, { vial: '7', syringe: '0.3 mL' }, PREMIUM);
    const field = app.getField('Dose (mcg)');
    const initialBounds = await field.boundingBox();

    for (const entry of [{ water: '0.9' }, { water: '3' }, { mode: 'Water to add' }] as const) {
      await fillCalculator(app, entry);
      for (const dose of ['1', '25', '250', '700', '1000', '2500', '3500', '6999', '49999', 'x']) {
        await field.fill(dose);
        expect
          .soft(await field.boundingBox(), `${JSON.stringify(entry)}, ${dose} mcg`)
          .toEqual(initialBounds);
      }
    }
  });
});
