import type { EndpointKey } from '@onhand/core/contract/all-endpoints';

import { getLocale } from '../i18n/locale';
import { credentials } from '../session/credentials';
import { expireSession, getSessionGeneration } from '../session/session-store';
import { buildApiUrl, type UrlValues } from './api-url';
import type { ApiInput, ApiResponse, DownloadKey, JsonKey } from './call-types';
import { NetworkError } from './errors';
import { parseJson, toApiError } from './parse-response';
import { sendRequest, type RawResponse, type RequestControls } from './send-request';

type ApiArguments<Key extends EndpointKey> =
  Record<never, never> extends ApiInput<Key>
    ? [options?: RequestControls]
    : [options: ApiInput<Key> & RequestControls];

interface ApiOptions extends RequestControls {
  params?: UrlValues;
  query?: UrlValues;
  body?: unknown;
  file?: Blob;
  isDownload?: boolean;
}

async function requestEndpoint(
  endpointKey: EndpointKey,
  { params, query, body, file, isDownload = false, ...controls }: ApiOptions = {},
): Promise<RawResponse> {
  const [method = '', pathTemplate = ''] = endpointKey.split(' ');
  const sessionGeneration = getSessionGeneration();
  const response = await sendRequest(
    buildApiUrl(pathTemplate, params, query),
    {
      method,
      credentials: credentials.cookieMode,
      headers: {
        Accept: 'application/json',
        'Accept-Language': getLocale(),
        ...(body !== undefined && { 'Content-Type': 'application/json' }),
        ...(file && { 'Content-Type': 'application/octet-stream' }),
        ...credentials.getHeaders(),
      },
      body: file ?? JSON.stringify(body),
      isDownload,
    },
    controls,
  );

  // A late 401 for an earlier session must not end the current one.
  if (response.status === 401 && sessionGeneration === getSessionGeneration()) {
    await expireSession();
  }
  if (!response.ok) throw toApiError(response);
  return response;
}

/** Calls an endpoint of the contract. Rejects with `ApiError` or `NetworkError`. */
export function callApi<Key extends JsonKey>(
  endpointKey: Key,
  ...options: ApiArguments<Key>
): Promise<ApiResponse<Key>>;
export async function callApi(endpointKey: JsonKey, options?: ApiOptions): Promise<unknown> {
  const response = await requestEndpoint(endpointKey, options);
  if (response.status === 204) return undefined;

  const responseBody = parseJson(response);
  if (responseBody === undefined) throw new NetworkError(`${endpointKey} did not return JSON`);
  return responseBody;
}

/** Like `callApi`, for an endpoint whose response is a file. */
export function downloadFile<Key extends DownloadKey>(
  endpointKey: Key,
  ...options: ApiArguments<Key>
): Promise<Uint8Array<ArrayBuffer>>;
export async function downloadFile(
  endpointKey: DownloadKey,
  options?: ApiOptions,
): Promise<unknown> {
  const { body } = await requestEndpoint(endpointKey, { ...options, isDownload: true });
  return body;
}
