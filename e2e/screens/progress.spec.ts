import { generateTypicalSample } from '../../apps/mobile/dev/sample-data/sample-data';
import {
  buildSideEffect,
  buildWeightEntry,
} from '../../apps/mobile/test/support/progress-builders';
import { DEFAULT_NOW, DEFAULT_TIME_ZONE } from '../../apps/mobile/test/support/record-builders';
import type { AppDriver } from '../support/app-driver';
import { addTwoPhotos } from '../support/progress-actions';
import { defineScreenTest } from '../support/screen-test';

const route = '/progress';

async function openSampleTab(app: AppDriver, tabName: string) {
  const now = Date.parse(DEFAULT_NOW);
  const sample = generateTypicalSample({ now, timeZone: DEFAULT_TIME_ZONE, dayCount: 120 });
  const longSideEffect = buildSideEffect(DEFAULT_NOW, {
    symptom: 'Itching and a raised red patch around the injection site',
    note: 'About the size of a coin. It faded by the evening, and the other side was fine.',
  });
  const records = [...sample, { sideEffect: [longSideEffect] }];
  await app.launchApp({ route, plan: 'lifetime', records });
  await app.selectOption(tabName);
}

async function openTwoPhotos(app: AppDriver) {
  await app.launchApp({ route });
  await app.selectOption('Photos');
  await addTwoPhotos(app);
}

defineScreenTest('progress-weight-empty', async (app) => {
  await app.launchApp({ route });
  await app.getHeading('No weights to show').waitFor();
});

defineScreenTest('progress-weight-first-entry', async (app) => {
  await app.launchApp({
    route,
    records: [{ weightEntry: [buildWeightEntry(DEFAULT_NOW, 102.35)] }],
  });
  await app.getButton(/102\.35 kg$/).waitFor();
});

defineScreenTest('progress-weight', async (app) => {
  await openSampleTab(app, 'Weight');
  await app.getText('Change').waitFor();
});

defineScreenTest('progress-weight-form', async (app) => {
  await openSampleTab(app, 'Weight');
  await app.selectOption('All');
  await app.getButton(/ kg$/).first().click();
});

defineScreenTest('progress-photos-selection', async (app) => {
  await openTwoPhotos(app);
  await app.pressButton('Compare');
  await app.page.getByRole('checkbox').first().click();
});

defineScreenTest('progress-photos-compare', async (app) => {
  await openTwoPhotos(app);
  await app.pressButton('Compare');
  for (const checkbox of await app.page.getByRole('checkbox').all()) await checkbox.click();
});

defineScreenTest('progress-photo-form', async (app) => {
  await openTwoPhotos(app);
  await app.pressButton(/^Photo, Today/);
});

defineScreenTest('progress-side-effects', async (app) => {
  await openSampleTab(app, 'Side effects');
  await app.getButton(/^Itching/).waitFor();
});

defineScreenTest('progress-side-effect-form', async (app) => {
  await openSampleTab(app, 'Side effects');
  await app.pressButton('Add side effect');
  await app.selectOption('4');
  await app.pressButton('Save');
  await app.getText('Enter a symptom.').waitFor();
});
