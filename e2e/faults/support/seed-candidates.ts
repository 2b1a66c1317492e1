import { tmpdir } from 'node:os';
import { generateCandidates } from '../../../apps/server/dev/demo/generate-candidates';
import { seedCandidates } from '../../../apps/server/dev/demo/steps/candidates';
import { createDevelopmentServices } from '../../../apps/server/dev/development-services';
import { settingsSchema, toConfig } from '../../../apps/server/src/lib/config';
import type { Deployment } from './deployment';

/** Enough for a recalculation of three chunks. */
const CANDIDATE_COUNT = 450;

export async function seedInactiveCandidates(deployment: Deployment): Promise<void> {
  const settings = settingsSchema.parse({ ...deployment.settings, PHOTO_DIR: tmpdir() });
  const services = await createDevelopmentServices(toConfig(settings), settings.PHOTO_DIR);
  const candidates = generateCandidates(new Date(), CANDIDATE_COUNT);
  await seedCandidates({ services, candidates, reportProgress: () => {} });
  await services.db.destroy();
}
