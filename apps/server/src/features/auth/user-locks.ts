import { isAnyOf } from '../../db/bulk';
import type { Transaction } from '../../db/transaction';
import { ApiError } from '../../lib/api-error';

// A transaction that writes rows referencing `users` locks those users first, in id order. A
// concurrent deletion then waits for it or has finished, so no foreign key fails.

async function lockUserRows(
  db: Transaction,
  callerId: string,
  otherIds: string[],
  mode: 'shared' | 'exclusive',
): Promise<void> {
  const query = db
    .selectFrom('users')
    .select('id')
    .where(isAnyOf('id', [callerId, ...otherIds]))
    .orderBy('id');
  const users = await (mode === 'shared' ? query.forKeyShare() : query.forUpdate()).execute();
  if (!users.some(({ id }) => id === callerId)) throw new ApiError('unauthenticated');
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
