import type { Services } from '../../src/lib/services';
import type { DemoCandidate } from './demo-candidate';
import { generateCandidates } from './generate-candidates';
import type { SeedContext, SeedStep } from './seed-step';
import { seedCandidates } from './steps/candidates';
import { seedConversations } from './steps/conversations';
import { seedInsights } from './steps/insights';
import { refreshLastUse } from './steps/last-use';
import { seedMetrics } from './steps/metrics';
import { seedOffers } from './steps/offers';
import { seedPortraits } from './steps/portraits';
import { seedRecruiters } from './steps/recruiter';
import { seedSavedLists } from './steps/saved-lists';
import { seedStaff } from './steps/staff';
import { seedReports, seedSupportQuestions, seedVerificationRequests } from './steps/staff-queues';
import { seedVerifiedBusiness } from './steps/verified-business';

/** In dependency order. A feature adds its demo data as one more file in `steps/`. */
const SEED_STEPS: SeedStep[] = [
  seedCandidates,
  seedPortraits,
  refreshLastUse,
  seedRecruiters,
  seedInsights,
  seedConversations,
  seedOffers,
  seedSavedLists,
  seedStaff,
  seedSupportQuestions,
  seedReports,
  seedVerificationRequests,
  seedVerifiedBusiness,
  seedMetrics,
];

interface SeedOptions extends Pick<SeedContext, 'reportProgress'> {
  /** Defaults to all of them. */
  candidates?: DemoCandidate[];
}

export async function seedDemoData(
  services: Services,
  { reportProgress, candidates = generateCandidates(services.clock.now()) }: SeedOptions,
): Promise<void> {
  for (const runStep of SEED_STEPS) await runStep({ services, candidates, reportProgress });
}
