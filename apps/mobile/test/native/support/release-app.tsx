import { afterEach, beforeEach, expect, jest } from '@jest/globals';
import type { Settings } from '@drawline/core/records';
import { timeoutManager } from '@tanstack/react-query';
import { configure, render } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { getLinkingURL } from 'expo-linking';
import { getLastNotificationResponse } from 'expo-notifications';
import { Linking } from 'react-native';
import { type RecordSet, saveRecordSets } from '../../../dev/sample-data/record-set';
import '../../../index';
import { updateSettings } from '../../../src/data/settings/settings-store';
import { expoSqlite } from '../../../src/services/expo-sqlite';
import { systemClock } from '../../../src/services/system-clock';
import { DEFAULT_NOW } from '../../support/record-builders';
import { createTestDatabase } from '../../support/test-database';
import { enableNativeStyles } from './native-styles';

jest.mock('@expo/metro-runtime', () => ({}));
jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  getLinkingURL: jest.fn(),
}));
jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  randomUUID: jest.requireActual('node:crypto').randomUUID,
}));

configure({ asyncUtilTimeout: 20_000 });

// The query cache's garbage collection timers would keep Jest running for five minutes.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  clearTimeout,
  setInterval,
  clearInterval,
});

const consoleError = jest.spyOn(console, 'error');

// The app updates from its own queries and timers, which a test cannot wrap in `act`.
beforeEach(() => void (globalThis.IS_REACT_ACT_ENVIRONMENT = false));
afterEach(() => expect(consoleError).not.toHaveBeenCalled());

const [[ReleaseApp]] = jest.mocked(registerRootComponent).mock.calls;

export const ONBOARDED_SETTINGS = {
  disclaimerAcceptedAt: Date.parse(DEFAULT_NOW),
  onboardingCompleted: true,
};

interface LaunchOptions {
  /** The path of the deep link that launches the app. */
  path?: string;
  settings?: Partial<Settings>;
  records?: RecordSet[];
  /** The id of the notification whose tap launches the app. */
  tappedNotificationId?: string;
}

/** Renders the component that the release entry registers, on an in-memory database at `DEFAULT_NOW`. */
export async function launchReleaseApp({
  path = '/',
  settings = {},
  records = [],
  tappedNotificationId,
}: LaunchOptions = {}) {
  const { database, sqlite, clock } = await createTestDatabase();
  await saveRecordSets(database, records);
  await database.write((transaction) => updateSettings(transaction, settings));
  jest.spyOn(expoSqlite, 'openConnection').mockImplementation(sqlite.openConnection);
  jest.spyOn(systemClock, 'getNow').mockImplementation(clock.getNow);
  jest
    .mocked(getLastNotificationResponse)
    .mockReturnValue(
      tappedNotificationId
        ? { notification: { request: { identifier: tappedNotificationId } } }
        : null,
    );
  jest.mocked(getLinkingURL).mockReturnValue(`drawline:/${path}`);
  jest.mocked(Linking.getInitialURL).mockResolvedValue(`drawline:/${path}`);
  enableNativeStyles();
  render(<ReleaseApp />);
}
