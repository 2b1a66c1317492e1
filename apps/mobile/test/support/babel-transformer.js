const { createTransformer } = require('babel-jest');

// jest's own cache is per project, so without this each platform would compile every file.
const resultsByKey = new Map();

/** babel-jest, with one compilation for both platforms wherever their output is the same. */
exports.createTransformer = (babelOptions) => {
  const babelTransformer = createTransformer(babelOptions);
  return {
    process(sourceText, sourcePath, options) {
      // Outside production, `process.env.EXPO_OS` is all that Babel inlines by platform.
      const platform = sourceText.includes('EXPO_OS') ? babelOptions.caller.platform : 'any';
      const key = [platform, sourcePath, sourceText].join('\n');
      if (!resultsByKey.has(key)) {
        resultsByKey.set(key, babelTransformer.process(sourceText, sourcePath, options));
      }
      return resultsByKey.get(key);
    },
  };
};
