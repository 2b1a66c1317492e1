import { MAX_LISTED_REVEAL_COUNT, type PhoneReveal } from '@onhand/core/contract/insight';
import type { Database } from '../../db/database';

/** One item per recruiter, the latest first. */
export async function listPhoneReveals(db: Database, candidateId: string): Promise<PhoneReveal[]> {
  const rows = await db
    .selectFrom('phone_reveals')
    .leftJoin('recruiter_profiles', 'recruiter_profiles.user_id', 'recruiter_id')
    .select(['recruiter_id', 'company_name', 'verified_at'])
    .select(({ fn }) => fn.max('revealed_at').as('last_revealed_at'))
    .where('candidate_id', '=', candidateId)
    .groupBy(['recruiter_id', 'company_name', 'verified_at'])
    .orderBy('last_revealed_at', 'desc')
    .limit(MAX_LISTED_REVEAL_COUNT)
    .execute();
  return rows.map(({ verified_at, last_revealed_at, ...recruiter }) => ({
    ...recruiter,
    is_verified: verified_at !== null,
    revealed_at: last_revealed_at.toISOString(),
  }));
}
