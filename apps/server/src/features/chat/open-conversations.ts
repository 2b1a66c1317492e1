import type { User } from '@onhand/core/contract/account';
import {
  CHAT_LIMITS,
  getHireConversationId,
  getSupportConversationId,
} from '@onhand/core/contract/chat';
import { DAY_MS } from '@onhand/core/durations';
import { isAnyOf } from '../../db/bulk';
import type { Database } from '../../db/database';
import type { TransactionContext } from '../../db/transaction';
import { ApiError } from '../../lib/api-error';
import { lockUsers } from '../auth/user-locks';
import { isContactBlocked } from '../blocks/find-blocks';
import { isCandidateVisible } from '../candidates/candidate';
import { loadCandidates } from '../candidates/load-candidates';
import { consumeRateLimits, lockRateLimitBucket, type RateLimit } from '../rate-limits/rate-limits';
import { publishUserEvent } from '../realtime/user-events';
import { findRecruiterProfile } from '../recruiters/profiles';

const NEW_THREAD_LIMIT: RateLimit = {
  name: 'new_threads',
  maxCount: CHAT_LIMITS.newThreadsPerDay,
  windowMs: DAY_MS,
  errorCode: 'thread_limit_reached',
};

/** Throws `not_found` unless each of the distinct `candidateIds` accepts a first contact. */
export async function checkCandidatesVisible(db: Database, candidateIds: string[]): Promise<void> {
  const visibleCandidates = (await loadCandidates(db, candidateIds)).filter(isCandidateVisible);
  if (visibleCandidates.length < candidateIds.length) throw new ApiError('not_found');
}

/**
 * Opens a conversation with every candidate or with none. `thread_limit_reached` gives the number
 * of new conversations still allowed as the limit of the field `candidate_ids`.
 */
export async function openHireConversations(
  context: TransactionContext,
  recruiter: User,
  candidateIds: string[],
): Promise<void> {
  const { db } = context;
  await lockUsers(db, recruiter.id, candidateIds);
  if (!(await findRecruiterProfile(db, recruiter.id))) throw new ApiError('profile_required');
  if (await isContactBlocked(context, recruiter.id, candidateIds)) {
    throw new ApiError('conversation_closed');
  }

  const bucket = { limit: NEW_THREAD_LIMIT, subject: [recruiter.email] };
  await lockRateLimitBucket(context, bucket);
  const lastSeqs = await loadLastSeqs(db, recruiter.id, candidateIds);
  const uncontactedIds = [...new Set(candidateIds)].filter((id) => (lastSeqs.get(id) ?? 0) === 0);
  await checkCandidatesVisible(db, uncontactedIds);

  const newIds = uncontactedIds.filter((id) => !lastSeqs.has(id));
  if (newIds.length === 0) return;
  const batch = { size: newIds.length, fieldPath: 'candidate_ids' };
  await consumeRateLimits(context, [{ ...bucket, batch }]);
  for (const id of newIds) await createHireConversation(context, recruiter.id, id);
}

/** Maps each candidate who already has a conversation with the recruiter to its last `seq`. */
async function loadLastSeqs(
  db: Database,
  recruiterId: string,
  candidateIds: string[],
): Promise<Map<string | null, number>> {
  const conversationIds = candidateIds.map((id) => getHireConversationId(recruiterId, id));
  const rows = await db
    .selectFrom('conversations')
    .innerJoin('conversation_members', 'conversation_id', 'conversations.id')
    .select(['user_id', 'last_seq'])
    .where(isAnyOf('conversations.id', conversationIds))
    .where('role', '=', 'seeker')
    .execute();
  return new Map(rows.map((row) => [row.user_id, row.last_seq]));
}

async function createHireConversation(
  context: TransactionContext,
  recruiterId: string,
  candidateId: string,
): Promise<void> {
  const { db, now } = context;
  const id = getHireConversationId(recruiterId, candidateId);
  await db.insertInto('conversations').values({ id, kind: 'hire', created_at: now }).execute();
  await db
    .insertInto('conversation_members')
    .values([
      { conversation_id: id, role: 'recruiter', user_id: recruiterId, listed_at: now },
      { conversation_id: id, role: 'seeker', user_id: candidateId },
    ])
    .execute();
  publishUserEvent(context, [recruiterId], { type: 'conversation.changed', conversation_id: id });
}

/** Returns the conversation's id. Neither side lists it before its first message. */
export async function openSupportConversation(
  { db, now }: TransactionContext,
  user: User,
): Promise<string> {
  await lockUsers(db, user.id);
  const id = getSupportConversationId(user.id);
  await db
    .insertInto('conversations')
    .values({ id, kind: 'support', created_at: now })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  await db
    .insertInto('conversation_members')
    .values([
      { conversation_id: id, role: user.role, user_id: user.id },
      { conversation_id: id, role: 'support' },
    ])
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  return id;
}
