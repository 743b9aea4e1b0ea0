import { randomUUID } from 'node:crypto';
import { readdirSync } from 'node:fs';
import { resolve } from 'node:path';
import { createNotificationId } from '@drawline/core/reminders';
import { DAY_MS } from '@drawline/core/time';
import { describe, expect, it } from '@jest/globals';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { scheduleNotificationAsync } from 'expo-notifications';
import { PALETTES } from '../../src/ui/theme/tokens';
import { buildCourse, buildDoseLog, DEFAULT_NOW } from '../support/record-builders';
import { launchReleaseApp, ONBOARDED_SETTINGS } from './support/release-app';

const { vial, records: courseRecords } = buildCourse({ schedule: { startDate: '2027-01-31' } });
const doseLog = buildDoseLog(vial, '2027-01-31T08:00-05:00', { siteId: 'thigh-left' });
const weightEntry = [80, 81.4].map((kg, index) => ({
  id: randomUUID(),
  at: Date.parse(DEFAULT_NOW) - index * DAY_MS,
  kg,
  source: 'manual',
}));
const RETURNING_USER = {
  settings: ONBOARDED_SETTINGS,
  records: [courseRecords, { doseLog: [doseLog], weightEntry }],
};
const DURING_SETUP = { settings: { ...ONBOARDED_SETTINGS, onboardingCompleted: false } };
const REMINDER_ID = createNotificationId('dose', Date.parse('2027-02-01T08:00-05:00'));
const WELCOME_TEXT = 'See the line to draw to';

const ROUTE_PARAMETERS = { vialId: vial.id, doseLogId: doseLog.id, compoundId: 'semaglutide' };

/** `text` appears only once the route has loaded its content. */
const ROUTE_CASES = [
  { route: '/', text: /19 doses left/ },
  { route: '/adherence', text: /100/ },
  { route: '/assistant', text: 'The assistant is unavailable in this build' },
  { route: '/body-map', text: /Suggested/ },
  { route: '/calculator', text: /Save as vial/ },
  { route: '/compound/[compoundId]', text: 'Sources' },
  { route: '/delete-data', text: 'This deletes' },
  { route: '/dose/[doseLogId]', text: 'Save dose' },
  { route: '/dose/new', text: 'Which vial?' },
  { route: '/history', text: /on time/ },
  { route: '/onboarding', text: WELCOME_TEXT, state: {} },
  { route: '/onboarding/disclaimer', text: 'I understand and accept', state: {} },
  { route: '/onboarding/setup', text: 'Skip for now', state: DURING_SETUP },
  { route: '/onboarding/vial', text: 'Save vial', state: DURING_SETUP },
  { route: '/paywall', text: 'Purchases are unavailable in this build.' },
  { route: '/privacy', text: /Health Connect/ },
  { route: '/progress', text: /81\.4/ },
  { route: '/reference', text: 'Abaloparatide' },
  { route: '/settings', text: /^Set through/ },
  { route: '/sync', text: 'Sync is unavailable in this build' },
  { route: '/terms', text: /renew/ },
  { route: '/vial/[vialId]', text: 'Correct level' },
  { route: '/vial/[vialId]/calculator', text: /2\.5 mg\/mL/ },
  { route: '/vial/[vialId]/edit', text: 'Save changes' },
  { route: '/vial/[vialId]/replace', text: 'Start new vial' },
  { route: '/vial/new', text: 'Save vial' },
];

function listAppRoutes() {
  return readdirSync(resolve(__dirname, '../../app'), { recursive: true })
    .filter((file) => file.endsWith('.tsx') && !/_layout|\+not-found/.test(file))
    .map((file) => `/${file.replace(/\(\w+\)\//g, '').replace(/(\/?index)?\.tsx$/, '')}`);
}

async function expectText(text: string | RegExp) {
  const [element] = await screen.findAllByText(text);
  expect(element).toBeOnTheScreen();
}

describe('without a backend address or billing', () => {
  it('has a case for every route in app/', () => {
    expect(ROUTE_CASES.map(({ route }) => route).sort()).toEqual(listAppRoutes().sort());
  });

  it.each(ROUTE_CASES)('renders $route', async ({ route, text, state = RETURNING_USER }) => {
    const path = route.replace(/\[(\w+)\]/g, (_, name) => ROUTE_PARAMETERS[name]);
    await launchReleaseApp({ ...state, path });
    await expectText(text);
  });
});

it('redirects an unknown link to Home', async () => {
  await launchReleaseApp({ settings: ONBOARDED_SETTINGS, path: '/unknown' });
  await expectText('Add your first vial');
});

it('resolves palette classes to native styles', async () => {
  await launchReleaseApp();
  expect(await screen.findByRole('button', { name: 'Get started' })).toHaveStyle({
    backgroundColor: PALETTES.light.brand.toLowerCase(),
  });
});

it('lowers the level when the first dose is logged', async () => {
  await launchReleaseApp({ settings: ONBOARDED_SETTINGS, records: [courseRecords] });
  fireEvent.press(await screen.findByRole('button', { name: 'Log now' }));
  await expectText(/19 doses left/);
});

it('schedules the next reminder at start-up', async () => {
  await launchReleaseApp(RETURNING_USER);
  const identifier = createNotificationId('dose', Date.parse('2027-02-02T08:00-05:00'));
  await waitFor(() =>
    expect(scheduleNotificationAsync).toHaveBeenCalledWith(expect.objectContaining({ identifier })),
  );
});

it('opens Log dose when a reminder launches the app', async () => {
  await launchReleaseApp({ ...RETURNING_USER, tappedNotificationId: REMINDER_ID });
  await expectText('Save dose');
});

it.each([
  { source: 'reminder', options: { tappedNotificationId: REMINDER_ID } },
  { source: 'deep link', options: { path: `/dose/new?courseId=${vial.courseId}` } },
])('keeps a $source behind an unaccepted disclaimer', async ({ options }) => {
  await launchReleaseApp({ records: [courseRecords], ...options });
  await expectText(WELCOME_TEXT);
  expect(screen.queryByText('Save dose')).toBeNull();
});
