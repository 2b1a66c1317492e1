const remapping = require('@jridgewell/remapping');
const { minifySync } = require('oxc-minify');

/**
 * Oxc makes the web app smaller than Metro's Terser does, in a fraction of the time. Metro calls no
 * minifier for Hermes bytecode, which phone releases use.
 */
module.exports = function minifyModule({ code, map, filename, reserved }) {
  // Oxc chooses its syntax by extension, and `code` is JavaScript whatever its source was.
  const result = minifySync(`${filename}.js`, code, {
    compress: { target: 'es2020' },
    mangle: { reserved },
    codegen: { asciiOnly: true, legalComments: 'inline' },
    sourcemap: true,
  });
  const [error] = result.errors;
  if (error) throw new Error(`Cannot minify ${filename}: ${error.message}`);
  return { code: result.code, map: remapping([result.map, map], () => null) };
};
