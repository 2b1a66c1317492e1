import type { ErrorCode } from '@onhand/core/contract/errors';
import { addMilliseconds, SECOND_MS } from '@onhand/core/durations';
import { type RawBuilder, sql } from 'kysely';
import type { TransactionContext, WriteContext } from '../../db/transaction';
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

export function hashRateLimitSubject({ config }: WriteContext, subject: string[]): string {
  return computeKeyedHash(config, 'rate-limit', ...subject);
}

function getBucketKey(context: WriteContext, { limit, subject }: RateLimitBucket): string {
  return `${limit.name}:${hashRateLimitSubject(context, subject)}`;
}

/** Counts the bucket's events, under a lock that is held until the transaction ends. */
export function buildLockedEventCount(
  context: WriteContext,
  bucket: RateLimitBucket,
): RawBuilder<number> {
  return sql`lock_and_count_rate_limit_events(${getBucketKey(context, bucket)}, ${context.now})`;
}

/** Inserts one event for each row of `source`, which is a FROM list. */
export function buildEventInsert(
  context: WriteContext,
  bucket: RateLimitBucket,
  source: RawBuilder<unknown>,
): RawBuilder<unknown> {
  const expiresAt = addMilliseconds(context.now, bucket.limit.windowMs);
  return sql`
    insert into rate_limit_events (key, expires_at)
    select ${getBucketKey(context, bucket)}, ${expiresAt} from ${source}`;
}

/** Take the lock before deciding whether an action counts. Returns the bucket's event count. */
export async function lockRateLimitBucket(
  context: TransactionContext,
  bucket: RateLimitBucket,
): Promise<number> {
  const { rows } = await sql<{ event_count: number }>`
    select ${buildLockedEventCount(context, bucket)} as event_count`.execute(context.db);
  return rows[0]?.event_count ?? 0;
}

/** Throws the limit's error code for a full bucket. Locks each bucket. */
export async function checkRateLimits(
  context: TransactionContext,
  buckets: RateLimitBucket[],
): Promise<void> {
  for (const bucket of buckets) {
    await checkBucketCapacity(context, bucket, await lockRateLimitBucket(context, bucket));
  }
}

async function checkBucketCapacity(
  context: TransactionContext,
  bucket: RateLimitBucket,
  usedCount: number,
): Promise<void> {
  const { limit, batch } = bucket;
  const remainingCount = limit.maxCount - usedCount;
  const excessCount = getEventCount(bucket) - remainingCount;
  if (excessCount <= 0) return;

  const blockingEvent = await context.db
    .selectFrom('rate_limit_events')
    .select('expires_at')
    .where('key', '=', getBucketKey(context, bucket))
    .where('expires_at', '>', context.now)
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

/** Locks the bucket and adds its events. Returns the count of the events that it held before. */
async function insertEvents(context: TransactionContext, bucket: RateLimitBucket): Promise<number> {
  // With a parameter as the series' end, PostgreSQL would plan each execution again.
  const source = sql`bucket, generate_series(1, ${sql.lit(getEventCount(bucket))})`;
  const { rows } = await sql<{ event_count: number }>`
    with bucket as (select ${buildLockedEventCount(context, bucket)} as event_count),
    inserted as (${buildEventInsert(context, bucket, source)})
    select event_count from bucket`.execute(context.db);
  return rows[0]?.event_count ?? 0;
}

export async function recordRateLimitEvents(
  context: TransactionContext,
  buckets: RateLimitBucket[],
): Promise<void> {
  for (const bucket of buckets) await insertEvents(context, bucket);
}

/** Throws like `checkRateLimits`. The transaction must then roll back, which removes the events. */
export async function consumeRateLimits(
  context: TransactionContext,
  buckets: RateLimitBucket[],
): Promise<void> {
  for (const bucket of buckets) {
    await checkBucketCapacity(context, bucket, await insertEvents(context, bucket));
  }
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
