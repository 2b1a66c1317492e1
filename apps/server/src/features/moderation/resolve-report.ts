import type { CompleteRow } from '../../db/bulk';
import type { Transaction, TransactionContext } from '../../db/transaction';
import { ApiError } from '../../lib/api-error';
import type { Feature } from '../../lib/feature';
import { lockExistingUsers } from '../auth/user-locks';
import { type NotificationTexts, notifyUser } from '../notifications/notify-user';
import { OUTCOME_TEXTS, REMOVAL_TEXTS } from './notices';
import { type RemovableCvPart, removeReportedContent } from './remove-content';
import { suspendDeletedAccount, suspendUser } from './suspensions';

type ReportRow = CompleteRow<'reports'>;

type Decision =
  | { outcome: 'dismissed' }
  | { outcome: 'content_removed'; parts: RemovableCvPart[] }
  | { outcome: 'suspended'; reason: string };

/** Locks the report's users, then the report. Throws `revision_conflict` if it is not open. */
async function lockOpenReport(db: Transaction, reportId: string): Promise<ReportRow> {
  const query = db.selectFrom('reports').where('id', '=', reportId);
  const { author_id, reporter_id } = await query
    .select(['author_id', 'reporter_id'])
    .executeTakeFirstOrThrow(() => new ApiError('not_found'));
  const userIds = [author_id, reporter_id].filter((id) => id !== null);
  await lockExistingUsers(db, userIds, 'exclusive');
  return query
    .selectAll()
    .where('outcome', 'is', null)
    .forUpdate()
    .executeTakeFirstOrThrow(() => new ApiError('revision_conflict'));
}

function suspendAuthor(
  context: TransactionContext,
  features: Feature[],
  report: ReportRow,
  reason: string,
): Promise<void> {
  if (report.author_id) return suspendUser(context, features, { userId: report.author_id, reason });
  if (report.author_email_hash) return suspendDeletedAccount(context, report.author_email_hash);
  throw new ApiError('not_found');
}

async function sendNotice(
  context: TransactionContext,
  userId: string | null,
  texts: NotificationTexts,
): Promise<void> {
  if (!userId) return;
  await notifyUser(context, {
    userId,
    texts,
    channel: 'push_or_mail',
    data: { path: '/settings' },
  });
}

/** Applies `decision`, and notifies the reporter. */
export async function resolveReport(
  context: TransactionContext,
  features: Feature[],
  reportId: string,
  decision: Decision,
): Promise<{ authorId: string | null }> {
  const { outcome } = decision;
  const report = await lockOpenReport(context.db, reportId);
  await context.db.updateTable('reports').set({ outcome }).where('id', '=', reportId).execute();
  await sendNotice(context, report.reporter_id, OUTCOME_TEXTS[outcome]);

  if (outcome === 'content_removed') {
    await sendNotice(context, report.author_id, REMOVAL_TEXTS[report.kind]);
    await removeReportedContent(context, report, decision.parts);
  } else if (outcome === 'suspended') {
    await suspendAuthor(context, features, report, decision.reason);
  }
  return { authorId: report.author_id };
}
