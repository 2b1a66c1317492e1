import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { expect, test } from 'vitest';
import { BUILD_DIRECTORY, SETTINGS } from './support/settings';

test('the build holds no source from dev/ or test/', async () => {
  const sourcePaths: string[] = [];
  for (const fileName of await readdir(BUILD_DIRECTORY)) {
    if (!fileName.endsWith('.js.map')) continue;
    const sourceMap = await readFile(path.join(BUILD_DIRECTORY, fileName), 'utf8');
    sourcePaths.push(...(JSON.parse(sourceMap) as { sources: string[] }).sources);
  }
  expect(sourcePaths).toContain('../src/main.ts');
  expect(sourcePaths.filter((sourcePath) => /\/(dev|test)\//.test(sourcePath))).toEqual([]);
});

test.each(['expo', 'smtp-server', 'tsx', 'vitest'])(
  'the release does not install %s',
  async (packageName) => {
    const packageNames = await readdir(path.join(SETTINGS.RELEASE_DIRECTORY, 'node_modules'));
    expect(packageNames).not.toContain(packageName);
  },
);
