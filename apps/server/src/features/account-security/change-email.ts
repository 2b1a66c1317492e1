import type { User } from '@onhand/core/contract/account';
import { DAY_MS, HOUR_MS } from '@onhand/core/durations';
import pg from 'pg';
import { runTransaction, type Transaction } from '../../db/transaction';
import { ApiError } from '../../lib/api-error';
import { enqueueJob } from '../../lib/jobs';
import type { Services } from '../../lib/services';
import { type CodeAttempt, type CodeRequest, redeemCode, sendCode } from '../auth/codes';
import { checkEmailNotSuspended, linkReportsByEmail } from '../auth/suspensions';
import { loadUserForUpdate } from '../auth/users';
import { moveEmailBlocks } from '../blocks/change-blocks';
import { consumeRateLimits, copyRateLimitEvents, type RateLimit } from '../rate-limits/rate-limits';
import { sendEmailChangeNoticeJob } from './email-change-notice';

const REQUEST_LIMIT: RateLimit = { name: 'email_change_requests', maxCount: 10, windowMs: HOUR_MS };
const CHANGE_LIMIT: RateLimit = { name: 'email_changes', maxCount: 3, windowMs: DAY_MS };

/** The response is the same whether or not another account has `request.email`. */
export async function requestEmailChange(
  services: Services,
  user: User,
  request: CodeRequest,
): Promise<void> {
  await runTransaction(services, (context) =>
    consumeRateLimits(context, [{ limit: REQUEST_LIMIT, subject: [user.email] }]),
  );
  await sendCode(services, { ...request, scope: 'email-change', userId: user.id });
}

async function updateEmail(db: Transaction, userId: string, email: string): Promise<void> {
  try {
    await db.updateTable('users').set({ email }).where('id', '=', userId).execute();
  } catch (error) {
    const isTaken = error instanceof pg.DatabaseError && error.constraint === 'users_email_key';
    throw isTaken ? new ApiError('email_taken') : error;
  }
}

/** Whatever is stored under the hash of either address applies to the account afterwards. */
export function changeEmail(
  services: Services,
  userId: string,
  attempt: CodeAttempt,
): Promise<User> {
  return redeemCode(services, { ...attempt, scope: 'email-change', userId }, async (context) => {
    const { db, now } = context;
    const { email: previousEmail, ...account } = await loadUserForUpdate(db, userId);
    const user = { ...account, email: attempt.email };
    if (user.email === previousEmail) return user;

    await consumeRateLimits(context, [{ limit: CHANGE_LIMIT, subject: [previousEmail] }]);
    await updateEmail(db, userId, user.email);
    await checkEmailNotSuspended(context, user.email);
    await linkReportsByEmail(context, user);
    await moveEmailBlocks(context, previousEmail, user.email);
    await copyRateLimitEvents(context, [previousEmail], [user.email]);
    const notice = { previousEmail, locale: user.locale };
    await enqueueJob(db, sendEmailChangeNoticeJob, notice, { runAt: now });
    return user;
  });
}
