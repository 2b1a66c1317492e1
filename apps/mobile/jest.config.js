const SCRIPT_PATTERN = '\\.[jt]sx?$';

// Name prefixes of the packages that ship JSX, Flow or ES modules.
const UNCOMPILED_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@shopify/flash-list',
  'lucide-react-native',
  'standard-navigation',
];

function createProject(platform) {
  const preset = `jest-expo/${platform}`;
  const { transform } = require(`${preset}/jest-preset`);
  const [transformer, babelOptions] = transform[SCRIPT_PATTERN];
  // jest runs CommonJS, so `import()` has to become `require`.
  const scriptTransform = [
    transformer,
    { ...babelOptions, plugins: ['@babel/plugin-transform-dynamic-import'] },
  ];
  return {
    displayName: platform,
    preset,
    testMatch: ['<rootDir>/test/**/*.test.{ts,tsx}'],
    setupFiles: ['@shopify/flash-list/jestSetup', '<rootDir>/test/support/native-modules.ts'],
    setupFilesAfterEnv: ['<rootDir>/test/support/reset-state.ts'],
    moduleNameMapper: {
      '\\.css$': '<rootDir>/test/support/empty-stylesheet.ts',
      '^@/(.*)$': '<rootDir>/src/$1',
    },
    transform: { [SCRIPT_PATTERN]: scriptTransform, '\\.mjs$': scriptTransform },
    transformIgnorePatterns: [
      `/node_modules/(?!${UNCOMPILED_PACKAGES.join('|')})`,
      '/node_modules/(react-native-reanimated/plugin|@react-native/babel-preset)/',
    ],
  };
}

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  // With a cold cache, a file's first test also compiles every route.
  testTimeout: 180_000,
};
