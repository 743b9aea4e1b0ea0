import type { AppDriver } from './app-driver';
import { type CalculatorEntry, fillCalculator } from './calculator';

/** The day of the month, and the months to page from the one that the field opens on. */
type DateEntry = [dayOfMonth: number, monthOffset?: number];

/** The fields of the Vial editor. An omitted one keeps its value. */
export interface VialEntry extends Omit<CalculatorEntry, 'mode' | 'units'> {
  compound?: string;
  mixedOn?: DateEntry;
  shelfLife?: string;
  scheduleType?: 'Daily' | 'Weekly' | 'Every few days' | 'Custom';
  intervalDays?: string;
  /** Each of these is toggled, as in "Monday". */
  weekdays?: string[];
  /** Sets the first rows, adding any that are missing. */
  times?: string[];
  firstDay?: DateEntry;
  lastDay?: DateEntry;
}

/** The same vial and schedule as `buildCourse()`. */
export const DEFAULT_VIAL_ENTRY: VialEntry = {
  compound: 'Peptide A',
  vial: '5',
  water: '2',
  dose: '250',
  scheduleType: 'Daily',
};

export async function fillVialForm(app: AppDriver, entry: VialEntry) {
  if (entry.compound !== undefined) await app.getField('Compound').fill(entry.compound);
  await fillCalculator(app, entry);
  if (entry.mixedOn) await app.selectDate('Mixed on', ...entry.mixedOn);
  if (entry.shelfLife) await app.getField('Shelf life (days)').fill(entry.shelfLife);
  if (entry.scheduleType) await app.selectOption(entry.scheduleType);
  if (entry.intervalDays) await app.getField('Every (days)').fill(entry.intervalDays);
  for (const name of entry.weekdays ?? []) await app.page.getByRole('checkbox', { name }).click();
  for (const [index, time] of (entry.times ?? []).entries()) {
    const label = `Time ${index + 1}`;
    const hasRow = await app.getButton(new RegExp(`^${label}:`)).isVisible();
    if (index > 0 && !hasRow) await app.pressButton('Add a time');
    await app.selectTime(label, time);
  }
  if (entry.firstDay) await app.selectDate('First day', ...entry.firstDay);
  if (entry.lastDay) await app.selectDate('Last day', ...entry.lastDay);
}

export function waitForHome(app: AppDriver) {
  return app.page.getByRole('tab', { name: 'Home', selected: true }).waitFor();
}

/** Fills and saves the open editor of a new vial. The permission prompt follows the first vial. */
export async function saveNewVial(app: AppDriver, entry: VialEntry = {}) {
  await fillVialForm(app, { ...DEFAULT_VIAL_ENTRY, ...entry });
  await app.pressButton('Save vial');
}

/** Opens the vial's screen from its card on Home. Every step below starts and ends on Home. */
export function openVial(app: AppDriver, name: string) {
  return app.page.getByRole('group', { name, exact: true }).getByRole('button').first().click();
}

/** `confirmations` are the labels of the dialog buttons that the edit is expected to need, in order. */
export async function editVial(
  app: AppDriver,
  name: string,
  entry: VialEntry,
  confirmations: ('Change the amounts' | 'Correct the first day' | 'Save anyway')[] = [],
) {
  await openVial(app, name);
  await app.pressButton('Edit vial and schedule');
  await fillVialForm(app, entry);
  for (const label of ['Save changes', ...confirmations]) await app.pressButton(label);
  await waitForHome(app);
}

export async function replaceVial(app: AppDriver, name: string, entry: VialEntry = {}) {
  await openVial(app, name);
  await app.pressButton('Replace vial');
  await fillVialForm(app, entry);
  await app.pressButton('Start new vial');
  await waitForHome(app);
}

async function submitSheet(app: AppDriver, buttonLabel: string) {
  await app.pressButton(buttonLabel);
  await app.page.getByRole('dialog').waitFor({ state: 'detached' });
}

export async function correctLevel(app: AppDriver, name: string, remainingMl: string) {
  await openVial(app, name);
  await app.pressButton('Correct level');
  await app.getField('Liquid left (mL)').fill(remainingMl);
  await submitSheet(app, 'Save level');
  await app.pressButton('Back');
}

/** Without dates, the pause starts now and is open-ended. */
export async function pauseSchedule(
  app: AppDriver,
  name: string,
  { from, resumeOn }: { from?: DateEntry; resumeOn?: DateEntry } = {},
) {
  await openVial(app, name);
  await app.pressButton('Pause schedule');
  if (from) await app.selectDate('Pause from', ...from);
  if (resumeOn) await app.selectDate('Resume on', ...resumeOn);
  await submitSheet(app, 'Pause');
  await app.pressButton('Back');
}

export async function resumeSchedule(app: AppDriver, name: string) {
  await openVial(app, name);
  await app.pressButton('Resume schedule');
  await app.getButton('Pause schedule').waitFor();
  await app.pressButton('Back');
}
