module.exports = {
  // jest runs CommonJS, so `import()` has to become `require`.
  plugins: ['@babel/plugin-transform-dynamic-import'],
  presets: [
    // Each test file loads its modules anew, so an import is loaded only on its first use.
    ['babel-preset-expo', { lazyImports: () => true, worklets: false, reanimated: false }],
  ],
};
