import { DAY_MS, HOUR_MS } from '@onhand/core/durations';
import type { RateLimitBucket } from '../rate-limits/rate-limits';

/** Separates an address's limits from an account's, which follow a change of email. */
const ALL_NETWORKS = '*';

// One network reaches its own limit well before the email's, so it cannot lock the owner out.

export function getCodeRequestBuckets(email: string, network: string): RateLimitBucket[] {
  return [
    {
      limit: { name: 'code_requests_per_email_and_network', maxCount: 5, windowMs: HOUR_MS },
      subject: [email, network],
    },
    {
      limit: { name: 'code_requests_per_email', maxCount: 20, windowMs: HOUR_MS },
      subject: [email, ALL_NETWORKS],
    },
    {
      limit: { name: 'code_requests_per_network', maxCount: 1000, windowMs: HOUR_MS },
      subject: [network],
    },
  ];
}

export function getWrongCodeBuckets(email: string, network: string): RateLimitBucket[] {
  return [
    {
      limit: { name: 'wrong_codes_per_email_and_network', maxCount: 15, windowMs: DAY_MS },
      subject: [email, network],
    },
    {
      limit: { name: 'wrong_codes_per_email', maxCount: 50, windowMs: DAY_MS },
      subject: [email, ALL_NETWORKS],
    },
  ];
}
