import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@onhand/core/durations';
import type { RateLimit } from '../rate-limits/rate-limits';

export const PDF_LIMITS = {
  timeoutMs: 20 * SECOND_MS,
  /** The renderer process ends after this long without a PDF, which frees its memory. */
  idleTimeoutMs: 5 * MINUTE_MS,
  /** PDFs that wait for the renderer of one server process. */
  queueLength: 20,
} as const;

export const PDF_RATE_LIMIT: RateLimit = {
  name: 'cv_pdf_exports',
  maxCount: 60,
  windowMs: HOUR_MS,
};
