import { timingSafeEqual } from 'node:crypto';
import type { Config } from '../../lib/config';
import { computeKeyedHash } from '../../lib/keyed-hash';

export const UNSUBSCRIBE_PATH = '/unsubscribe';

/** The token never expires, and can only turn this user's notifications off. */
function createUnsubscribeToken(config: Config, userId: string): string {
  return `${userId}.${computeKeyedHash(config, 'unsubscribe', userId)}`;
}

export function createUnsubscribeUrl(config: Config, userId: string): string {
  return `${config.publicUrl}${UNSUBSCRIBE_PATH}?token=${createUnsubscribeToken(config, userId)}`;
}

/** Returns the user id, or null if this server did not create `token`. */
export function verifyUnsubscribeToken(config: Config, token: string): string | null {
  const [userId = ''] = token.split('.');
  const actual = Buffer.from(token);
  const expected = Buffer.from(createUnsubscribeToken(config, userId));
  return actual.length === expected.length && timingSafeEqual(actual, expected) ? userId : null;
}
