import type { Updateable } from 'kysely';
import { isAnyOf } from '../../src/db/bulk';
import type { Tables } from '../../src/db/tables';
import { runTransaction } from '../../src/db/transaction';
import { lockCandidates } from '../../src/features/candidates/load-candidates';
import { updateCandidateRow } from '../../src/features/candidates/update-candidate';
import { recalculateCandidates } from '../../src/features/xp/recalculate';
import type { Services } from '../../src/lib/services';
import type { DemoCandidate } from './demo-candidate';
import type { SeedContext } from './seed-step';

interface StoredCandidate extends DemoCandidate {
  id: string;
  photoId: string | null;
  lastActiveAt: Date;
}

interface CandidateUpdate {
  id: string;
  columns: Updateable<Tables['candidates']>;
}

/** Lists the demo candidates that the database holds. Accounts made in the app are left out. */
export async function listStoredCandidates({
  services,
  candidates,
}: SeedContext): Promise<StoredCandidate[]> {
  const emails = candidates.map(({ email }) => email);
  const rows = await services.db
    .selectFrom('users')
    .innerJoin('candidates', 'candidates.user_id', 'users.id')
    .select([
      'users.id',
      'email',
      'photo_id as photoId',
      'candidates.last_active_at as lastActiveAt',
    ])
    .where(isAnyOf('email', emails))
    .execute();
  const rowsByEmail = new Map(rows.map((row) => [row.email, row]));
  return candidates.flatMap((candidate) => {
    const row = rowsByEmail.get(candidate.email);
    return row ? [{ ...candidate, ...row }] : [];
  });
}

/** Unlike a seeker's own edit, this does not count as a use of the app. */
export function updateCandidates(services: Services, updates: CandidateUpdate[]): Promise<void> {
  const ids = updates.map(({ id }) => id);
  return runTransaction(services, async ({ db, now }) => {
    await lockCandidates(db, ids);
    for (const { id, columns } of updates) await updateCandidateRow(db, id, columns);
    await recalculateCandidates(db, ids, now);
  });
}
