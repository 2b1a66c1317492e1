import type { User } from '@onhand/core/contract/account';
import { addMilliseconds, DAY_MS } from '@onhand/core/durations';
import { type Expression, sql } from 'kysely';
import type { TransactionContext } from '../../db/transaction';
import { ApiError } from '../../lib/api-error';
import type { Feature } from '../../lib/feature';
import { enqueueJob, type Job } from '../../lib/jobs';
import { hashEmail } from '../../lib/keyed-hash';
import { sendMailUnlessRejected } from '../../lib/send-mail';
import { isAnyUserSuspended } from '../auth/suspensions';
import { loadUserForUpdate } from '../auth/users';
import { lockCandidates } from '../candidates/load-candidates';
import { notifyUser } from '../notifications/notify-user';
import { publishUserEvent } from '../realtime/user-events';
import { recalculateCandidates } from '../xp/recalculate';
import { SUSPENSION_LIFTED_TEXTS, SUSPENSION_MAILS } from './notices';

const RETENTION_AFTER_DELETION_MS = 3 * 365 * DAY_MS;

/** Unlike a notification, this mail is sent whatever the user's settings. */
export const sendSuspensionMailJob: Job<{ suspensionId: number }> = {
  name: 'send_suspension_mail',
  async run(services, { suspensionId }) {
    const row = await services.db
      .selectFrom('suspensions')
      .innerJoin('users', 'users.id', 'suspensions.user_id')
      .select(['email', 'locale', 'reason'])
      .where('suspensions.id', '=', suspensionId)
      .executeTakeFirst();
    if (!row) return;
    const content = SUSPENSION_MAILS[row.locale](row.reason);
    await sendMailUnlessRejected(services, { to: row.email, ...content });
  },
};

/** A suspended member counts as blocking every counterpart, who then sees a closed thread. */
async function setBlockingInHireThreads(
  context: TransactionContext,
  userId: string,
  isBlocking: Expression<boolean>,
): Promise<void> {
  const counterparts = await context.db
    .updateTable('conversation_members as own')
    .from('conversation_members as counterpart')
    .set({ is_blocking: isBlocking })
    .where('own.user_id', '=', userId)
    .whereRef('counterpart.conversation_id', '=', 'own.conversation_id')
    .whereRef('counterpart.role', '!=', 'own.role')
    .where('counterpart.role', '!=', 'support')
    .returning(['counterpart.conversation_id', 'counterpart.user_id', 'counterpart.listed_at'])
    .execute();
  for (const { conversation_id, user_id, listed_at } of counterparts) {
    if (!user_id || !listed_at) continue;
    publishUserEvent(context, [user_id], { type: 'conversation.changed', conversation_id });
  }
}

async function refreshStackEntries({ db, now }: TransactionContext, user: User): Promise<void> {
  if (user.role !== 'seeker') return;
  await lockCandidates(db, [user.id]);
  await recalculateCandidates(db, [user.id], now);
}

/** Does nothing if the user is already suspended. */
export async function suspendUser(
  context: TransactionContext,
  features: Feature[],
  { userId, reason }: { userId: string; reason: string },
): Promise<void> {
  const { db, config, now } = context;
  const user = await loadUserForUpdate(db, userId);
  if (await isAnyUserSuspended(db, [userId])) return;

  const suspension = await db
    .insertInto('suspensions')
    .values({
      email_hash: hashEmail(config, user.email),
      user_id: userId,
      reason,
      created_at: now,
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  // Sockets and push tokens end with their session.
  await db.deleteFrom('sessions').where('user_id', '=', userId).execute();
  await enqueueJob(db, sendSuspensionMailJob, { suspensionId: suspension.id }, { runAt: now });
  await setBlockingInHireThreads(context, userId, sql`true`);
  for (const feature of features) await feature.handleSuspension?.(context, user);
  await refreshStackEntries(context, user);
}

/** Cancelled shifts stay cancelled. */
export async function liftSuspension(context: TransactionContext, userId: string): Promise<void> {
  const { db } = context;
  const user = await loadUserForUpdate(db, userId);
  await db
    .deleteFrom('suspensions')
    .where('user_id', '=', userId)
    .returning('id')
    .executeTakeFirstOrThrow(() => new ApiError('revision_conflict'));

  const hasOwnBlock = sql<boolean>`exists (
    select from blocks where blocker_id = own.user_id and blocked_id = counterpart.user_id
  )`;
  await setBlockingInHireThreads(context, userId, hasOwnBlock);
  await notifyUser(context, {
    userId,
    channel: 'mail',
    texts: SUSPENSION_LIFTED_TEXTS,
    data: { path: '/' },
  });
  await refreshStackEntries(context, user);
}

/** Bars an email that has no account. Only its hash is kept, and it expires. */
export async function suspendDeletedAccount(
  { db, now }: TransactionContext,
  emailHash: string,
): Promise<void> {
  const columns = { reason: '', expires_at: addMilliseconds(now, RETENTION_AFTER_DELETION_MS) };
  await db
    .insertInto('suspensions')
    .values({
      ...columns,
      email_hash: emailHash,
      created_at: now,
    })
    .onConflict((conflict) => conflict.column('email_hash').doUpdateSet(columns))
    .execute();
}
