import type { DeviceSession } from '@onhand/core/contract/security';
import { sql } from 'kysely';
import type { Database } from '../../db/database';
import type { Session } from '../../http/route';
import type { Services } from '../../lib/services';
import { getSessionExpiryCutoff } from '../auth/sessions';

const MAX_LISTED_SESSION_COUNT = 100;

export async function listDeviceSessions(
  { db, clock }: Services,
  currentSession: Session,
): Promise<DeviceSession[]> {
  const rows = await db
    .selectFrom('sessions')
    .select(['id', 'client_name', 'system_name', 'is_mobile', 'created_at', 'last_used_at'])
    .select(sql<boolean>`id = ${currentSession.id}`.as('is_current'))
    .where('user_id', '=', currentSession.user.id)
    .where('last_used_at', '>', getSessionExpiryCutoff(clock.now()))
    .orderBy('is_current', 'desc')
    .orderBy('last_used_at', 'desc')
    .limit(MAX_LISTED_SESSION_COUNT)
    .execute();
  return rows.map((row) => ({
    ...row,
    created_at: row.created_at.toISOString(),
    last_used_at: row.last_used_at.toISOString(),
  }));
}

export async function revokeSession(
  db: Database,
  userId: string,
  sessionId: string,
): Promise<void> {
  await db
    .deleteFrom('sessions')
    .where('id', '=', sessionId)
    .where('user_id', '=', userId)
    .execute();
}

/** Includes expired sessions, so that a device lost long ago also erases its data. */
export async function revokeOtherSessions(db: Database, { id, user }: Session): Promise<void> {
  await db.deleteFrom('sessions').where('user_id', '=', user.id).where('id', '!=', id).execute();
  await db.deleteFrom('expired_sessions').where('user_id', '=', user.id).execute();
}
