import { resolveApiUrl } from '../api/api-url';
import type { ApiResponse } from '../api/call-types';
import { sendRequest } from '../api/send-request';
import { credentials } from './credentials';

const REVOCATION_PATH = '/auth/revocation';
type Revocation = ApiResponse<`GET ${typeof REVOCATION_PATH}`>;

/** False unless the server confirms it. It avoids `callApi`, which depends on the session store. */
export async function fetchIsSessionRevoked(): Promise<boolean> {
  const init = {
    method: 'GET',
    credentials: credentials.cookieMode,
    headers: credentials.getHeaders(),
    body: undefined,
    isDownload: false,
  };
  try {
    const { body } = await sendRequest(resolveApiUrl(REVOCATION_PATH), init, {});
    return (JSON.parse(String(body)) as Partial<Revocation>).is_revoked === true;
  } catch {
    return false;
  }
}
