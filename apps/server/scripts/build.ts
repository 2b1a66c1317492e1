import { cp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';
import { build } from 'esbuild';
import packageJson from '../package.json';

const OUTPUT_DIRECTORY = 'dist';
const WEB_EXPORT_DIRECTORY = '../mobile/dist';
const COMPRESSIBLE_FILE = /\.(js|css|html|json|svg|ttf)$/;

async function bundleServer(): Promise<void> {
  await build({
    entryPoints: {
      main: 'src/main.ts',
      admin: 'src/cli/admin.ts',
      // run-parser.ts and run-renderer.ts fork these files by name, from their own directory.
      'parser-process': 'src/features/cv-import/parser-process.ts',
      'renderer-process': 'src/features/cv-export/renderer-process.ts',
    },
    outdir: OUTPUT_DIRECTORY,
    bundle: true,
    splitting: true,
    sourcemap: true,
    platform: 'node',
    target: 'node20',
    format: 'esm',
    // Core is TypeScript source, so it is the one dependency that is bundled.
    external: Object.keys(packageJson.dependencies).filter((name) => name !== '@onhand/core'),
  });
}

async function writeCompressedCopies(filePath: string): Promise<void> {
  const bytes = await readFile(filePath);
  await writeFile(`${filePath}.gz`, await promisify(gzip)(bytes, { level: 9 }));
  await writeFile(`${filePath}.br`, await promisify(brotliCompress)(bytes));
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
