import { isAnyOf } from '../../db/bulk';
import type { Database } from '../../db/database';
import { ApiError } from '../../lib/api-error';
import type { Services } from '../../lib/services';
import { listEmailHashes } from './linked-emails';

/** For an address that an account takes. Call it only once the caller has proved they own it. */
export async function checkEmailNotSuspended(services: Services, email: string): Promise<void> {
  const emailHashes = await listEmailHashes(services, email);
  const suspension = await services.db
    .selectFrom('suspensions')
    .select('created_at')
    .where(isAnyOf('email_hash', emailHashes))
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
