import type { CookieSerializeOptions } from '@fastify/cookie';
import { addMilliseconds, HOUR_MS } from '@onhand/core/durations';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { Config } from '../../../lib/config';
import type { Job } from '../../../lib/jobs';
import type { Services } from '../../../lib/services';
import { getCookieOptions } from '../../auth/credentials';
import { recordAuditEntry } from '../audit/audit-log';
import { STAFF_ROOT } from '../paths';
import type { OperatorContext, StaffMember } from './members';
import { generateToken, hashToken } from './tokens';

export const STAFF_COOKIE_NAME = 'staff_session';
const SESSION_LIFETIME_MS = 12 * HOUR_MS;

function getStaffCookieOptions(config: Config): CookieSerializeOptions {
  // Strict, because opening a page can mark messages as read and write to the audit log.
  return { ...getCookieOptions(config), path: STAFF_ROOT, sameSite: 'strict' };
}

function hashRequestToken(config: Config, request: FastifyRequest): string {
  return hashToken(config, request.cookies[STAFF_COOKIE_NAME] ?? '');
}

export async function createStaffSession(
  context: OperatorContext,
  email: string,
): Promise<{ token: string }> {
  const { db, config, now } = context;
  const token = generateToken();
  await db
    .insertInto('staff_sessions')
    .values({
      token_hash: hashToken(config, token),
      staff_id: db.selectFrom('staff_members').select('id').where('email', '=', email),
      expires_at: addMilliseconds(now, SESSION_LIFETIME_MS),
    })
    .execute();
  await recordAuditEntry({ db, now, staff: { email } }, { action: 'staff.signed_in' });
  return { token };
}

export function setStaffCookie(config: Config, reply: FastifyReply, token: string): void {
  reply.setCookie(STAFF_COOKIE_NAME, token, getStaffCookieOptions(config));
}

export function findSignedInStaff(
  { db, config, clock }: Services,
  request: FastifyRequest,
): Promise<StaffMember | undefined> {
  return db
    .selectFrom('staff_sessions')
    .innerJoin('staff_members', 'staff_members.id', 'staff_sessions.staff_id')
    .select(['email', 'name', 'role'])
    .where('token_hash', '=', hashRequestToken(config, request))
    .where('expires_at', '>', clock.now())
    .executeTakeFirst();
}

/** Deletes the session that the request's cookie names, if there is one. */
export async function deleteStaffSession(
  { db, config }: Services,
  request: FastifyRequest,
): Promise<void> {
  const tokenHash = hashRequestToken(config, request);
  await db.deleteFrom('staff_sessions').where('token_hash', '=', tokenHash).execute();
}

export async function endStaffSession(services: Services, reply: FastifyReply): Promise<void> {
  await deleteStaffSession(services, reply.request);
  reply.clearCookie(STAFF_COOKIE_NAME, getStaffCookieOptions(services.config));
}

export const deleteExpiredStaffSessionsJob: Job = {
  name: 'delete_expired_staff_sessions',
  schedule: '40 3 * * *',
  async run({ db, clock }) {
    await db.deleteFrom('staff_sessions').where('expires_at', '<=', clock.now()).execute();
  },
};
