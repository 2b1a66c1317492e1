import { cvDocumentEndpoints } from '@onhand/core/contract/cv-document';
import { runTransaction } from '../../db/transaction';
import { defineRoute } from '../../http/route';
import { ApiError } from '../../lib/api-error';
import type { Feature } from '../../lib/feature';
import { refuseForFullQueue } from '../rate-limits/full-queue';
import { consumeRateLimits } from '../rate-limits/rate-limits';
import { IMPORT_LIMITS, IMPORT_RATE_LIMIT } from './limits';
import { parserQueue, runParser } from './run-parser';

export const cvImportFeature: Feature = {
  routes: [
    defineRoute(cvDocumentEndpoints.importCv, async ({ services, session, body }) => {
      if (body.length === 0) throw new ApiError('empty_document');
      const bucket = { limit: IMPORT_RATE_LIMIT, subject: [session.user.email] };
      await runTransaction(services, (context) => consumeRateLimits(context, [bucket]));
      if (parserQueue.size >= IMPORT_LIMITS.queueLength) await refuseForFullQueue(services, bucket);
      return parserQueue.add(() => runParser(body, IMPORT_LIMITS));
    }),
  ],
};
