import { MINUTE_MS } from '@onhand/core/durations';
import type { Locale } from '@onhand/core/locale';
import { foldText } from '@onhand/core/text/fold';

import { getOutbox } from '@/features/own-cv/outbox-store';
import { downloadFile } from '@/lib/api/call-api';
import { saveFile } from '@/lib/files/save-file';

const FORMATS = {
  pdf: { endpointKey: 'GET /me/cv/pdf', mimeType: 'application/pdf' },
  json: { endpointKey: 'GET /me/cv/json-resume', mimeType: 'application/json' },
} as const;
export type ExportFormat = keyof typeof FORMATS;

/** Shares or downloads the CV under a name such as `cv-theo-fr.pdf`. */
export async function exportCv(
  firstName: string,
  format: ExportFormat,
  locale: Locale,
): Promise<void> {
  // The server renders the file, so it needs any unsynced edit first.
  await getOutbox().flushEntries();
  const { endpointKey, mimeType } = FORMATS[format];
  const content = await downloadFile(endpointKey, { query: { locale }, timeoutMs: MINUTE_MS });
  const nameWords = foldText(firstName).match(/[a-z]+/g) ?? [];
  const name = `${['cv', ...nameWords, locale].join('-')}.${format}`;
  await saveFile({ name, mimeType, content });
}
