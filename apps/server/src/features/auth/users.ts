import type { User } from '@onhand/core/contract/account';
import { addMilliseconds, DAY_MS } from '@onhand/core/durations';
import type { Database } from '../../db/database';
import type { Transaction, TransactionContext } from '../../db/transaction';
import { ApiError } from '../../lib/api-error';

export const USER_COLUMNS = [
  'users.id',
  'users.email',
  'users.role',
  'users.locale',
  'users.notifications_enabled',
] as const;

export function findUserById(db: Database, userId: string): Promise<User | undefined> {
  return db.selectFrom('users').select(USER_COLUMNS).where('id', '=', userId).executeTakeFirst();
}

/** For a staff action on one account. Throws `not_found` if it has been deleted. */
export function loadUserForUpdate(db: Transaction, userId: string): Promise<User> {
  return db
    .selectFrom('users')
    .select(USER_COLUMNS)
    .where('id', '=', userId)
    .forUpdate()
    .executeTakeFirstOrThrow(() => new ApiError('not_found'));
}

/** The lock makes a sign-in wait for a deletion of the same account. */
export function findUserByEmail(db: Database, email: string): Promise<User | undefined> {
  return db
    .selectFrom('users')
    .select(USER_COLUMNS)
    .where('email', '=', email)
    .forKeyShare()
    .executeTakeFirst();
}

/** Cancels a pending deletion for idleness. Writes at most once a day. */
export async function recordAccountUse(db: Database, userId: string, now: Date): Promise<void> {
  await db
    .updateTable('users')
    .set({ last_used_at: now, deletion_warned_at: null })
    .where('id', '=', userId)
    .where('last_used_at', '<=', addMilliseconds(now, -DAY_MS))
    .execute();
}

/** Also inserts a seeker's `candidates` row, which all other code assumes to exist. */
export async function createUser(
  { db, now }: TransactionContext,
  { email, role, locale }: Pick<User, 'email' | 'role' | 'locale'>,
): Promise<User> {
  const user = await db
    .insertInto('users')
    .values({ email, role, locale, created_at: now, last_used_at: now })
    .returning(USER_COLUMNS)
    .executeTakeFirstOrThrow();
  if (role === 'seeker') {
    await db
      .insertInto('candidates')
      .values({ user_id: user.id, last_active_at: now, updated_at: now })
      .execute();
  }
  return user;
}
