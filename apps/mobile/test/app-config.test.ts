import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { difference, union } from 'es-toolkit/array';
import { describe, expect, it } from 'vitest';
import { OFFLINE_EXPO_ENVIRONMENT, REPOSITORY_ROOT } from '../../../scripts/lib/expo-export';
import { dependencies } from '../package.json';
import { PALETTES } from '../src/ui/theme/tokens';

const PROJECT_DIRECTORY = path.join(REPOSITORY_ROOT, 'apps/mobile');

const REASON_BY_ANDROID_PERMISSION = {
  'android.permission.ACCESS_NETWORK_STATE': 'Detects the offline state',
  'android.permission.CAMERA': 'Takes progress photos',
  'android.permission.INTERNET': 'Reaches the backend for sync and the assistant',
  'android.permission.POST_NOTIFICATIONS': 'Shows reminders',
  'android.permission.RECEIVE_BOOT_COMPLETED': 'Restores reminders after a reboot',
  'android.permission.SCHEDULE_EXACT_ALARM': 'Delivers reminders on time',
  'android.permission.VIBRATE': 'Gives haptic feedback',
  'android.permission.WRITE_EXTERNAL_STORAGE': 'Required by the camera on Android 8 and 9',
  'android.permission.health.READ_WEIGHT': 'Imports weights',
  'android.permission.health.WRITE_WEIGHT': 'Exports weights',
};

const config = JSON.parse(
  execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    {
      cwd: PROJECT_DIRECTORY,
      env: { ...process.env, ...OFFLINE_EXPO_ENVIRONMENT },
      encoding: 'utf8',
    },
  ),
);
const { ios, android } = config._internal.modResults;
const { manifest } = android.manifest;

/** Gradle merges these into the app's manifest, and introspection does not show them. */
function listLibraryPermissions() {
  return Object.keys(dependencies)
    .map((name) =>
      path.join(REPOSITORY_ROOT, 'node_modules', name, 'android/src/main/AndroidManifest.xml'),
    )
    .filter(existsSync)
    .flatMap((file) => [
      ...readFileSync(file, 'utf8').matchAll(/<uses-permission\s+android:name="([^"]+)"/g),
    ])
    .map(([, name]) => name);
}

describe('iOS', () => {
  it('declares only the permissions in use, each with its reason', () => {
    const usageEntries = Object.entries(ios.infoPlist).filter(([key]) =>
      key.endsWith('UsageDescription'),
    );
    expect(Object.fromEntries(usageEntries)).toEqual({
      NSCameraUsageDescription: expect.stringContaining('progress photos'),
      NSPhotoLibraryUsageDescription: expect.stringContaining('progress photos'),
      NSHealthShareUsageDescription: expect.stringContaining('reads your weight'),
      NSHealthUpdateUsageDescription: expect.stringContaining('saves the weights'),
    });
  });

  it('has no entitlement except HealthKit', () => {
    expect(ios.entitlements).toEqual({
      'com.apple.developer.healthkit': true,
      'com.apple.developer.healthkit.access': [],
    });
  });

  it('has no background mode', () => {
    expect(ios.infoPlist).not.toHaveProperty('UIBackgroundModes');
  });
});

describe('Android', () => {
  it('declares only the permissions that have a reason', () => {
    const elements = manifest['uses-permission'].map(({ $: attributes }) => ({
      name: attributes['android:name'],
      isBlocked: attributes['tools:node'] === 'remove',
    }));
    const permissions = difference(
      union(
        elements.map(({ name }) => name),
        listLibraryPermissions(),
      ),
      elements.filter(({ isBlocked }) => isBlocked).map(({ name }) => name),
    );
    expect(permissions.sort()).toEqual(Object.keys(REASON_BY_ANDROID_PERMISSION));
  });

  it("uses the app's backup rules in place of expo-secure-store's", () => {
    expect(manifest.application[0].$).toMatchObject({
      'android:fullBackupContent': '@xml/backup_rules',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
  });

  it("meets Health Connect's minimum SDK version", () => {
    expect(android.gradleProperties).toContainEqual({
      type: 'property',
      key: 'android.minSdkVersion',
      value: '26',
    });
  });
});

it('generates no router sitemap', () => {
  expect(config.extra.router.sitemap).toBe(false);
});

it("uses only the palette's brand color", () => {
  const colors = readFileSync(path.join(PROJECT_DIRECTORY, 'app.json'), 'utf8').match(/#\w{6}/g);
  expect(new Set(colors)).toEqual(new Set([PALETTES.light.brand]));
});
