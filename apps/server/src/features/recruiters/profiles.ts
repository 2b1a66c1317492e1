import type { RecruiterProfile, RecruiterProfileInput } from '@onhand/core/contract/recruiter';
import { isAnyOf } from '../../db/bulk';
import type { Database } from '../../db/database';
import type { Transaction, TransactionContext } from '../../db/transaction';
import { lockUsers } from '../auth/user-locks';

const PROFILE_COLUMNS = ['company_name', 'business_type', 'contact_name', 'is_verified'] as const;

export async function loadRecruiterProfiles(
  db: Database,
  userIds: string[],
): Promise<Map<string, RecruiterProfile>> {
  const rows = await db
    .selectFrom('recruiter_profiles')
    .select(['user_id', ...PROFILE_COLUMNS])
    .where(isAnyOf('user_id', userIds))
    .execute();
  return new Map(rows.map(({ user_id, ...profile }) => [user_id, profile]));
}

export async function findRecruiterProfile(
  db: Database,
  userId: string,
): Promise<RecruiterProfile | undefined> {
  return (await loadRecruiterProfiles(db, [userId])).get(userId);
}

/** Serialises renaming with verification. Take it before any lock on `verification_requests`. */
export function lockRecruiterProfile(
  db: Transaction,
  userId: string,
): Promise<RecruiterProfile | undefined> {
  return db
    .selectFrom('recruiter_profiles')
    .select(PROFILE_COLUMNS)
    .where('user_id', '=', userId)
    .forNoKeyUpdate()
    .executeTakeFirst();
}

/** A new `company_name` clears the verified mark and deletes the verification request. */
export async function saveRecruiterProfile(
  { db }: TransactionContext,
  userId: string,
  profile: RecruiterProfileInput,
): Promise<RecruiterProfile> {
  await lockUsers(db, userId);
  const storedProfile = await lockRecruiterProfile(db, userId);
  const isRenamed = storedProfile?.company_name !== profile.company_name;
  if (isRenamed) {
    await db.deleteFrom('verification_requests').where('recruiter_id', '=', userId).execute();
  }
  const columns = isRenamed ? { ...profile, verified_at: null } : profile;
  return db
    .insertInto('recruiter_profiles')
    .values({ ...columns, user_id: userId })
    .onConflict((conflict) => conflict.column('user_id').doUpdateSet(columns))
    .returning(PROFILE_COLUMNS)
    .executeTakeFirstOrThrow();
}
