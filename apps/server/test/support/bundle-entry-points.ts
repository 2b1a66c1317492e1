import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { build } from 'esbuild';
import type { TestProject } from 'vitest/node';
import { BUNDLE_OPTIONS } from '../../scripts/bundle-options';

declare module 'vitest' {
  interface ProvidedContext {
    bundleDirectory: string;
  }
}

const EXTERNAL_PACKAGES = [
  // These load native code or data from their own directories.
  'pdfkit',
  'sharp',
  // graphile-worker needs it only for a configuration file, and there is none.
  'typescript',
];
/** Bundled CommonJS packages call `require` for Node's modules. */
const REQUIRE_BANNER = `
  import { createRequire as createBundleRequire } from 'node:module';
  const require = createBundleRequire(import.meta.url);`;

async function writeBundle(serverDirectory: string, outputDirectory: string) {
  await build({
    ...BUNDLE_OPTIONS,
    entryPoints: {
      ...BUNDLE_OPTIONS.entryPoints,
      'server-process': fileURLToPath(new URL('server-process-main.ts', import.meta.url)),
      // At this depth, the `.data` directory that it creates is inside `outputDirectory`.
      'apps/server/dev/main': 'dev/main.ts',
    },
    absWorkingDir: serverDirectory,
    outdir: outputDirectory,
    outExtension: { '.js': '.mjs' },
    external: EXTERNAL_PACKAGES,
    // Unlike CommonJS, ES modules can be tree-shaken, which drops Lucide's unused icons.
    mainFields: ['module', 'main'],
    banner: { js: REQUIRE_BANNER },
  });
}

/** Bundles once per run, because a process starts several times faster than from source. */
export default async function bundleEntryPoints(project: TestProject) {
  const serverDirectory = project.config.root;
  // From here the bundle resolves the server's packages, and other tools ignore it.
  const parentDirectory = path.join(serverDirectory, 'node_modules', '.tmp');
  await mkdir(parentDirectory, { recursive: true });
  const bundleDirectory = await mkdtemp(path.join(parentDirectory, 'test-bundle-'));
  await writeBundle(serverDirectory, bundleDirectory);

  project.provide('bundleDirectory', bundleDirectory);
  project.onTestsRerun(() => writeBundle(serverDirectory, bundleDirectory));
  return () => rm(bundleDirectory, { recursive: true, force: true });
}
