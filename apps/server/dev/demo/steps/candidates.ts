import { CV_SECTIONS, type CvSection, type SectionContents } from '@onhand/core/cv/content';
import { saveSectionEndpoints } from '@onhand/core/contract/cv-sections';
import { addMilliseconds } from '@onhand/core/durations';
import {
  runTransaction,
  type Transaction,
  type TransactionContext,
} from '../../../src/db/transaction';
import { createUser } from '../../../src/features/auth/users';
import { updateCandidateRow } from '../../../src/features/candidates/update-candidate';
import { SECTION_WRITERS } from '../../../src/features/cv/section-writers';
import { recalculateCandidates } from '../../../src/features/xp/recalculate';
import type { DemoCandidate } from '../demo-candidate';
import { processInBatches, type SeedContext } from '../seed-step';
import { listStoredCandidates } from '../stored-candidates';

function writeSection<Section extends CvSection>(
  db: Transaction,
  candidateId: string,
  section: Section,
  content: SectionContents[Section],
): Promise<void> {
  const body = saveSectionEndpoints[section].body.parse(content);
  return SECTION_WRITERS[section](db, candidateId, body);
}

async function insertCandidate(
  context: TransactionContext,
  candidate: DemoCandidate,
): Promise<string> {
  const { email, locale, sections } = candidate;
  const now = addMilliseconds(context.now, -candidate.idleMs);
  const { id } = await createUser({ ...context, now }, { email, locale, role: 'seeker' });
  for (const section of CV_SECTIONS) {
    const content = sections[section];
    if (content) await writeSection(context.db, id, section, content);
  }
  if (!candidate.isAvailable) await updateCandidateRow(context.db, id, { is_available: false });
  return id;
}

export async function seedCandidates(context: SeedContext): Promise<void> {
  const storedEmails = new Set((await listStoredCandidates(context)).map(({ email }) => email));
  const missingCandidates = context.candidates.filter(({ email }) => !storedEmails.has(email));

  await processInBatches(context, 'candidates', missingCandidates, (batch) =>
    runTransaction(context.services, async (transaction) => {
      const ids: string[] = [];
      for (const candidate of batch) ids.push(await insertCandidate(transaction, candidate));
      await recalculateCandidates(transaction.db, ids, transaction.now);
    }),
  );
}
