import { cp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs, promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { build } from 'esbuild';
import packageJson from '../package.json';
import { BUNDLE_OPTIONS } from './bundle-options';

const OUTPUT_DIRECTORY = 'dist';
const WEB_EXPORT_DIRECTORY = '../mobile/dist';
const COMPRESSIBLE_FILE = /\.(js|css|html|json|svg|ttf)$/;
/** For the browser tests. The maximum quality takes a fifth of the whole build's time. */
const QUICK_BROTLI_OPTIONS = { params: { [constants.BROTLI_PARAM_QUALITY]: 4 } };

const { values: flags } = parseArgs({ options: { 'quick-compression': { type: 'boolean' } } });
const brotliOptions = flags['quick-compression'] ? QUICK_BROTLI_OPTIONS : {};

async function bundleServer(): Promise<void> {
  await build({
    ...BUNDLE_OPTIONS,
    outdir: OUTPUT_DIRECTORY,
    sourcemap: true,
    // Core is TypeScript source, so it is the one dependency that is bundled.
    external: Object.keys(packageJson.dependencies).filter((name) => name !== '@onhand/core'),
  });
}

async function writeCompressedCopies(filePath: string): Promise<void> {
  const bytes = await readFile(filePath);
  await writeFile(`${filePath}.gz`, await promisify(gzip)(bytes, { level: 9 }));
  await writeFile(`${filePath}.br`, await promisify(brotliCompress)(bytes, brotliOptions));
}

async function copyWebApp(): Promise<void> {
  const webDirectory = path.join(OUTPUT_DIRECTORY, 'web');
  await cp(WEB_EXPORT_DIRECTORY, webDirectory, { recursive: true });
  const fileNames = await readdir(webDirectory, { recursive: true });
  await Promise.all(
    fileNames
      .filter((fileName) => COMPRESSIBLE_FILE.test(fileName))
      .map((fileName) => writeCompressedCopies(path.join(webDirectory, fileName))),
  );
}

/** read-legal-text.ts looks for them in the directory that it is in itself. */
function copyLegalTexts(): Promise<void> {
  const destination = path.join(OUTPUT_DIRECTORY, 'legal-texts');
  return cp('src/features/legal/legal-texts', destination, { recursive: true });
}

await rm(OUTPUT_DIRECTORY, { recursive: true, force: true });
await Promise.all([bundleServer(), copyWebApp(), copyLegalTexts()]);
