import type { CompleteRow } from '../../db/bulk';
import type { TransactionContext } from '../../db/transaction';
import { ApiError } from '../../lib/api-error';
import { lockExistingUsers } from '../auth/user-locks';
import { type NotificationTexts, notifyUser } from '../notifications/notify-user';
import { lockRecruiterProfile } from '../recruiters/profiles';

type Decision = { status: 'approved' } | { status: 'rejected'; rejection_reason: string };

function createDecisionTexts(decision: Decision): NotificationTexts {
  if (decision.status === 'rejected') {
    const body = decision.rejection_reason;
    return {
      en: { title: 'We could not verify your business', body },
      fr: { title: 'Nous n’avons pas pu vérifier votre entreprise', body },
    };
  }
  return {
    en: { title: 'Your business is verified', body: 'Candidates now see the mark by its name.' },
    fr: {
      title: 'Votre entreprise est vérifiée',
      body: 'Les candidats voient désormais le badge à côté de son nom.',
    },
  };
}

/**
 * Throws `revision_conflict` unless `requestId` is still pending. Renaming the business or asking
 * again deletes the request, so only the name and the evidence that were reviewed can be approved.
 */
export async function decideVerificationRequest(
  context: TransactionContext,
  requestId: string,
  decision: Decision,
): Promise<CompleteRow<'verification_requests'>> {
  const { db, now } = context;
  const { recruiter_id: userId } = await db
    .selectFrom('verification_requests')
    .select('recruiter_id')
    .where('id', '=', requestId)
    .executeTakeFirstOrThrow(() => new ApiError('revision_conflict'));
  await lockExistingUsers(db, [userId], 'shared');
  await lockRecruiterProfile(db, userId);
  const request = await db
    .updateTable('verification_requests')
    .set(decision)
    .where('id', '=', requestId)
    .where('status', '=', 'pending')
    .returningAll()
    .executeTakeFirstOrThrow(() => new ApiError('revision_conflict'));

  if (decision.status === 'approved') {
    await db
      .updateTable('recruiter_profiles')
      .set({ verified_at: now })
      .where('user_id', '=', userId)
      .execute();
  }
  const texts = createDecisionTexts(decision);
  await notifyUser(context, {
    userId,
    texts,
    channel: 'push_or_mail',
    data: { path: '/business' },
  });
  return request;
}
