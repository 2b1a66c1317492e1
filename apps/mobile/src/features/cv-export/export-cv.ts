import { cvDocumentEndpoints } from '@onhand/core/contract/cv-document';
import { MINUTE_MS } from '@onhand/core/durations';
import type { Locale } from '@onhand/core/locale';
import { foldText } from '@onhand/core/text/fold';

import { getOutbox } from '@/features/own-cv/outbox-store';
import { callApi } from '@/lib/api/call-api';
import { saveFile } from '@/lib/files/save-file';

const ENDPOINTS_BY_FORMAT = {
  pdf: cvDocumentEndpoints.getCvPdf,
  json: cvDocumentEndpoints.getCvJsonResume,
};
export type ExportFormat = keyof typeof ENDPOINTS_BY_FORMAT;

/** Shares or downloads the CV under a name such as `cv-theo-fr.pdf`. */
export async function exportCv(
  firstName: string,
  format: ExportFormat,
  locale: Locale,
): Promise<void> {
  // The server renders the file, so it needs any unsynced edit first.
  await getOutbox().flushEntries();
  const endpoint = ENDPOINTS_BY_FORMAT[format];
  const content = await callApi(endpoint, { query: { locale }, timeoutMs: MINUTE_MS });
  const nameWords = foldText(firstName).match(/[a-z]+/g) ?? [];
  const name = `${['cv', ...nameWords, locale].join('-')}.${format}`;
  await saveFile({ name, mimeType: endpoint.download.contentType, content });
}
