const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const config = getDefaultConfig(__dirname);
config.transformer.minifierPath = require.resolve('./metro-minifier');
// The minifier shortens these names itself, and Metro's pass takes a sixth of the build.
config.transformer.unstable_disableNormalizePseudoGlobals = true;

module.exports = withNativeWind(config, {
  input: './src/ui/global.css',
  configPath: './tailwind.config.ts',
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
