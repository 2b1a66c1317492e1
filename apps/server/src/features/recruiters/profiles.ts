import type { RecruiterProfile } from '@onhand/core/contract/recruiter';
import { isAnyOf } from '../../db/bulk';
import type { Database } from '../../db/database';
import type { TransactionContext } from '../../db/transaction';
import { lockUsers } from '../auth/user-locks';

export async function loadRecruiterProfiles(
  db: Database,
  userIds: string[],
): Promise<Map<string, RecruiterProfile>> {
  const rows = await db
    .selectFrom('recruiter_profiles')
    .selectAll()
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

export async function saveRecruiterProfile(
  { db }: TransactionContext,
  userId: string,
  profile: RecruiterProfile,
): Promise<void> {
  await lockUsers(db, userId);
  await db
    .insertInto('recruiter_profiles')
    .values({ ...profile, user_id: userId })
    .onConflict((conflict) => conflict.column('user_id').doUpdateSet(profile))
    .execute();
}
