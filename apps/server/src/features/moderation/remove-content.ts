import { sql } from 'kysely';
import { type CompleteRow, isAnyOf } from '../../db/bulk';
import type { ReportedContent } from '../../db/tables/moderation';
import type { TransactionContext } from '../../db/transaction';
import { createFieldError } from '../../lib/api-error';
import { loadCandidates, lockCandidates } from '../candidates/load-candidates';
import { updateCandidateRow } from '../candidates/update-candidate';
import { SECTION_WRITERS } from '../cv/section-writers';
import { cancelWholeOffers } from '../offers/cancel-offers';
import { loadOffers, publishOfferChange } from '../offers/stored-offer';
import { releasePhoto } from '../photos/photo-files';
import { findRecruiterProfile, saveRecruiterProfile } from '../recruiters/profiles';
import { recalculateCandidates } from '../xp/recalculate';

/** Stands for a required text, in any language. */
const REMOVED_TEXT = '[…]';

/** The parts of a CV that hold a picture or free text. */
export const REMOVABLE_CV_PARTS = [
  'photo',
  'identity',
  'motivation',
  'skills',
  'experiences',
  'education',
] as const;
export type RemovableCvPart = (typeof REMOVABLE_CV_PARTS)[number];

async function removeCvParts(
  context: TransactionContext,
  candidateId: string,
  parts: RemovableCvPart[],
): Promise<void> {
  const { db, now } = context;
  if (parts.length === 0) throw createFieldError('parts', 'required');
  await lockCandidates(db, [candidateId]);
  const [candidate] = await loadCandidates(db, [candidateId]);
  if (!candidate) return;

  const emptyContent = {
    ...candidate.content,
    first_name: '',
    motivation: '',
    skills: [],
    experiences: [],
    education: [],
  };
  // A new revision stops an offline device from restoring the text without noticing.
  const revisions = { ...candidate.revisions };
  for (const section of parts.filter((part) => part !== 'photo')) {
    await SECTION_WRITERS[section](db, candidateId, emptyContent);
    revisions[section] += 1;
  }
  await updateCandidateRow(db, candidateId, { section_revisions: revisions });
  if (parts.includes('identity')) {
    await db
      .updateTable('shortlist_entries')
      .set({ first_name: '' })
      .where('candidate_id', '=', candidateId)
      .execute();
  }
  if (parts.includes('photo') && candidate.photoId) {
    await updateCandidateRow(db, candidateId, { photo_id: null });
    await releasePhoto(context, candidate.photoId);
  }
  await recalculateCandidates(db, [candidateId], now);
}

async function removeBusinessNames(
  context: TransactionContext,
  recruiterId: string,
): Promise<void> {
  const profile = await findRecruiterProfile(context.db, recruiterId);
  if (!profile) return;
  await saveRecruiterProfile(context, recruiterId, {
    business_type: profile.business_type,
    company_name: REMOVED_TEXT,
    contact_name: REMOVED_TEXT,
  });
}

/** The rows stay, because `seq` has no gaps. */
async function removeMessageTexts(
  { db }: TransactionContext,
  { target_id: conversationId, author_id: authorId }: CompleteRow<'reports'>,
  { authorRole, messages }: Extract<ReportedContent, { kind: 'thread' }>,
): Promise<void> {
  const reportedSeqs = messages.map((message) => message.seq);
  await db
    .updateTable('messages')
    .set({ text: REMOVED_TEXT })
    .where('conversation_id', '=', conversationId)
    .where('sender_role', '=', authorRole)
    .where(isAnyOf('seq', reportedSeqs))
    .execute();
  await db
    .deleteFrom('pending_notifications')
    .where('sender_id', '=', authorId)
    .where(sql`data ->> 'conversationId'`, '=', conversationId)
    .execute();
}

async function removeOffer(context: TransactionContext, offerId: string): Promise<void> {
  const { db, now } = context;
  // The update also takes the offer's row lock.
  await db
    .updateTable('offers')
    .set({ address: REMOVED_TEXT, note: '' })
    .where('id', '=', offerId)
    .execute();
  const [offer] = await loadOffers(
    db,
    db.selectFrom('offers').selectAll().where('id', '=', offerId),
  );
  if (!offer) return;
  if (offer.cancelled_at || offer.ends_at <= now) return publishOfferChange(context, offer);
  await cancelWholeOffers(context, [offer]);
}

/** Content that no longer exists needs nothing. `cvParts` applies to a reported CV only. */
export function removeReportedContent(
  context: TransactionContext,
  report: CompleteRow<'reports'>,
  cvParts: RemovableCvPart[],
): Promise<void> {
  const { target_id, content } = report;
  switch (content.kind) {
    case 'cv':
      return removeCvParts(context, target_id, cvParts);
    case 'business':
      return removeBusinessNames(context, target_id);
    case 'thread':
      return removeMessageTexts(context, report, content);
    case 'offer':
      return removeOffer(context, target_id);
  }
}
