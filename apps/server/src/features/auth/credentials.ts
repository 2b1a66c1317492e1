import type { CookieSerializeOptions } from '@fastify/cookie';
import { DAY_MS, SECOND_MS } from '@onhand/core/durations';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { checkSameOrigin } from '../../http/origin';
import type { Session } from '../../http/route';
import type { Config } from '../../lib/config';
import type { Services } from '../../lib/services';
import { deleteSession, findSession } from './sessions';

const COOKIE_NAME = 'session';
/** The longest that browsers allow. The session row decides the real expiry. */
const COOKIE_MAX_AGE_SECONDS = (400 * DAY_MS) / SECOND_MS;
const READ_METHODS = ['GET', 'HEAD'];

export function getCookieOptions(config: Config): CookieSerializeOptions {
  return {
    path: '/',
    httpOnly: true,
    sameSite: 'lax',
    secure: config.publicUrl.startsWith('https:'),
  };
}

export function setSessionCookie(config: Config, reply: FastifyReply, token: string): void {
  reply.setCookie(COOKIE_NAME, token, {
    ...getCookieOptions(config),
    maxAge: COOKIE_MAX_AGE_SECONDS,
  });
}

export function clearSessionCookie(config: Config, reply: FastifyReply): void {
  reply.clearCookie(COOKIE_NAME, getCookieOptions(config));
}

export function getCookieToken(request: FastifyRequest): string | undefined {
  return request.cookies[COOKIE_NAME];
}

export function getBearerToken(request: FastifyRequest): string | undefined {
  return /^Bearer (.+)$/i.exec(request.headers.authorization ?? '')?.[1];
}

/** Reads the bearer token (phones, API clients) or else the cookie (browsers). */
export async function findRequestSession(
  services: Services,
  request: FastifyRequest,
): Promise<Session | null> {
  const bearerToken = getBearerToken(request);
  if (bearerToken) return findSession(services, bearerToken);

  const cookieToken = getCookieToken(request);
  if (!cookieToken) return null;
  if (!READ_METHODS.includes(request.method)) checkSameOrigin(services.config, request);
  return findSession(services, cookieToken);
}

/**
 * Ends the session of the cookie that a sign-in as `userId` replaces. Without an Origin header the
 * client is not a browser, and may still use another account's session as a bearer token.
 */
export async function deleteReplacedSession(
  services: Services,
  request: FastifyRequest,
  userId: string,
): Promise<void> {
  const cookieToken = getCookieToken(request);
  const session = cookieToken ? await findSession(services, cookieToken) : null;
  if (!session) return;
  const isBrowser = request.headers.origin !== undefined;
  if (isBrowser || session.user.id === userId) await deleteSession(services, session.id);
}
