import type { BuildOptions } from 'esbuild';

/** Shared by the build and the tests. Paths are relative to `apps/server`. */
export const BUNDLE_OPTIONS = {
  entryPoints: {
    main: 'src/main.ts',
    admin: 'src/cli/admin.ts',
    // run-parser.ts and run-renderer.ts fork these files by name, from their own directory.
    'parser-process': 'src/features/cv-import/parser-process.ts',
    'renderer-process': 'src/features/cv-export/renderer-process.ts',
  },
  bundle: true,
  splitting: true,
  platform: 'node',
  target: 'node20',
  format: 'esm',
} satisfies BuildOptions;
