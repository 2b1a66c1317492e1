import { cvDocumentEndpoints } from '@onhand/core/contract/cv-document';
import { foldText } from '@onhand/core/text/fold';
import type { FastifyReply } from 'fastify';
import { runTransaction } from '../../db/transaction';
import { defineRoute } from '../../http/route';
import type { Feature } from '../../lib/feature';
import type { Services } from '../../lib/services';
import { loadCandidate } from '../candidates/load-candidates';
import { readPhoto } from '../photos/photo-files';
import { refuseForFullQueue } from '../rate-limits/full-queue';
import { consumeRateLimits } from '../rate-limits/rate-limits';
import { toJsonResume } from './json-resume';
import { PDF_LIMITS, PDF_RATE_LIMIT } from './limits';
import { rendererQueue, runRenderer } from './run-renderer';

function getCvUrl({ config }: Services, candidateId: string): string {
  return new URL(`/cv/${candidateId}`, config.publicUrl).href;
}

function setFileName(reply: FastifyReply, firstName: string, extension: string): void {
  const asciiWords = foldText(firstName).match(/[a-z0-9]+/g) ?? [];
  reply.header(
    'content-disposition',
    `attachment; filename="${['cv', ...asciiWords].join('-')}.${extension}"`,
  );
}

export const cvExportFeature: Feature = {
  routes: [
    defineRoute(
      cvDocumentEndpoints.getCvPdf,
      async ({ services, session: { user }, query, reply }) => {
        const bucket = { limit: PDF_RATE_LIMIT, subject: [user.email] };
        await runTransaction(services, (context) => consumeRateLimits(context, [bucket]));
        const { content, photoId } = await loadCandidate(services.db, user.id);
        const request = {
          cv: content,
          cvUrl: getCvUrl(services, user.id),
          locale: query.locale ?? user.locale,
          photo: photoId ? await readPhoto(services, photoId, 'full') : null,
        };
        if (rendererQueue.size >= PDF_LIMITS.queueLength)
          await refuseForFullQueue(services, bucket);
        const pdf = await rendererQueue.add(() => runRenderer(request, PDF_LIMITS.timeoutMs));
        setFileName(reply, content.first_name, 'pdf');
        return pdf;
      },
    ),

    defineRoute(
      cvDocumentEndpoints.getCvJsonResume,
      async ({ services, session: { user }, query, reply }) => {
        const { content } = await loadCandidate(services.db, user.id);
        const resume = toJsonResume({
          cv: content,
          cvUrl: getCvUrl(services, user.id),
          locale: query.locale ?? user.locale,
        });
        setFileName(reply, content.first_name, 'json');
        return Buffer.from(JSON.stringify(resume, null, 2));
      },
    ),
  ],
};
