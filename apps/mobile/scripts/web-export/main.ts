// Runs after `expo export`. Metro's development page is not processed, so it has no service worker.
import { writeAppLinkFiles } from './app-link-files';
import { addHeadTags } from './head-tags';
import { writeManifest } from './manifest';
import { writeServiceWorker } from './service-worker';

const OUTPUT_DIRECTORY = 'dist';

async function completeWebExport(): Promise<void> {
  await writeManifest(OUTPUT_DIRECTORY);
  await writeAppLinkFiles(OUTPUT_DIRECTORY);
  await addHeadTags(OUTPUT_DIRECTORY);
  // Last, because the worker holds the hashes of the other files.
  await writeServiceWorker(OUTPUT_DIRECTORY);
}

void completeWebExport();
