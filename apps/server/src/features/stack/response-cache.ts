import type { SearchQuery } from '@onhand/core/contract/stack';
import { MINUTE_MS } from '@onhand/core/durations';
import { LRUCache } from 'lru-cache';
import type { SerializedJson } from '../../http/route';
import type { Services } from '../../lib/services';
import { getSearchArea } from './search';
import { readAreaVersion } from './versions';

const MAX_RESPONSE_COUNT = 10_000;
const MAX_TOTAL_BYTES = 16 * 1024 * 1024;

export interface StackResponse {
  json: SerializedJson;
  total: number;
  hasPeriod: boolean;
}

interface CachedResponse extends StackResponse {
  areaVersion: number;
  /** Periods such as `tonight` resolve to the minute. */
  minute: number;
}

const responsesByRequest = new LRUCache<string, CachedResponse>({
  max: MAX_RESPONSE_COUNT,
  maxSize: MAX_TOTAL_BYTES,
  sizeCalculation: ({ json }, requestKey) => json.bytes.length + requestKey.length,
});

/**
 * Repeats the last response to `requestKey` if PostgreSQL confirms that no entry in the query's
 * area has changed since. `buildResponse` may depend only on the request, those entries and, with
 * a period, the time.
 */
export async function getCurrentResponse(
  { db, clock }: Services,
  { query, requestKey }: { query: SearchQuery; requestKey: string },
  buildResponse: () => Promise<StackResponse>,
): Promise<StackResponse> {
  // Read first, so that a response is never older than the version that it is stored with.
  const areaVersion = await readAreaVersion(db, getSearchArea(query));
  const minute = Math.floor(clock.now().getTime() / MINUTE_MS);
  const cached = responsesByRequest.get(requestKey);
  const hasExpired = cached?.hasPeriod && cached.minute !== minute;
  if (cached?.areaVersion === areaVersion && !hasExpired) return cached;

  const response = await buildResponse();
  responsesByRequest.set(requestKey, { areaVersion, minute, ...response });
  return response;
}
