import { cvDocumentEndpoints } from '@onhand/core/contract/cv-document';
import { HOUR_MS } from '@onhand/core/durations';
import { foldText } from '@onhand/core/text/fold';
import type { FastifyReply } from 'fastify';
import { runTransaction } from '../../db/transaction';
import { defineRoute } from '../../http/route';
import type { Feature } from '../../lib/feature';
import type { Services } from '../../lib/services';
import { loadCandidate } from '../candidates/load-candidates';
import { readPhoto } from '../photos/photo-files';
import { consumeRateLimits, type RateLimit } from '../rate-limits/rate-limits';
import { toJsonResume } from './json-resume';
import { renderCvPdf } from './pdf/render-cv-pdf';

const PDF_RATE_LIMIT: RateLimit = { name: 'cv_pdf_exports', maxCount: 60, windowMs: HOUR_MS };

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
        await runTransaction(services, (context) =>
          consumeRateLimits(context, [{ limit: PDF_RATE_LIMIT, subject: [user.email] }]),
        );
        const { content, photoId } = await loadCandidate(services.db, user.id);
        const pdf = await renderCvPdf({
          cv: content,
          cvUrl: getCvUrl(services, user.id),
          locale: query.locale ?? user.locale,
          photo: photoId ? await readPhoto(services, photoId, 'full') : null,
        });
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
