import { createHmac } from 'node:crypto';
import type { Config } from './config';

/** `purpose` separates the uses of the secret, so a hash from one is invalid in another. */
export function computeKeyedHash(
  config: Pick<Config, 'sessionSecret'>,
  purpose: string,
  ...values: string[]
): string {
  return createHmac('sha256', config.sessionSecret)
    .update(JSON.stringify([purpose, ...values]))
    .digest('base64url');
}

/** Identifies an email in rows that must not hold it, such as those that outlive the account. */
export function hashEmail(config: Config, email: string): string {
  return computeKeyedHash(config, 'email', email);
}
