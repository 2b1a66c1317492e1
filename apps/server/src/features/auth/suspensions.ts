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

export async function isAnyUserSuspended(db: Database, userIds: string[]): Promise<boolean> {
  const suspension = await db
    .selectFrom('suspensions')
    .select('created_at')
    .where(isAnyOf('user_id', userIds))
    .executeTakeFirst();
  return suspension !== undefined;
}
