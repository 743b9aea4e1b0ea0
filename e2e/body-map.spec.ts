import { buildCourse, buildDoseLog } from '../apps/mobile/test/support/record-builders';
import { expect, test } from './support/fixtures';

const DANGER_COLOR = 'rgb(180, 35, 24)';

test.beforeEach(async ({ app }) => {
  const { vial, records } = buildCourse();
  const doseLog = [buildDoseLog(vial, '2027-02-01T08:00:00-05:00', { siteId: 'abd-left-upper' })];
  await app.launchApp({ route: '/body-map', records: [records, { doseLog }] });
});

test('check 8: a site used today is red and another site is suggested', async ({ page }) => {
  const usedSite = page.getByRole('radio', { name: /^Abdomen, upper left/ });
  await expect(usedSite.locator('> div')).toHaveCSS('border-color', DANGER_COLOR);
  await expect(page.getByRole('radio', { name: /Suggested$/ })).toHaveAccessibleName(
    /^Abdomen, upper right/,
  );
});

test('selecting a site lists its doses', async ({ app }) => {
  await app.selectOption(/^Abdomen, upper left/);
  await expect(app.getButton(/^Peptide A/)).toHaveAccessibleName('Peptide A Today, 08:00 250 mcg');
});
