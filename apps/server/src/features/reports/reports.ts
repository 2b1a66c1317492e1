import type { User } from '@onhand/core/contract/account';
import type { NewReport, Report } from '@onhand/core/contract/report';
import { DAY_MS } from '@onhand/core/durations';
import type { Database } from '../../db/database';
import { runTransaction } from '../../db/transaction';
import { createFieldError } from '../../lib/api-error';
import { hashEmail } from '../../lib/keyed-hash';
import type { Services } from '../../lib/services';
import { lockExistingUsers } from '../auth/user-locks';
import { findUserById } from '../auth/users';
import { consumeRateLimits, type RateLimit } from '../rate-limits/rate-limits';
import { loadDisplayNames } from '../recruiters/display-names';
import { copyReportedContent } from './copy-content';

const USER_LIMIT: RateLimit = { name: 'reports_per_user', maxCount: 20, windowMs: DAY_MS };
const VISITOR_LIMIT: RateLimit = { name: 'reports_per_network', maxCount: 10, windowMs: DAY_MS };

const REPORTER_COLUMNS = [
  'id',
  'kind',
  'target_id',
  'reason',
  'details',
  'outcome',
  'created_at',
] as const;

interface Reporter {
  /** Undefined for a signed-out visitor. */
  user: User | undefined;
  network: string;
}

export async function createReport(
  services: Services,
  { user, network }: Reporter,
  report: NewReport,
): Promise<Report> {
  // Outside the transaction, so that a slow photo store holds no connection.
  const { authorId, content, photo } = await copyReportedContent(services, user, report);
  if (authorId === user?.id) throw createFieldError('target_id', 'invalid');
  const author = authorId ? await findUserById(services.db, authorId) : undefined;
  const userIds = [user, author].flatMap((account) => account?.id ?? []);
  const names = await loadDisplayNames(services.db, userIds);

  return runTransaction(services, async (context) => {
    const existingIds = await lockExistingUsers(context.db, userIds, 'shared');
    await consumeRateLimits(context, [
      user
        ? { limit: USER_LIMIT, subject: [user.email] }
        : { limit: VISITOR_LIMIT, subject: [network] },
    ]);
    const row = await context.db
      .insertInto('reports')
      .values({
        ...report,
        reporter_id: existingIds.find((id) => id === user?.id),
        author_id: existingIds.find((id) => id === authorId),
        author_email_hash: author && hashEmail(context.config, author.email),
        author_name: (author && names.get(author.id)) ?? '',
        content,
        photo,
        created_at: context.now,
      })
      .returning(REPORTER_COLUMNS)
      .executeTakeFirstOrThrow();
    return { ...row, created_at: row.created_at.toISOString() };
  });
}

export async function listOwnReports(db: Database, reporterId: string): Promise<Report[]> {
  const rows = await db
    .selectFrom('reports')
    .select(REPORTER_COLUMNS)
    .where('reporter_id', '=', reporterId)
    .orderBy('created_at', 'desc')
    .execute();
  return rows.map((row) => ({ ...row, created_at: row.created_at.toISOString() }));
}
