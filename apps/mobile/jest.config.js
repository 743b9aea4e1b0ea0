const SOURCE_PATTERN = '\\.[jt]sx?$';
/** The packages that publish untranspiled source or only ES modules. */
const TRANSFORMED_PACKAGE_PREFIXES = [
  '@?expo',
  '@?react-native',
  '@shopify/flash-list',
  'gifted-charts-core',
  'lucide-react-native',
  'standard-navigation',
  'uuid',
];

function createProject(platform) {
  const [transformer, babelOptions] = require(`jest-expo/${platform}/jest-preset`).transform[
    SOURCE_PATTERN
  ];
  return {
    preset: `jest-expo/${platform}`,
    testMatch: [
      '<rootDir>/test/native/*.test.ts?(x)',
      `<rootDir>/test/native/${platform}/*.test.ts`,
    ],
    transform: {
      [SOURCE_PATTERN]: [
        transformer,
        {
          ...babelOptions,
          plugins: [require.resolve('./test/native/support/require-context-plugin')],
        },
      ],
      '\\.mjs$': [transformer, babelOptions],
    },
    transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGE_PREFIXES.join('|')})`],
    setupFilesAfterEnv: ['<rootDir>/test/native/support/setup.ts'],
    clearMocks: true,
  };
}

module.exports = { projects: ['ios', 'android'].map(createProject), testTimeout: 120_000 };
