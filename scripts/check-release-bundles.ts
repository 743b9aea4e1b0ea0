// Exports the release entry for iOS and Android, and fails if a bundle contains a dev or test module.
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { REPOSITORY_ROOT, runExpoExport } from './lib/expo-export';

const OUTPUT_DIRECTORY = path.join(REPOSITORY_ROOT, '.build/release');
const PLATFORMS = ['ios', 'android'] as const;
const ROOT_MODULE_PATH = 'apps/mobile/src/Root.tsx';
const FORBIDDEN_PATH_PATTERN = /apps\/mobile\/(dev|test)\/|@drawline\/mobile-dev/;

interface ExportMetadata {
  fileMetadata: Record<(typeof PLATFORMS)[number], { bundle: string }>;
}

function readOutputJson(relativePath: string): unknown {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, relativePath), 'utf8'));
}

runExpoExport('apps/mobile', [
  ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
  '--source-maps',
  '--output-dir',
  OUTPUT_DIRECTORY,
]);

const { fileMetadata } = readOutputJson('metadata.json') as ExportMetadata;
for (const platform of PLATFORMS) {
  const { bundle } = fileMetadata[platform];
  const { sources } = readOutputJson(`${bundle}.map`) as { sources: string[] };
  // Without this, a change in the path format would make the check below pass for any bundle.
  if (!sources.some((source) => source.endsWith(ROOT_MODULE_PATH))) {
    throw new Error(`The ${platform} source map does not list ${ROOT_MODULE_PATH}`);
  }
  const forbiddenSources = sources.filter((source) => FORBIDDEN_PATH_PATTERN.test(source));
  if (forbiddenSources.length > 0) {
    throw new Error(`The ${platform} release bundle contains ${forbiddenSources.join(', ')}`);
  }
  const sizeMb = (statSync(path.join(OUTPUT_DIRECTORY, bundle)).size / 1e6).toFixed(2);
  console.log(`${platform}: ${sizeMb} MB, ${sources.length} modules, none from dev/ or test/`);
}
