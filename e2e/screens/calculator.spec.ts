import {
  buildCourse,
  buildDoseLog,
  DEFAULT_NOW,
} from '../../apps/mobile/test/support/record-builders';
import { type CalculatorEntry, openCalculator } from '../support/calculator';
import { defineScreenTest } from '../support/screen-test';

const PREMIUM_STATES: Record<string, CalculatorEntry> = {
  rounded: { vial: '10', water: '1.5', dose: '1750', syringe: '0.5 mL' },
  overflow: { vial: '10', water: '1', dose: '3020', syringe: '0.3 mL' },
  'too-small': { vial: '10', water: '1.5', dose: '125', syringe: '0.3 mL' },
  'more-than-vial': { vial: '5', water: '2', dose: '25', doseUnit: 'mg' },
  invalid: { vial: '5 iu', water: '20', dose: '1,000' },
  'dose-from-units': { mode: 'Dose from units', vial: '10', water: '3', units: '64' },
  'water-to-add': { mode: 'Water to add', vial: '5', dose: '250' },
};

defineScreenTest('calculator-empty', (app) => openCalculator(app));

defineScreenTest('calculator', (app) =>
  openCalculator(app, { vial: '5', water: '2,5', dose: '250' }),
);

for (const [name, entry] of Object.entries(PREMIUM_STATES)) {
  defineScreenTest(`calculator-${name}`, (app) => openCalculator(app, entry, { plan: 'lifetime' }));
}

defineScreenTest('calculator-blend-and-working', async (app) => {
  await openCalculator(app, { vial: '10', water: '3', dose: '500' });
  await app.pressButton('Add a blend compound');
  await app.getField('Compound that you dose').fill('Peptide A');
  await app.getField('Compound 2').fill('Peptide B');
  await app.getField('Compound 2 amount (mg)').fill('12.5');
  await app.pressButton('Show the working');
});

defineScreenTest('calculator-saved-vial', async (app) => {
  const { vial, records } = buildCourse();
  const doseLog = [buildDoseLog(vial, DEFAULT_NOW, { doseMcg: 4900 })];
  await openCalculator(
    app,
    {},
    { route: `/vial/${vial.id}/calculator`, records: [records, { doseLog }] },
  );
});
