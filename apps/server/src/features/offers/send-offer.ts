import type { User } from '@onhand/core/contract/account';
import { OFFER_LIMITS, type OfferInput } from '@onhand/core/contract/offer';
import { toCents } from '@onhand/core/cv/salary';
import { addMilliseconds, DAY_MS, HOUR_MS, MINUTE_MS } from '@onhand/core/durations';
import type { FieldErrors } from '@onhand/core/validation/field-errors';
import type { TransactionContext } from '../../db/transaction';
import { ApiError, createFieldError } from '../../lib/api-error';
import { lockUsers } from '../auth/user-locks';
import { listBlockedUserIds } from '../blocks/find-blocks';
import { isCandidateVisible } from '../candidates/candidate';
import { loadCandidates } from '../candidates/load-candidates';
import { appendOfferCard, cancelUnreadMails } from '../chat/offer-cards';
import { openHireConversations } from '../chat/open-conversations';
import type { Period } from '../periods/local-time';
import { checkDuration, checkHorizon } from '../periods/resolve-period';
import { consumeRateLimits, lockRateLimitBucket, type RateLimit } from '../rate-limits/rate-limits';
import { getStackCity } from '../stack/search';
import { describeOffer } from './describe-offer';
import { notifyOfferUsers } from './offer-notifications';
import {
  checkOfferOpen,
  lockUserOffer,
  publishOfferChange,
  type StoredOffer,
} from './stored-offer';

const INVITATION_LIMIT: RateLimit = {
  name: 'offer_invitations',
  maxCount: OFFER_LIMITS.invitationsPerDay,
  windowMs: DAY_MS,
};
const MIN_ANSWER_WINDOW_MS = HOUR_MS;

/** Returns the offer's id. A repeated `client_id` returns the original's. */
export async function createOffer(
  context: TransactionContext,
  recruiter: User,
  input: OfferInput,
): Promise<string> {
  const { db, now } = context;
  await lockUsers(db, recruiter.id, input.candidate_ids);
  // Also makes a retry wait for an original that is still running.
  await lockRateLimitBucket(context, { limit: INVITATION_LIMIT, subject: [recruiter.email] });
  if (input.client_id) {
    const original = await db
      .selectFrom('offers')
      .select('id')
      .where('recruiter_id', '=', recruiter.id)
      .where('client_id', '=', input.client_id)
      .executeTakeFirst();
    if (original) return original.id;
  }

  const { timeZone } = getStackCity(input);
  const period = parseShiftPeriod(input, now);
  const row = await db
    .insertInto('offers')
    .values({
      recruiter_id: recruiter.id,
      client_id: input.client_id,
      activity_id: input.activity_id,
      city_id: input.city_id,
      starts_at: period.startsAt,
      ends_at: period.endsAt,
      time_zone: timeZone,
      hourly_rate_cents: toCents(input.hourly_rate),
      address: input.address,
      note: input.note ?? '',
      places: input.places,
      created_at: now,
      expires_at: getExpiresAt(period, now),
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  await sendInvitations(context, recruiter, { ...row, invitations: [] }, input.candidate_ids);
  return row.id;
}

export async function inviteCandidates(
  context: TransactionContext,
  recruiter: User,
  offerId: string,
  candidateIds: string[],
): Promise<void> {
  const offer = await lockUserOffer(context.db, recruiter, offerId, candidateIds);
  await sendInvitations(context, recruiter, offer, candidateIds);
}

function parseShiftPeriod({ starts_at, ends_at }: OfferInput, now: Date): Period {
  const period = { startsAt: new Date(starts_at), endsAt: new Date(ends_at) };
  const earliestStart = addMilliseconds(now, -OFFER_LIMITS.pastStartMinutes * MINUTE_MS);
  if (period.startsAt < earliestStart) throw createFieldError('starts_at', 'too_small');
  checkDuration(period, 'ends_at', OFFER_LIMITS.durationHours);
  checkHorizon(period.endsAt, now, 'ends_at');
  return period;
}

/** An offer expires when its shift starts. A last-minute one stays open a little longer. */
function getExpiresAt({ startsAt, endsAt }: Period, now: Date): Date {
  const deadlineMs = Math.max(startsAt.getTime(), now.getTime() + MIN_ANSWER_WINDOW_MS);
  return new Date(Math.min(deadlineMs, endsAt.getTime()));
}

async function sendInvitations(
  context: TransactionContext,
  recruiter: User,
  offer: StoredOffer,
  requestedIds: string[],
): Promise<void> {
  const candidateIds = listNewInviteeIds(offer, requestedIds);
  if (candidateIds.length === 0) return;
  checkOfferOpen(offer, context.now);
  await checkCandidatesReachable(context, recruiter.id, candidateIds, requestedIds);
  const batch = { size: candidateIds.length, fieldPath: 'candidate_ids' };
  await consumeRateLimits(context, [
    { limit: INVITATION_LIMIT, subject: [recruiter.email], batch },
  ]);
  await openHireConversations(context, recruiter, candidateIds);

  const content = { offer_id: offer.id, text: describeOffer(offer, recruiter.locale) };
  for (const candidateId of candidateIds) {
    const cardKey = await appendOfferCard(context, recruiter, candidateId, content);
    const columns = { ...cardKey, status: 'pending', created_at: context.now } as const;
    await context.db
      .insertInto('offer_invitations')
      .values({ ...columns, offer_id: offer.id, candidate_id: candidateId })
      .onConflict((conflict) => conflict.columns(['offer_id', 'candidate_id']).doUpdateSet(columns))
      .execute();
  }

  const notice = { kind: 'invited', senderId: recruiter.id } as const;
  const { mailedUserIds } = await notifyOfferUsers(context, offer, candidateIds, notice);
  await cancelUnreadMails(context, recruiter.id, mailedUserIds);
  publishOfferChange(context, offer, candidateIds);
}

/** Returns distinct ids in lock order. A candidate who refused is not invited again. */
function listNewInviteeIds(offer: StoredOffer, requestedIds: string[]): string[] {
  const statuses = new Map(offer.invitations.map((row) => [row.candidate_id, row.status]));
  const inviteeCount = new Set([...statuses.keys(), ...requestedIds]).size;
  if (inviteeCount > OFFER_LIMITS.inviteeCount) throw new ApiError('list_full');
  return [...new Set(requestedIds)]
    .filter((id) => !statuses.has(id) || statuses.get(id) === 'cancelled')
    .sort();
}

/** The error gives indexes in `requestedIds`. Hidden, blocked and deleted get the same code. */
async function checkCandidatesReachable(
  context: TransactionContext,
  recruiterId: string,
  candidateIds: string[],
  requestedIds: string[],
): Promise<void> {
  const candidates = await loadCandidates(context.db, candidateIds);
  const visibleIds = new Set(candidates.filter(isCandidateVisible).map(({ id }) => id));
  const blockedIds = await listBlockedUserIds(context, recruiterId, candidateIds);

  const fields: FieldErrors = {};
  for (const id of candidateIds) {
    if (visibleIds.has(id) && !blockedIds.includes(id)) continue;
    fields[`candidate_ids.${requestedIds.indexOf(id)}`] = { code: 'unknown_id' };
  }
  if (Object.keys(fields).length > 0) throw new ApiError('candidate_unavailable', { fields });
}
