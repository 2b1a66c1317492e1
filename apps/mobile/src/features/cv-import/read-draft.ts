import { cvDocumentEndpoints, type CvDraft } from '@onhand/core/contract/cv-document';
import { MINUTE_MS } from '@onhand/core/durations';
import { getDocumentAsync } from 'expo-document-picker';

import { callApi } from '@/lib/api/call-api';
import { ApiError } from '@/lib/api/errors';
import { readLocalFile } from '@/lib/files/read-local-file';

const IMPORT_TIMEOUT_MS = 2 * MINUTE_MS;

/** Resolves to undefined if the user cancels. Any type is accepted: the server reads the bytes. */
export async function pickDocument(): Promise<Blob | undefined> {
  const { assets } = await getDocumentAsync();
  const uri = assets?.[0]?.uri;
  return uri ? readLocalFile(uri) : undefined;
}

export async function readDraft(file: Blob): Promise<CvDraft> {
  const { maxBytes } = cvDocumentEndpoints.importCv.upload;
  // The server would close the connection mid-upload, which looks like a network failure.
  if (file.size > maxBytes) throw new ApiError('document_too_large');
  return callApi('POST /me/cv/import', { file, timeoutMs: IMPORT_TIMEOUT_MS });
}
