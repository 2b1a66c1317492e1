import type { User } from '@onhand/core/contract/account';
import { MAX_PHONE_REVEALS_PER_DAY } from '@onhand/core/contract/call';
import { addMilliseconds, DAY_MS } from '@onhand/core/durations';
import type { TransactionContext } from '../../db/transaction';
import { ApiError } from '../../lib/api-error';
import { lockUsers } from '../auth/user-locks';
import { loadCandidate } from '../candidates/load-candidates';
import { consumeRateLimits, lockRateLimitBucket, type RateLimit } from '../rate-limits/rate-limits';
import { loadCandidateAccess } from './candidate-access';

const REVEAL_LIMIT: RateLimit = {
  name: 'phone_reveals',
  maxCount: MAX_PHONE_REVEALS_PER_DAY,
  windowMs: DAY_MS,
  errorCode: 'phone_limit_reached',
};

export async function revealPhone(
  context: TransactionContext,
  recruiter: User,
  candidateId: string,
): Promise<string> {
  await lockUsers(context.db, recruiter.id, [candidateId]);
  const candidate = await loadCandidate(context.db, candidateId);
  const { canCall } = await loadCandidateAccess(context, candidate, recruiter);
  const { phone } = candidate.content;
  if (!canCall || phone === null) throw new ApiError('not_found');
  await recordReveal(context, recruiter, candidateId);
  return phone;
}

/** Counts and logs a candidate once in each window of the limit. */
async function recordReveal(
  context: TransactionContext,
  recruiter: User,
  candidateId: string,
): Promise<void> {
  const { db, now } = context;
  const bucket = { limit: REVEAL_LIMIT, subject: [recruiter.email] };
  await lockRateLimitBucket(context, bucket);
  const recentReveal = await db
    .selectFrom('phone_reveals')
    .select('revealed_at')
    .where('recruiter_id', '=', recruiter.id)
    .where('candidate_id', '=', candidateId)
    .where('revealed_at', '>', addMilliseconds(now, -REVEAL_LIMIT.windowMs))
    .executeTakeFirst();
  if (recentReveal) return;

  await consumeRateLimits(context, [bucket]);
  await db
    .insertInto('phone_reveals')
    .values({ recruiter_id: recruiter.id, candidate_id: candidateId, revealed_at: now })
    .execute();
}
