import { cvDocumentEndpoints } from '@onhand/core/contract/cv-document';
import { runTransaction } from '../../db/transaction';
import { defineRoute } from '../../http/route';
import { ApiError } from '../../lib/api-error';
import type { Feature } from '../../lib/feature';
import { consumeRateLimits, refundRateLimitEvents } from '../rate-limits/rate-limits';
import { IMPORT_LIMITS, IMPORT_RATE_LIMIT } from './limits';
import { parserQueue, runParser } from './run-parser';

export const cvImportFeature: Feature = {
  routes: [
    defineRoute(cvDocumentEndpoints.importCv, async ({ services, session, body }) => {
      if (body.length === 0) throw new ApiError('empty_document');
      const buckets = [{ limit: IMPORT_RATE_LIMIT, subject: [session.user.email] }];
      await runTransaction(services, (context) => consumeRateLimits(context, buckets));
      if (parserQueue.size >= IMPORT_LIMITS.queueLength) {
        await runTransaction(services, (context) => refundRateLimitEvents(context, buckets));
        throw new ApiError('service_unavailable', { retryAfterSeconds: 5 });
      }
      return parserQueue.add(() => runParser(body, IMPORT_LIMITS));
    }),
  ],
};
