import { addMilliseconds, SECOND_MS } from '@onhand/core/durations';
import { sql } from 'kysely';
import type { TransactionContext } from '../../db/transaction';
import { ApiError } from '../../lib/api-error';
import { computeKeyedHash } from '../../lib/keyed-hash';

/** A rolling window, kept in PostgreSQL so that it holds across processes. */
export interface RateLimit {
  name: string;
  maxCount: number;
  windowMs: number;
}

/** A limit applied to one subject, such as an email. Only a keyed hash of it is stored. */
export interface RateLimitBucket {
  limit: RateLimit;
  subject: string[];
}

function getBucketKey(context: TransactionContext, { limit, subject }: RateLimitBucket): string {
  return `${limit.name}:${computeKeyedHash(context.config, 'rate-limit', ...subject)}`;
}

/** Throws `rate_limited` for a full bucket. Buckets stay locked until the transaction ends. */
export async function checkRateLimits(
  context: TransactionContext,
  buckets: RateLimitBucket[],
): Promise<void> {
  for (const bucket of buckets) {
    const key = getBucketKey(context, bucket);
    await sql`select pg_advisory_xact_lock(hashtextextended(${key}, 0))`.execute(context.db);
    const blockingEvent = await context.db
      .selectFrom('rate_limit_events')
      .select('expires_at')
      .where('key', '=', key)
      .where('expires_at', '>', context.now)
      .orderBy('expires_at', 'desc')
      .offset(bucket.limit.maxCount - 1)
      .limit(1)
      .executeTakeFirst();
    if (blockingEvent) {
      const waitMs = blockingEvent.expires_at.getTime() - context.now.getTime();
      throw new ApiError('rate_limited', { retryAfterSeconds: Math.ceil(waitMs / SECOND_MS) });
    }
  }
}

export async function recordRateLimitEvents(
  context: TransactionContext,
  buckets: RateLimitBucket[],
): Promise<void> {
  const events = buckets.map((bucket) => ({
    key: getBucketKey(context, bucket),
    expires_at: addMilliseconds(context.now, bucket.limit.windowMs),
  }));
  await context.db.insertInto('rate_limit_events').values(events).execute();
}

export async function consumeRateLimits(
  context: TransactionContext,
  buckets: RateLimitBucket[],
): Promise<void> {
  await checkRateLimits(context, buckets);
  await recordRateLimitEvents(context, buckets);
}

/** Removes the newest event of each bucket, after an action that failed on the server's side. */
export async function refundRateLimitEvents(
  context: TransactionContext,
  buckets: RateLimitBucket[],
): Promise<void> {
  for (const bucket of buckets) {
    const newestEvent = context.db
      .selectFrom('rate_limit_events')
      .select('id')
      .where('key', '=', getBucketKey(context, bucket))
      .orderBy('expires_at', 'desc')
      .limit(1)
      .forUpdate()
      .skipLocked();
    await context.db.deleteFrom('rate_limit_events').where('id', '=', newestEvent).execute();
  }
}
