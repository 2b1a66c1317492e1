const minifyWithTerser = require('metro-minify-terser');

const LETTERS = 'etnrioslacudfpmhgvybwxkjqzETNRIOSLACUDFPMHGVYBWXKJQZ';

function getIdentifier(index) {
  const letter = LETTERS[index % LETTERS.length];
  const quotient = Math.floor(index / LETTERS.length);
  return quotient === 0 ? letter : letter + getIdentifier(quotient - 1);
}

/**
 * Metro minifies each module alone, and Terser names variables by that module's letter frequency.
 * The same names in every module save 10 kB of gzip. Terser's option is a function, which
 * `minifierConfig` cannot carry to Metro's worker processes.
 */
module.exports = function minifyModule({ config, ...input }) {
  const mangle = { ...config.mangle, nth_identifier: { get: getIdentifier } };
  return minifyWithTerser({ ...input, config: { ...config, mangle } });
};
