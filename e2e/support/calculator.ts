import type { Locator } from '@playwright/test';
import type { AppDriver, LaunchOptions } from './app-driver';

export interface CalculatorEntry {
  mode?: 'Units to draw' | 'Dose from units' | 'Water to add';
  syringe?: '0.3 mL' | '0.5 mL' | '1 mL';
  doseUnit?: 'mcg' | 'mg';
  vial?: string;
  water?: string;
  dose?: string;
  units?: string;
}

export async function fillCalculator(app: AppDriver, entry: CalculatorEntry) {
  for (const option of [entry.mode, entry.syringe, entry.doseUnit]) {
    if (option) await app.selectOption(option);
  }
  if (entry.vial !== undefined) await app.getField('Vial (mg)').fill(entry.vial);
  if (entry.water !== undefined) await app.getField('Water (mL)').fill(entry.water);
  if (entry.dose !== undefined) await app.getField(/^Dose \(/).fill(entry.dose);
  if (entry.units !== undefined) await app.getField('Draw (units)').fill(entry.units);
}

export async function openCalculator(
  app: AppDriver,
  entry: CalculatorEntry = {},
  options: LaunchOptions = {},
) {
  await app.launchApp({ route: '/calculator', ...options });
  await app.page.getByTestId('syringe').getByTestId('stopper').waitFor();
  await fillCalculator(app, entry);
}

/** Returns the screen x of the parts that `drawing` has rendered, with the lines in ascending order. */
export function measureDrawing(drawing: Locator) {
  return drawing.evaluate((root) => {
    const getBounds = (testId: string) =>
      root.querySelector(`[data-testid="${testId}"]`).getBoundingClientRect();
    const lineXs = [
      ...root.querySelectorAll<SVGPathElement>('[data-testid="scale-lines"]'),
    ].flatMap((path) =>
      [...path.getAttribute('d').matchAll(/M(\S+)/g)].map(
        ([, x]) => new DOMPoint(Number(x)).matrixTransform(path.getScreenCTM()).x,
      ),
    );
    return {
      edgeX: getBounds('stopper').left,
      liquidEndX: getBounds('liquid').right,
      lineXs: lineXs.sort((left, right) => left - right),
      numerals: [...root.querySelectorAll('text')].map((numeral) => {
        const { left, right } = numeral.getBoundingClientRect();
        const fontSize = parseFloat(getComputedStyle(numeral).fontSize) * numeral.getScreenCTM().a;
        return { units: Number(numeral.textContent), left, right, x: (left + right) / 2, fontSize };
      }),
    };
  });
}

/** Returns the large figure of the gauge, with its unit. */
export function getFigure(app: AppDriver) {
  return app.page.getByTestId('readout-figure');
}
