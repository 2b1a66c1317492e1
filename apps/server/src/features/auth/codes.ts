import { randomInt, timingSafeEqual } from 'node:crypto';
import { SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_LIFETIME_MINUTES } from '@onhand/core/contract/auth';
import { addMilliseconds, MINUTE_MS } from '@onhand/core/durations';
import type { Locale } from '@onhand/core/locale';
import { runTransaction, type TransactionContext } from '../../db/transaction';
import { ApiError, createFieldError } from '../../lib/api-error';
import type { Config } from '../../lib/config';
import { computeKeyedHash, hashEmail } from '../../lib/keyed-hash';
import { RecipientRejectedError } from '../../lib/ports';
import type { Services } from '../../lib/services';
import {
  checkRateLimits,
  consumeRateLimits,
  recordRateLimitEvents,
  refundRateLimitEvents,
} from '../rate-limits/rate-limits';
import { createCodeMail } from './code-mail';
import { getCodeRequestBuckets, getWrongCodeBuckets } from './sign-in-limits';

const MAX_FAILED_ATTEMPTS_PER_CODE = 5;

interface CodeRecipient {
  email: string;
  /** Codes and limits of one scope are apart from those of the app's sign-in, which has none. */
  scope?: 'staff' | 'email-change';
  /** Binds the code to the account that requested it. */
  userId?: string;
}

export interface CodeRequest extends CodeRecipient {
  network: string;
  locale: Locale;
}

export interface CodeAttempt extends CodeRecipient {
  network: string;
  code: string;
  /** Called only for a right `code`. False makes the attempt count as a wrong code. */
  verifySecondFactor?: (context: TransactionContext) => Promise<boolean>;
}

/** A valid email holds no colon, so two scopes never share a key. */
function getRecipientKey({ email, scope }: CodeRecipient): string {
  return scope ? `${scope}:${email}` : email;
}

function hashCode(config: Config, recipient: CodeRecipient, code: string): string {
  const { userId = '' } = recipient;
  return computeKeyedHash(config, 'sign-in-code', getRecipientKey(recipient), userId, code);
}

/** Replaces the email's code and mails it. It never reads `users`, so it reveals no account. */
export async function sendCode(services: Services, request: CodeRequest): Promise<void> {
  const { email, network, locale, scope } = request;
  const purpose = scope === 'email-change' ? scope : 'sign-in';
  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  const recipientKey = getRecipientKey(request);
  const buckets = getCodeRequestBuckets(recipientKey, network);

  await runTransaction(services, async (context) => {
    await consumeRateLimits(context, buckets);
    const row = {
      email_hash: hashEmail(context.config, recipientKey),
      code_hash: hashCode(context.config, request, code),
      failed_attempt_count: 0,
      expires_at: addMilliseconds(context.now, SIGN_IN_CODE_LIFETIME_MINUTES * MINUTE_MS),
    };
    await context.db
      .insertInto('sign_in_codes')
      .values(row)
      .onConflict((conflict) => conflict.column('email_hash').doUpdateSet(row))
      .execute();
  });

  try {
    // Sent directly, because a job's payload would store the code in clear.
    await services.mailer.sendMail(createCodeMail(email, code, locale, purpose));
  } catch (cause) {
    // Retrying during a mail outage must not lock the user out once it ends.
    await runTransaction(services, (context) => refundRateLimitEvents(context, buckets));
    if (cause instanceof RecipientRejectedError) throw createFieldError('email', 'invalid_email');
    throw new ApiError('service_unavailable', { cause });
  }
}

/**
 * Consumes a right code and runs `work` in the same transaction, so the code stays valid when
 * `work` throws. A wrong code is counted, then answered with `invalid_code`.
 */
export async function redeemCode<Result extends object>(
  services: Services,
  attempt: CodeAttempt,
  work: (context: TransactionContext) => Promise<Result>,
): Promise<Result> {
  const buckets = getWrongCodeBuckets(getRecipientKey(attempt), attempt.network);
  const result = await runTransaction(services, async (context) => {
    await checkRateLimits(context, buckets);
    if (await consumeCode(context, attempt)) return work(context);
    await recordRateLimitEvents(context, buckets);
    return null;
  });
  if (result === null) throw new ApiError('invalid_code');
  return result;
}

async function consumeCode(context: TransactionContext, attempt: CodeAttempt): Promise<boolean> {
  const { db, config, now } = context;
  const recipientKey = getRecipientKey(attempt);
  const emailHash = hashEmail(config, recipientKey);
  const storedCode = await db
    .selectFrom('sign_in_codes')
    .select(['code_hash', 'failed_attempt_count'])
    .where('email_hash', '=', emailHash)
    .where('expires_at', '>', now)
    .where('failed_attempt_count', '<', MAX_FAILED_ATTEMPTS_PER_CODE)
    .forUpdate()
    .executeTakeFirst();
  if (!storedCode) return false;

  const codeHash = hashCode(config, attempt, attempt.code);
  const isRightCode = timingSafeEqual(Buffer.from(storedCode.code_hash), Buffer.from(codeHash));
  if (isRightCode && (!attempt.verifySecondFactor || (await attempt.verifySecondFactor(context)))) {
    await db.deleteFrom('sign_in_codes').where('email_hash', '=', emailHash).execute();
    return true;
  }
  await db
    .updateTable('sign_in_codes')
    .set({ failed_attempt_count: storedCode.failed_attempt_count + 1 })
    .where('email_hash', '=', emailHash)
    .execute();
  return false;
}
