const appConfig = require('../../babel.config');

const DEPENDENCY_PATTERN = /node_modules/;

module.exports = {
  // jest runs CommonJS, so `import()` has to become `require`.
  plugins: ['@babel/plugin-transform-dynamic-import'],
  overrides: [
    { exclude: DEPENDENCY_PATTERN, ...appConfig },
    {
      test: DEPENDENCY_PATTERN,
      presets: [
        [
          'babel-preset-expo',
          // Each test file loads its modules anew, so a package's unused modules stay unloaded.
          { lazyImports: () => true, worklets: false, reanimated: false },
        ],
      ],
    },
  ],
};
