import { randomBytes } from 'node:crypto';
import type { Config } from '../../../lib/config';
import { computeKeyedHash } from '../../../lib/keyed-hash';

const TOKEN_BYTES = 32;

export function generateToken(): string {
  return randomBytes(TOKEN_BYTES).toString('base64url');
}

/** The database holds only this hash of a session token or an enrolment token. */
export function hashToken(config: Pick<Config, 'sessionSecret'>, token: string): string {
  return computeKeyedHash(config, 'staff-token', token);
}
