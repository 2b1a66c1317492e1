import { randomUUID } from 'node:crypto';
import { saveSectionEndpoints } from '@onhand/core/contract/cv-sections';
import type { Role } from '@onhand/core/contract/endpoint';
import type { CvSection } from '@onhand/core/cv/content';
import type { TransactionContext } from '../../src/db/transaction';
import { createSession } from '../../src/features/auth/sessions';
import { createUser } from '../../src/features/auth/users';
import { loadCandidates } from '../../src/features/candidates/load-candidates';
import { updateCandidateRow } from '../../src/features/candidates/update-candidate';
import { recordUse } from '../../src/features/cv/record-use';
import { SECTION_WRITERS } from '../../src/features/cv/section-writers';
import { recordLegalAcceptance } from '../../src/features/legal/record-acceptance';
import { recordNewHours } from '../../src/features/stack/arrivals';
import { recalculateLoadedCandidates } from '../../src/features/xp/recalculate';

export type SectionBodies = Partial<Record<CvSection, object>>;

/** Writes the user and the session of a sign-up, without its code, mail or rate limit events. */
export async function insertUser(context: TransactionContext, role: Role) {
  const email = `${randomUUID()}@example.com`;
  const user = await createUser(context, { email, role, locale: 'en' });
  await recordLegalAcceptance(context, user);
  return { id: user.id, email, token: await createSession(context, user.id) };
}

async function writeSections({ db }: TransactionContext, id: string, bodies: SectionBodies) {
  const revisions = {};
  for (const [section, body] of Object.entries(bodies)) {
    await SECTION_WRITERS[section](db, id, saveSectionEndpoints[section].body.parse(body));
    revisions[section] = 1;
  }
  await updateCandidateRow(db, id, { section_revisions: revisions });
}

/** Writes the CVs that saving each of `bodies` would, with one recalculation for all of them. */
export async function insertSeekers(
  context: TransactionContext,
  seekerCount: number,
  bodies: SectionBodies,
) {
  const users = [];
  for (let index = 0; index < seekerCount; index++) users.push(await insertUser(context, 'seeker'));
  const userIds = users.map(({ id }) => id);
  for (const id of userIds) await writeSections(context, id, bodies);

  const candidates = [];
  for (const candidate of await loadCandidates(context.db, userIds)) {
    candidates.push(await recordUse(context, candidate));
  }
  await recalculateLoadedCandidates(context.db, candidates, context.now);
  if (bodies.slots) for (const id of userIds) await recordNewHours(context.db, id, context.now);
  return users;
}
