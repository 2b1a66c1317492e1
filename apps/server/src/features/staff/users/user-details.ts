import type { User } from '@onhand/core/contract/account';
import type { RecruiterProfile } from '@onhand/core/contract/recruiter';
import { type SelectQueryBuilder, sql } from 'kysely';
import type { CompleteRow } from '../../../db/bulk';
import type { Database } from '../../../db/database';
import type { Tables } from '../../../db/tables';
import { ApiError } from '../../../lib/api-error';
import type { Candidate } from '../../candidates/candidate';
import { loadCandidates } from '../../candidates/load-candidates';
import { findRecruiterProfile } from '../../recruiters/profiles';

export interface UserSummary extends Pick<User, 'id' | 'email' | 'role' | 'locale'> {
  /** The company name, the first name, or else the email. */
  name: string;
  photo_id: string | null;
  created_at: Date;
}

export interface UserDetails extends UserSummary {
  candidate: Candidate | undefined;
  profile: RecruiterProfile | undefined;
  suspension: CompleteRow<'suspensions'> | undefined;
}

export function selectUserSummaries(
  db: Database,
): SelectQueryBuilder<Tables, 'users', UserSummary> {
  return db
    .selectFrom('users')
    .select(['users.id', 'users.email', 'users.role', 'users.locale', 'users.created_at'])
    .select([
      sql<string>`coalesce(
        (select company_name from recruiter_profiles where user_id = users.id),
        (select nullif(first_name, '') from candidates where user_id = users.id),
        users.email
      )`.as('name'),
      sql<string | null>`(select photo_id from candidates where user_id = users.id)`.as('photo_id'),
    ]);
}

export async function loadUserDetails(db: Database, userId: string): Promise<UserDetails> {
  const summary = await selectUserSummaries(db)
    .where('users.id', '=', userId)
    .executeTakeFirstOrThrow(() => new ApiError('not_found'));
  const [candidate] = await loadCandidates(db, [userId]);
  const suspension = await db
    .selectFrom('suspensions')
    .selectAll()
    .where('user_id', '=', userId)
    .executeTakeFirst();
  return { ...summary, candidate, suspension, profile: await findRecruiterProfile(db, userId) };
}
