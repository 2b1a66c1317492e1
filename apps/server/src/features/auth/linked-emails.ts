import { randomUUID } from 'node:crypto';
import type { User } from '@onhand/core/contract/account';
import { addMilliseconds, DAY_MS } from '@onhand/core/durations';
import type { SelectQueryBuilder } from 'kysely';
import { isAnyOf } from '../../db/bulk';
import type { Database } from '../../db/database';
import type { Tables } from '../../db/tables';
import type { TransactionContext } from '../../db/transaction';
import { hashEmail } from '../../lib/keyed-hash';
import type { Services } from '../../lib/services';
import { copyRateLimitEvents, hashRateLimitSubject } from '../rate-limits/rate-limits';

// A change of email links the two addresses, so that signing up with either one escapes no block,
// report, suspension or rate limit.

const LINK_RETENTION_MS = 365 * DAY_MS;

/** Also merges the groups that the two addresses already belong to. */
export async function linkEmails(
  context: TransactionContext,
  user: User,
  previousEmail: string,
): Promise<void> {
  const { db, config, now } = context;
  const link = {
    group_id: randomUUID(),
    user_id: user.id,
    expires_at: addMilliseconds(now, LINK_RETENTION_MS),
  };
  const rows = [previousEmail, user.email].map((email) => ({
    ...link,
    email_hash: hashEmail(config, email),
    rate_limit_hash: hashRateLimitSubject(context, [email]),
  }));
  const emailHashes = rows.map((row) => row.email_hash);
  await db
    .updateTable('linked_emails')
    .set({ group_id: link.group_id })
    .where('email_hash', 'in', selectLinkedEmails(db, emailHashes).select('email_hash'))
    .execute();
  await db
    .insertInto('linked_emails')
    .values(rows)
    .onConflict((conflict) => conflict.column('email_hash').doUpdateSet(link))
    .execute();
}

/** Has no row for an address that took part in no change of email. */
function selectLinkedEmails(
  db: Database,
  emailHashes: string[],
): SelectQueryBuilder<Tables, 'linked_emails', object> {
  const groupIds = db
    .selectFrom('linked_emails')
    .select('group_id')
    .where(isAnyOf('email_hash', emailHashes));
  return db.selectFrom('linked_emails').where('group_id', 'in', groupIds);
}

/** Returns the hashes of `email` and of the addresses linked to it. */
export async function listEmailHashes({ db, config }: Services, email: string): Promise<string[]> {
  const emailHash = hashEmail(config, email);
  const rows = await selectLinkedEmails(db, [emailHash]).select('email_hash').execute();
  return [emailHash, ...rows.map((row) => row.email_hash)];
}

/** Reports against a deleted account follow its addresses, so that a suspension reaches `user`. */
export async function inheritReports(context: TransactionContext, user: User): Promise<void> {
  const emailHashes = await listEmailHashes(context, user.email);
  await context.db
    .updateTable('reports')
    .set({ author_id: user.id })
    .where('author_id', 'is', null)
    .where(isAnyOf('author_email_hash', emailHashes))
    .execute();
}

export async function inheritRateLimits(context: TransactionContext, user: User): Promise<void> {
  const rows = await selectLinkedEmails(context.db, [hashEmail(context.config, user.email)])
    .select('rate_limit_hash')
    .execute();
  const sourceHashes = rows.map((row) => row.rate_limit_hash);
  if (sourceHashes.length > 0) await copyRateLimitEvents(context, sourceHashes, [user.email]);
}
