import type { User } from '@onhand/core/contract/account';
import { SHORTLIST_LIMITS, type ShortlistEntry } from '@onhand/core/contract/shortlist';
import { HOUR_MS } from '@onhand/core/durations';
import type { TransactionContext } from '../../db/transaction';
import { ApiError } from '../../lib/api-error';
import type { Services } from '../../lib/services';
import { lockUsers } from '../auth/user-locks';
import { loadCandidateSummaries } from '../contact/candidate-summaries';
import { consumeRateLimits, type RateLimit } from '../rate-limits/rate-limits';
import { loadCards } from '../stack/load-cards';

const SAVE_LIMIT: RateLimit = {
  name: 'shortlist_saves',
  maxCount: SHORTLIST_LIMITS.savesPerHour,
  windowMs: HOUR_MS,
};

export async function listShortlist(
  services: Services,
  recruiterId: string,
): Promise<ShortlistEntry[]> {
  const { db } = services;
  const rows = await db
    .selectFrom('shortlist_entries')
    .selectAll()
    .where('recruiter_id', '=', recruiterId)
    .orderBy('created_at', 'desc')
    .orderBy('candidate_id')
    .execute();
  const candidateIds = rows.map((row) => row.candidate_id);
  const summaries = await loadCandidateSummaries(services, recruiterId, candidateIds);
  const cards = await loadCards(db, candidateIds);

  const entries = rows.flatMap(({ candidate_id, first_name, note, created_at }) => {
    const summary = summaries.get(candidate_id);
    if (!summary) return [];
    return {
      candidate: summary.can_view_cv ? summary : { ...summary, first_name },
      card: cards.get(candidate_id) ?? null,
      note,
      created_at: created_at.toISOString(),
    };
  });
  return [...entries.filter(({ card }) => card), ...entries.filter(({ card }) => !card)];
}

/** An undefined `note` keeps the stored one. Only a candidate whose CV is readable can be added. */
export async function saveShortlistEntry(
  context: TransactionContext,
  recruiter: User,
  candidateId: string,
  note: string | undefined,
): Promise<void> {
  const { db, now } = context;
  await lockUsers(db, recruiter.id, [candidateId]);
  // The bucket's lock also keeps concurrent additions from exceeding entryCount together.
  await consumeRateLimits(context, [{ limit: SAVE_LIMIT, subject: [recruiter.email] }]);
  const rows = await db
    .selectFrom('shortlist_entries')
    .select('candidate_id')
    .where('recruiter_id', '=', recruiter.id)
    .execute();
  const key = { recruiter_id: recruiter.id, candidate_id: candidateId };
  if (rows.some((row) => row.candidate_id === candidateId)) {
    if (note === undefined) return;
    await db
      .updateTable('shortlist_entries')
      .set({ note })
      .where((builder) => builder.and(key))
      .execute();
    return;
  }

  if (rows.length >= SHORTLIST_LIMITS.entryCount) throw new ApiError('list_full');
  const summary = (await loadCandidateSummaries(context, recruiter.id, [candidateId])).get(
    candidateId,
  );
  if (!summary?.can_view_cv) throw new ApiError('not_found');
  await db
    .insertInto('shortlist_entries')
    .values({ ...key, first_name: summary.first_name, note: note ?? '', created_at: now })
    .execute();
}
