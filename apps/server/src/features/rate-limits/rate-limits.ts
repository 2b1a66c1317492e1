import type { ErrorCode } from '@onhand/core/contract/errors';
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
  /** Defaults to `rate_limited`. */
  errorCode?: ErrorCode;
}

/** A limit applied to one subject, such as an email. Only a keyed hash of it is stored. */
export interface RateLimitBucket {
  limit: RateLimit;
  subject: string[];
  /** Counts `size` events or none. A refusal gives the remaining count as the limit of `fieldPath`. */
  batch?: { size: number; fieldPath: string };
}

function getEventCount(bucket: RateLimitBucket): number {
  return bucket.batch?.size ?? 1;
}

export function hashRateLimitSubject({ config }: TransactionContext, subject: string[]): string {
  return computeKeyedHash(config, 'rate-limit', ...subject);
}

function getBucketKey(context: TransactionContext, { limit, subject }: RateLimitBucket): string {
  return `${limit.name}:${hashRateLimitSubject(context, subject)}`;
}

/** Held until the transaction ends. Take it before deciding whether an action counts. */
export async function lockRateLimitBucket(
  context: TransactionContext,
  bucket: RateLimitBucket,
): Promise<void> {
  const key = getBucketKey(context, bucket);
  await sql`select pg_advisory_xact_lock(hashtextextended(${key}, 0))`.execute(context.db);
}

/** Throws the limit's error code for a full bucket. Locks each bucket. */
export async function checkRateLimits(
  context: TransactionContext,
  buckets: RateLimitBucket[],
): Promise<void> {
  for (const bucket of buckets) {
    await lockRateLimitBucket(context, bucket);
    await checkBucketCapacity(context, bucket);
  }
}

async function checkBucketCapacity(
  context: TransactionContext,
  bucket: RateLimitBucket,
): Promise<void> {
  const { limit, batch } = bucket;
  const events = context.db
    .selectFrom('rate_limit_events')
    .where('key', '=', getBucketKey(context, bucket))
    .where('expires_at', '>', context.now);
  const { count } = await events
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .executeTakeFirstOrThrow();
  const remainingCount = limit.maxCount - count;
  const excessCount = getEventCount(bucket) - remainingCount;
  if (excessCount <= 0) return;

  const blockingEvent = await events
    .select('expires_at')
    .orderBy('expires_at')
    .offset(excessCount - 1)
    .limit(1)
    .executeTakeFirst();
  const waitMs = blockingEvent
    ? blockingEvent.expires_at.getTime() - context.now.getTime()
    : limit.windowMs;
  throw new ApiError(limit.errorCode ?? 'rate_limited', {
    retryAfterSeconds: Math.ceil(waitMs / SECOND_MS),
    fields: batch && { [batch.fieldPath]: { code: 'too_many', limit: remainingCount } },
  });
}

export async function recordRateLimitEvents(
  context: TransactionContext,
  buckets: RateLimitBucket[],
): Promise<void> {
  const events = buckets.flatMap((bucket) =>
    Array.from({ length: getEventCount(bucket) }, () => ({
      key: getBucketKey(context, bucket),
      expires_at: addMilliseconds(context.now, bucket.limit.windowMs),
    })),
  );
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

/** Counts the events of every limit against `targetSubject` too. No event is copied twice. */
export async function copyRateLimitEvents(
  context: TransactionContext,
  sourceHashes: string[],
  targetSubject: string[],
): Promise<void> {
  const targetHash = hashRateLimitSubject(context, targetSubject);
  // row_number keeps the events of one batch apart, while distinct merges their earlier copies.
  await sql`
    with source_events as (
      select distinct
        split_part(key, ':', 1) as limit_name,
        expires_at,
        row_number() over (partition by key, expires_at)
      from rate_limit_events
      where split_part(key, ':', 2) = any(${sourceHashes})
    )
    insert into rate_limit_events (key, expires_at)
    select limit_name || ':' || ${targetHash}, expires_at from source_events
    except all
    select key, expires_at from rate_limit_events
    where split_part(key, ':', 2) = ${targetHash}`.execute(context.db);
}
