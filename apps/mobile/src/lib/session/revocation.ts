import { securityEndpoints } from '@onhand/core/contract/security';

import { resolveApiUrl } from '../api/api-url';
import { sendRequest } from '../api/send-request';
import { credentials } from './credentials';

/** False unless the server confirms it. It avoids `callApi`, which depends on the session store. */
export async function fetchIsSessionRevoked(): Promise<boolean> {
  const { method, path, response: responseSchema } = securityEndpoints.getRevocation;
  const init = {
    method,
    credentials: credentials.cookieMode,
    headers: credentials.getHeaders(),
    body: undefined,
    isDownload: false,
  };
  try {
    const { body } = await sendRequest(resolveApiUrl(path), init, {});
    return responseSchema.parse(JSON.parse(String(body))).is_revoked;
  } catch {
    return false;
  }
}
