import type { SelectQueryBuilder } from 'kysely';
import type { Database } from '../../db/database';
import type { Tables } from '../../db/tables';
import type { TransactionContext } from '../../db/transaction';
import { ApiError } from '../../lib/api-error';
import type { Services } from '../../lib/services';
import { getSessionExpiryCutoff } from '../auth/sessions';

const MAX_NOTIFIED_DEVICES = 10;

type DeviceQuery = SelectQueryBuilder<Tables, 'devices' | 'sessions', { push_token: string }>;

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

/** Selects the devices whose session has not expired. */
export function selectActiveDevices({ db, clock }: Services): DeviceQuery {
  return db
    .selectFrom('devices')
    .innerJoin('sessions', 'sessions.id', 'devices.session_id')
    .select('push_token')
    .where('sessions.last_used_at', '>', getSessionExpiryCutoff(clock.now()));
}

/** Lists the tokens of the user's most recently used sessions. */
export async function listPushTokens(services: Services, userId: string): Promise<string[]> {
  const devices = await selectActiveDevices(services)
    .where('sessions.user_id', '=', userId)
    .orderBy('sessions.last_used_at', 'desc')
    .limit(MAX_NOTIFIED_DEVICES)
    .execute();
  return devices.map((device) => device.push_token);
}
