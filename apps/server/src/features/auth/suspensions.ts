import type { User } from '@onhand/core/contract/account';
import { isAnyOf } from '../../db/bulk';
import type { Database } from '../../db/database';
import { ApiError } from '../../lib/api-error';
import { hashEmail } from '../../lib/keyed-hash';
import type { Services } from '../../lib/services';

/** Call it only once the caller has proved that they own `email`. */
export async function checkEmailNotSuspended(
  { db, config }: Services,
  email: string,
): Promise<void> {
  const suspension = await db
    .selectFrom('suspensions')
    .select('created_at')
    .where('email_hash', '=', hashEmail(config, email))
    .executeTakeFirst();
  if (suspension) throw new ApiError('account_suspended');
}

/** Reports against a deleted account follow its email, so that a suspension reaches `user`. */
export async function linkReportsByEmail({ db, config }: Services, user: User): Promise<void> {
  await db
    .updateTable('reports')
    .set({ author_id: user.id })
    .where('author_id', 'is', null)
    .where('author_email_hash', '=', hashEmail(config, user.email))
    .execute();
}

export async function isAnyUserSuspended(db: Database, userIds: string[]): Promise<boolean> {
  const suspension = await db
    .selectFrom('suspensions')
    .select('created_at')
    .where(isAnyOf('user_id', userIds))
    .executeTakeFirst();
  return suspension !== undefined;
}
