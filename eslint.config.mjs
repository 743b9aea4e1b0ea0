import { readdirSync } from 'node:fs';
import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import importPlugin from 'eslint-plugin-import';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import typescript from 'typescript-eslint';

const MOBILE_SOURCE = './apps/mobile/src';
const BACKEND_SOURCE = './apps/backend/src';
const TEST_FILES = ['**/*.test.{ts,tsx}', '**/test/**', 'e2e/**', 'bench/**'];
const CONFIG_FILES = ['**/*.config.{ts,mts}'];

/** `layers` is ordered top to bottom. A directory may import only from the layers below its own. */
function createLayerZones(root, layers) {
  return layers.flatMap((layer, index) =>
    layer.flatMap((directory) =>
      layers
        .slice(0, index + 1)
        .flat()
        .filter((other) => other !== directory)
        .map((other) => ({ target: `${root}/${directory}`, from: `${root}/${other}` })),
    ),
  );
}

const featureNames = readdirSync(new URL(`${MOBILE_SOURCE}/features`, import.meta.url));

const importZones = [
  ...createLayerZones(MOBILE_SOURCE, [
    ['../app'],
    ['features'],
    ['parts', 'background'],
    ['data', 'ui'],
    ['services'],
  ]),
  ...createLayerZones(`${MOBILE_SOURCE}/features`, [featureNames]),
  ...createLayerZones(BACKEND_SOURCE, [
    ['presentation', 'infrastructure'],
    ['application'],
    ['domain'],
  ]),
  ...createLayerZones('.', [['apps/mobile', 'apps/backend'], ['packages']]),
  {
    target: [MOBILE_SOURCE, './apps/mobile/app', './apps/mobile/index.tsx'],
    from: ['./apps/mobile/dev', './apps/mobile/test'],
  },
];

export default defineConfig(
  globalIgnores(['.build/', '**/.expo/', 'test-results/', 'apps/mobile/{android,ios}/']),
  js.configs.recommended,
  { files: ['**/*.{js,cjs,mjs}'], languageOptions: { globals: globals.node } },
  { files: ['**/*.{ts,tsx,mts}'], extends: [typescript.configs.recommended] },
  {
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }],
    },
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    ignores: [...TEST_FILES, ...CONFIG_FILES],
    extends: [typescript.configs.recommendedTypeChecked],
    languageOptions: {
      parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname },
    },
    plugins: { import: importPlugin },
    settings: { 'import/resolver': { node: { extensions: ['.ts', '.tsx', '.ios.ts', '.json'] } } },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      'import/no-restricted-paths': [
        'error',
        { basePath: import.meta.dirname, zones: importZones },
      ],
    },
  },
  {
    files: ['packages/*/src/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^(react|expo|node:|drizzle-orm)',
              message: 'Packages use no React and no I/O.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['apps/mobile/{app,src,dev}/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: {
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          paths: [
            {
              name: 'lucide-react-native',
              allowTypeImports: true,
              message: 'The index bundles every icon. Import lucide-react-native/icons/<name>.',
            },
          ],
        },
      ],
    },
  },
);
