import { addMilliseconds, DAY_MS } from '@onhand/core/durations';
import type { SelectQueryBuilder } from 'kysely';
import type { Database } from '../../db/database';
import type { Tables } from '../../db/tables';
import { runTransaction } from '../../db/transaction';
import type { Feature } from '../../lib/feature';
import { sendMailUnlessRejected } from '../../lib/send-mail';
import type { Services } from '../../lib/services';
import { eraseAccount } from '../account/user-data';
import { isAnyUserSuspended } from '../auth/suspensions';
import { USER_COLUMNS } from '../auth/users';
import { createWarningMail, NOTICE_DAYS } from './warning-mail';

const MAX_IDLE_MS = 2 * 365 * DAY_MS;
/** Per hourly check, so that a backlog never delays notifications in the same queue. */
const MAX_DUE_ACCOUNT_COUNT = 200;

function selectIdleUsers(db: Database, now: Date): SelectQueryBuilder<Tables, 'users', object> {
  return db.selectFrom('users').where('last_used_at', '<=', addMilliseconds(now, -MAX_IDLE_MS));
}

function getNoticeCutoff(now: Date): Date {
  return addMilliseconds(now, -NOTICE_DAYS * DAY_MS);
}

/** Idle accounts that have had no warning, or whose notice period has ended. */
export function listDueAccounts(
  db: Database,
  now: Date,
): Promise<{ id: string; deletion_warned_at: Date | null }[]> {
  return selectIdleUsers(db, now)
    .select(['id', 'deletion_warned_at'])
    .where((builder) =>
      builder('deletion_warned_at', 'is', null).or(
        'deletion_warned_at',
        '<=',
        getNoticeCutoff(now),
      ),
    )
    .orderBy('last_used_at')
    .limit(MAX_DUE_ACCOUNT_COUNT)
    .execute();
}

/** Ignores the notification setting. The notice period starts only once the mail has been sent. */
export async function warnIdleAccount(services: Services, userId: string): Promise<void> {
  const { db, config, clock } = services;
  const user = await selectIdleUsers(db, clock.now())
    .select([...USER_COLUMNS, 'last_used_at'])
    .where('id', '=', userId)
    .where('deletion_warned_at', 'is', null)
    .executeTakeFirst();
  if (!user) return;

  // The mail asks for a sign-in, which a suspension forbids.
  if (!(await isAnyUserSuspended(db, [userId]))) {
    await sendMailUnlessRejected(services, createWarningMail(config, user));
  }
  await db
    .updateTable('users')
    .set({ deletion_warned_at: clock.now() })
    .where('id', '=', userId)
    .where('last_used_at', '=', user.last_used_at)
    .execute();
}

/** Does nothing if the account has been used since its warning. */
export function deleteIdleAccount(
  services: Services,
  features: Feature[],
  userId: string,
): Promise<void> {
  return runTransaction(services, async (context) => {
    const user = await selectIdleUsers(context.db, context.now)
      .select(USER_COLUMNS)
      .where('id', '=', userId)
      .where('deletion_warned_at', '<=', getNoticeCutoff(context.now))
      .forUpdate()
      .executeTakeFirst();
    if (user) await eraseAccount(context, features, user);
  });
}
