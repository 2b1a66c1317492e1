import type { User } from '@onhand/core/contract/account';
import { getHireConversationId } from '@onhand/core/contract/chat';
import type { NewReport } from '@onhand/core/contract/report';
import type { Database } from '../../db/database';
import type { ReportedContent } from '../../db/tables/moderation';
import { ApiError } from '../../lib/api-error';
import type { Services } from '../../lib/services';
import { loadCandidate } from '../candidates/load-candidates';
import { toPublicCv } from '../candidates/public-cv';
import { toMessage } from '../chat/read-messages';
import { loadCandidateAccess } from '../contact/candidate-access';
import { describeOffer } from '../offers/describe-offer';
import { loadUserOffer } from '../offers/stored-offer';
import { readPhoto } from '../photos/photo-files';
import { findRecruiterProfile } from '../recruiters/profiles';

const MAX_COPIED_MESSAGE_COUNT = 500;

interface ContentCopy {
  /** Null if the author's account is already deleted. */
  authorId: string | null;
  content: ReportedContent;
  photo?: Buffer | null;
}

/** Unlike `loadMembership`, this holds after a block: people often block first, then report. */
async function hasSeenConversation(
  db: Database,
  user: User,
  conversationId: string,
): Promise<boolean> {
  const member = await db
    .selectFrom('conversation_members')
    .select('role')
    .where('conversation_id', '=', conversationId)
    .where('user_id', '=', user.id)
    .where('listed_at', 'is not', null)
    .executeTakeFirst();
  return member !== undefined;
}

async function wasContactedBy(db: Database, seeker: User, recruiterId: string): Promise<boolean> {
  if (await hasSeenConversation(db, seeker, getHireConversationId(recruiterId, seeker.id))) {
    return true;
  }
  const phoneReveal = await db
    .selectFrom('phone_reveals')
    .select('revealed_at')
    .where('recruiter_id', '=', recruiterId)
    .where('candidate_id', '=', seeker.id)
    .executeTakeFirst();
  return phoneReveal !== undefined;
}

async function copyCv(
  services: Services,
  reporter: User | undefined,
  candidateId: string,
): Promise<ContentCopy> {
  const candidate = await loadCandidate(services.db, candidateId);
  const { canViewCv } = await loadCandidateAccess(services, candidate, reporter);
  if (!canViewCv) throw new ApiError('not_found');
  return {
    authorId: candidateId,
    content: { kind: 'cv', cv: toPublicCv(candidate) },
    photo: candidate.photoId ? await readPhoto(services, candidate.photoId, 'full') : null,
  };
}

async function copyBusiness(
  db: Database,
  reporter: User,
  recruiterId: string,
): Promise<ContentCopy> {
  const profile = await findRecruiterProfile(db, recruiterId);
  if (!profile || !(await wasContactedBy(db, reporter, recruiterId))) {
    throw new ApiError('not_found');
  }
  return { authorId: recruiterId, content: { kind: 'business', profile } };
}

async function copyThread(
  db: Database,
  reporter: User,
  conversationId: string,
): Promise<ContentCopy> {
  if (!(await hasSeenConversation(db, reporter, conversationId))) throw new ApiError('not_found');
  const authorRole = reporter.role === 'seeker' ? 'recruiter' : 'seeker';
  const author = await db
    .selectFrom('conversation_members')
    .select('user_id')
    .where('conversation_id', '=', conversationId)
    .where('role', '=', authorRole)
    .executeTakeFirstOrThrow(() => new ApiError('not_found'));
  const newestRows = await db
    .selectFrom('messages')
    .selectAll()
    .where('conversation_id', '=', conversationId)
    .orderBy('seq', 'desc')
    .limit(MAX_COPIED_MESSAGE_COUNT)
    .execute();
  const messages = newestRows.toReversed().map(toMessage);
  return { authorId: author.user_id, content: { kind: 'thread', authorRole, messages } };
}

async function copyOffer(db: Database, reporter: User, offerId: string): Promise<ContentCopy> {
  const offer = await loadUserOffer(db, reporter, offerId);
  const { recruiter_id, address, note } = offer;
  const summaries = { en: describeOffer(offer, 'en'), fr: describeOffer(offer, 'fr') };
  return { authorId: recruiter_id, content: { kind: 'offer', summaries, address, note } };
}

/** Throws `not_found` unless `reporter` may see the target. */
export function copyReportedContent(
  services: Services,
  reporter: User | undefined,
  { kind, target_id }: NewReport,
): Promise<ContentCopy> {
  if (kind === 'cv') return copyCv(services, reporter, target_id);
  if (!reporter) throw new ApiError('unauthenticated');
  switch (kind) {
    case 'business':
      return copyBusiness(services.db, reporter, target_id);
    case 'thread':
      return copyThread(services.db, reporter, target_id);
    case 'offer':
      return copyOffer(services.db, reporter, target_id);
  }
}
