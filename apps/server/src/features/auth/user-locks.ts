import { isAnyOf } from '../../db/bulk';
import type { Transaction } from '../../db/transaction';
import { ApiError } from '../../lib/api-error';

// A transaction that writes rows referencing `users` locks those users first, in id order. A
// concurrent deletion then waits for it or has finished, so no foreign key fails.

type LockMode = 'shared' | 'exclusive';

/** Returns those of `userIds` that exist. For writes that are not made by a signed-in user. */
export async function lockExistingUsers(
  db: Transaction,
  userIds: string[],
  mode: LockMode,
): Promise<string[]> {
  const query = db.selectFrom('users').select('id').where(isAnyOf('id', userIds)).orderBy('id');
  const users = await (mode === 'shared' ? query.forKeyShare() : query.forUpdate()).execute();
  return users.map(({ id }) => id);
}

async function lockUserRows(
  db: Transaction,
  callerId: string,
  otherIds: string[],
  mode: LockMode,
): Promise<void> {
  const existingIds = await lockExistingUsers(db, [callerId, ...otherIds], mode);
  if (!existingIds.includes(callerId)) throw new ApiError('unauthenticated');
}

/** Excludes deletion and blocking. Throws `unauthenticated` if `callerId` has been deleted. */
export function lockUsers(
  db: Transaction,
  callerId: string,
  otherIds: string[] = [],
): Promise<void> {
  return lockUserRows(db, callerId, otherIds, 'shared');
}

/** Like `lockUsers`, and also excludes every transaction that calls it for one of these users. */
export function lockUsersExclusively(
  db: Transaction,
  callerId: string,
  otherIds: string[] = [],
): Promise<void> {
  return lockUserRows(db, callerId, otherIds, 'exclusive');
}
