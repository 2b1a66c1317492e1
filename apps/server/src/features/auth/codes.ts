import { randomInt, timingSafeEqual } from 'node:crypto';
import { SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_LIFETIME_MINUTES } from '@onhand/core/contract/auth';
import { addMilliseconds, MINUTE_MS } from '@onhand/core/durations';
import type { Locale } from '@onhand/core/locale';
import { isAnyOf } from '../../db/bulk';
import { runTransaction, type TransactionContext } from '../../db/transaction';
import { ApiError, createFieldError } from '../../lib/api-error';
import type { Config } from '../../lib/config';
import { computeKeyedHash, hashEmail } from '../../lib/keyed-hash';
import { RecipientRejectedError } from '../../lib/ports';
import type { Services } from '../../lib/services';
import {
  checkRateLimits,
  consumeRateLimits,
  type RateLimitBucket,
  recordRateLimitEvents,
  refundRateLimitEvents,
} from '../rate-limits/rate-limits';
import { type CodeRecipient, createCodeMail } from './code-mail';
import { getCodeRequestBuckets, getWrongCodeBuckets } from './sign-in-limits';

const MAX_FAILED_ATTEMPTS_PER_CODE = 5;

export interface CodeRequest extends CodeRecipient {
  network: string;
  locale: Locale;
}

export interface CodeAttempt extends CodeRecipient {
  network: string;
  code: string;
  /** The input field that `invalid_code` names, for a request with several codes. */
  fieldPath?: string;
  /** Called only for a right `code`. False makes the attempt count as a wrong code. */
  verifySecondFactor?: (context: TransactionContext) => Promise<boolean>;
}

/** A valid email holds no colon, so two scopes never share a key. */
function getRecipientKey({ email, scope }: CodeRecipient): string {
  return scope ? `${scope}:${email}` : email;
}

function hashCode(config: Config, recipient: CodeRecipient, code: string): string {
  const { userId = '', newEmail = '' } = recipient;
  const recipientKey = getRecipientKey(recipient);
  return computeKeyedHash(config, 'sign-in-code', recipientKey, userId, newEmail, code);
}

function hashRecipient(config: Config, recipient: CodeRecipient): string {
  return hashEmail(config, getRecipientKey(recipient));
}

function getRequestBuckets(request: CodeRequest): RateLimitBucket[] {
  return getCodeRequestBuckets(getRecipientKey(request), request.network);
}

function getAttemptBuckets(attempt: CodeAttempt): RateLimitBucket[] {
  return getWrongCodeBuckets(getRecipientKey(attempt), attempt.network);
}

function generateCode(): string {
  return String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
}

async function storeCode(
  { db, config, now }: TransactionContext,
  recipient: CodeRecipient,
  code: string,
): Promise<void> {
  const row = {
    email_hash: hashRecipient(config, recipient),
    code_hash: hashCode(config, recipient, code),
    failed_attempt_count: 0,
    expires_at: addMilliseconds(now, SIGN_IN_CODE_LIFETIME_MINUTES * MINUTE_MS),
  };
  await db
    .insertInto('sign_in_codes')
    .values(row)
    .onConflict((conflict) => conflict.column('email_hash').doUpdateSet(row))
    .execute();
}

/**
 * Replaces the code of every recipient or of none, then mails them in order. It never reads
 * `users`, so it reveals no account.
 */
export async function sendCodes(services: Services, requests: CodeRequest[]): Promise<void> {
  const deliveries = requests.map((request) => ({ request, code: generateCode() }));
  await runTransaction(services, async (context) => {
    await consumeRateLimits(context, requests.flatMap(getRequestBuckets));
    for (const { request, code } of deliveries) await storeCode(context, request, code);
  });

  for (const [index, { request, code }] of deliveries.entries()) {
    try {
      // Sent directly, because a job's payload would store the code in clear.
      await services.mailer.sendMail(createCodeMail(request, code, request.locale));
    } catch (cause) {
      // Retrying during a mail outage must not lock the user out once it ends.
      const unsentBuckets = requests.slice(index).flatMap(getRequestBuckets);
      await runTransaction(services, (context) => refundRateLimitEvents(context, unsentBuckets));
      const isEmailFromInput = request.scope !== 'email-change-approval';
      if (cause instanceof RecipientRejectedError && isEmailFromInput) {
        throw createFieldError('email', 'invalid_email');
      }
      throw new ApiError('service_unavailable', { cause });
    }
  }
}

export function sendCode(services: Services, request: CodeRequest): Promise<void> {
  return sendCodes(services, [request]);
}

/**
 * If every code is right, consumes them and runs `work` in the same transaction, so they stay valid
 * when `work` throws. The first wrong code is counted, then answered with `invalid_code`.
 */
export async function redeemCodes<Result>(
  services: Services,
  attempts: CodeAttempt[],
  work: (context: TransactionContext) => Promise<Result>,
): Promise<Result> {
  const result = await runTransaction(services, async (context) => {
    await checkRateLimits(context, attempts.flatMap(getAttemptBuckets));
    for (const attempt of attempts) {
      if (await verifyCode(context, attempt)) continue;
      await recordRateLimitEvents(context, getAttemptBuckets(attempt));
      // Returned, because throwing would roll the counts back.
      return createInvalidCodeError(attempt);
    }
    const emailHashes = attempts.map((attempt) => hashRecipient(context.config, attempt));
    await context.db
      .deleteFrom('sign_in_codes')
      .where(isAnyOf('email_hash', emailHashes))
      .execute();
    return work(context);
  });
  if (result instanceof ApiError) throw result;
  return result;
}

export function redeemCode<Result>(
  services: Services,
  attempt: CodeAttempt,
  work: (context: TransactionContext) => Promise<Result>,
): Promise<Result> {
  return redeemCodes(services, [attempt], work);
}

function createInvalidCodeError({ fieldPath }: CodeAttempt): ApiError {
  return new ApiError('invalid_code', {
    fields: fieldPath ? { [fieldPath]: { code: 'invalid_code' } } : undefined,
  });
}

async function verifyCode(context: TransactionContext, attempt: CodeAttempt): Promise<boolean> {
  const { db, config, now } = context;
  const emailHash = hashRecipient(config, attempt);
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
    return true;
  }
  await db
    .updateTable('sign_in_codes')
    .set({ failed_attempt_count: storedCode.failed_attempt_count + 1 })
    .where('email_hash', '=', emailHash)
    .execute();
  return false;
}
