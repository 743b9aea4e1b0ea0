import type { Page } from '@playwright/test';
import { fillCalculator, getFigure, measureDrawing, openCalculator } from './support/calculator';
import { expect, test } from './support/fixtures';

const TOLERANCE_PX = 0.5;
/** One unit of this solution is 100 mcg. */
const SOLUTION = { vial: '10', water: '1' };
const SCALES = [
  { syringe: '0.3 mL', capacityUnits: 30, unitsPerLine: 1 },
  { syringe: '0.3 mL', capacityUnits: 30, unitsPerLine: 0.5, switchName: 'Half-unit lines' },
  { syringe: '0.5 mL', capacityUnits: 50, unitsPerLine: 1 },
  { syringe: '1 mL', capacityUnits: 100, unitsPerLine: 2 },
  { syringe: '1 mL', capacityUnits: 100, unitsPerLine: 1, switchName: 'One-unit lines' },
] as const;

function measureSyringe(page: Page) {
  return measureDrawing(page.getByTestId('syringe'));
}

/** Finds `units` by counting drawn lines from the first numeral, and expects both edges there. */
async function expectEdgeAt(page: Page, testId: string, units: number, unitsPerLine: number) {
  await expect
    .poll(async () => {
      const { edgeX, liquidEndX, lineXs, numerals } = await measureDrawing(
        page.getByTestId(testId),
      );
      const lineIndex = (units - numerals[0].units) / unitsPerLine;
      const lowerX = lineXs[Math.floor(lineIndex)];
      const expectedX = lowerX + (lineXs[Math.ceil(lineIndex)] - lowerX) * (lineIndex % 1);
      return Math.max(Math.abs(edgeX - expectedX), Math.abs(liquidEndX - expectedX));
    }, `${testId} at ${units} units`)
    .toBeLessThan(TOLERANCE_PX);
}

async function dragPlunger(page: Page, distanceUnits: number) {
  const { edgeX, lineXs } = await measureSyringe(page);
  const { y, height } = await page.getByTestId('syringe').boundingBox();
  const distancePx = ((lineXs.at(-1) - lineXs[0]) / 100) * distanceUnits;
  await page.mouse.move(edgeX, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(edgeX + distancePx, y + height / 2, { steps: 12 });
  await page.mouse.up();
}

/** Returns the distinct positions of the stopper while it moves from 0 to 80 units. */
async function recordEdgePositions(app) {
  const positions = await app.page.getByTestId('syringe').evaluateHandle((syringe) => {
    const edgeXs = new Set<number>();
    const recordEdge = () =>
      edgeXs.add(syringe.querySelector('[data-testid="stopper"]').getBoundingClientRect().left);
    new MutationObserver(recordEdge).observe(syringe, { attributes: true, subtree: true });
    return recordEdge();
  });
  await fillCalculator(app, { dose: '8000' });
  await expectEdgeAt(app.page, 'syringe', 80, 2);
  return positions.evaluate((edgeXs) => [...edgeXs]);
}

test('check 2: 5 mg, 2 mL and 250 mcg is 2.5 mg/mL, 0.1 mL and a syringe filled to 10 units', async ({
  app,
  page,
}) => {
  await openCalculator(app, { vial: '5', water: '2', dose: '250', syringe: '1 mL' });
  await expect(getFigure(app)).toHaveText('10 units');
  await expect(app.getText('2.5 mg/mL', { exact: true })).toBeVisible();
  await expect(app.getText('0.1 mL', { exact: true })).toBeVisible();
  await expect(page.getByRole('img', { name: 'Draw to 10 units on a 1 mL syringe' })).toBeVisible();
  await expectEdgeAt(page, 'syringe', 10, 2);
});

for (const { syringe, capacityUnits, unitsPerLine, switchName } of SCALES) {
  test(`the edge matches the ${unitsPerLine}-unit lines of the ${syringe} syringe`, async ({
    app,
    page,
  }) => {
    await openCalculator(app, { ...SOLUTION, syringe }, { plan: 'lifetime' });
    if (switchName) await page.getByRole('switch', { name: switchName }).click();
    await expect
      .poll(async () => (await measureSyringe(page)).lineXs)
      .toHaveLength(capacityUnits / unitsPerLine + 1);

    for (const units of [0.5, 12.5, 23, capacityUnits]) {
      await fillCalculator(app, { dose: String(units * 100) });
      await expectEdgeAt(page, 'syringe', units, unitsPerLine);
      await expectEdgeAt(page, 'magnifier', units, unitsPerLine);
    }
  });
}

test('at 320 px each numeral is at least 12 px, under its line and clear of the next', async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 900 });
  await openCalculator(app, {}, { plan: 'lifetime' });
  for (const { syringe, unitsPerLine } of SCALES.filter((scale) => !scale.switchName)) {
    await app.selectOption(syringe);
    const { numerals, lineXs } = await measureSyringe(page);
    expect(numerals.length).toBeGreaterThanOrEqual(7);
    numerals.forEach((numeral, index) => {
      expect(numeral.fontSize).toBeGreaterThanOrEqual(12);
      expect(Math.abs(numeral.x - lineXs[numeral.units / unitsPerLine])).toBeLessThan(TOLERANCE_PX);
      expect(numeral.right).toBeLessThan(numerals[index + 1]?.left ?? 320);
    });
  }
});

test('the choice of barrel lines survives a restart', async ({ app, page }) => {
  await openCalculator(app);
  await page.getByRole('switch', { name: 'One-unit lines' }).click();
  await app.getText('each line is 1 unit').waitFor();
  await app.loadUrl('/calculator');
  await expect(app.getText('1 mL · U-100 · each line is 1 unit')).toBeVisible();
});

test('invalid input empties the syringe', async ({ app, page }) => {
  await openCalculator(app, { ...SOLUTION, dose: '4000' });
  await expectEdgeAt(page, 'syringe', 40, 2);
  await fillCalculator(app, { water: '1..' });
  await expect(page.getByRole('img', { name: 'Empty 1 mL syringe' })).toBeVisible();
  await expectEdgeAt(page, 'syringe', 0, 2);
});

test('an overflow has no liquid and no stopper to read', async ({ app, page }) => {
  await openCalculator(app, { vial: '10', water: '10', dose: '10000' });
  await expect(page.getByTestId('syringe')).toContainText('900 units too many');
  await expect(page.getByTestId(/liquid|stopper/)).toHaveCount(0);
});

test('the plunger jumps under reduced motion', async ({ app, page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await openCalculator(app, SOLUTION);
  expect(await recordEdgePositions(app)).toHaveLength(2);
});

test('the plunger cannot be dragged in "Units to draw"', async ({ app, page }) => {
  await openCalculator(app, { ...SOLUTION, dose: '1000' });
  await dragPlunger(page, 30);
  await expect(getFigure(app)).toHaveText('10 units');
  await expectEdgeAt(page, 'syringe', 10, 2);
});

test.describe('"Dose from units"', () => {
  test.beforeEach(({ app }) => openCalculator(app, { ...SOLUTION, mode: 'Dose from units' }));

  test('a drag snaps to the nearest line and shows its dose', async ({ app, page }) => {
    await dragPlunger(page, 40.7);
    await expect(app.getField('Draw (units)')).toHaveValue('40');
    await expect(getFigure(app)).toHaveText('4000 mcg');
    await expectEdgeAt(page, 'syringe', 40, 2);
  });

  test('a drag stops at what the vial holds', async ({ app, page }) => {
    await fillCalculator(app, { water: '0.5' });
    await dragPlunger(page, 80);
    await expect(app.getField('Draw (units)')).toHaveValue('50');
  });

  test('the step buttons move from line to line', async ({ app }) => {
    await fillCalculator(app, { units: '12,5' });
    await app.pressButton('One line more');
    await expect(app.getField('Draw (units)')).toHaveValue('14');
    await app.pressButton('One line less');
    await expect(app.getField('Draw (units)')).toHaveValue('12');
  });

  test('the plunger is a slider that announces its dose', async ({ app, page }) => {
    await fillCalculator(app, { units: '12' });
    await expect(page.getByRole('slider', { name: 'Plunger' })).toHaveAttribute(
      'aria-valuetext',
      '12 units on a 1 mL syringe is 1200 mcg',
    );
  });
});
