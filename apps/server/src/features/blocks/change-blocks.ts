import type { User } from '@onhand/core/contract/account';
import { MAX_BLOCK_COUNT } from '@onhand/core/contract/block';
import { addMilliseconds, DAY_MS, HOUR_MS } from '@onhand/core/durations';
import { sql } from 'kysely';
import type { TransactionContext } from '../../db/transaction';
import { ApiError } from '../../lib/api-error';
import type { Feature } from '../../lib/feature';
import { hashEmail } from '../../lib/keyed-hash';
import { lockUsersExclusively } from '../auth/user-locks';
import { consumeRateLimits, type RateLimit } from '../rate-limits/rate-limits';

const BLOCK_LIMIT: RateLimit = { name: 'blocks', maxCount: 100, windowMs: HOUR_MS };
const DELETED_ACCOUNT_BLOCK_RETENTION_MS = 365 * DAY_MS;

interface BlockRequest {
  blocker: User;
  blockedId: string;
  /** Their `handleBlockChange` hooks run when a block is added or removed. */
  features: Feature[];
}

async function runChangeHandlers(
  context: TransactionContext,
  { blocker, blockedId, features }: BlockRequest,
  isBlocking: boolean,
): Promise<void> {
  const [recruiterId, candidateId] =
    blocker.role === 'recruiter' ? [blocker.id, blockedId] : [blockedId, blocker.id];
  const change = { recruiterId, candidateId, blockerRole: blocker.role, isBlocking };
  for (const feature of features) await feature.handleBlockChange?.(context, change);
}

export async function blockUser(context: TransactionContext, request: BlockRequest): Promise<void> {
  const { db, now } = context;
  const { blocker, blockedId } = request;
  await lockUsersExclusively(db, blocker.id, [blockedId]);
  const blockedUser = await db
    .selectFrom('users')
    .select('id')
    .where('id', '=', blockedId)
    .where('role', '!=', blocker.role)
    .executeTakeFirst();
  if (!blockedUser) throw new ApiError('not_found');

  const newBlock = await db
    .insertInto('blocks')
    .values({ blocker_id: blocker.id, blocked_id: blockedId, created_at: now })
    .onConflict((conflict) => conflict.doNothing())
    .returning('blocked_id')
    .executeTakeFirst();
  if (!newBlock) return;

  const { count } = await db
    .selectFrom('blocks')
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .where('blocker_id', '=', blocker.id)
    .executeTakeFirstOrThrow();
  if (count > MAX_BLOCK_COUNT) throw new ApiError('list_full');
  await consumeRateLimits(context, [{ limit: BLOCK_LIMIT, subject: [blocker.email] }]);
  await runChangeHandlers(context, request, true);
}

export async function unblockUser(
  context: TransactionContext,
  request: BlockRequest,
): Promise<void> {
  const { blocker, blockedId } = request;
  await lockUsersExclusively(context.db, blocker.id, [blockedId]);
  const { numDeletedRows } = await context.db
    .deleteFrom('blocks')
    .where('blocker_id', '=', blocker.id)
    .where('blocked_id', '=', blockedId)
    .executeTakeFirstOrThrow();
  if (numDeletedRows > 0) await runChangeHandlers(context, request, false);
}

/** Keeps blocks against `user` under the email's hash. The random id lets a blocker remove one. */
export async function anonymizeBlocks(
  { db, config, now }: TransactionContext,
  user: User,
): Promise<void> {
  // Key order keeps two users who block each other from deadlocking when both are deleted.
  await db
    .selectFrom('blocks')
    .select('blocker_id')
    .where((builder) => builder.or({ blocker_id: user.id, blocked_id: user.id }))
    .orderBy('blocker_id')
    .orderBy('blocked_id')
    .forUpdate()
    .execute();
  await db
    .updateTable('blocks')
    .set({
      blocked_id: sql`gen_random_uuid()`,
      blocked_email_hash: hashEmail(config, user.email),
      expires_at: addMilliseconds(now, DELETED_ACCOUNT_BLOCK_RETENTION_MS),
    })
    .where('blocked_id', '=', user.id)
    .execute();
}
