import { execFileSync } from 'node:child_process';
import path from 'node:path';

export const REPOSITORY_ROOT = path.resolve(__dirname, '../..');
export const WEB_BUILD_DIRECTORY = path.join(REPOSITORY_ROOT, '.build/web');

/** Stops the Expo CLI from contacting external hosts. */
export const OFFLINE_EXPO_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

export function runExpoExport(projectDirectory: string, exportArguments: string[]): void {
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'export', ...exportArguments], {
    cwd: path.join(REPOSITORY_ROOT, projectDirectory),
    env: { ...process.env, ...OFFLINE_EXPO_ENVIRONMENT },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

/** Exports the dev entry for the browser. `SKIP_WEB_BUILD=1` reuses the previous export. */
export function buildWebApp(): void {
  if (process.env.SKIP_WEB_BUILD === '1') return;
  runExpoExport('apps/mobile/dev', ['--platform', 'web', '--output-dir', WEB_BUILD_DIRECTORY]);
}
