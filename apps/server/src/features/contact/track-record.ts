import type { Database } from '../../db/database';

/** Counted on each read, so that a business that is no longer verified is excluded. */
export async function countVerifiedShifts(db: Database, candidateId: string): Promise<number> {
  const { count } = await db
    .selectFrom('offer_invitations')
    .innerJoin('offers', 'offers.id', 'offer_id')
    .innerJoin('recruiter_profiles', 'recruiter_profiles.user_id', 'offers.recruiter_id')
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .where('candidate_id', '=', candidateId)
    .where('is_confirmed_by_recruiter', '=', true)
    .where('verified_at', 'is not', null)
    .executeTakeFirstOrThrow();
  return count;
}
