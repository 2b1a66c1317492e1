import { HOUR_MS, SECOND_MS } from '@onhand/core/durations';
import type { RateLimit } from '../rate-limits/rate-limits';

const MEBIBYTE = 1024 * 1024;

export const IMPORT_LIMITS = {
  pageCount: 10,
  characterCount: 100_000,
  unpackedBytes: 10 * MEBIBYTE,
  /** Resident memory of the parser process, buffers included. */
  memoryBytes: 512 * MEBIBYTE,
  timeoutMs: 20 * SECOND_MS,
  /** Parser processes per server process. */
  concurrency: 2,
  queueLength: 8,
} as const;

export const IMPORT_RATE_LIMIT: RateLimit = { name: 'cv_imports', maxCount: 30, windowMs: HOUR_MS };
