import { type RawBuilder, sql } from 'kysely';
import { isAnyOf } from '../../db/bulk';
import type { Database } from '../../db/database';
import type { TransactionContext } from '../../db/transaction';
import { ApiError } from '../../lib/api-error';
import type { Services } from '../../lib/services';
import { getSessionExpiryCutoff } from '../auth/sessions';

const MAX_NOTIFIED_DEVICES = 10;

interface ActiveDevice {
  user_id: string;
  push_token: string;
}

export async function unregisterDevice(db: Database, sessionId: string): Promise<void> {
  await db.deleteFrom('devices').where('session_id', '=', sessionId).execute();
}

/** A token moves to the session that registered it last, so a phone serves one account. */
export async function registerDevice(
  { db }: TransactionContext,
  sessionId: string,
  pushToken: string,
): Promise<void> {
  const session = await db
    .selectFrom('sessions')
    .select('id')
    .where('id', '=', sessionId)
    .forNoKeyUpdate()
    .executeTakeFirst();
  if (!session) throw new ApiError('unauthenticated');

  await unregisterDevice(db, sessionId);
  const row = {
    session_id: sessionId,
    push_token: pushToken,
    receipt_id: null,
    receipt_due_at: null,
  };
  await db
    .insertInto('devices')
    .values(row)
    .onConflict((conflict) => conflict.column('push_token').doUpdateSet(row))
    .execute();
}

/** Tests whether the user whose id is in `userIdColumn` has a device with an unexpired session. */
export function hasActiveDevice(userIdColumn: string, now: Date): RawBuilder<boolean> {
  return sql`exists (
    select from devices join sessions on sessions.id = devices.session_id
    where sessions.user_id = ${sql.ref(userIdColumn)}
      and sessions.last_used_at > ${getSessionExpiryCutoff(now)}
  )`;
}

/** Lists, for each of `userIds`, the devices of the most recently used unexpired sessions. */
export async function listActiveDevices(
  { db, clock }: Services,
  userIds: string[],
): Promise<ActiveDevice[]> {
  const { rows } = await sql<ActiveDevice>`
    select user_id, push_token from (
      select user_id, push_token,
        row_number() over (partition by user_id order by last_used_at desc) as position
      from devices join sessions on sessions.id = devices.session_id
      where ${isAnyOf('user_id', userIds)} and last_used_at > ${getSessionExpiryCutoff(clock.now())}
    ) as active_devices
    where position <= ${MAX_NOTIFIED_DEVICES}`.execute(db);
  return rows;
}
