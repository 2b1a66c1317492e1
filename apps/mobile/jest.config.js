const SCRIPT_PATTERN = '\\.[jt]sx?$';

// Name prefixes of the packages that ship JSX, Flow or ES modules.
const UNCOMPILED_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@shopify/flash-list',
  'standard-navigation',
];

// Directories inside those packages that Node runs as they are.
const COMPILED_DIRECTORIES = [
  '@react-native/babel-preset',
  'expo-router/build',
  'react-native/Libraries/Renderer/implementations',
  'react-native-screens/lib/commonjs',
];

function createProject(platform) {
  const preset = `jest-expo/${platform}`;
  const { transform } = require(`${preset}/jest-preset`);
  const [, { caller }] = transform[SCRIPT_PATTERN];
  const babelTransform = [
    require.resolve('./test/support/babel-transformer.js'),
    {
      // As in Metro. Without an engine, Babel compiles to far older and slower syntax.
      caller: { ...caller, engine: 'hermes' },
      configFile: require.resolve('./test/support/babel.config.js'),
      // Stack traces keep their line numbers, without the cost of source maps.
      overrides: [{ sourceMaps: false, inputSourceMap: false, retainLines: true }],
    },
  ];
  return {
    displayName: platform,
    preset,
    testMatch: ['<rootDir>/test/**/*.test.{ts,tsx}'],
    // The suites of one directory share their mocks.
    clearMocks: true,
    setupFiles: [
      '<rootDir>/test/support/render-overhead.ts',
      '@shopify/flash-list/jestSetup',
      '<rootDir>/test/support/native-modules.ts',
    ],
    setupFilesAfterEnv: [
      '<rootDir>/test/support/environment.ts',
      '<rootDir>/test/support/reset-state.ts',
    ],
    // jest itself tries the platform's and the `.native` variant of each of these first.
    moduleFileExtensions: ['ts', 'tsx', 'js', 'jsx', 'json'],
    moduleNameMapper: {
      '\\.css$': '<rootDir>/test/support/empty-module.ts',
      // expo-router loads these native views for Android toolbars, which the app does not use.
      '^@expo/ui/jetpack-compose$': '<rootDir>/test/support/empty-module.ts',
      '^lucide-react-native/icons/': '<rootDir>/test/support/icon.ts',
      '^@/(.*)$': '<rootDir>/src/$1',
    },
    transform: {
      '/node_modules/.+\\.[jt]sx?$': babelTransform,
      // Babel makes imports lazy, so a test file loads only the screens that it opens.
      '/mobile/src/(app|deferred-screens)/.+\\.tsx?$': babelTransform,
      // Far faster than Babel. `production` only selects `react/jsx-runtime`, as dependencies do.
      [SCRIPT_PATTERN]: ['@sucrase/jest-plugin', { jsxRuntime: 'automatic', production: true }],
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${UNCOMPILED_PACKAGES.join('|')})`,
      `/node_modules/(${COMPILED_DIRECTORIES.join('|')})/`,
    ],
    // Reading a global is slow in jest's sandbox, and every render reads these.
    sandboxInjectedGlobals: ['Array', 'Error', 'Map', 'Math', 'Object', 'Set', 'String', 'Symbol'],
  };
}

module.exports = {
  projects: [
    createProject('ios'),
    // The logic tests render nothing, and the code that they test has no platform branch.
    { ...createProject('android'), testPathIgnorePatterns: ['<rootDir>/test/logic/'] },
  ],
  // With a cold cache, a file's first test also compiles its screens, beside the other suites.
  testTimeout: 120_000,
};
