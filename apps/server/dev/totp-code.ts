import { SECOND_MS } from '@onhand/core/durations';
import { TOTP } from 'otpauth';

export const TOTP_PERIOD_MS = TOTP.defaults.period * SECOND_MS;

/** Returns what an authenticator app that was given `setupKey` shows at `timestamp`. */
export function computeTotpCode(setupKey: string, timestamp: number): string {
  return new TOTP({ secret: setupKey }).generate({ timestamp });
}
