const SCRIPT_PATTERN = '\\.[jt]sx?$';

// Name prefixes of the packages that ship JSX, Flow or ES modules.
const UNCOMPILED_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@shopify/flash-list',
  'lucide-react-native',
  'standard-navigation',
];

// Directories inside those packages that Node runs as they are.
const COMPILED_DIRECTORIES = [
  '@react-native/babel-preset',
  'expo-router/build',
  'react-native-reanimated/plugin',
];

function createProject(platform) {
  const preset = `jest-expo/${platform}`;
  const { transform } = require(`${preset}/jest-preset`);
  const [transformer, { caller }] = transform[SCRIPT_PATTERN];
  const scriptTransform = [
    transformer,
    {
      // As in Metro. Without an engine, Babel compiles to far older and slower syntax.
      caller: { ...caller, engine: 'hermes' },
      configFile: require.resolve('./test/support/babel.config.js'),
    },
  ];
  return {
    displayName: platform,
    preset,
    testMatch: ['<rootDir>/test/**/*.test.{ts,tsx}'],
    setupFiles: ['@shopify/flash-list/jestSetup', '<rootDir>/test/support/native-modules.ts'],
    setupFilesAfterEnv: [
      '<rootDir>/test/support/environment.ts',
      '<rootDir>/test/support/reset-state.ts',
    ],
    moduleNameMapper: {
      '\\.css$': '<rootDir>/test/support/empty-stylesheet.ts',
      '^@/(.*)$': '<rootDir>/src/$1',
    },
    transform: { [SCRIPT_PATTERN]: scriptTransform, '\\.mjs$': scriptTransform },
    transformIgnorePatterns: [
      `/node_modules/(?!${UNCOMPILED_PACKAGES.join('|')})`,
      `/node_modules/(${COMPILED_DIRECTORIES.join('|')})/`,
    ],
    // Reading a global is slow in jest's sandbox, and React reads these for every element.
    sandboxInjectedGlobals: ['Array', 'Error', 'Math', 'Object'],
  };
}

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  // With a cold cache, a file's first test also compiles every route, beside the other suites.
  testTimeout: 600_000,
};
