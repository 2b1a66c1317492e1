import { readPhoto, storePhoto } from '../../../src/features/photos/photo-files';
import type { Portrait } from '../demo-candidate';
import { getPortraitPhoto } from '../draw-portrait';
import { processInBatches, type SeedContext } from '../seed-step';
import { listStoredCandidates, updateCandidates } from '../stored-candidates';

/** Checks the files too, because a database outlives the checkout that holds its photos. */
export async function seedPortraits(context: SeedContext): Promise<void> {
  const { services } = context;
  const missingPortraits: { id: string; portrait: Portrait }[] = [];
  for (const { id, portrait, photoId } of await listStoredCandidates(context)) {
    const file = photoId && (await readPhoto(services, photoId, 'thumbnail'));
    if (portrait && !file) missingPortraits.push({ id, portrait });
  }

  await processInBatches(context, 'portraits', missingPortraits, async (batch) => {
    const updates = await Promise.all(
      batch.map(async ({ id, portrait }) => {
        const photoId = await storePhoto(services, await getPortraitPhoto(portrait));
        return { id, columns: { photo_id: photoId } };
      }),
    );
    await updateCandidates(services, updates);
  });
}
