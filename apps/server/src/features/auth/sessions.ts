import type { DeviceDescription } from '@onhand/core/contract/security';
import { addMilliseconds, DAY_MS, MINUTE_MS } from '@onhand/core/durations';
import { jwtVerify, SignJWT } from 'jose';
import { LRUCache } from 'lru-cache';
import { isAnyOf } from '../../db/bulk';
import type { Database } from '../../db/database';
import type { TransactionContext } from '../../db/transaction';
import type { Session } from '../../http/route';
import type { Config } from '../../lib/config';
import { computeKeyedHash } from '../../lib/keyed-hash';
import type { Services } from '../../lib/services';
import { recordAccountUse, USER_COLUMNS } from './users';

const SESSION_IDLE_TIMEOUT_MS = 30 * DAY_MS;
/** Saves a write on most requests. */
const LAST_USE_RESOLUTION_MS = 5 * MINUTE_MS;
const TOKEN_ALGORITHM = 'HS256';
const MAX_VERIFIED_TOKEN_COUNT = 20_000;

/** Saves the signature check, which runs in the thread pool. The session row is always read. */
const sessionIdsByTokenHash = new LRUCache<string, string>({ max: MAX_VERIFIED_TOKEN_COUNT });

function getSigningKey(config: Config): Buffer {
  return Buffer.from(computeKeyedHash(config, 'session-token'), 'base64url');
}

/** A session last used at or before this instant has expired. */
export function getSessionExpiryCutoff(now: Date): Date {
  return addMilliseconds(now, -SESSION_IDLE_TIMEOUT_MS);
}

/** Returns a token that only names the session row, so deleting the row revokes it. */
export async function createSession(
  context: TransactionContext,
  userId: string,
  device?: DeviceDescription,
): Promise<string> {
  await recordAccountUse(context.db, userId, context.now);
  const session = await context.db
    .insertInto('sessions')
    .values({ ...device, user_id: userId, created_at: context.now, last_used_at: context.now })
    .returning('id')
    .executeTakeFirstOrThrow();
  return new SignJWT({ sid: session.id })
    .setProtectedHeader({ alg: TOKEN_ALGORITHM })
    .sign(getSigningKey(context.config));
}

/** Returns the session id, or undefined if this server did not sign `token`. */
async function verifyToken(config: Config, token: string): Promise<string | undefined> {
  const tokenHash = computeKeyedHash(config, 'verified-token', token);
  const knownSessionId = sessionIdsByTokenHash.get(tokenHash);
  if (knownSessionId) return knownSessionId;

  const verifiedToken = await jwtVerify<{ sid: string }>(token, getSigningKey(config), {
    algorithms: [TOKEN_ALGORITHM],
  }).catch(() => null);
  if (verifiedToken) sessionIdsByTokenHash.set(tokenHash, verifiedToken.payload.sid);
  return verifiedToken?.payload.sid;
}

export async function findSession(services: Services, token: string): Promise<Session | null> {
  const { db, config, clock } = services;
  const id = await verifyToken(config, token);
  if (!id) return null;

  const now = clock.now();
  const row = await db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.user_id')
    .select([...USER_COLUMNS, 'sessions.last_used_at'])
    .where('sessions.id', '=', id)
    .where('sessions.last_used_at', '>', getSessionExpiryCutoff(now))
    .executeTakeFirst();
  if (!row) return null;

  const { last_used_at: lastUsedAt, ...user } = row;
  if (now >= addMilliseconds(lastUsedAt, LAST_USE_RESOLUTION_MS)) {
    await db.updateTable('sessions').set({ last_used_at: now }).where('id', '=', id).execute();
    await recordAccountUse(db, user.id, now);
  }
  return { id, user };
}

/** True after a sign-out, a suspension or the account's deletion, and false after an expiry. */
export async function isSessionRevoked({ db, config }: Services, token: string): Promise<boolean> {
  const id = await verifyToken(config, token);
  if (!id) return false;
  const row = await db
    .selectFrom('sessions')
    .select('id')
    .where('id', '=', id)
    .unionAll(db.selectFrom('expired_sessions').select('id').where('id', '=', id))
    .executeTakeFirst();
  return row === undefined;
}

/** Keeps only their ids, for `isSessionRevoked`. */
export async function deleteExpiredSessions(db: Database, now: Date): Promise<void> {
  await db
    .with('deleted', (builder) =>
      builder
        .deleteFrom('sessions')
        .where('last_used_at', '<=', getSessionExpiryCutoff(now))
        .returning(['id', 'user_id']),
    )
    .insertInto('expired_sessions')
    .columns(['id', 'user_id'])
    .expression((builder) => builder.selectFrom('deleted').select(['id', 'user_id']))
    .execute();
}

/** Maps each of `sessionIds` that is still valid to the time when it expires if left unused. */
export async function loadSessionExpiries(
  { db, clock }: Services,
  sessionIds: string[],
): Promise<Map<string, Date>> {
  const rows = await db
    .selectFrom('sessions')
    .select(['id', 'last_used_at'])
    .where(isAnyOf('id', sessionIds))
    .where('last_used_at', '>', getSessionExpiryCutoff(clock.now()))
    .execute();
  return new Map(
    rows.map((row) => [row.id, addMilliseconds(row.last_used_at, SESSION_IDLE_TIMEOUT_MS)]),
  );
}

export async function deleteSession({ db }: Services, sessionId: string): Promise<void> {
  await db.deleteFrom('sessions').where('id', '=', sessionId).execute();
}
