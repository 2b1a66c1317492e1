import { readdirSync } from 'node:fs';
import path from 'node:path';

const SUITE_SUFFIX = /\.suite\.tsx?$/;

/** Runs the suites in `directory` as one test file, because jest loads the app anew for each file. */
export function describeSuites(directory: string) {
  for (const fileName of readdirSync(directory).filter((name) => SUITE_SUFFIX.test(name))) {
    describe(fileName.replace(SUITE_SUFFIX, ''), () => {
      jest.requireActual(path.join(directory, fileName));
    });
  }
}
