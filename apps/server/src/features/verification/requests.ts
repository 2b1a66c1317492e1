import type { User } from '@onhand/core/contract/account';
import type { VerificationRequest } from '@onhand/core/contract/verification';
import { DAY_MS } from '@onhand/core/durations';
import type { Database } from '../../db/database';
import type { TransactionContext } from '../../db/transaction';
import { ApiError } from '../../lib/api-error';
import { lockUsers } from '../auth/user-locks';
import { consumeRateLimits, type RateLimit } from '../rate-limits/rate-limits';
import { lockRecruiterProfile } from '../recruiters/profiles';

const REQUEST_LIMIT: RateLimit = { name: 'verification_requests', maxCount: 5, windowMs: DAY_MS };

export async function findVerificationRequest(
  db: Database,
  recruiterId: string,
): Promise<VerificationRequest | undefined> {
  const row = await db
    .selectFrom('verification_requests')
    .select([
      'status',
      'company_name',
      'company_number',
      'website',
      'rejection_reason',
      'created_at',
    ])
    .where('recruiter_id', '=', recruiterId)
    .executeTakeFirst();
  return row && { ...row, created_at: row.created_at.toISOString() };
}

export async function requestVerification(
  context: TransactionContext,
  recruiter: User,
  evidence: Pick<VerificationRequest, 'company_number' | 'website'>,
): Promise<VerificationRequest> {
  const { db, now } = context;
  await lockUsers(db, recruiter.id);
  const profile = await lockRecruiterProfile(db, recruiter.id);
  if (!profile) throw new ApiError('profile_required');
  const previousRequest = await findVerificationRequest(db, recruiter.id);
  if (previousRequest?.status === 'approved') return previousRequest;

  await consumeRateLimits(context, [{ limit: REQUEST_LIMIT, subject: [recruiter.email] }]);
  const request = {
    ...evidence,
    status: 'pending',
    company_name: profile.company_name,
    rejection_reason: null,
  } as const;
  await db.deleteFrom('verification_requests').where('recruiter_id', '=', recruiter.id).execute();
  await db
    .insertInto('verification_requests')
    .values({ ...request, recruiter_id: recruiter.id, created_at: now })
    .execute();
  return { ...request, created_at: now.toISOString() };
}
