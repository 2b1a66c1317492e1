import type { User } from '@onhand/core/contract/account';
import { DAY_MS, HOUR_MS } from '@onhand/core/durations';
import pg from 'pg';
import { runTransaction, type Transaction } from '../../db/transaction';
import { ApiError } from '../../lib/api-error';
import { enqueueJob } from '../../lib/jobs';
import type { Services } from '../../lib/services';
import type { CodeRecipient } from '../auth/code-mail';
import { type CodeRequest, redeemCodes, sendCodes } from '../auth/codes';
import { inheritRateLimits, inheritReports, linkEmails } from '../auth/linked-emails';
import { checkEmailNotSuspended } from '../auth/suspensions';
import { loadUserForUpdate } from '../auth/users';
import { consumeRateLimits, type RateLimit } from '../rate-limits/rate-limits';
import { sendEmailChangeNoticeJob } from './email-change-notice';

const REQUEST_LIMIT: RateLimit = { name: 'email_change_requests', maxCount: 10, windowMs: HOUR_MS };
const CHANGE_LIMIT: RateLimit = { name: 'email_changes', maxCount: 3, windowMs: DAY_MS };

interface EmailChangeAttempt {
  email: string;
  code: string;
  current_email_code: string;
  network: string;
}

/** Without the code to the current address, a stolen session could take the account. */
function getCodeRecipients(
  user: User,
  newEmail: string,
): { currentRecipient: CodeRecipient; newRecipient: CodeRecipient } {
  const userId = user.id;
  return {
    currentRecipient: { email: user.email, scope: 'email-change-approval', userId, newEmail },
    newRecipient: { email: newEmail, scope: 'email-change', userId },
  };
}

/** The response is the same whether or not another account has `email`. */
export async function requestEmailChange(
  services: Services,
  user: User,
  { email, network, locale }: CodeRequest,
): Promise<void> {
  await runTransaction(services, (context) =>
    consumeRateLimits(context, [{ limit: REQUEST_LIMIT, subject: [user.email] }]),
  );
  const { currentRecipient, newRecipient } = getCodeRecipients(user, email);
  await sendCodes(services, [
    { ...newRecipient, network, locale },
    { ...currentRecipient, network, locale },
  ]);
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
  sessionUser: User,
  { email, code, current_email_code, network }: EmailChangeAttempt,
): Promise<User> {
  const { currentRecipient, newRecipient } = getCodeRecipients(sessionUser, email);
  const attempts = [
    { ...currentRecipient, network, code: current_email_code, fieldPath: 'current_email_code' },
    { ...newRecipient, network, code, fieldPath: 'code' },
  ];
  return redeemCodes(services, attempts, async (context) => {
    const { db, now } = context;
    const { email: previousEmail, ...account } = await loadUserForUpdate(db, sessionUser.id);
    const user = { ...account, email };
    if (email === previousEmail) return user;

    await consumeRateLimits(context, [{ limit: CHANGE_LIMIT, subject: [previousEmail] }]);
    await updateEmail(db, user.id, email);
    await inheritReports(context, user);
    await checkEmailNotSuspended(context, email);
    await linkEmails(context, user, previousEmail);
    await inheritRateLimits(context, user);
    const notice = { previousEmail, locale: user.locale };
    await enqueueJob(db, sendEmailChangeNoticeJob, notice, { runAt: now });
    return user;
  });
}
