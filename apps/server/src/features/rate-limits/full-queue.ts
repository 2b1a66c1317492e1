import { runTransaction } from '../../db/transaction';
import { ApiError } from '../../lib/api-error';
import type { Services } from '../../lib/services';
import { type RateLimitBucket, refundRateLimitEvents } from './rate-limits';

/** Answers 503, and refunds the request's event, since a full queue is not the user's fault. */
export async function refuseForFullQueue(
  services: Services,
  bucket: RateLimitBucket,
): Promise<never> {
  await runTransaction(services, (context) => refundRateLimitEvents(context, [bucket]));
  throw new ApiError('service_unavailable', { retryAfterSeconds: 5 });
}
